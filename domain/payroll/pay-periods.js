import min from 'lodash/min.js';

import { addDays, addMonths, daysBetween, monthOf, monthRange } from '../calendar/days.js';

/**
 * @typedef {object} LastClose The agency's `lastPayClose`, which is absent until a period is closed.
 * @property {string} id The newest closed period, in `payPeriods`.
 * @property {string} firstDay The first day of the oldest one. Every day from it to `to` is in exactly one closed period.
 * @property {string} to
 * @property {number} readAt When the server began to read the records for its figures.
 * @property {?object[]} overtimeRules The agency's rules by which they were worked out.
 */

const LENGTHS = { week: 7, twoWeeks: 14 };
const HALF_MONTH = 15;

// The first day after `day` on which a period begins. A date that a month lacks is that month's last day.
function nextStart({ every, from }, day) {
  const length = LENGTHS[every];

  if (length) return addDays(from, (Math.floor(daysBetween(from, day) / length) + 1) * length);

  const daysIn = Number(from.slice(8)) - 1;
  const offsets = every === 'month' ? [daysIn] : [daysIn % HALF_MONTH, (daysIn % HALF_MONTH) + HALF_MONTH];

  return [monthOf(day), addMonths(monthOf(day), 1)]
    .map(monthRange)
    .flatMap((month) => offsets.map((offset) => min([addDays(month.from, offset), month.to])))
    .find((start) => start > day);
}

const periodFrom = (payroll, from) => ({ from, to: addDays(nextStart(payroll, from), -1) });

export const periodAfter = ({ payroll }, period) => periodFrom(payroll, addDays(period.to, 1));

/**
 * The period to close next, or null if the agency has not set pay periods up. It begins the day after the last closed
 * one, so a change of the settings makes one shorter period and never a gap or an overlap.
 */
export function openPeriod(agency) {
  const { payroll, lastPayClose } = agency;

  if (!payroll) return null;

  return lastPayClose ? periodAfter(agency, lastPayClose) : periodFrom(payroll, payroll.from);
}

/** The periods that have begun and are not closed, oldest first. */
export function unclosedPeriods(agency, today) {
  const found = [];

  for (let period = openPeriod(agency); period?.from <= today; period = periodAfter(agency, period)) found.push(period);

  return found;
}

/** The first day that any pay period has. Porchlight does not know what was paid for earlier days. */
export const firstPayDay = ({ payroll, lastPayClose }) => lastPayClose?.firstDay ?? payroll.from;

export const hasEnded = (period, today) => period.to < today;
