import memoize from 'lodash/memoize.js';
import moment from 'moment-timezone';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// How far a phone's clock may be from the server's before it matters.
export const CLOCK_TOLERANCE = 5 * MINUTE;

// Days are YYYY-MM-DD, so they sort as text. These two stand for the ends of an open range.
export const FIRST_DAY = '0001-01-01';
export const LAST_DAY = '9998-12-31';

// A zone's own offset table answers many times faster than building a moment, and lists ask for thousands of days.
const zoneNamed = memoize((timezone) => moment.tz.zone(timezone));

// Thousands of records fall on a few days, so each conversion between a day's text and its number is remembered.
const dayNumbered = memoize((number) => new Date(number * DAY).toISOString().slice(0, 10));
const numberOf = memoize((day) => Date.parse(day) / DAY);

const wallClock = (at, timezone) => at - zoneNamed(timezone).utcOffset(at) * MINUTE;

export const dayOf = (at, timezone) => dayNumbered(Math.floor(wallClock(at, timezone) / DAY));

export const timeOf = (at, timezone) => new Date(wallClock(at, timezone)).toISOString().slice(11, 16);

// Thousands of shifts and doses share a few times of day, and finding a wall time's offset scans the zone's whole history.
const instantsIn = memoize((timezone) =>
  memoize((day) =>
    memoize((time) => {
      const wall = Date.parse(`${day}T${time}:00Z`);

      return wall + zoneNamed(timezone).parse(wall) * MINUTE;
    }),
  ),
);

// At a daylight saving change, a skipped time moves an hour forward and a repeated time means its first occurrence.
export const instantOf = (day, time, timezone) => instantsIn(timezone)(day)(time);

export const addDays = (day, count) => dayNumbered(numberOf(day) + count);

export const daysBetween = (from, to) => numberOf(to) - numberOf(from);

// Both ends are included.
export const daysFrom = (from, to) => Array.from({ length: daysBetween(from, to) + 1 }, (_, i) => addDays(from, i));

// Monday is 1 and Sunday is 7. FIRST_DAY is a Monday.
export const weekdayOf = (day) => (daysBetween(FIRST_DAY, day) % 7) + 1;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const startOfWeek = (day, weekStart) => addDays(day, -((weekdayOf(day) - weekStart + 7) % 7));

export const monthOf = (day) => day.slice(0, 7);

export function addMonths(month, count) {
  const [year, number] = month.split('-').map(Number);

  return monthOf(new Date(Date.UTC(year, number - 1 + count)).toISOString());
}

export const monthRange = (month) => ({ from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) });
