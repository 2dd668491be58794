import { expect, test } from 'vitest';

import { indexRoster, isTaken, searchRoster } from './roster.js';

const clients = [
  { id: 'a', firstName: 'Eleanor', lastName: 'Vance', recordNo: '00412' },
  { id: 'b', firstName: 'José', lastName: 'Ñúñez', recordNo: 'R-7' },
  { id: 'c', firstName: 'Liam', lastName: "O'Brien", recordNo: 'R-8' },
];

test.each([
  ['', ['b', 'c', 'a']],
  ['NUNEZ', ['b']],
  ['vance, el', ['a']],
  ['o’bri', ['c']],
  [' 0041 ', ['a']],
  ['.*', []],
])('searching for "%s"', (search, ids) => {
  expect(searchRoster(indexRoster(clients), search).map(({ id }) => id)).toEqual(ids);
});

test('a record number is taken only by someone else', () => {
  expect(isTaken(clients, 'recordNo', ' r-7', 'a')).toBe(true);
  expect(isTaken(clients, 'recordNo', 'R-7', 'b')).toBe(false);
});
