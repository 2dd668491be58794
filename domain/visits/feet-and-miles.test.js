import range from 'lodash/range.js';
import { expect, test } from 'vitest';

import { feetIn, formatDistance, metresIn } from './feet-and-miles.js';

test.each([
  [0, '0 ft'],
  [12, '39 ft'],
  [150, '492 ft'],
  [804, '2,638 ft'],
  [805, '0.5 mi'],
  [1609.344, '1 mi'],
  [2_000_000, '1,242.7 mi'],
])('%d metres read as %s', (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});

test('a radius reads back as it was typed, and typing it again changes nothing', () => {
  expect(range(33, 10_000).filter((feet) => feetIn(metresIn(feet)) !== feet)).toEqual([]);
  expect(range(10, 3000).filter((metres) => metresIn(feetIn(metres)) !== metres)).toEqual([]);
});
