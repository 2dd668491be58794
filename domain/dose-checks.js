import { sameUnit } from './dose-amounts.js';
import { dosesOfDrug, passedLimits } from './dose-limits.js';
import { nextSlots } from './dose-slots.js';
import { foldName } from './fold-text.js';
import { holdAt, holdPeriods } from './holds.js';
import { orderState, versionAt } from './order-versions.js';
import { DOSE_WINDOW, wasGiven } from './slot-status.js';

/** The version to give by. A dose that is given late follows the order as it stands by then. */
export const versionToGive = (order, { scheduledAt, givenAt }) => versionAt(order, Math.max(scheduledAt ?? 0, givenAt));

export const differsFrom = (version, { doseGiven, unit, route }) =>
  doseGiven !== version.dose ||
  !sameUnit(unit || version.unit, version.unit) ||
  foldName(route || version.route) !== foldName(version.route);

function timingConcern({ slotId, scheduledAt, givenAt }, order, timezone) {
  if (givenAt < scheduledAt - DOSE_WINDOW) return { name: 'earlyDose' };

  const next = nextSlots(order, scheduledAt + 1, 2, timezone).find(({ id }) => id !== slotId);

  return next && givenAt > (scheduledAt + next.scheduledAt) / 2 && { name: 'nearNextDose', nextAt: next.scheduledAt };
}

/*
 * Why giving this dose needs a reason, as [{ name, …details }], gravest first. None of them forbids the entry, because what
 * really happened must always be recordable. `orders`, `entries` and `holds` are the client's.
 */
export function doseConcerns(entry, { order, orders, entries, holds, timezone }) {
  const version = versionToGive(order, entry);

  if (entry.status !== 'given' || !version) return [];

  const others = entries.filter(({ id }) => id !== entry.id);
  const twin = entry.slotId && others.find((other) => other.slotId === entry.slotId && wasGiven(other));
  const state = orderState(order, entry.givenAt, timezone);
  const hold = holdAt(holdPeriods(holds), { clientId: order.clientId, orderId: order.id }, entry.givenAt);

  return [
    twin && { name: 'alreadyGiven', other: twin },
    (entry.slotId ? state === 'stopped' && version.stopped : state !== 'active') && { name: 'orderStopped' },
    hold && { name: 'givenOnHold', hold },
    ...(entry.slotId
      ? [timingConcern(entry, order, timezone)]
      : passedLimits(entry, version, dosesOfDrug({ order, orders, entries: others }, version))),
    differsFrom(version, entry) && { name: 'doseDiffers' },
  ].filter(Boolean);
}
