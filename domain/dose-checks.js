import round from 'lodash/round.js';

import { DAY } from './days.js';
import { amountIn, sameUnit } from './dose-amounts.js';
import { dosesOfDrug, passedLimits } from './dose-limits.js';
import { nextSlots } from './dose-slots.js';
import { foldName } from './fold-text.js';
import { holdAt, holdPeriods } from './holds.js';
import { orderState, versionAt } from './order-versions.js';
import { ordersOfDrug, otherLiveOrders } from './same-drug.js';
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

const repeats = (one, version) =>
  foldName(one.route) === foldName(version.route) &&
  round(amountIn({ doseGiven: one.dose }, one, version), 4) === version.dose;

// A drug must not come due a second time because it was stopped and written as a new order, or was entered twice.
function twinOf({ slotId, scheduledAt, givenAt }, version, { order, orders, entries }) {
  const siblings = ordersOfDrug(order, orders).filter(({ id }) => id !== order.id);

  function wasThisDose(other) {
    const sibling = siblings.find(({ id }) => id === other.orderId);
    const its = sibling && versionAt(sibling, givenAt);
    const apart = Math.abs(other.scheduledAt - scheduledAt);

    return its && (its.stopped ? apart <= 2 * DOSE_WINDOW : apart <= DOSE_WINDOW && repeats(its, version));
  }

  return entries.find((other) => wasGiven(other) && (other.slotId === slotId || wasThisDose(other)));
}

// As-needed doses can use up so much of the day's maximum that it is a scheduled dose which passes it.
function sharedMaximum(entry, version, context) {
  const { order, orders, timezone } = context;

  return otherLiveOrders(order, orders, entry.givenAt, timezone)
    .flatMap((other) => {
      const limits = versionAt(other, entry.givenAt);
      const doses = limits.prn ? dosesOfDrug(context, limits) : [];
      const drawnOn = doses.some((dose) => !dose.entry.slotId && Math.abs(dose.entry.givenAt - entry.givenAt) < DAY);

      return drawnOn ? passedLimits(entry, limits, doses, version).map((concern) => ({ ...concern, limits })) : [];
    })
    .find(({ name }) => name === 'overMaximum');
}

function isUnordered(entry, order, version, timezone) {
  const state = orderState(order, entry.givenAt, timezone);

  if (entry.slotId) return state === 'stopped' && version.stopped;

  return state !== 'active' || (!version.prn && order.versions.some(({ prn }) => prn));
}

/*
 * Why giving this dose needs a reason, as [{ name, …details }], gravest first. None of them forbids the entry, because what
 * really happened must always be recordable. `orders`, `entries` and `holds` are the client's.
 */
export function doseConcerns(entry, { order, orders, entries, holds, timezone }) {
  const version = versionToGive(order, entry);

  if (entry.status !== 'given' || !version) return [];

  const others = entries.filter(({ id }) => id !== entry.id);
  const twin = entry.slotId && twinOf(entry, version, { order, orders, entries: others });
  const hold = holdAt(holdPeriods(holds), { clientId: order.clientId, orderId: order.id }, entry.givenAt);

  return [
    twin && { name: 'alreadyGiven', other: twin },
    isUnordered(entry, order, version, timezone) && { name: 'orderStopped' },
    hold && { name: 'givenOnHold', hold },
    ...(entry.slotId
      ? [
          sharedMaximum(entry, version, { order, orders, entries: others, timezone }),
          timingConcern(entry, order, timezone),
        ]
      : passedLimits(entry, version, dosesOfDrug({ order, orders, entries: others }, version))),
    differsFrom(version, entry) && { name: 'doseDiffers' },
  ].filter(Boolean);
}
