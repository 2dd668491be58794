import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addDays, DAY, HOUR, instantOf, timeOf, WEEKDAYS } from '../calendar/days.js';
import { planMattersUntil } from './plan-ends.js';
import { changeTo } from './shift-changes.js';
import { parseShiftId } from './shift-ids.js';
import { CANCELLED_DAYS_SHOWN, shiftOn, shiftsBetween } from './shifts.js';

test.each([
  [
    'a Monday shift',
    { start: '09:00', end: '13:00', weekdays: [1], startDate: '2027-01-04' },
    '2027-01-11',
    'America/Chicago',
    [1799679600000, 1799694000000],
  ],
  [
    'not on Tuesday',
    { start: '09:00', end: '13:00', weekdays: [1], startDate: '2027-01-04' },
    '2027-01-12',
    'America/Chicago',
    null,
  ],
  [
    'every other week, off',
    { start: '09:00', end: '13:00', weekdays: [1], startDate: '2027-01-04', everyWeeks: 2 },
    '2027-01-11',
    'America/Chicago',
    null,
  ],
  [
    'every other week, on',
    { start: '09:00', end: '13:00', weekdays: [1], startDate: '2027-01-04', everyWeeks: 2 },
    '2027-01-18',
    'America/Chicago',
    [1800284400000, 1800298800000],
  ],
  [
    'every other weekend keeps its Sunday',
    { start: '09:00', end: '13:00', weekdays: [6, 7], startDate: '2027-01-09', everyWeeks: 2 },
    '2027-01-10',
    'America/Chicago',
    [1799593200000, 1799607600000],
  ],
  [
    'the last night ends after the end date',
    { start: '22:00', end: '06:00', weekdays: [1, 2, 3, 4, 5, 6, 7], startDate: '2027-01-04', endDate: '2027-01-11' },
    '2027-01-11',
    'America/Chicago',
    [1799726400000, 1799755200000],
  ],
  [
    'the autumn night is nine hours',
    { start: '22:00', end: '06:00', weekdays: [1, 2, 3, 4, 5, 6, 7], startDate: '2027-01-04' },
    '2027-11-06',
    'America/New_York',
    [1825552800000, 1825585200000],
  ],
  [
    'round the clock',
    { start: '08:00', end: '08:00', weekdays: [1, 2, 3, 4, 5, 6, 7], startDate: '2027-01-04' },
    '2027-01-11',
    'America/Chicago',
    [1799676000000, 1799762400000],
  ],
])('%s', (name, pattern, day, timezone, expected) => {
  const shift = shiftOn({ id: 'pattern-1', ...pattern }, day, timezone);

  expect(shift && [shift.startAt, shift.endAt]).toEqual(expected);
});

const ZONE = 'America/Chicago';
const day = (number) => addDays('2027-01-04', number);
const at = (number, time = '00:00') => instantOf(day(number), time, ZONE);
const PATTERN = {
  ...{ id: 'daily', clientId: 'eleanor', workerId: 'maria', weekdays: WEEKDAYS, start: '09:00', end: '13:00' },
  ...{ startDate: day(0), createdAt: at(-1), firstReceivedAt: at(-1) },
};

const change = (number, terms, { andLater, arrives = at(0), ...rest } = {}) => ({
  ...changeTo({ patternId: 'daily', day: day(number) }, terms, { plans: [], andLater }),
  ...{ id: `change-${arrives}`, createdAt: at(-1), firstReceivedAt: arrives },
  ...rest,
});
const shiftsOf = (changes, days = 4) => shiftsBetween([...changes, PATTERN], { from: day(0), to: day(days - 1) }, ZONE);
const workers = (...changes) => shiftsOf(changes).map(({ workerId }) => workerId);

