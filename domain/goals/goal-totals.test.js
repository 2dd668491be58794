import { expect, test } from 'vitest';

import { bestGoals, goalTotals } from './goal-totals.js';

const day = '2026-03-16';
const client = { firstName: 'Mei', lastName: 'Chen' };

// `byGoal` has each goal's counts as { worker: [success, fail, prompted] }, made today unless a fourth value names the day.
function partOf(byGoal, { inactive = [], archived } = {}) {
  const byDay = ([worker, counts]) => [worker, { [counts[3] ?? day]: counts.slice(0, 3) }];
  const ids = Object.keys(byGoal);

  return goalTotals.count(
    {
      clients: [{ ...client, archived }],
      goals: ids.map((id) => ({ id, active: !inactive.includes(id) })),
      counts: ids.map((id) => ({ id, byWorker: Object.fromEntries(Object.entries(byGoal[id]).map(byDay)) })),
    },
    { day },
  );
}

const parts = new Map([
  ['mei', partOf({ walk: { ana: [3, 1, 0], bo: [0, 0, 4] }, cook: { bo: [2, 0, 0] } })],
  ['ray', partOf({ read: { ana: [4, 0, 0] }, swim: { ana: [1, 1, 0] } })],
]);

test.each([
  [undefined, ['read 100 of 4', 'cook 100 of 2', 'swim 50 of 2']],
  ['ana', ['read 100 of 4', 'walk 75 of 4', 'swim 50 of 2']],
  ['bo', ['cook 100 of 2', 'walk 0 of 4']],
  ['cy', []],
])('the three best goals for %s', (userId, expected) => {
  const rows = bestGoals(parts, { userId, most: 3 });

  expect(rows.map(({ goal, rate, total }) => `${goal.id} ${rate} of ${total}`)).toEqual(expected);
});

test('trials count for 30 days', () => {
  expect(partOf({ walk: { ana: [1, 0, 0, '2026-02-15'], bo: [1, 0, 0, '2026-02-14'] } })).toEqual({
    name: 'Mei Chen',
    workerIds: ['ana'],
    goals: [['walk', [1], [1]]],
  });
});

test('an ended goal and an archived client are left out', () => {
  const counts = { walk: { ana: [1, 0, 0] } };

  expect(partOf(counts, { inactive: ['walk'] })).toBeNull();
  expect(partOf(counts, { archived: true })).toBeNull();
});
