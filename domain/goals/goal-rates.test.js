import { expect, test } from 'vitest';

import { countTrials, meetsTarget, rankGoals, successRate, weeklyRates } from './goal-rates.js';

const RESULTS = { s: 'success', f: 'fail', p: 'prompted' };
const trialsOf = (letters, more) => [...letters].map((letter) => ({ result: RESULTS[letter], ...more }));

test.each([
  ['sssf', 75],
  ['sp', 50],
  ['fp', 0],
  ['', null],
])('the rate of "%s" is %s', (letters, rate) => {
  expect(successRate(countTrials([...trialsOf(letters), ...trialsOf('s', { deleted: true })]))).toBe(rate);
});

test('a rate that reads as the target meets it, and no rate meets none', () => {
  expect([79.4, 79.6, 80].map((rate) => meetsTarget(rate, { targetRate: 80 }))).toEqual([false, true, true]);
  expect(meetsTarget(null, { targetRate: 0 })).toBe(false);
});

test('weeks run back from the last day, and one without trials has no rate', () => {
  const trials = Object.entries({ '02-28': 'f', '03-01': 's', '03-10': 'sf', '03-16': 'ff', '03-17': 's' }).flatMap(
    ([day, letters]) => trialsOf(letters, { day: `2026-${day}` }),
  );

  expect(weeklyRates(trials, { from: '2026-03-01', to: '2026-03-16' })).toEqual([
    { from: '2026-03-01', to: '2026-03-02', rate: 100 },
    { from: '2026-03-03', to: '2026-03-09', rate: null },
    { from: '2026-03-10', to: '2026-03-16', rate: 25 },
  ]);
});

test('goals rank by rate and then by trials, without archived or untried ones', () => {
  const results = { half: 'sf', once: 's', often: 'sss', archived: 'ssss', undone: '' };
  const goals = [...Object.keys(results), 'untried'].map((id) => ({ id, active: id !== 'archived' }));
  const counts = Object.fromEntries(
    Object.entries(results).map(([id, letters]) => [id, countTrials(trialsOf(letters))]),
  );

  expect(rankGoals(goals, counts).map(({ goal }) => goal.id)).toEqual(['often', 'once', 'half']);
});
