import { addDays, dayOf } from '../../../domain/calendar/days.js';
import { DOSE_WINDOW } from '../../../domain/medications/slot-status.js';

/**
 * Works out the flags of a client's doses again from the instant `since`, because a dose may reach the server before the
 * stop, hold or allergy that it was given against. Without `orderId`, the doses of all her orders are checked.
 */
export async function reflagDosesSince(unit, { clientId, orderId, since, annotate }) {
  const firstDay = addDays(dayOf(since, unit.agency.timezone), -1);

  for (const entry of await unit.find('medAdmins', [
    ['clientId', '==', clientId],
    ['day', '>=', firstDay],
  ])) {
    const lastAt = Math.max(entry.givenAt, entry.slotId ? entry.scheduledAt + DOSE_WINDOW : 0);

    if (lastAt >= since && (!orderId || entry.orderId === orderId)) await annotate(unit, 'medAdmins', entry);
  }
}
