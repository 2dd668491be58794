import { addDays, HOUR, startOfWeek } from '../calendar/days.js';
import { totalBetween } from './time-totals.js';

const FULL_WEEK = 40 * HOUR;

const beyondFullWeek = (ms) => Math.max(0, ms - FULL_WEEK);

// The days whose time decides a period's overtime.
export const overtimeDaysFor = ({ from, to }, weekStart) => ({ from: startOfWeek(from, weekStart), to });

/**
 * A worker's period by work week: [{ week, from, to, ms, overtime, earlier }]. Overtime is the time after a week's
 * fortieth hour, so the time worked `earlier` in the week, before the period began, counts toward the forty. When a
 * week is split between two periods, each minute of its overtime is in exactly one of them.
 */
export function workWeeks(totals, period, weekStart) {
  const weeks = [];

  for (let first = startOfWeek(period.from, weekStart); first <= period.to; first = addDays(first, 7)) {
    const week = { from: first, to: addDays(first, 6) };
    const from = week.from < period.from ? period.from : week.from;
    const to = week.to > period.to ? period.to : week.to;
    const ms = totalBetween(totals, { from, to });
    const earlier = totalBetween(totals, { from: first, to }) - ms;

    weeks.push({ week, from, to, ms, earlier, overtime: beyondFullWeek(earlier + ms) - beyondFullWeek(earlier) });
  }

  return weeks;
}
