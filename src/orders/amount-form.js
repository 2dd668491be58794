import get from 'lodash/get.js';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';

import { daysBetween, WEEKDAYS } from '#domain/calendar/days.js';
import { amount, day, wholeBetween } from '#domain/records/fields.js';
import { isBlank } from '#src/forms/schema.js';

import { timesUsed } from './schedule-form.js';

const VARIES_BY = { daily: ['time', 'weekday'], weekdays: ['time', 'weekday'], interval: ['time'], monthly: ['time'] };

/** What the amount can depend on under a frequency. */
export const waysToVary = (frequency) => VARIES_BY[frequency] ?? [];

/** How the order editor's values give the amount: 'fixed', by 'time', by 'weekday', by a sliding 'scale' or by the steps of a 'taper'. */
export function amountKindOf({ frequency, varies, variesBy, usesScale }) {
  const ways = varies ? waysToVary(frequency) : [];

  if (frequency === 'taper') return 'taper';
  if (usesScale) return 'scale';

  return ways.includes(variesBy) ? variesBy : (ways[0] ?? 'fixed');
}

/** The key of a time's amount in a step. It is not the time's index, which changes when an earlier time is removed. */
export const stepDoseKey = ({ row }, index) => `time${row ?? index}`;

export const weekdaysUsed = ({ frequency, weekdays }) =>
  WEEKDAYS.filter((weekday) => frequency !== 'weekdays' || weekdays.includes(weekday));

export const weekdayDoseName = (weekday) => `weekdayDoses.day${weekday}`;

export const blankStep = () => ({ days: null, doses: {} });

/** The editor's values for a version's amounts, except those by time, which are in the rows of `times`. */
export function amountValues({ times, doseByTime, doseByWeekday, steps }) {
  const stepValues = (step) => ({
    days: step.days,
    doses: Object.fromEntries(times.map((time, row) => [stepDoseKey({ row }), step.doseByTime[time]])),
  });

  return {
    varies: Boolean(doseByTime || doseByWeekday),
    variesBy: doseByWeekday ? 'weekday' : 'time',
    weekdayDoses: Object.fromEntries(WEEKDAYS.map((weekday) => [`day${weekday}`, doseByWeekday?.[weekday] ?? null])),
    taperSteps: steps?.map(stepValues) ?? [blankStep(), blankStep()],
    lastStepGoesOn: Boolean(steps) && !steps.at(-1).days,
  };
}

const goesOn = ({ taperSteps, lastStepGoesOn }, index) => lastStepGoesOn && index === taperSteps.length - 1;

/** Whether a step's last day has passed. Removing such a step would move the later steps into the past. */
export function isStepOver(values, index, today) {
  const { taperStart, taperSteps } = values;
  const days = sumBy(taperSteps.slice(0, index + 1), (step) => Number(step.days) || Infinity);

  return !goesOn(values, index) && day.safeParse(taperStart).success && days <= daysBetween(taperStart, today);
}

/** A version's fields for the amounts in the editor's values. */
export function amountFields(values) {
  const kind = amountKindOf(values);
  const byTime = (amountOf) => Object.fromEntries(timesUsed(values).map((time, row) => [time.at, amountOf(time, row)]));
  const stepOf = ({ days, doses }, index) => ({
    days: goesOn(values, index) ? null : days,
    doseByTime: byTime((time, row) => doses[stepDoseKey(time, row)]),
  });
  const onWeekday = (weekday) => [weekday, get(values, weekdayDoseName(weekday))];

  return {
    dose: kind === 'fixed' ? values.dose : null,
    doseByTime: kind === 'time' ? byTime(({ dose }) => dose) : null,
    doseByWeekday: kind === 'weekday' ? Object.fromEntries(weekdaysUsed(values).map(onWeekday)) : null,
    steps: kind === 'taper' ? values.taperSteps.map(stepOf) : null,
  };
}

function stepChecks(values, index) {
  const names = timesUsed(values).map((time, row) => `taperSteps.${index}.doses.${stepDoseKey(time, row)}`);
  const isEmptyStart = index === 0 && names.every((name) => get(values, name) === 0);

  return [
    ...names.map((name) => [name, isEmptyStart ? amount : z.number().min(0)]),
    ...(goesOn(values, index) ? [] : [[`taperSteps.${index}.days`, wholeBetween(1, 366), 'orders:taper.daysError']]),
  ];
}

// For each kind of amount, the fields that it shows, as [name, schema, message].
const CHECKS = {
  fixed: () => [],
  scale: () => [],
  time: (values) => timesUsed(values).map((_, index) => [`times.${index}.dose`, amount]),
  weekday: (values) => weekdaysUsed(values).map((weekday) => [weekdayDoseName(weekday), amount]),
  taper: (values) => values.taperSteps.flatMap((_, index) => stepChecks(values, index)),
};

/** Checks the amounts of an order whose amount varies. A blank is never taken for zero. */
export function checkAmounts(values, context) {
  for (const [name, schema, message = 'validation:positive'] of CHECKS[amountKindOf(values)](values)) {
    const value = get(values, name);

    if (!schema.safeParse(value).success)
      context.addIssue({
        code: 'custom',
        path: name.split('.'),
        message: isBlank(value) ? 'validation:required' : message,
      });
  }
}
