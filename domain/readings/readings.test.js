import { describe, expect, test } from 'vitest';

import { DAY, HOUR, instantOf } from '../calendar/days.js';
import { newRecord } from '../records/new-record.js';
import { bowelGap } from './bowel-gap.js';
import { countsBySpan, latestReading } from './reading-history.js';
import { breachesOf, limitsFor, readingFlags } from './reading-limits.js';
import { valueText } from './reading-text.js';
import { doubtAbout } from './unlikely-values.js';

const one = (readingType, value) => ({ readingType, [readingType]: value });
const pressure = (systolic, diastolic) => ({ readingType: 'bloodPressure', systolic, diastolic });

describe('limits', () => {
  const limits = { systolicLow: 90, systolicHigh: 160, diastolicHigh: 100 };

  test.for([
    [pressure(160, 100), []],
    [pressure(90, 40), []],
    [pressure(89, 60), ['systolic low 90']],
    [pressure(161, 101), ['systolic high 160', 'diastolic high 100']],
    [{ ...pressure(200, 110), voided: true }, []],
    [{ ...pressure(150, 80), limitsOnArrival: { systolicHigh: 140 } }, ['systolic high 140']],
    [{ ...pressure(170, 80), limitsOnArrival: { systolicHigh: 180 } }, ['systolic high 160']],
    [{ readingType: 'seizure', seizureSeconds: 420, limits: { seizureSecondsHigh: 300 } }, ['seizureSeconds high 300']],
    [{ readingType: 'seizure', seizureSeconds: null, limits: { seizureSecondsHigh: 300 } }, []],
    [{ readingType: 'fromALaterRelease' }, []],
  ])('%j is outside %j', ([reading, expected]) => {
    expect(breachesOf({ limits, ...reading }).map((breach) => Object.values(breach).join(' '))).toEqual(expected);
  });

  test('a reading carries only the limits of its own type', () => {
    expect(limitsFor({ ...limits, diastolicLow: null, pulseLow: 60 }, 'bloodPressure')).toEqual(limits);
    expect(limitsFor(limits, 'pulse')).toBeNull();
  });

  test('no value is urgent unless the client has a limit', () => {
    expect(readingFlags(one('glucose', 35))).toEqual([]);
    expect(readingFlags(one('glucose', 5))).toEqual(['unlikelyReading']);
  });
});

test.for([
  [one('temperature', 98.6), null],
  [one('temperature', 105), null],
  [one('temperature', 986), { cause: 'unlikely' }],
  [one('temperature', 37), { cause: 'celsius', fahrenheit: 98.6 }],
  [pressure(80, 120), { cause: 'swapped' }],
  [pressure(12, 8), { cause: 'unlikely' }],
  [pressure(220, 130), null],
  [one('pulse', 720), { cause: 'unlikely' }],
  [one('oxygen', 9), { cause: 'unlikely' }],
  [{ readingType: 'bowel' }, null],
])('the doubt about %j is %j', ([reading, doubt]) => {
  expect(doubtAbout(reading)).toEqual(doubt);
});

test.for([
  [pressure(128, 82), '128/82 mmHg'],
  [one('pulse', 72), '72/min'],
  [one('oxygen', 95), '95%'],
  [one('temperature', 98.6), '98.6 °F'],
  [{ readingType: 'seizure', seizureSeconds: 150 }, '2 min 30 s'],
  [{ readingType: 'seizure' }, ''],
  [{ readingType: 'bowel', stoolSize: 'small', stoolType: 2 }, 'small, Bristol 2'],
])('%j reads "%s"', ([reading, text]) => {
  expect(valueText(reading, String)).toBe(text);
});

test('a reading needs the values of its type, and has no others', () => {
  const author = { id: 'maria', agencyId: 'maple', displayName: 'Maria' };
  const making = (fields) => () =>
    newRecord('readings', { clientId: 'eleanor', at: 0, ...fields }, { id: 'one', author, at: 0, timezone: 'UTC' });

  expect(making(pressure(120, 80))).not.toThrow();
  expect(making({ readingType: 'bowel' })).not.toThrow();
  for (const wrong of [pressure(120), { ...one('pulse', 70), weight: 150 }, one('oxygen', 101), one('pulse', 0)])
    expect(making(wrong)).toThrow();
});

test('the latest reading is the second try of a minute, and never a voided one', () => {
  const readings = [
    { ...one('pulse', 1), at: 5, createdAt: 6 },
    { ...one('pulse', 2), at: 5, createdAt: 7 },
    { ...one('pulse', 3), at: 9, createdAt: 9, voided: true },
  ];

  expect(latestReading(readings, 'pulse').pulse).toBe(2);
});

test('counts by week end today, and leave out voided readings', () => {
  const readings = [
    { day: '2026-06-09' },
    { day: '2026-06-03' },
    { day: '2026-06-02' },
    { day: '2026-06-02', voided: true },
  ];

  expect(countsBySpan(readings, { today: '2026-06-09', spans: 3, days: 7 })).toEqual([
    { from: '2026-05-20', count: 0 },
    { from: '2026-05-27', count: 1 },
    { from: '2026-06-03', count: 2 },
  ]);
});

describe('days without a bowel movement', () => {
  const timezone = 'America/New_York';
  const now = instantOf('2026-06-09', '12:00', timezone);
  const movement = (daysAgo, more) => ({ readingType: 'bowel', at: now - daysAgo * DAY, ...more });
  const gapOf = (countedDays, readings, client) =>
    bowelGap({ bowelDays: 3, bowelCountFrom: now - countedDays * DAY, ...client }, readings, { now, timezone });

  test.for([
    ['from the last one', 60, [movement(9), movement(3)], 3],
    ['in whole days of 24 hours', 60, [movement(3, { at: now - 3 * DAY + HOUR })], 2],
    [
      'past a voided one and other readings',
      60,
      [movement(4), movement(1, { voided: true }), movement(1, one('pulse', 70))],
      4,
    ],
    ['past one that is dated days ahead', 60, [movement(4), movement(-5)], 4],
    ['from when the limit was set, if none is recorded', 2, [], 2],
    ['from one shortly before the limit was set', 0, [movement(2)], 2],
    ['from the limit and not from one entry of weeks before', 1, [movement(25)], 1],
    ['no further back than every phone keeps', 200, [], 30],
  ])('are counted %s', ([, countedDays, readings, days]) => {
    expect(gapOf(countedDays, readings).days).toBe(days);
  });

  test('are not counted without a limit, or for an archived client', () => {
    expect([gapOf(9, [], { bowelDays: null }), gapOf(9, [], { archived: true })]).toEqual([null, null]);
  });
});
