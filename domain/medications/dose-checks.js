import isEqual from 'lodash/isEqual.js';
import round from 'lodash/round.js';

import { addDays, dayOf } from '../calendar/days.js';
import { ingredientNames, unexplainedAllergies } from '../drugs/order-drugs.js';
import { ordersOfDrug } from '../drugs/same-drug.js';
import { waitingStop } from '../handover/waiting-reports.js';
import { holdAt, holdPeriods } from '../orders/holds.js';
import { orderState, versionAt } from '../orders/order-versions.js';
import { versionForSlot } from '../orders/ordered-amounts.js';
import { rulingOn } from '../orders/reading-rules.js';
import { stillCounts } from '../records/voiding.js';
import { foldName } from '../typing/fold-text.js';
import { amountIn, sameUnit, sharedIngredients, versionWithDrug } from './dose-amounts.js';
import { crowdingDose } from './dose-gaps.js';
import { intervalConcern, passedMaximum } from './dose-limits.js';
import { readingConcern } from './dose-readings.js';
import { versionToGive } from './dose-record.js';
import { nextSlots, slotsAndCancelledOn } from './dose-slots.js';
import { DOSE_WINDOW, holdOnDose, wasGiven } from './slot-status.js';
import { othersMayHaveGiven } from './unrecorded-by-others.js';

function isOrderedAmount(version, doseGiven, readingsTaken) {
  const { dose, doseUpTo, slidingScale } = version;

  if (slidingScale) return doseGiven === rulingOn({ slidingScale }, readingsTaken).dose;

  return doseUpTo ? doseGiven >= dose && doseGiven <= doseUpTo : doseGiven === dose;
}

/** Whether an entry's amount, unit or route is not what the version of the order says. */
export const differsFrom = (version, { doseGiven, unit, route, readingsTaken }) =>
  !isOrderedAmount(version, doseGiven, readingsTaken) ||
  !sameUnit(unit || version.unit, version.unit) ||
  foldName(route || version.route) !== foldName(version.route);

/** Whether the instant `at` is over an hour before a scheduled dose's time. */
export const isNotDueYet = ({ scheduledAt }, at) => at < scheduledAt - DOSE_WINDOW;

function timingConcern({ slotId, scheduledAt, givenAt }, order, timezone) {
  if (isNotDueYet({ scheduledAt }, givenAt)) return { name: 'earlyDose' };

  const next = nextSlots(order, scheduledAt + 1, 2, timezone).find(({ id }) => id !== slotId);

  return next && givenAt > (scheduledAt + next.scheduledAt) / 2 && { name: 'nearNextDose', nextAt: next.scheduledAt };
}

// Both arguments are VersionWithDrug objects. Amounts that cannot be compared count as the same dose, so that the
// worker is warned.
function ordersSameDose(one, version) {
  const [ingredient] = sharedIngredients(one, version);
  const amount = amountIn({ doseGiven: one.dose }, one, version, ingredient);
  const mayBeSame = !sameUnit(one.unit, version.unit) || one.dose === version.dose;
  const differInIngredients =
    one.drug?.known && version.drug?.known && !isEqual(ingredientNames(one.drug), ingredientNames(version.drug));

  return (
    !differInIngredients &&
    foldName(one.route) === foldName(version.route) &&
    (amount === null ? mayBeSame : round(amount, 4) === version.dose)
  );
}

// The entry that already gave this scheduled dose. It may belong to another order for the drug, because a dose must not
// come due twice when an order was stopped and written anew, or was entered twice.
function sameDoseGiven({ slotId, scheduledAt, givenAt }, version, { order, orders, entries }) {
  const siblings = ordersOfDrug(order, orders).filter(({ id }) => id !== order.id);

  function wasThisDose(other) {
    const sibling = siblings.find(({ id }) => id === other.orderId);
    const siblingVersion = sibling && versionAt(sibling, givenAt);
    const apart = Math.abs(other.scheduledAt - scheduledAt);

    return (
      siblingVersion &&
      (siblingVersion.stopped
        ? apart <= 2 * DOSE_WINDOW
        : apart <= DOSE_WINDOW &&
          ordersSameDose(
            versionWithDrug(sibling, versionForSlot(sibling, siblingVersion, other.slotId)),
            versionWithDrug(order, version),
          ))
    );
  }

  return entries.find((other) => wasGiven(other) && (other.slotId === slotId || wasThisDose(other)));
}

