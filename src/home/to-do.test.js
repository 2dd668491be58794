import { expect, test } from 'vitest';

import { splitToDo } from './to-do.js';

function split(...whens) {
  const { next, rest } = splitToDo(whens.map((when, id) => ({ id, when })));

  return [next, rest].map((rows) => rows.map(({ id }) => id));
}

test('the four most pressing rows come first, and equals keep their order', () => {
  expect(split('later', 'duringVisit', 'beforeLeaving', 'now', 'duringVisit', 'overdue')).toEqual([
    [5, 3, 1, 4],
    [2, 0],
  ]);
});

test('nothing that is due is hidden', () => {
  expect(split('now', 'now', 'now', 'now', 'now', 'overdue', 'later', 'later')).toEqual([
    [5, 0, 1, 2, 3, 4],
    [6, 7],
  ]);
});

test('one row is not hidden behind another', () => {
  expect(split('later', 'later', 'later', 'later', 'later')).toEqual([[0, 1, 2, 3, 4], []]);
});
