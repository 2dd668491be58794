import minBy from 'lodash/minBy.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';

import { DAY, HOUR } from './days.js';
import { amountIn } from './dose-amounts.js';
import { versionAt } from './order-versions.js';
import { ordersOfDrug } from './same-drug.js';
import { wasGiven } from './slot-status.js';

export const LONGEST_REACH_DAYS = 31;

/** The given doses of an order's drug, newest first, each as { entry, amount } in the unit of `version`. */
export function dosesOfDrug({ order, orders, entries }, version) {
  const related = new Map(ordersOfDrug(order, orders).map((one) => [one.id, one]));

  return entries
    .filter((entry) => wasGiven(entry) && related.has(entry.orderId))
    .sort((one, other) => other.givenAt - one.givenAt)
    .map((entry) => ({
      entry,
      amount: amountIn(entry, versionAt(related.get(entry.orderId), entry.givenAt), version),
    }));
}

/** How much of the drug was given in the 24 hours that end at an instant. */
export const totalInDayTo = (doses, at) =>
  round(
    sumBy(doses, ({ entry, amount }) => (entry.givenAt <= at && entry.givenAt > at - DAY ? amount : 0)),
    4,
  );

/** The limits of an as-needed `version` that `entry` passes. It may be recorded late, so later doses count too. */
export function passedLimits(entry, version, others, givenUnder = version) {
  const { minIntervalHours, maxPerDay } = version;
  const gapTo = (dose) => Math.abs(dose.entry.givenAt - entry.givenAt);
  const nearest = minBy(others, gapTo);
  const all = [...others, { entry, amount: amountIn(entry, givenUnder, version) }];
  const ends = all.filter((dose) => dose.entry.givenAt >= entry.givenAt && gapTo(dose) < DAY);
  const total = Math.max(...ends.map((dose) => totalInDayTo(all, dose.entry.givenAt)));

  return [
    minIntervalHours &&
      nearest &&
      gapTo(nearest) < minIntervalHours * HOUR && { name: 'tooSoon', other: nearest.entry },
    maxPerDay && total > maxPerDay && { name: 'overMaximum', total },
  ].filter(Boolean);
}

/** How many days before or after a dose these orders' limits can reach. */
export function limitReachDays(orders) {
  const hours = orders.flatMap(({ versions }) =>
    versions.map(({ prn, minIntervalHours, maxPerDay }) =>
      prn ? Math.max(minIntervalHours ?? 0, maxPerDay ? 24 : 0) : 0,
    ),
  );

  return Math.min(Math.ceil(Math.max(0, ...hours) / 24), LONGEST_REACH_DAYS);
}
