import sumBy from 'lodash/sumBy.js';

import { totalBetween } from '../visits/time-totals.js';
import { differsFromVisits, paidBetween } from './paid-time.js';

/**
 * @typedef {object} Hours A period's time, in milliseconds.
 * @property {number} counted The time in visits.
 * @property {number} [requested] What waiting requests would add to that, or take from it. Absent if nothing.
 * @property {number} [paid] All the paid time. Absent where that is only the time in visits.
 */

/**
 * @param {{ counted: object, requested: object, paid?: object }} byDay From `dailyTotals`, `requestedTotals` and `paidDays`.
 * @returns {Hours}
 */
export function hoursBetween(byDay, period) {
  const requested = totalBetween(byDay.requested, period);
  const paid = byDay.paid && paidBetween(byDay.paid, period);

  return {
    counted: totalBetween(byDay.counted, period),
    ...(requested !== 0 && { requested }),
    ...(paid && differsFromVisits(paid) && { paid: paid.ms }),
  };
}

/** @returns {Hours} The sum of several workers' Hours. */
export function sumHours(all) {
  const requested = sumBy(all, (hours) => hours.requested ?? 0);

  return {
    counted: sumBy(all, 'counted'),
    ...(requested !== 0 && { requested }),
    ...(all.some((hours) => 'paid' in hours) && { paid: sumBy(all, ({ paid, counted }) => paid ?? counted) }),
  };
}
