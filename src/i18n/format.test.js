import { expect, it } from 'vitest';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';

import { formatFor } from './format.js';

const english = formatFor('en', 'America/Chicago');
const spanish = formatFor('es', 'America/Chicago');
const at = Date.UTC(2027, 0, 8, 2, 5);

it("spells an instant in the agency's zone and the reader's language", () => {
  expect(english.dateTime(at)).toBe('Jan 7, 2027, 8:05 PM');
  expect(spanish.longDay(at)).toBe('jueves, 7 de enero');
  expect(spanish.nearDay(at, '2027-01-08')).toBe('Ayer');
});

it('spells lengths of time', () => {
  expect([0, 2 * HOUR, 125 * MINUTE].map(english.duration)).toEqual(['0 min', '2 h', '2 h 5 min']);
  expect(english.timer(25 * HOUR + 9000)).toBe('25:00:09');
  expect(english.relative(at, at + 3 * DAY)).toBe('3 days ago');
  expect(spanish.relative(at + 5 * MINUTE, at)).toBe('en 5 min');
});

it('adds a year of age on the birthday', () => {
  expect(english.age('1950-03-14', '2027-03-13')).toBe(76);
  expect(english.age('1950-03-14', '2027-03-14')).toBe(77);
});