describe('a change', () => {
  test('is for one shift, or for that and the later ones', () => {
    expect(workers(change(1, { workerId: 'ana' }))).toEqual(['maria', 'ana', 'maria', 'maria']);
    expect(workers(change(1, { workerId: null }, { andLater: true }))).toEqual(['maria', null, null, null]);
  });

  test('for later shifts keeps a stand-in, except on the day that it was made for', () => {
    const standIn = change(2, { workerId: 'ana' });
    const later = (number) =>
      change(number, { workerId: 'bo', start: '10:00' }, { andLater: true, arrives: at(0, '01:00') });

    expect(workers(standIn, later(1))).toEqual(['maria', 'bo', 'ana', 'bo']);
    expect(timeOf(shiftsOf([standIn, later(1)])[2].startAt, ZONE)).toBe('10:00');
    expect(workers(standIn, later(2))).toEqual(['maria', 'maria', 'bo', 'bo']);
  });

  test('covers a shift under way only if it was made for that day', () => {
    const arrives = at(1, '09:20');

    expect(workers(change(1, { workerId: 'ana' }, { arrives }))[1]).toBe('ana');
    expect(workers(change(0, { workerId: 'ana' }, { arrives, andLater: true }))).toEqual([
      'maria',
      'maria',
      'ana',
      'ana',
    ]);
  });

  test('that is voided still holds for the shifts before then', () => {
    const voided = change(0, { workerId: 'ana' }, { andLater: true, voided: true, voidedAt: at(1, '14:00') });

    expect(workers(voided)).toEqual(['ana', 'ana', 'maria', 'maria']);
  });

  test('to every other week counts from its own day', () => {
    const changed = change(7, { weekdays: [1], everyWeeks: 2 }, { andLater: true });

    expect(
      shiftsOf([changed], 36)
        .slice(7)
        .map((shift) => shift.day),
    ).toEqual([day(7), day(21), day(35)]);
  });
});

test('cancelled later shifts are listed for a while, and then end', () => {
  const shifts = shiftsOf([change(1, { cancelled: true }, { andLater: true })], 60);

  expect(shifts.map(({ cancelled }) => cancelled)).toEqual([false, ...Array(CANCELLED_DAYS_SHOWN).fill(true)]);
});

test("a worker's shifts include those given to her and not those taken from her", () => {
  const daysOf = (workerId) =>
    shiftsBetween([PATTERN, change(1, { workerId: 'ana' })], { from: day(0), to: day(2), workerId }, ZONE).map(
      ({ id }) => parseShiftId(id).day,
    );

  expect([daysOf('maria'), daysOf('ana')]).toEqual([[day(0), day(2)], [day(1)]]);
});

describe('whatever is changed and voided', () => {
  const time = fc.constantFrom('00:00', '06:00', '09:00', '13:00', '22:00');
  const hour = fc.integer({ min: 0, max: 10 * 24 }).map((hours) => at(0) + hours * HOUR);
  const terms = fc.oneof(
    fc.record({ start: time, end: time }),
    fc.record({ workerId: fc.constantFrom('ana', null) }),
    fc.constant({ cancelled: true }),
  );
  const repeatTerms = fc.oneof(
    fc.record({ weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }) }),
    fc.record({ everyWeeks: fc.constantFrom(1, 2) }),
    fc.record({ endDate: fc.option(fc.integer({ min: 9, max: 20 }).map(day)) }),
  );
  const changes = fc
    .array(
      fc.tuple(
        fc.nat(9),
        fc.oneof(fc.tuple(terms, fc.boolean()), fc.tuple(repeatTerms, fc.constant(true))),
        hour,
        fc.option(fc.nat(99)),
      ),
      { maxLength: 8 },
    )
    .map((all) =>
      all.map(([number, [set, andLater], arrives, voidedAfter], index) =>
        change(number, set, {
          ...{ andLater, arrives, id: `change-${index}` },
          ...(voidedAfter !== null && { voided: true, voidedAt: arrives + (voidedAfter + 1) * HOUR }),
        }),
      ),
    );
  const SEEDED = { seed: 20, numRuns: 400 };

  test('the shifts that had ended at any instant stay as they then were', () => {
    fc.assert(
      fc.property(changes, hour, (all, then) => {
        const known = all
          .filter(({ firstReceivedAt }) => firstReceivedAt < then)
          .map((plan) => ({ ...plan, voided: plan.voidedAt < then }));
        const ended = (some) => shiftsOf(some, 12).filter(({ endAt }) => endAt <= then);

        expect(ended(all)).toEqual(ended(known));
      }),
      SEEDED,
    );
  });

  test('a pattern is live for five weeks after its last shift', () => {
    fc.assert(
      fc.property(changes, (all) => {
        const until = planMattersUntil(PATTERN, { pattern: PATTERN, changes: all }, ZONE);

        expect(shiftsOf(all, 45).filter(({ endAt }) => endAt + 35 * DAY > until)).toEqual([]);
      }),
      SEEDED,
    );
  });
});

test('a shift in the hour that daylight saving skips has no negative length', () => {
  const pattern = { start: '02:30', end: '03:00', weekdays: WEEKDAYS, startDate: '2027-03-14' };
  const { startAt, endAt } = shiftOn(pattern, '2027-03-14', 'America/New_York');

  expect(endAt).toBe(startAt);
});
