import { describe, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '../calendar/days.js';
import { countDue, differenceRepeatedBy, resultOf } from './count-results.js';
import { canCountIn, likelyCountedUnit } from './counted-units.js';
import { daysLeftIfLow } from './days-left.js';
import { isCount, ledgerOf } from './ledger.js';

const NOON = Date.UTC(2026, 5, 10, 12);
const VERSION = {
  ...{ effectiveFrom: 0, startDate: '2026-01-01', times: ['08:00'], prn: false },
  ...{ drugName: 'Lorazepam', strength: '0.5 mg', dose: 1, unit: 'mg', route: 'oral' },
};

const orderOf = (fields, ...later) => ({
  id: 'order',
  countedIn: 'tablets',
  versions: [fields, ...later].map((version) => ({ ...VERSION, ...version })),
});
const record = (at, userId) => ({ id: `${userId}${at}`, orderId: 'order', createdAt: at, userId, authorName: userId });
const entry = (entryType, quantity, at, userId = 'ana') => ({
  ...record(at, userId),
  entryType,
  quantity,
  at,
  unit: 'tablets',
});
const dose = (givenAt, fields) => ({
  ...record(givenAt, 'dose'),
  ...{ status: 'given', drugName: 'Lorazepam', doseGiven: 1, unit: 'mg', givenAt, ...fields },
});
const ledger = (entries, doses = [], order = orderOf(), fromStart = true) =>
  ledgerOf({ order, entries, doses, fromStart });
const balances = (lines) => lines.map(({ balance }) => balance);

describe('the balance', () => {
  const received = entry('received', 30, NOON);

  test('adds receipts, and takes off given doses, waste and what was sent away', () => {
    const entries = [received, entry('wasted', 0.5, NOON + 2 * HOUR), entry('sentAway', 6, NOON + 3 * HOUR)];
    const doses = [dose(NOON + HOUR), dose(NOON + 4 * HOUR, { status: 'refused' }), dose(NOON + DAY, { voided: true })];

    expect(balances(ledger(entries, doses))).toEqual([30, 28, 27.5, 21.5]);
  });

  test('takes each dose in tablets of the strength that it was given under', () => {
    const order = orderOf({}, { effectiveFrom: NOON + DAY, strength: '1 mg' });

    expect(balances(ledger([received], [dose(NOON + HOUR), dose(NOON + 2 * DAY)], order))).toEqual([30, 28, 27]);
  });

  test.for([
    ['half tablets', { dose: 0.25 }, 'tablets', [30, 29.5, 29, 28.5]],
    ['a liquid', { strength: '3 mg/mL' }, 'mL', [30, 29.67, 29.33, 29]],
    ['teaspoons of a liquid', { strength: '2 mg/5 mL', unit: 'tsp' }, 'mL', [30, 25, 20, 15]],
  ])('takes off %s', ([, fields, unit, left]) => {
    const order = { ...orderOf(fields), countedIn: unit };
    const [version] = order.versions;
    const doses = [1, 2, 3].map((days) => dose(NOON + days * DAY, { doseGiven: version.dose, unit: version.unit }));

    expect(balances(ledger([{ ...received, unit }], doses, order))).toEqual(left);
  });

  test('is unknown from a dose that cannot be converted until the next count', () => {
    const lines = ledger([received, entry('count', 28, NOON + DAY)], [dose(NOON + HOUR)], orderOf({ strength: null }));

    expect(balances(lines)).toEqual([30, null, 28]);
    expect(lines[2]).toMatchObject({ opens: false, difference: null });
  });

  test('does not start from nothing where earlier entries may exist', () => {
    expect(balances(ledger([received], [], orderOf(), false))).toEqual([null]);
  });

  test('puts a dose after a count of the same minute if it was saved after it', () => {
    const count = entry('count', 30, NOON + HOUR + 20_000);

    expect(balances(ledger([received, count], [dose(NOON + HOUR, { createdAt: count.at + 9000 })]))).toEqual([
      30, 30, 28,
    ]);
  });
});

test.for([
  [{}, 'tablets', true],
  [{ strength: '2 mg/mL' }, 'mL', true],
  [{ strength: null }, 'tablets', false],
  [{ strength: '25 mcg/hr', unit: 'patch' }, 'patches', true],
])('%o is offered for counting in %s, which converts: %s', ([fields, unit, converts]) => {
  const order = orderOf(fields);

  expect(likelyCountedUnit(order.versions[0])).toBe(unit);
  expect(canCountIn(order, order.versions[0], unit)).toBe(converts);
});

test.for([
  ['a colleague who finds the same', [30, NOON + MINUTE, 'bea'], [], ['bea']],
  ['a colleague who counts after a dose', [28, NOON + 9 * MINUTE, 'bea'], [dose(NOON + 5 * MINUTE)], ['bea']],
  ['nobody if the colleague finds another amount', [29, NOON + MINUTE, 'bea'], [], []],
  ['nobody if the counter counts again', [30, NOON + MINUTE, 'ana'], [], []],
  ['nobody after an hour', [30, NOON + HOUR + 1, 'bea'], [], []],
])('a count is confirmed by %s', ([, second, doses, names]) => {
  const counts = ledger([entry('count', 30, NOON), entry('count', ...second)], doses).filter(isCount);

  expect(resultOf(counts[0], counts).confirmedBy).toEqual(names);
});

test('counting a shortage again at once repeats it, and the next shift starts afresh', () => {
  const times = [HOUR, HOUR + MINUTE, 9 * HOUR];
  const counts = ledger([
    entry('received', 30, NOON),
    ...times.map((after) => entry('count', 29, NOON + after)),
  ]).filter(isCount);

  expect(counts.map(({ difference }) => difference)).toEqual([-1, 0, 0]);
  expect(counts.map((count) => differenceRepeatedBy(count, counts))).toEqual([undefined, counts[0], undefined]);
});

test('a worker is asked to count on arrival, to confirm a colleague and before leaving', () => {
  const counts = ledger([entry('count', 30, NOON)]);
  const due = (userId, inAt, now) => countDue(counts, { userId, inAt }, now);

  expect(due('ana', NOON, NOON + MINUTE)).toBeNull();
  expect(due('bea', NOON, NOON + MINUTE)).toBe('confirm');
  expect(due('ana', NOON, NOON + 7 * HOUR)).toBe('leaving');
  expect(due('ana', NOON + DAY, NOON + DAY)).toBe('arrival');
});

describe('a low supply', () => {
  function daysLeft(tablets, fields, doses) {
    const order = orderOf(fields);
    const lines = ledger([entry('count', tablets, NOON)], doses, order);

    return daysLeftIfLow({ order, lines, at: NOON, timezone: 'UTC' });
  }

  test('is seven days or less', () => {
    expect([16, 14, 2, 0].map((tablets) => daysLeft(tablets))).toEqual([null, 7, 1, 0]);
  });

  test('is not one that lasts to the end of its order', () => {
    expect([6, 4].map((tablets) => daysLeft(tablets, { endDate: '2026-06-13' }))).toEqual([null, 2]);
  });

  test('of an as-needed drug goes by the last two weeks', () => {
    const asNeeded = { prn: true, times: [] };
    const everyOtherDay = [1, 3, 5, 7, 9, 11, 13].map((days) => dose(NOON - days * DAY));

    expect([8, 7].map((tablets) => daysLeft(tablets, asNeeded, everyOtherDay))).toEqual([null, 7]);
    expect([1, 0].map((tablets) => daysLeft(tablets, asNeeded))).toEqual([null, 0]);
  });
});
