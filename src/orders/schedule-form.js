import max from 'lodash/max.js';

import { addDays, dayOf, monthOf } from '#domain/calendar/days.js';
import { datedSteps } from '#domain/orders/ordered-amounts.js';
import { intervalOf, isOnceOnly, nextMonthDay, NO_DAYS, NO_REPEAT } from '#domain/orders/schedule-days.js';

export const FREQUENCIES = ['daily', 'weekdays', 'interval', 'monthly', 'once', 'taper', 'prn'];

export function frequencyOf(version) {
  if (version.prn) return 'prn';
  if (version.steps) return 'taper';
  if (version.monthDay) return 'monthly';
  if (version.weekdays?.length) return 'weekdays';
  if (intervalOf(version) > 1) return 'interval';

  return isOnceOnly(version) ? 'once' : 'daily';
}

/**
 * The order editor's values for the days of a version. A taper and a single dose have date fields of their own, since the
 * start date of the order that they change may be long past. Nobody typed their end date, so it does not pass to another
 * frequency.
 */
export function dayValues(version, now, timezone) {
  const today = dayOf(now, timezone);
  const frequency = frequencyOf(version);
  const startDate = version.startDate ?? today;
  // A monthly order is stored as starting on its first dose. Choosing an earlier day of the month must not skip that month.
  const awaitsFirstMonth = frequency === 'monthly' && startDate > today;

  return {
    weekdays: [...(version.weekdays ?? [])],
    everyDays: frequency === 'interval' ? version.everyDays : null,
    monthDay: version.monthDay ?? null,
    everyMonths: version.everyMonths ?? 1,
    startDate: awaitsFirstMonth ? max([today, `${monthOf(startDate)}-01`]) : startDate,
    endDate: ['once', 'taper'].includes(frequency) ? null : (version.endDate ?? null),
    onceOn: frequency === 'once' ? startDate : today,
    taperStart: frequency === 'taper' ? startDate : today,
  };
}

/** The rows of the editor's times that its frequency uses. */
export const timesUsed = ({ frequency, times }) => ({ prn: [], once: times.slice(0, 1) })[frequency] ?? times;

/** The first and last day as they are typed. A taper's last day follows from its steps. */
export const typedDates = ({ frequency, startDate, endDate, onceOn, taperStart }) =>
  ({
    once: { startDate: onceOn, endDate: onceOn },
    taper: { startDate: taperStart, endDate: null },
  })[frequency] ?? { startDate, endDate: endDate || null };

/** A version's fields for the days that the editor's values give. `steps` are those of a taper, as they are stored. */
export function dayFields(values, steps, today) {
  const { frequency, monthDay, everyMonths } = values;
  const { startDate, endDate } = typedDates(values);
  const plain = { startDate, endDate, weekdays: null, everyDays: null, monthDay: null, everyMonths: null };

  if (frequency === 'weekdays') return { ...plain, weekdays: [...values.weekdays].sort() };
  if (frequency === 'interval') return { ...plain, everyDays: values.everyDays };

  if (frequency === 'monthly') {
    // Months count from the start date, so a start just after the day of the month would skip a whole interval.
    const firstDay = startDate < today ? startDate : nextMonthDay(monthDay, startDate);
    // A format 1 app takes the start date for a dose's day, and yesterday's dose could still be moved across midnight.
    const misleads = firstDay === addDays(today, -1) && nextMonthDay(monthDay, firstDay) !== firstDay;

    return { ...plain, monthDay, everyMonths, startDate: firstDay, everyDays: misleads ? NO_DAYS : NO_REPEAT };
  }

  if (frequency === 'taper') {
    const skipsDoses = steps.some(({ doseByTime }) => Object.values(doseByTime).includes(0));

    return { ...plain, endDate: datedSteps({ startDate, steps }).at(-1).to, everyDays: skipsDoses ? NO_DAYS : null };
  }

  return plain;
}
