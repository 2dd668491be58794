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

test.for([
  ['O’Hagan', 'ohagan', true],
  ['O’Hagan', 'o hagan', true],
  ['Van Zandt', 'vanzandt', true],
  ['Vanzandt', 'van zandt', true],
  ['St. Clair-Reyes', 'stclair reyes', true],
  ['Đặng', 'dang', true],
  ['Bjørnstad', 'bjornstad', true],
  ['Wałęsa', 'walesa', true],
  ['O’Hagan', 'ohara', false],
])('the surname %s, typed as "%s", is found: %s', ([lastName, typed, found]) => {
  const index = indexRoster([{ firstName: 'Nora', lastName, recordNo: 'R-1' }]);

  expect(searchRoster(index, typed)).toHaveLength(found ? 1 : 0);
});

test('a client is found by her preferred name', () => {
  const jose = { firstName: 'José', lastName: 'Núñez', preferredName: 'Pepe' };

  expect(searchRoster(indexRoster([jose, { firstName: 'Mei', lastName: 'Chen' }]), 'pepe')).toEqual([jose]);
});
