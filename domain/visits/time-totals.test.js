import fc from 'fast-check';
import sum from 'lodash/sum.js';
import moment from 'moment-timezone';
import { describe, expect, test } from 'vitest';

import { at, sampleVisit, ZONE } from '#tests/support/visit-samples.js';

import { DAY, FIRST_DAY, HOUR, LAST_DAY } from '../calendar/days.js';
import { timeSheet } from './time-sheet.js';
import { dailyTotals, totalBetween } from './time-totals.js';

describe('dailyTotals', () => {
  test.each([
    ['a night', ZONE, '2026-06-09 21:30', '2026-06-10 06:00', { '2026-06-09': 2.5, '2026-06-10': 6 }],
    ['an end at midnight', ZONE, '2026-06-09 20:00', '2026-06-10 00:00', { '2026-06-09': 4 }],
    ['clocks going back', ZONE, '2026-10-31 20:00', '2026-11-01 08:00', { '2026-10-31': 4, '2026-11-01': 9 }],
    ['clocks going forward', ZONE, '2026-03-07 20:00', '2026-03-08 08:00', { '2026-03-07': 4, '2026-03-08': 7 }],
    [
      'a zone without changes',
      'America/Phoenix',
      '2026-10-31 20:00',
      '2026-11-01 08:00',
      { '2026-10-31': 4, '2026-11-01': 8 },
    ],
    [
      'a skipped midnight',
      'America/Havana',
      '2026-03-07 22:00',
      '2026-03-08 03:00',
      { '2026-03-07': 2, '2026-03-08': 2 },
    ],
  ])('splits %s', (name, zone, start, end, hours) => {
    const totals = dailyTotals([{ inAt: at(start, zone), outAt: at(end, zone) }], zone);

    expect(Object.entries(totals).map(([day, ms]) => [day, ms / HOUR])).toEqual(Object.entries(hours));
  });

  test('counts a correction in place of the punches', () => {
    const visit = sampleVisit('2026-06-09 08:00', '2026-06-10 07:00', { correctedOutAt: at('2026-06-09 11:00') });

    expect(dailyTotals([visit], ZONE)).toEqual({ '2026-06-09': 3 * HOUR });
  });

  test('counts nothing for a visit that is open, unended, removed or backwards', () => {
    const visits = [
      sampleVisit('2026-06-09 08:00'),
      sampleVisit('2026-06-09 08:00', null, { status: 'closed' }),
      sampleVisit('2026-06-09 08:00', '2026-06-09 09:00', { deleted: true }),
      sampleVisit('2026-06-09 08:00', '2026-06-09 07:00'),
    ];

    expect(dailyTotals(visits, ZONE)).toEqual({});
  });

  test('keeps the seconds that rounding each visit would lose', () => {
    const visits = [1, 2, 3]
      .map((hour) => at(`2026-06-09 0${hour}:00`))
      .map((inAt) => ({ inAt, outAt: inAt + 40_000 }));

    expect(dailyTotals(visits, ZONE)).toEqual({ '2026-06-09': 120_000 });
  });
});

describe('for any visits around a clock change', () => {
  const zones = [ZONE, 'America/New_York', 'America/Havana', 'America/Santiago', 'Australia/Lord_Howe'];
  const changes = zones.flatMap((zone) =>
    moment.tz
      .zone(zone)
      .untils.filter((until) => until > Date.UTC(2024, 0) && until < Date.UTC(2030, 0))
      .map((change) => ({ zone, change })),
  );
  const length = (most) =>
    fc.oneof(
      fc.nat(most),
      fc.nat(most / HOUR).map((hours) => hours * HOUR),
    );
  const cases = fc
    .tuple(fc.constantFrom(...changes), fc.array(fc.tuple(length(4 * DAY), length(3 * DAY))))
    .map(([{ zone, change }, spans]) => ({
      zone,
      visits: spans.map(([offset, ms], id) => ({ id, inAt: change + DAY - offset, outAt: change + DAY - offset + ms })),
    }));
  const holds = (check) => fc.assert(fc.property(cases, check), { seed: 1107, numRuns: 500 });
  const lengthOf = (visits) => sum(visits.map(({ inAt, outAt }) => outAt - inAt));
  const always = { from: FIRST_DAY, to: LAST_DAY };

  test('daily totals add up to the lengths of the visits', () =>
    holds(({ zone, visits }) => {
      expect(totalBetween(dailyTotals(visits, zone), always)).toBe(lengthOf(visits));
    }));

  test('a day counts just the time between its own midnights', () =>
    holds(({ zone, visits }) => {
      for (const [day, ms] of Object.entries(dailyTotals(visits, zone))) {
        const [from, to] = [0, 1].map(
          (days) => +moment.tz(moment.utc(day).add(days, 'day').format('YYYY-MM-DD'), zone),
        );

        expect(ms).toBe(sum(visits.map(({ inAt, outAt }) => Math.max(0, Math.min(outAt, to) - Math.max(inAt, from)))));
      }
    }));

  test('the time sheet lists every visit, with shares that make up the totals', () =>
    holds(({ zone, visits }) => {
      const entries = timeSheet({ visits, requests: [] }, always, zone).flatMap((day) => day.entries);

      expect(new Set(entries.map(({ visit }) => visit)).size).toBe(visits.length);
      expect(sum(entries.map(({ ms }) => ms))).toBe(lengthOf(visits));
    }));
});
