import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';

import {
  addDays,
  addMonths,
  dayOf,
  daysBetween,
  daysFrom,
  instantOf,
  monthRange,
  startOfWeek,
  timeOf,
  weekdayOf,
} from './days.js';

const ZONES = ['America/New_York', 'America/Phoenix', 'Pacific/Honolulu', 'Pacific/Guam', 'Australia/Lord_Howe'];

test.for(ZONES)('days and times in %s agree with Intl', (timeZone) => {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });

  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2026, 0) }), (at) => {
      expect(`${dayOf(at, timeZone)} ${timeOf(at, timeZone)}`).toBe(format.format(at));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("every zone agrees with the installed library's at each change of its clocks from 2000 to 2100", () => {
  const [first, last] = [Date.UTC(2000, 0), Date.UTC(2101, 0) - 1];

  for (const zone of moment.tz.names().map((name) => moment.tz.zone(name))) {
    const changes = zone.untils.filter((at) => at > first && at < last);
    const instants = [first, last, ...changes.flatMap((at) => [at - 1, at])];
    const times = instants.map((at) => new Date(at - zone.utcOffset(at) * 60_000).toISOString().slice(11, 16));

    expect([zone.name, ...instants.map((at) => timeOf(at, zone.name))]).toEqual([zone.name, ...times]);
  }
});

test.for([
  ['an ordinary time', '2026-06-09', '08:00', '2026-06-09T12:00Z'],
  ['a time that the clocks skip', '2026-03-08', '02:30', '2026-03-08T07:30Z'],
  ['a time that they repeat', '2026-11-01', '01:30', '2026-11-01T05:30Z'],
])('%s has one instant', ([, day, time, instant]) => {
  expect(instantOf(day, time, 'America/New_York')).toBe(Date.parse(instant));
});

test('days are counted across a leap day and a new year', () => {
  expect(daysFrom('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(daysFrom('2028-03-02', '2028-02-28')).toEqual([]);
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(daysBetween('2026-03-01', '2026-04-01')).toBe(31);
});

test('a week starts on the day that the agency chose', () => {
  expect(['2026-06-07', '2026-06-08'].map(weekdayOf)).toEqual([7, 1]);
  expect([7, 1, 6].map((first) => startOfWeek('2026-06-07', first))).toEqual([
    '2026-06-07',
    '2026-06-01',
    '2026-06-06',
  ]);
});

test('months have their own lengths', () => {
  expect([addMonths('2026-12', 1), addMonths('2026-01', -1)]).toEqual(['2027-01', '2025-12']);
  expect(monthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
