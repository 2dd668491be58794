import { addDays, DAY, dayOf, monthOf } from '../../../domain/calendar/days.js';
import { isHeldRareDose } from '../../../domain/medications/rare-doses.js';
import { awaitsEntry, chartSlots, DOSE_WINDOW } from '../../../domain/medications/slot-status.js';
import { stillCounts } from '../../../domain/records/voiding.js';
import { findClientRecordsByDay, findClientRecordsSince } from '../clients/client-records.js';
import { reviewItem, reviseReviewItem } from '../records/review-items.js';
import { slotItemId } from './slot-records.js';

/** The document that stores how far the missed-dose sweep has got. See sweep.js. */
export const SWEEP = { collection: 'sweeps', id: 'missedDoses' };

/**
 * A slot's open missed-dose alert, if it has one. Few slots do, so the doses of a long push share one query instead of
 * each reading a document that does not exist.
 */
export async function findOpenMissedAlert(unit, { orderId, slotId, day }) {
  const open = await unit.find('alerts', [
    ['status', '==', 'open'],
    // A slot that moved across midnight has its alert on another day.
    ['day', '>=', `${monthOf(addDays(day, -7))}-01`],
    ['recordId', '==', orderId],
  ]);

  return open.find(({ slot }) => slot?.id === slotId);
}

export function closeAlert(unit, alert) {
  if (alert?.status === 'open') reviseReviewItem(unit, 'alerts', alert, { status: 'closed', flags: [] });
}

// The flag that an unrecorded slot of the past calls for, if any.
const flagOf = (slot) => (awaitsEntry(slot) && 'missedDose') || (isHeldRareDose(slot) && 'rareDoseHeld');

function raise(unit, { slot, order, alert }) {
  const { id, day, scheduledAt, version } = slot;
  const item = reviewItem(unit, {
    id: slotItemId('missedDose', id),
    entity: 'medOrders',
    record: { ...order, versions: [version] },
    flags: [flagOf(slot)],
    slot: { id, day, scheduledAt, drugName: version.drugName },
    day,
    // The alert names no worker. It would otherwise name the order's author, who did not miss the dose.
    userId: null,
    authorName: null,
    resolution: null,
  });

  // An alert that still has its flag is left alone: either it is open, or a supervisor has acknowledged it. An alert
  // that the server closed has no flags, and is reopened, as when the dose's entry is voided. A held dose whose
  // hold is lifted has been missed, which is news.
  const isNewlyMissed = awaitsEntry(slot) && !alert?.flags.includes('missedDose');

  if (!alert?.flags.length || isNewlyMissed) reviseReviewItem(unit, 'alerts', alert ?? item, item);
}

/** Raises a missed-dose alert for each of a client's slots, from `from` up to `until`, that still needs a record or is a held rare dose. */
export async function raiseMissedDoses(unit, { clientId, from, until, slotId }) {
  const { timezone } = unit.agency;
  const days = { from: dayOf(from, timezone), to: dayOf(until, timezone) };
  const [client, orders, holds, entries, omissions] = await Promise.all([
    unit.get('clients', clientId),
    ...['medOrders', 'holds'].map((entity) => findClientRecordsSince(unit, entity, clientId, from)),
    ...['medAdmins', 'omissions'].map((entity) =>
      findClientRecordsByDay(unit, entity, { clientId, ...days, margin: 1 }),
    ),
  ]);
  const live = client.deleted ? [] : orders.filter(({ deleted }) => !deleted);
  const missed = chartSlots({ client, orders: live, holds, entries, omissions, ...days, timezone }).filter(
    (slot) => flagOf(slot) && slot.scheduledAt >= from && slot.scheduledAt < until && (!slotId || slot.id === slotId),
  );
  const alerts = await Promise.all(missed.map(({ id }) => unit.get('alerts', slotItemId('missedDose', id))));

  missed.forEach((slot, index) =>
    raise(unit, { slot, order: live.find(({ id }) => id === slot.orderId), alert: alerts[index] }),
  );
}

/** Looks again for missed doses in a period that the sweep has already passed, as when an entry there is voided. */
export async function resweep(unit, { clientId, ...period }) {
  const swept = await unit.get(SWEEP.collection, SWEEP.id);

  if (!swept) return;

  const [from, until] = [Math.max(period.from, swept.since), Math.min(period.until, swept.claimed)];

  if (from < until) await raiseMissedDoses(unit, { clientId, from, until });
}

/**
 * Closes the missed-dose alert of a record's slot. If the record is voided, the slot is checked again, at whatever time
 * the order now has for it.
 */
export async function keepMissedInStep(unit, record) {
  const { clientId, slotId, scheduledAt } = record;

  if (stillCounts(record)) closeAlert(unit, await findOpenMissedAlert(unit, record));
  else await resweep(unit, { clientId, slotId, from: scheduledAt - DAY, until: scheduledAt + DAY });
}

/**
 * Closes a client's missed-dose alerts for doses that are no longer due, after a hold, a stop or a change that began at
 * `since`. The alert of a rare dose that is now held stays open and says so.
 */
export async function closeExplainedAlerts(unit, clientId, since) {
  const open = await unit.find('alerts', [
    ['clientId', '==', clientId],
    ['entity', '==', 'medOrders'],
    ['status', '==', 'open'],
  ]);

  for (const alert of open.filter(({ slot }) => slot?.scheduledAt > since - DOSE_WINDOW)) {
    const { id, day, scheduledAt } = alert.slot;
    const [order, holds] = await Promise.all([
      unit.get('medOrders', alert.recordId),
      findClientRecordsSince(unit, 'holds', clientId, scheduledAt),
    ]);
    const days = { from: day, to: day, timezone: unit.agency.timezone };
    const slots = chartSlots({ orders: [order], holds, entries: [], omissions: [], ...days });
    const flag = slots.filter((slot) => slot.id === id).map(flagOf)[0];

    if (!flag) closeAlert(unit, alert);
    else if (!alert.flags.includes(flag)) reviseReviewItem(unit, 'alerts', alert, { flags: [flag] });
  }
}

/**
 * Raises the alerts for a client's overdue doses that the sweep has not reached yet. Archiving an order calls this,
 * because the sweep skips archived orders.
 */
export async function sweepAhead(unit, clientId) {
  const swept = await unit.get(SWEEP.collection, SWEEP.id);
  const until = unit.now - DOSE_WINDOW;

  if (swept?.until < until) await raiseMissedDoses(unit, { clientId, from: swept.until, until });
}
