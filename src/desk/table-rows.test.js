import map from 'lodash/map.js';
import { expect, test } from 'vitest';

import { nextSort, rowSearch, sortRows } from './table-rows.js';

const name = { id: 'name', text: (row) => row.name, detail: (row) => row.number };
const hours = { id: 'hours', numeric: true, text: (row) => `${row.hours} h`, sortBy: (row) => row.hours };
const columns = [name, hours];
const rows = [
  { id: 1, name: 'Zoe Park', hours: 9, number: 'E-17' },
  { id: 2, name: null, hours: null },
  { id: 3, name: 'Ángel Ruiz', hours: 40 },
  { id: 4, name: 'bea Ruiz', hours: 9 },
  { id: 5, name: 'Cy Ode', hours: 0 },
];

test.each([
  [null, [1, 2, 3, 4, 5]],
  [{ id: 'name' }, [3, 4, 5, 1, 2]],
  [{ id: 'name', descending: true }, [1, 5, 4, 3, 2]],
  [{ id: 'hours' }, [5, 1, 4, 3, 2]],
  [{ id: 'hours', descending: true }, [3, 1, 4, 5, 2]],
])('sorting by %j gives %j', (sort, ids) => {
  expect(map(sortRows(rows, columns, sort), 'id')).toEqual(ids);
});

test('names first sort from A and figures from the largest, and a second click turns either round', () => {
  expect(nextSort(null, name)).toEqual({ id: 'name', descending: false });
  expect(nextSort({ id: 'name' }, hours)).toEqual({ id: 'hours', descending: true });
  expect(nextSort({ id: 'name' }, name)).toEqual({ id: 'name', descending: true });
});

test.each([
  ['  ', [1, 2, 3, 4, 5]],
  ['RUIZ angel', [3]],
  ['e-17', [1]],
  ['40', []],
  ['null', []],
  ['.*', []],
])('searching for "%s" keeps %j', (typed, ids) => {
  expect(map(rowSearch(columns)(rows, typed), 'id')).toEqual(ids);
});

test('a column with `searchBy` is searched without working out its text', () => {
  const status = { id: 'status', text: () => expect.unreachable(), searchBy: (row) => (row.hours > 9 ? 'Over' : null) };

  expect(map(rowSearch([name, status])(rows, 'ruiz over'), 'id')).toEqual([3]);
});
