import fc from 'fast-check';

import { addDays, DAY } from '#domain/calendar/days.js';
import { NO_REPEAT } from '#domain/orders/schedule-days.js';

const NO_AMOUNTS = { dose: null, doseByTime: null, doseByWeekday: null, steps: null };
const DAILY = { everyDays: null, monthDay: null, everyMonths: null, endDate: null };

export const anyAmounts = fc.record({
  kind: fc.constantFrom('fixed', 'fixed', 'time', 'weekday', 'taper'),
  numbers: fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 7, maxLength: 7 }),
});

export const anyDays = fc.record({
  kind: fc.constantFrom('daily', 'daily', 'daily', 'interval', 'monthly', 'once'),
  ahead: fc.nat(2),
  every: fc.constantFrom(2, 3),
});

function amountFields({ kind, numbers }, times, today) {
  const byTime = (amounts) => Object.fromEntries(times.map((time, index) => [time, amounts[index]]));
  const step = (days, index) => ({ days, doseByTime: byTime(numbers.slice(index).map((number) => number - 1)) });

  return {
    fixed: { dose: numbers[0] },
    time: { doseByTime: byTime(numbers) },
    weekday: { doseByWeekday: Object.fromEntries(numbers.map((number, index) => [index + 1, number])) },
    taper: { steps: [1, 2, null].map(step), startDate: today },
  }[kind];
}

function dayFields({ kind, ahead, every }, today) {
  const day = addDays(today, ahead);

  return {
    interval: { everyDays: every },
    monthly: { monthDay: Number(day.slice(8)), everyMonths: every - 1, everyDays: NO_REPEAT },
    once: { startDate: day, endDate: day },
  }[kind];
}

/** The fields for `withVersion` of a change that may have `anyAmounts` as `amounts` and `anyDays` as `days`. */
export function changedVersion({ versions }, { amounts, days, ...fields }, today) {
  const times = fields.times ?? versions.at(-1).times;
  // Amounts can be kept by time, so new times come with amounts of their own.
  const chosen = amounts ?? (fields.times && { kind: 'fixed', numbers: [versions.at(-1).dose ?? 1] });

  return {
    ...fields,
    ...(days && { ...DAILY, ...dayFields(days, today) }),
    ...(chosen && { times, ...NO_AMOUNTS, ...amountFields(chosen, times, today) }),
  };
}

/** What a stored version orders on a day at a time, worked out apart from the app's own rule. */
export function expectedAmount({ dose, doseByTime, doseByWeekday, steps, stepShifts, startDate }, day, time) {
  const calendar = steps?.flatMap((step) => Array(step.days ?? 366).fill(step.doseByTime[time]));

  return (
    dose ??
    doseByTime?.[time] ??
    doseByWeekday?.[new Date(day).getUTCDay() || 7] ??
    calendar[(Date.parse(day) - Date.parse(startDate)) / DAY - (stepShifts?.[time] ?? 0)]
  );
}
