import { expect, test } from 'vitest';

import { isLeftOut, matchFor, NO_CHOICES, withLeftOutToggled, withMatch, withoutRowsOf } from './import-choices.js';

const record = (...rows) => ({ rows: rows.map((row) => ({ file: 'list.csv', sheet: null, row })) });
const column = { file: 'list.csv', sheet: null, heading: 'Key' };

test("leaving a client out covers her orders' rows, and putting one of those back undoes it", () => {
  const choices = withLeftOutToggled(NO_CHOICES, record(2, 3));

  expect([record(3), record(3, 4)].map((one) => isLeftOut(choices, one))).toEqual([true, false]);
  expect(withLeftOutToggled(choices, record(3))).toEqual(NO_CHOICES);
});

test('a replaced file keeps its latest matches and forgets its rows', () => {
  const matched = withMatch(withMatch(NO_CHOICES, column, 'dob'), column, 'recordNo');
  const choices = withoutRowsOf(withLeftOutToggled(matched, record(2)), 'list.csv');

  expect([matchFor(choices, column).field, choices.leftOut]).toEqual(['recordNo', []]);
});
