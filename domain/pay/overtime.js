import findLast from 'lodash/findLast.js';
import mapValues from 'lodash/mapValues.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';

import { addDays, daysFrom, HOUR, startOfWeek } from '../calendar/days.js';
import { sumPaid } from './paid-time.js';

export const FULL_WEEK_HOURS = 40;

/**
 * Splits one work week's time into { regular, overtime, double }. An hour that is overtime by the day does not also
 * count toward the week's forty. The thresholds are in hours, and times are in minutes unless `hour` gives an hour's
 * length in another unit.
 */
export function splitOvertime(timeByDay, { dailyAfter, doubleAfter }, hour = 60) {
  const upTo = (...limits) =>
    sumBy(timeByDay, (time) => Math.min(time, ...limits.map((at) => (at ?? Infinity) * hour)));
  const regular = Math.min(upTo(dailyAfter, doubleAfter), FULL_WEEK_HOURS * hour);

  return { regular, overtime: upTo(doubleAfter) - regular, double: sum(timeByDay) - upTo(doubleAfter) };
}

/** The agency's { dailyAfter, doubleAfter } in the work week that has `day`. */
export function thresholdsOn({ overtimeRules, weekStart }, day) {
  const rule = findLast(overtimeRules, ({ from }) => startOfWeek(from, weekStart) <= day);

  return { dailyAfter: rule?.dailyAfter ?? null, doubleAfter: rule?.doubleAfter ?? null };
}

/** The agency's `overtimeRules` with a new rule, which replaces those of its own work week and later ones. */
export function withOvertimeRule({ overtimeRules, weekStart }, rule) {
  const from = startOfWeek(rule.from, weekStart);

  return [...(overtimeRules ?? []).filter((earlier) => earlier.from < from), { ...rule, from }];
}

// The days whose time decides a period's overtime.
export const overtimeDaysFor = ({ from, to }, weekStart) => ({ from: startOfWeek(from, weekStart), to });

/**
 * @typedef {import('./paid-time.js').PaidTime & WeekFigures} WorkWeek The part of one work week that is in a period.
 *
 * @typedef {object} WeekFigures
 * @property {{ from: string, to: string }} week The whole week.
 * @property {string} from The part's first day, as `to` is its last.
 * @property {number} regular With `overtime` and `double`, this adds up to `ms`.
 * @property {number} earlier The time worked in the week before the period began, which counts toward the forty hours.
 */

/**
 * A worker's period by work week. `days` is from `paidDays`. When a week is split between two periods, each minute of
 * its overtime is in exactly one of them.
 *
 * @returns {WorkWeek[]}
 */
export function workWeeks(days, period, agency) {
  const weeks = [];

  for (let first = startOfWeek(period.from, agency.weekStart); first <= period.to; first = addDays(first, 7)) {
    const week = { from: first, to: addDays(first, 6) };
    const from = week.from < period.from ? period.from : week.from;
    const to = week.to > period.to ? period.to : week.to;
    const timeUntil = (last) => daysFrom(first, last).map((day) => days[day]?.ms ?? 0);
    const split = (times) => splitOvertime(times, thresholdsOn(agency, first), HOUR);
    const earlier = timeUntil(addDays(from, -1));
    const before = split(earlier);

    weeks.push({
      ...{ week, from, to, earlier: sum(earlier) },
      ...sumPaid(daysFrom(from, to).flatMap((day) => days[day] ?? [])),
      ...mapValues(split(timeUntil(to)), (ms, rate) => ms - before[rate]),
    });
  }

  return weeks;
}
