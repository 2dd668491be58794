import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';

import { DAY } from '../calendar/days.js';
import { ordersOfDrug } from '../drugs/same-drug.js';
import { orderState, versionAt } from '../orders/order-versions.js';
import { intervalOf, isOnceOnly } from '../orders/schedule-days.js';
import { DOSE_WINDOW, wasGiven } from './slot-status.js';

const SHORTEST_MONTH_DAYS = 28;

/** The shortest time from one dose of a version's schedule to the next. */
export function shortestGap(version) {
  const { times, weekdays, monthDay, everyMonths } = version;
  const daysApart = monthDay ? SHORTEST_MONTH_DAYS * (everyMonths ?? 1) : intervalOf(version);
  const cycle = (weekdays?.length ? 7 : daysApart) * DAY;
  const days = weekdays?.length ? weekdays : [0];
  const doses = sortBy(days.flatMap((day) => times.map((time) => day * DAY + Date.parse(`1970-01-01T${time}:00Z`))));

  return Math.min(...doses.map((at, index) => (doses[index + 1] ?? doses[0] + cycle) - at));
}

/**
 * The least safe time between two doses of a version: half of its shortest gap, or 0 if it has no schedule.
 */
export const leastSafeGap = (version) => (version.prn || version.times.length === 0 ? 0 : shortestGap(version) / 2);

/**
 * The least safe time between a dose of `version` and another of its own order. A once-only dose that was moved to another
 * day may have been given on the first, by a worker without signal.
 */
export function safeGapWithin({ versions }, version) {
  const wasMoved =
    isOnceOnly(version) && versions.some((one) => isOnceOnly(one) && one.startDate !== version.startDate);

  return wasMoved ? 7 * DAY : leastSafeGap(version);
}

/**
 * A Map from order id to the least safe gap between a dose of `version` at `at` and that order's doses. The Map covers
 * `order` and the orders that it may have replaced, which are the stopped or ended ones for the same drug.
 */
export function safeGapsByOrder(version, at, { order, orders, timezone }) {
  const least = leastSafeGap(version);
  const replaced = ordersOfDrug(order, orders)
    .slice(1)
    .filter((other) => ['stopped', 'ended'].includes(orderState(other, at, timezone)))
    .map((other) => [other.id, Math.min(least, leastSafeGap(versionAt(other, at)))]);

  return new Map([[order.id, safeGapWithin(order, version)], ...replaced].filter(([, gap]) => gap > 0));
}

const isOnTime = ({ scheduledAt, givenAt }) => Math.abs(givenAt - scheduledAt) <= DOSE_WINDOW;

/**
 * The given dose that a scheduled `entry` comes too close to, as when a weekly drug is moved to the day after it was
 * taken, or is stopped and ordered anew. Two doses are never too close if each was on time and their slots are a safe
 * gap apart.
 */
export function crowdingDose(entry, version, context) {
  const safeGaps = safeGapsByOrder(version, entry.givenAt, context);
  const gapTo = (other, field = 'givenAt') => Math.abs(other[field] - entry[field]);
  const isClose = (other, field) => gapTo(other, field) < safeGaps.get(other.orderId);
  const asScheduled = (other) => isOnTime(entry) && isOnTime(other) && !isClose(other, 'scheduledAt');
  const others = context.entries.filter((other) => other.slotId !== entry.slotId && wasGiven(other));

  return minBy(
    others.filter((other) => isClose(other) && !asScheduled(other)),
    (other) => gapTo(other),
  );
}
