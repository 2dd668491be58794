import minBy from 'lodash/minBy.js';

import { dayOf, daysBetween, HOUR, instantOf, timeOf } from '../calendar/days.js';
import { foldText } from './fold-text.js';

// Each parser gives { value }, which is null for blank text, or { cause }, which names a message in validation:typed.

const MONTH_NAMES = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre setiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
].map((names) => names.split(' '));

const FILLER = /^(st|nd|rd|th|of|de|del|(mon|tue|wed|thu|fri|sat|sun|lun|martes|mie|jue|vie|sab|dom)[a-z]*)$/;
const TRAILING_TIME = /[t\s]\d{1,2}:\d\d.*$/;
const CLOCK_TIME = /^(\d{1,2})(?:[:.h]?(\d\d)(?::[0-5]\d)?)?(?:([ap])\.?(?:m\.?)?|h|hrs?)?$/;
const NAMED_TIMES = new Map(
  Object.entries({ noon: '12:00', mediodia: '12:00', midnight: '00:00', medianoche: '00:00' }),
);
const OLDEST_AGE = 110;

const pad = (number) => String(Number(number)).padStart(2, '0');
const isDigits = (word) => /^\d/.test(word);
const monthNamed = (word) =>
  MONTH_NAMES.findIndex((names) => word.length >= 3 && names.some((name) => name.startsWith(word))) + 1;

function wordsOf(text) {
  const folded = foldText(text).trim().replace(TRAILING_TIME, '');
  const packed = /^((?:19|20)\d\d)(0[1-9]|1[0-2])(\d\d)$/.exec(folded) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(folded);

  return packed?.slice(1) ?? (folded.match(/\d+|[a-z]+/g) ?? []).filter((word) => !FILLER.test(word));
}

function partsOf(words, order) {
  const numbers = words.filter(isDigits);
  const names = words.filter((word) => !isDigits(word));

  if (words.length < 2 || words.length > 3 || names.length > 1) return { cause: 'notADate' };
  const yearFirst = numbers[0].length === 4;
  const [first, second, third] = numbers;

  if (names.length) {
    const [day, year] = yearFirst ? [second, first] : [first, second];

    return { year, month: monthNamed(names[0]), day };
  }

  if (yearFirst) return { year: first, month: second, day: third };
  const settled = provenOrder(words) ?? order;

  if (!settled && Number(first) !== Number(second)) return { cause: 'ambiguousOrder' };

  return settled === 'dmy' ? { year: third, month: second, day: first } : { year: third, month: first, day: second };
}

function provenOrder(words) {
  if (words.length < 2 || !words.every(isDigits) || words[0].length > 2) return undefined;
  if (Number(words[0]) > 12) return 'dmy';

  return Number(words[1]) > 12 ? 'mdy' : undefined;
}

function fullYear({ year, month, day }, { today, past }) {
  if (year?.length === 4) return { year: Number(year) };
  if (year && year.length !== 2) return { cause: 'ambiguousYear' };
  if (!today || (past && !year)) return { cause: year ? 'ambiguousYear' : 'missingYear' };
  const thisYear = Number(today.slice(0, 4));
  const distance = (candidate) => Math.abs(daysBetween(today, `${candidate}-${pad(month)}-01`) + Number(day));

  if (!year) return { year: minBy([thisYear, thisYear - 1, thisYear + 1], distance) };
  const yearsAgo = (thisYear - Number(year)) % 100;

  if (!past) return { year: thisYear - yearsAgo + (yearsAgo > 80 ? 100 : 0) };

  return yearsAgo + 100 <= OLDEST_AGE ? { cause: 'ambiguousYear' } : { year: thisYear - yearsAgo };
}

/**
 * Reads a date, in English or Spanish, as YYYY-MM-DD. `order` ('mdy' or 'dmy') settles 3/4/1985. `today` completes a short
 * or missing year, and `past` marks a birth date, whose year is completed only where a single one is plausible.
 */
export function parseDate(text, { order, today, past } = {}) {
  if (!text.trim()) return { value: null };
  const parts = partsOf(wordsOf(text), order);

  if (parts.cause) return parts;
  if (!parts.month || !parts.day || parts.day.length > 2) return { cause: 'notADate' };
  const { year, cause } = fullYear(parts, { today, past });

  if (cause) return { cause };
  const value = `${year}-${pad(parts.month)}-${pad(parts.day)}`;
  const exists = year >= 1900 && year < 2200 && new Date(value).getUTCDate() === Number(parts.day);

  return exists ? { value } : { cause: 'noSuchDate' };
}

// Any day will do to complete a short year. This one is in a leap year, so a date with no year may be February 29.
const isDate = (text) => Boolean(parseDate(text, { today: '2000-07-01' }).value);

/**
 * Whether a column's dates are 'dmy' or 'mdy', going by those whose day is past the 12th. Undefined if none is, or they
 * disagree. A date that is not on the calendar, such as 31/31/1960, is a typing mistake and proves nothing.
 */
export function dateOrderOf(texts) {
  const orders = [...new Set(texts.filter(isDate).map((text) => provenOrder(wordsOf(text))))].filter(Boolean);

  return orders.length === 1 ? orders[0] : undefined;
}

/** Reads a time as HH:mm. Without AM or PM it is on the 24-hour clock. */
export function parseTime(text) {
  const folded = foldText(text).replace(/\s/g, '');

  if (!folded) return { value: null };
  if (NAMED_TIMES.has(folded)) return { value: NAMED_TIMES.get(folded) };
  const [, digits, minutes = '00', half] = CLOCK_TIME.exec(folded) ?? [];
  const hours = Number(digits);
  const contradicts = (half === 'a' && hours > 12) || (half === 'p' && hours === 0);

  if (!digits || hours > 23 || Number(minutes) > 59 || contradicts) return { cause: 'notATime' };

  return { value: `${pad(half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours)}:${minutes}` };
}

/** The instants at which the zone's clocks show `time` on `day`: usually one, but none or two when the clocks change. */
export function instantsAt(day, time, timezone) {
  const first = instantOf(day, time, timezone);

  return [first, first + HOUR].filter((at) => dayOf(at, timezone) === day && timeOf(at, timezone) === time);
}
