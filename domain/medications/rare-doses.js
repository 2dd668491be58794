import { addDays, DAY, daysFrom } from '../calendar/days.js';
import { ordersOfDrug } from '../drugs/same-drug.js';
import { orderMattersUntil } from '../orders/order-spans.js';
import { isOnceOnly, runsOn } from '../orders/schedule-days.js';
import { foldName } from '../typing/fold-text.js';
import { shortestGap } from './dose-gaps.js';
import { nextSlots } from './dose-slots.js';
import { awaitsEntry } from './slot-status.js';

// With the dose's own day that makes a week, which is how long a phone keeps an ended order or hold at hand.
const CARRIED_DAYS = 6;

const isRare = (version) => Boolean(version) && (Boolean(version.monthDay) || isOnceOnly(version));

/**
 * Whether a hold or an absence kept back a dose that comes once only, or a week or more from the next. No next dose soon takes
 * its place, so somebody must decide whether to make it up.
 */
export const isHeldRareDose = (slot) =>
  Boolean(slot.hold) &&
  awaitsEntry({ ...slot, hold: null }) &&
  (isRare(slot.version) || shortestGap(slot.version) >= 7 * DAY);

/** How many days after its own day a dose of these orders may still be given from the round. Its record keeps its own day. */
export const carriedDays = (orders) => (orders.some(({ versions }) => versions.some(isRare)) ? CARRIED_DAYS : 0);

/** The days of the past week, oldest first, on which a monthly or once-only order still calls for a dose. */
export function recentRareDays({ versions, archived }, today) {
  // A change that is over a week away brings no dose to take the missed one's place.
  const weekAhead = Date.parse(today) + 7 * DAY;
  const version = versions.findLast(({ effectiveFrom }) => effectiveFrom < weekAhead);

  return isRare(version) && !archived
    ? daysFrom(addDays(today, -CARRIED_DAYS), addDays(today, -1)).filter((day) => runsOn(version, day))
    : [];
}

/**
 * Whether an unrecorded slot of an earlier day stays on the round, because no next dose comes soon to take its place. It
 * leaves once a supervisor has stopped its order, moved the dose to another day or scheduled the drug in another order,
 * since the client could then get both.
 */
export function isCarriedRareDose({ order, version, day, scheduledAt }, { orders, today, timezone }) {
  // A long-standing order by another route, such as tablets beside a monthly injection, does not take its place.
  const replacesIt = ({ version: other }) =>
    other.effectiveFrom > scheduledAt - DAY || foldName(other.route) === foldName(version.route);
  const nextOf = (other) =>
    orderMattersUntil(other.versions) > scheduledAt ? nextSlots(other, scheduledAt, 1, timezone) : [];

  return (
    recentRareDays(order, today).includes(day) && !ordersOfDrug(order, orders).slice(1).flatMap(nextOf).some(replacesIt)
  );
}
