import { expect, test } from 'vitest';

import { countsBetween, withTrialsCounted } from './goal-counts.js';

const RESULTS = { s: 'success', f: 'fail', p: 'prompted' };
const NOW = Date.parse('2026-03-16T15:00:00Z');

const trialsOf = (userId, day, letters, more) =>
  [...letters].map((letter) => ({ goalId: 'g', clientId: 'c', userId, day, result: RESULTS[letter], ...more }));

const counted = withTrialsCounted(
  withTrialsCounted(null, [...trialsOf('ana', '2026-03-15', 'ss'), ...trialsOf('bo', '2026-03-15', 'f')], NOW),
  trialsOf('ana', '2026-03-16', 'p'),
  NOW,
);

test.each([
  ['2026-03-15', '2026-03-16', undefined, { success: 2, fail: 1, prompted: 1 }],
  ['2026-03-15', '2026-03-15', undefined, { success: 2, fail: 1, prompted: 0 }],
  ['2026-03-16', '2026-03-16', undefined, { success: 0, fail: 0, prompted: 1 }],
  ['2026-03-15', '2026-03-16', 'bo', { success: 0, fail: 1, prompted: 0 }],
  ['2026-03-15', '2026-03-16', 'cy', { success: 0, fail: 0, prompted: 0 }],
])('the counts from %s to %s for %s', (from, to, userId, counts) => {
  expect(countsBetween(counted, from, to, userId)).toEqual(counts);
});

test('counting a day again replaces it, and makes a newer record even within one millisecond', () => {
  const again = withTrialsCounted(counted, trialsOf('ana', '2026-03-16', 'p', { deleted: true }), NOW);

  expect(again.byWorker.ana).toEqual({ '2026-03-15': [2, 0, 0], '2026-03-16': [0, 0, 0] });
  expect(again.updatedAt).toBeGreaterThan(counted.updatedAt);
  expect(counted.byWorker.ana['2026-03-16']).toEqual([0, 0, 1]);
});

test('days leave the record after 35, and so does a worker who has no others', () => {
  const later = withTrialsCounted(counted, trialsOf('ana', '2026-04-19', 's'), Date.parse('2026-04-19T15:00:00Z'));

  expect(later.byWorker).toEqual({ ana: { '2026-03-16': [0, 0, 1], '2026-04-19': [1, 0, 0] } });
});
