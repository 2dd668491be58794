import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';

import { DAY, HOUR } from '../calendar/days.js';
import { ordersOfDrug } from '../drugs/same-drug.js';
import { orderState, versionAt } from '../orders/order-versions.js';
import { amountIn, sharedIngredients, versionWithDrug, WHOLE_DRUG } from './dose-amounts.js';
import { versionRecorded } from './dose-record.js';
import { wasGiven } from './slot-status.js';

export const LONGEST_REACH_DAYS = 31;

/**
 * @typedef {object} CountedDose
 * @property {object} entry
 * @property {Object<string, number | null>} amounts By ingredient, the entry's amount in the unit of the order that it counts
 *   toward. Null where that cannot be worked out.
 */
const countDose = (entry, from, to) => ({
  entry,
  amounts: Object.fromEntries(sharedIngredients(from, to).map((name) => [name, amountIn(entry, from, to, name)])),
});

/** @returns {CountedDose[]} The given doses that count toward `version` of `order`, newest first. */
export function dosesOfDrug({ order, orders, entries }, version) {
  const related = new Map(ordersOfDrug(order, orders).map((one) => [one.id, one]));

  return entries
    .filter((entry) => wasGiven(entry) && related.has(entry.orderId))
    .sort((one, other) => other.givenAt - one.givenAt)
    .map((entry) => {
      const entryOrder = related.get(entry.orderId);

      return countDose(
        entry,
        versionWithDrug(entryOrder, versionRecorded(entry, entryOrder)),
        versionWithDrug(order, version),
      );
    })
    .filter(({ amounts }) => Object.keys(amounts).length > 0);
}

/**
 * How much was given in the 24 hours that end at an instant, of the ingredient that adds up to most: { total, ingredient,
 * uncounted }. `uncounted` are the entries whose amount could not be added, so the true total is then higher.
 */
export function totalInDayTo(doses, at, ingredients = doses.flatMap(({ amounts }) => Object.keys(amounts))) {
  const inDay = doses.filter(({ entry }) => entry.givenAt <= at && entry.givenAt > at - DAY);
  const names = [...new Set([...ingredients, WHOLE_DRUG])];
  const totals = names.map((ingredient) => ({
    ingredient,
    total: round(
      sumBy(inDay, ({ amounts }) => amounts[ingredient] ?? amounts[WHOLE_DRUG] ?? 0),
      4,
    ),
  }));
  const uncounted = inDay.filter(({ amounts }) => names.some((name) => amounts[name] === null));

  return { ...maxBy(totals, 'total'), uncounted: uncounted.map(({ entry }) => entry) };
}

// A dose may be recorded late, so the 24 hours up to each later dose count too.
function maximumConcern(dose, others, limits) {
  const { givenAt } = dose.entry;
  const all = [...others, dose];
  const ingredients = WHOLE_DRUG in dose.amounts ? undefined : Object.keys(dose.amounts);
  const totals = all
    .filter(({ entry }) => entry.givenAt >= givenAt && entry.givenAt < givenAt + DAY)
    .map(({ entry }) => totalInDayTo(all, entry.givenAt, ingredients));
  const { total, ingredient } = maxBy(totals, 'total');
  const [uncounted] = totals.flatMap((one) => one.uncounted);

  if (total > limits.maxPerDay) return { name: 'overMaximum', total, ingredient, limits };

  return uncounted && { name: 'totalUnknown', uncounted, limits };
}

/** A 'tooSoon' concern if another dose of the drug is closer to `entry` than the minimum interval of `version`. */
export function intervalConcern(entry, version, context) {
  const gapTo = (dose) => Math.abs(dose.entry.givenAt - entry.givenAt);
  const nearest = version.minIntervalHours && minBy(dosesOfDrug(context, version), gapTo);

  return nearest && gapTo(nearest) < version.minIntervalHours * HOUR && { name: 'tooSoon', other: nearest.entry };
}

/**
 * An 'overMaximum' concern if `entry` takes a 24-hour total over a maximum, or 'totalUnknown' if the total cannot be
 * added up. The maximum may be that of the entry's order, or of another active as-needed order with one of its
 * ingredients. Scheduled doses alone never raise the concern, since all of them were ordered.
 */
export function passedMaximum(entry, version, context) {
  const { order, orders, timezone } = context;
  const concerns = ordersOfDrug(order, orders).flatMap((limiting) => {
    const isOwn = limiting.id === order.id;
    const limits = isOwn ? version : versionAt(limiting, entry.givenAt);

    if (!limits.prn || !limits.maxPerDay) return [];
    if (!isOwn && orderState(limiting, entry.givenAt, timezone) !== 'active') return [];

    const dose = countDose(
      { drugName: version.drugName, ...entry },
      versionWithDrug(order, version),
      versionWithDrug(limiting, limits),
    );
    const others = dosesOfDrug({ ...context, order: limiting }, limits);
    const isAsNeeded = (one) => !one.entry.slotId && Math.abs(one.entry.givenAt - entry.givenAt) < DAY;
    const applies = Object.keys(dose.amounts).length > 0 && [dose, ...others].some(isAsNeeded);

    return (applies && maximumConcern(dose, others, limits)) || [];
  });

  return concerns.find(({ name }) => name === 'overMaximum') ?? concerns[0];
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
