import { addDays, DAY, dayOf, monthOf } from '../../../domain/calendar/days.js';
import { awaitsEntry, chartSlots, DOSE_WINDOW, stands } from '../../../domain/medications/slot-status.js';
import { reviewItem, reviseReviewItem } from '../records/review-items.js';
import { ofClientDays, ofClientSince, slotItemId } from './dose-records.js';

export const SWEEP = { collection: 'sweeps', id: 'missedDoses' };

// Few slots have one, so a backlog's doses share a query and do not each read a document that is not there.
export async function openMissedAlert(unit, { orderId, slotId, day }) {
  const open = await unit.find('alerts', [
    ['status', '==', 'open'],
    // A slot that moved across midnight has its alert on another day.
    ['day', '>=', `${monthOf(addDays(day, -7))}-01`],
    ['recordId', '==', orderId],
  ]);

  return open.find(({ slot }) => slot?.id === slotId);
}

function closeAlert(unit, alert) {
  if (alert?.status === 'open') reviseReviewItem(unit, 'alerts', alert, { status: 'closed', flags: [] });
}

function raise(unit, { slot, order, alert }) {
  const { id, day, scheduledAt, version } = slot;
  const item = reviewItem(unit, {
    id: slotItemId('missedDose', id),
    entity: 'medOrders',
    record: { ...order, versions: [version] },
    flags: ['missedDose'],
    slot: { id, day, scheduledAt, drugName: version.drugName },
    day,
    // The order's author did not miss the dose.
    userId: null,
    authorName: null,
    resolution: null,
  });

  // One that still has its flag is open already, or a supervisor has dealt with it.
  if (!alert?.flags.length) reviseReviewItem(unit, 'alerts', alert ?? item, item);
}

/** Raises an alert for each of a client's slots, from one instant up to another, that nothing accounts for. */
export async function raiseMissedDoses(unit, { clientId, from, until, slotId }) {
  const { timezone } = unit.agency;
  const days = { from: dayOf(from, timezone), to: dayOf(until, timezone) };
  const [client, orders, holds, entries, omissions] = await Promise.all([
    unit.get('clients', clientId),
    ...['medOrders', 'holds'].map((entity) => ofClientSince(unit, entity, clientId, from)),
    ...['medAdmins', 'omissions'].map((entity) => ofClientDays(unit, entity, { clientId, ...days, margin: 1 })),
  ]);
  const live = client.deleted ? [] : orders.filter(({ deleted }) => !deleted);
  const missed = chartSlots({ client, orders: live, holds, entries, omissions, ...days, timezone }).filter(
    (slot) =>
      awaitsEntry(slot) && slot.scheduledAt >= from && slot.scheduledAt < until && (!slotId || slot.id === slotId),
  );
  const alerts = await Promise.all(missed.map(({ id }) => unit.get('alerts', slotItemId('missedDose', id))));

  missed.forEach((slot, index) =>
    raise(unit, { slot, order: live.find(({ id }) => id === slot.orderId), alert: alerts[index] }),
  );
}

/** For slots that open again behind the sweep, as when an entry is voided. */
export async function resweep(unit, { clientId, ...period }) {
  const swept = await unit.get(SWEEP.collection, SWEEP.id);

  if (!swept) return;

  const [from, until] = [Math.max(period.from, swept.since), Math.min(period.until, swept.claimed)];

  if (from < until) await raiseMissedDoses(unit, { clientId, from, until });
}

/** A record closes its slot's alert. Voiding it opens the slot again, at whatever time the order now has for it. */
export async function keepMissedInStep(unit, record) {
  const { clientId, slotId, scheduledAt } = record;

  if (stands(record)) closeAlert(unit, await openMissedAlert(unit, record));
  else await resweep(unit, { clientId, slotId, from: scheduledAt - DAY, until: scheduledAt + DAY });
}

/** Closes the alerts of a client's doses that a hold, a stop or a change from `since` accounts for. */
export async function closeExplained(unit, clientId, since) {
  const open = await unit.find('alerts', [
    ['clientId', '==', clientId],
    ['entity', '==', 'medOrders'],
    ['status', '==', 'open'],
  ]);

  for (const alert of open.filter(({ slot }) => slot?.scheduledAt > since - DOSE_WINDOW)) {
    const { id, day, scheduledAt } = alert.slot;
    const [order, holds] = await Promise.all([
      unit.get('medOrders', alert.recordId),
      ofClientSince(unit, 'holds', clientId, scheduledAt),
    ]);
    const days = { from: day, to: day, timezone: unit.agency.timezone };
    const slots = chartSlots({ orders: [order], holds, entries: [], omissions: [], ...days });

    if (!slots.some((slot) => slot.id === id && awaitsEntry(slot))) closeAlert(unit, alert);
  }
}

/** The sweep passes archived orders by, so archiving one first looks at the overdue doses that it has not reached. */
export async function sweepAhead(unit, clientId) {
  const swept = await unit.get(SWEEP.collection, SWEEP.id);
  const until = unit.now - DOSE_WINDOW;

  if (swept?.until < until) await raiseMissedDoses(unit, { clientId, from: swept.until, until });
}
