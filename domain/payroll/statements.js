import max from 'lodash/max.js';
import min from 'lodash/min.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { addDays, daysFrom, HOUR, startOfWeek } from '../calendar/days.js';
import { workWeeks } from '../pay/overtime.js';
import { firstPayDay } from './pay-periods.js';

/**
 * @typedef {object} Figures Hours and miles to the hundredth, as payroll takes them. An adjustment's can be negative.
 * @property {number} regular With `overtime` and `double`, this is all of the paid time.
 * @property {number} overtime
 * @property {number} double
 * @property {number} travel Like `training` and `meeting`, a part of the paid time.
 * @property {number} training
 * @property {number} meeting
 * @property {number} travelMiles
 * @property {number} clientMiles
 *
 * @typedef {Figures & { week: string, from: string, to: string }} Line What is paid for some days of the work week that
 *   begins on `week`.
 *
 * @typedef {object} Statement What one pay period pays one worker.
 * @property {Line[]} weeks For the period's own days.
 * @property {Line[]} adjustments For days of earlier periods, which have changed since they were paid.
 */

export const RATES = ['regular', 'overtime', 'double'];
export const OTHER_WORK = ['travel', 'training', 'meeting'];
export const MILES = ['travelMiles', 'clientMiles'];

const FIGURES = [...RATES, ...OTHER_WORK, ...MILES];

// Adding zero turns -0 into 0.
const toHundredth = (amount) => round(amount, 2) + 0;
const figuresBy = (amountOf) => Object.fromEntries(FIGURES.map((figure) => [figure, toHundredth(amountOf(figure))]));
const minus = (one, other) => figuresBy((figure) => one[figure] - other[figure]);
const hasFigures = (line) => FIGURES.some((figure) => line[figure] !== 0);

/** @returns {Figures} */
export const sumFigures = (lines) => figuresBy((figure) => sumBy(lines, figure) ?? 0);

export const linesOf = ({ weeks, adjustments }) => [...weeks, ...adjustments];

/** @returns {Figures} All that a Statement pays. */
export const statementTotal = (statement) => sumFigures(linesOf(statement));

export const paidHours = (figures) => toHundredth(sumBy(RATES, (rate) => figures[rate]));

/** The first days of the work weeks that a period touches. */
export const weeksOf = ({ from, to }, weekStart) =>
  from > to ? [] : daysFrom(startOfWeek(from, weekStart), to).filter((day, index) => index % 7 === 0);

// Every line is a difference between two of these running totals, so a week's lines add up to its rounded whole however
// often it is split or adjusted.
function weekUntil(days, week, last, agency) {
  const part = { from: max([week, firstPayDay(agency)]), to: min([addDays(week, 6), last]) };
  const [paid] = part.from <= part.to ? workWeeks(days, part, agency) : [];

  return { week, ...part, ...figuresBy((figure) => (paid?.[figure] ?? 0) / (MILES.includes(figure) ? 1 : HOUR)) };
}

/**
 * What a worker's `paidDays` pay in a period, by work week.
 *
 * @returns {Line[]}
 */
export const periodLines = (days, period, agency) =>
  weeksOf(period, agency.weekStart)
    .map((week) => {
      const whole = weekUntil(days, week, period.to, agency);
      const earlier = weekUntil(days, week, addDays(period.from, -1), agency);

      return { ...whole, from: max([week, period.from]), ...minus(whole, earlier) };
    })
    .filter(hasFigures);

/**
 * What a worker's `paidDays` now come to in the closed days of `weeks`, less what her closed `statements` have paid for
 * them. Pass every statement that has a line for one of these weeks.
 *
 * @returns {Line[]}
 */
export function adjustmentLines(days, weeks, statements, agency) {
  // A statement of the next period can be read before the agency's document says that it is closed.
  const paid = statements.filter(({ deleted, to }) => !deleted && to <= agency.lastPayClose.to).flatMap(linesOf);
  const lines = weeks.map((week) => {
    const due = weekUntil(days, week, agency.lastPayClose.to, agency);

    return { ...due, ...minus(due, sumFigures(paid.filter((line) => line.week === week))) };
  });

  return sortBy(lines.filter(hasFigures), 'week');
}
