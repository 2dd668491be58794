import max from 'lodash/max.js';
import min from 'lodash/min.js';

import { addDays, startOfWeek } from '../calendar/days.js';
import { paidDays } from '../pay/paid-time.js';
import { closedWeeks, weeksTouchedBy, weeksWithNewThresholds } from './late-changes.js';
import { firstPayDay, openPeriod, unclosedPeriods } from './pay-periods.js';
import { adjustmentLines, periodLines } from './statements.js';

// With the rest of its work week and the days around it, a day this old is still among those that a phone keeps.
const KEPT_DAYS = 21;

/**
 * The start of the first work week that a worker's phone needs for `openStatements`. `changes` are her visits and entries
 * that were written since the last close, or null if the server could not be asked.
 */
export function firstDayToCheck(agency, today, changes) {
  if (!agency.payroll) return today;

  const recent = max([addDays(today, -KEPT_DAYS), firstPayDay(agency)]);
  const older =
    agency.lastPayClose && changes
      ? [...weeksWithNewThresholds(agency), ...changes.flatMap((record) => weeksTouchedBy(record, agency))]
      : [];

  return startOfWeek(min([today, recent, openPeriod(agency).from, ...older]), agency.weekStart);
}

/**
 * One worker's Statements for the periods that are not closed, newest first, each with its `from` and `to`. The oldest has
 * the adjustments for the closed weeks since `from`.
 *
 * @param {{ visits: object[], entries: object[] }} records Hers, for all that is paid since `from`.
 * @param {object[]} statements Her closed ones.
 */
export function openStatements(records, statements, { agency, from, today }) {
  const days = paidDays(records, agency.timezone);
  const adjustments = agency.lastPayClose ? adjustmentLines(days, closedWeeks(agency, from), statements, agency) : [];

  return unclosedPeriods(agency, today)
    .map((period, index) => ({
      ...period,
      weeks: periodLines(days, period, agency),
      adjustments: index === 0 ? adjustments : [],
    }))
    .reverse();
}

// A close reaches a phone in two parts, the agency's `lastPayClose` and her statement, and either can come first.

/** Those of her statements whose periods the agency has as closed. */
export const standingStatements = (statements, { lastPayClose }) =>
  lastPayClose ? statements.filter(({ to }) => to <= lastPayClose.to) : [];

/**
 * Whether her statement of the last close may still be on its way. Without it, that period's hours would all pass for
 * adjustments. `syncedAt` is when the phone last had every change.
 */
export const awaitsStatement = (statements, { lastPayClose }, syncedAt) =>
  syncedAt < lastPayClose?.readAt && !statements.some(({ periodId }) => periodId === lastPayClose.id);
