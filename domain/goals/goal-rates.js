import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';

import { addDays, daysBetween } from '../calendar/days.js';
import { TRIAL_RESULTS } from './schemas.js';

// Counts are { success, fail, prompted }, with `hasUnknown` if a trial has a result that a later release added.
export function countTrials(trials = []) {
  const counts = { success: 0, fail: 0, prompted: 0 };

  for (const { result, deleted } of trials) {
    if (deleted) continue;
    if (TRIAL_RESULTS.includes(result)) counts[result] += 1;
    else counts.hasUnknown = true;
  }

  return counts;
}

export const countsBy = (trials, field) => mapValues(groupBy(trials, field), (group) => countTrials(group));

export const totalOf = (counts) => sumBy(TRIAL_RESULTS, (result) => counts[result]);

export const percentOf = (successes, trials) => (successes * 100) / trials;

/**
 * The percentage of trials that succeeded. A prompted trial is not a success. Null if there are no trials, or if a trial has
 * a result that this release does not know.
 */
export const successRate = (counts) =>
  totalOf(counts) === 0 || counts.hasUnknown ? null : percentOf(counts.success, totalOf(counts));

// The rate is judged as it is shown, in whole percent.
export const meetsTarget = (rate, { targetRate }) => rate !== null && Math.round(rate) >= targetRate;

/**
 * The success rate of each week of a period, oldest first. Weeks are counted back from the period's last day, so only
 * the oldest week can be short.
 */
export function weeklyRates(trials, { from, to }) {
  const weeksBack = (day) => Math.floor(daysBetween(day, to) / 7);
  const inWeek = groupBy(trials, ({ day }) => (day < from ? 'earlier' : weeksBack(day)));

  return Array.from({ length: weeksBack(from) + 1 }, (_, back) => ({
    from: back === weeksBack(from) ? from : addDays(to, -7 * back - 6),
    to: addDays(to, -7 * back),
    rate: successRate(countTrials(inWeek[back])),
  })).reverse();
}

/** How many goals Home lists. */
export const TOP_GOALS = 3;

/** Orders { goal, rate, total } rows, best rate first. Of two goals with the same rate, the goal with more trials leads. */
export const byRank = (one, other) =>
  other.rate - one.rate || other.total - one.total || (one.goal.id < other.goal.id ? -1 : 1);

/** The active goals that have trials, in the order of `byRank`. */
export function rankGoals(goals, countsByGoal) {
  const rows = goals
    .filter(({ id, active }) => active && countsByGoal[id] && successRate(countsByGoal[id]) !== null)
    .map((goal) => ({ goal, rate: successRate(countsByGoal[goal.id]), total: totalOf(countsByGoal[goal.id]) }));

  return rows.sort(byRank);
}
