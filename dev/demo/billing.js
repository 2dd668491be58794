import { addDays, dayOf, instantOf } from '#domain/calendar/days.js';
import { exportBilling } from '#functions/billing/export-billing.js';
import { AGENCY_DOCUMENT } from '#functions/records/unit-of-work.js';

import { TIMEZONE } from '../seed/people.js';

/** Four weeks are being billed, and the first three were exported some days ago. */
export async function addBilling({ database, agency, settings, members: { dana } }, now) {
  const today = dayOf(now, TIMEZONE);
  const exportedAt = instantOf(addDays(today, -5), '11:00', TIMEZONE);
  const stored = await agency.asOf(exportedAt, async (unit) =>
    unit.put(AGENCY_DOCUMENT, {
      ...(await unit.get(AGENCY_DOCUMENT, settings.id)),
      billing: { from: addDays(today, -28), needsNotes: true },
    }),
  );
  const context = { database, agency: stored, user: dana, clock: () => exportedAt };

  await exportBilling(context, { kind: 'billing', to: addDays(today, -8), lastFileNo: 0 });
}
