import { addDays, daysBetween, weekdayOf } from '../calendar/days.js';

/**
 * The `everyDays` of a version whose days a format 1 app cannot work out. That app would otherwise show the dose as due
 * daily. With this interval it shows none after the start date.
 */
export const NO_REPEAT = 9999;

/**
 * The `everyDays` of a version in which a format 1 app could list a dose that is not ordered. That app finds a dose on the start date with
 * any number, so this is a word, with which it finds none.
 */
export const NO_DAYS = 'never';

/** The N of a version that is given every N days, and otherwise 1. */
export const intervalOf = ({ everyDays }) => (everyDays && ![NO_REPEAT, NO_DAYS].includes(everyDays) ? everyDays : 1);

export const isOnceOnly = ({ prn, times, startDate, endDate }) =>
  !prn && times?.length === 1 && Boolean(endDate) && startDate === endDate;

const dayOfMonth = (day) => Number(day.slice(8));

const monthCount = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

// A month that is too short for `monthDay` has the dose on its last day.
const isMonthDay = (monthDay, day) =>
  dayOfMonth(day) === monthDay || (dayOfMonth(day) < monthDay && dayOfMonth(addDays(day, 1)) === 1);

/** The first day, from `day` on, that is the given day of its month. */
export const nextMonthDay = (monthDay, day) =>
  isMonthDay(monthDay, day) ? day : nextMonthDay(monthDay, addDays(day, 1));

/** Whether a day is one of those on which a version is given. */
export function runsOn(version, day) {
  const { prn, stopped, startDate, endDate, weekdays, monthDay, everyMonths } = version;
  const interval = intervalOf(version);

  return (
    !prn &&
    !stopped &&
    day >= startDate &&
    (!endDate || day <= endDate) &&
    (!weekdays?.length || weekdays.includes(weekdayOf(day))) &&
    (interval === 1 || daysBetween(startDate, day) % interval === 0) &&
    (!monthDay || (isMonthDay(monthDay, day) && (monthCount(day) - monthCount(startDate)) % (everyMonths ?? 1) === 0))
  );
}
