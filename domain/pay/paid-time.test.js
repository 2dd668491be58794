import fc from 'fast-check';
import range from 'lodash/range.js';
import uniqueId from 'lodash/uniqueId.js';
import { describe, expect, test } from 'vitest';

import { FIRST_DAY, HOUR, instantOf, LAST_DAY, MINUTE } from '../calendar/days.js';
import { paidBetween, paidDays } from './paid-time.js';

const ZONE = 'America/New_York';

// An instant, in hours after the start of June 9.
const at = (hours) => instantOf('2026-06-09', '00:00', ZONE) + Math.round(hours * HOUR);
const times = (from, to) => ({ startAt: at(from), endAt: at(to) });
const visit = (id, from, to, fields) => ({ id, inAt: at(from), outAt: at(to), ...fields });
const entry = (timeType, from, to, fields) => ({ id: uniqueId(), timeType, ...times(from, to), ...fields });
const paid = (visits, entries = []) =>
  paidBetween(paidDays({ visits, entries }, ZONE), { from: FIRST_DAY, to: LAST_DAY });

describe('travel', () => {
  const visits = [visit('a', 8, 10), visit('b', 10 + 1 / 3, 12), visit('c', 15, 17)];
  const toC = entry('travel', 14.5, 15, { visitId: 'c', miles: 11.2, createdAt: 1 });

  test('is paid, and after a long gap only for the direct trip', () => {
    const toB = entry('travel', 10, 10 + 1 / 3, { visitId: 'b', miles: 7.1 });

    expect(paid(visits, [toB, toC])).toMatchObject({ ms: 6.5 * HOUR, travel: 50 * MINUTE, travelMiles: 18.3 });
  });

  test('moves with a corrected start, and keeps its own times if the visit is removed', () => {
    expect(paid([visit('c', 15, 17, { correctedInAt: at(14) })], [toC]).ms).toBe(3.5 * HOUR);
    expect(paid([visit('c', 15, 17, { deleted: true })], [toC]).ms).toBe(0.5 * HOUR);
  });

  test('confirmed on two phones counts once, as last confirmed', () => {
    const again = entry('travel', 14.75, 15, { visitId: 'c', miles: 9, createdAt: 2 });

    expect(paid(visits, [again, toC])).toMatchObject({ travel: 15 * MINUTE, travelMiles: 9 });
    expect(paid(visits, [{ ...again, voided: true }, toC])).toMatchObject({ travel: 30 * MINUTE, travelMiles: 11.2 });
  });
});

test('two visits in one house are paid once', () => {
  expect(paid([visit('x', 9, 12), visit('y', 10, 13)])).toMatchObject({ ms: 4 * HOUR, overlap: 2 * HOUR });
});

test('miles with a client add no time', () => {
  const drive = { id: 'd', timeType: 'clientMiles', startAt: at(9), miles: 12 };

  expect(paid([visit('x', 9, 12)], [drive])).toMatchObject({ ms: 3 * HOUR, clientMiles: 12, travelMiles: 0 });
});

describe('sleep', () => {
  const sleep = (from, to, woken = [], sleepAgreed = true) =>
    entry('sleep', from, to, { visitId: 'v', sleepAgreed, interruptions: woken.map((one) => times(...one)) });

  test.for([
    ['woken for 45 minutes', 24, [sleep(22, 30, [[26, 26.75]])], 16.75],
    ['woken for 3.5 hours', 24, [sleep(22, 30, [[24, 27.5]])], 24],
    ['exactly five hours left', 24, [sleep(22, 30, [[24, 27]])], 19],
    ['with no agreement', 24, [sleep(22, 30, [], false)], 24],
    ['in a shorter shift', 23.75, [sleep(22, 30)], 23.75],
    ['of ten hours', 24, [sleep(21, 31)], 16],
    ['twice in one day', 24, [sleep(9, 15), sleep(22, 30)], 16],
    ['entered twice, once with an interruption', 24, [sleep(22, 30), sleep(22, 30, [[26, 27]])], 17],
    ['that mostly lies after the clock-out', 24, [sleep(28, 36)], 24],
    ['on two nights, one of them broken', 48, [sleep(22, 30), sleep(46, 54, [[47, 51]])], 40],
  ])('%s', ([, length, entries, hours]) => {
    expect(paid([visit('v', 8, 8 + length)], entries)).toMatchObject({
      ms: hours * HOUR,
      sleep: (length - hours) * HOUR,
      overlap: 0,
    });
  });
});

test('each hour in any visit or entry is paid exactly once', () => {
  const spans = fc.array(fc.tuple(fc.constantFrom('visit', 'travel', 'training', 'meeting'), fc.nat(60), fc.nat(20)));

  fc.assert(
    fc.property(spans, (all) => {
      const records = all.map(([kind, from, hours]) =>
        kind === 'visit' ? visit(uniqueId(), from, from + hours) : entry(kind, from, from + hours),
      );
      const total = paid(
        records.filter(({ inAt }) => inAt),
        records.filter(({ timeType }) => timeType),
      );

      expect(total.ms).toBe(new Set(all.flatMap(([, from, hours]) => range(from, from + hours))).size * HOUR);
      expect(total.visits + total.travel + total.training + total.meeting).toBe(total.ms);
    }),
    { seed: 21 },
  );
});