// Whether a change to the order took the entry's slot away. A change that began after the dose was given does not
// count.
function slotWasCancelled({ slotId, scheduledAt, givenAt }, order, timezone) {
  const day = dayOf(scheduledAt, timezone);
  const callsForIt = (versions) =>
    [-1, 0, 1]
      .flatMap((offset) => slotsAndCancelledOn({ ...order, versions }, addDays(day, offset), timezone))
      .some(({ id, cancelledAt }) => id === slotId && !cancelledAt);

  return (
    order.versions.length > 1 &&
    !callsForIt(order.versions) &&
    !callsForIt(order.versions.filter(({ effectiveFrom }) => effectiveFrom <= givenAt))
  );
}

// The hold or absence that the dose was given against. A hold that covers the slot but was placed after the dose was
// recorded does not count, as when a client takes a dose just before she leaves.
function holdAgainst({ slotId, scheduledAt, givenAt, createdAt = Infinity }, order, holds) {
  const periods = holdPeriods(holds);
  const dose = { clientId: order.clientId, orderId: order.id, scheduledAt };
  const placed = periods.filter((hold) => (hold.createdAt ?? 0) <= createdAt);

  return holdAt(periods, dose, givenAt) ?? (slotId && holdOnDose(placed, dose, givenAt));
}

/** The "not given" record on a dose's slot which says that a nurse told the worker to hold the dose, if there is one. */
export const nurseHoldOn = ({ slotId }, omissions) =>
  omissions.find((omission) => omission.slotId === slotId && omission.reason === 'nurseHeld' && stillCounts(omission));

function isUnordered(entry, order, version, timezone) {
  const state = orderState(order, entry.givenAt, timezone);

  if (entry.slotId) return (state === 'stopped' && version.stopped) || slotWasCancelled(entry, order, timezone);

  return state !== 'active' || (!version.prn && order.versions.some(({ prn }) => prn));
}

/**
 * The warnings about a dose entry, as [{ name, …details }], gravest first. The worker must give a reason to go on, but
 * no warning forbids the entry, because what really happened must always be recordable. `context` has the entry's
 * `order`, its `client`, that client's `orders`, `entries`, `omissions` and `holds`, and the `timezone`. An edit passes
 * the `version` that the dose was recorded under.
 */
export function doseConcerns(entry, context, version = versionToGive(context.order, entry)) {
  const { order, orders, entries, omissions = [], holds, timezone } = context;

  if (!version) return [];
  if (entry.status !== 'given')
    return entry.slotId && isNotDueYet(entry, entry.givenAt) ? [{ name: 'notDueYet', nextAt: entry.scheduledAt }] : [];

  const others = entries.filter(({ id }) => id !== entry.id);
  const sameDose = entry.slotId && sameDoseGiven(entry, version, { order, orders, entries: others });
  const hold = holdAgainst(entry, order, holds);
  const omission = nurseHoldOn(entry, omissions);
  const report = waitingStop(context.client, order, entry.givenAt);
  const allergies = unexplainedAllergies(order, version, entry.createdAt);
  const drugContext = { order, orders, entries: others, timezone };
  const crowding = entry.slotId && crowdingDose(entry, version, drugContext);
  const tooSoon = !entry.slotId && intervalConcern(entry, version, drugContext);
  const maximum = passedMaximum(entry, version, drugContext);
  const reading = readingConcern(entry, version);
  // A sliding scale that gives no amount has none for the dose to differ from.
  const hasAmount = !(reading && version.slidingScale);

  return [
    sameDose && { name: 'alreadyGiven', other: sameDose },
    allergies.length > 0 && { name: 'givenDespiteAllergy', allergies },
    isUnordered(entry, order, version, timezone) && { name: 'orderStopped' },
    hold && { name: 'givenOnHold', hold },
    omission && { name: 'nurseHeld', omission },
    report && { name: 'stopWaiting', report },
    reading,
    crowding && crowding !== sameDose && { name: 'closeToAnother', other: crowding },
    tooSoon,
    maximum,
    !tooSoon && !maximum && othersMayHaveGiven(entry, version, { ...drugContext, omissions, holds }),
    entry.slotId && timingConcern(entry, order, timezone),
    hasAmount && differsFrom(version, entry) && { name: 'doseDiffers' },
  ].filter(Boolean);
}
