import { expect, test } from 'vitest';

import { HOUR, instantOf } from '../calendar/days.js';
import { teamOvertime, teamPay } from './team-pay.js';

const TUESDAY = '2026-06-09';
const at = (hours) => instantOf(TUESDAY, '00:00', 'UTC') + hours * HOUR;
const visit = (userId, from, to) => ({ id: `${userId} ${from}`, userId, inAt: at(from), outAt: at(to) });
const pay = (...visits) => teamPay({ visits, entries: [] }, 'UTC');

test('workers at work together are each paid, and have their own overtime', () => {
  const both = pay(visit('ana', 8, 18), visit('ben', 8, 14));
  const agency = { weekStart: 7, overtimeRules: [{ from: TUESDAY, dailyAfter: 8 }] };

  expect(both.days[TUESDAY]).toMatchObject({ ms: 16 * HOUR, overlap: 0 });
  expect(teamOvertime(both, { from: TUESDAY, to: TUESDAY }, agency)).toEqual({ overtime: 2 * HOUR, double: 0 });
});

test('a visit that is added, changed or gone changes the sum', () => {
  const first = visit('ana', 8, 10);
  const sums = [[first], [first, visit('ana', 11, 12)], [first, visit('ana', 11, 14)], [first]].map(
    (visits) => pay(...visits).days[TUESDAY].ms / HOUR,
  );

  expect(sums).toEqual([2, 3, 5, 2]);
});
