import { expect, test } from 'vitest';

import { unitFor } from './unit-words.js';

test.each([
  [6, 'tablet', 'tablets'],
  [1, 'Tablets', 'tablet'],
  [0.5, 'tablet', 'tablet'],
  [0, 'patch', 'patches'],
  [12, 'unidad', 'unidades'],
  [10, 'mL', 'mL'],
  [2, 'tablet(s)', 'tablet(s)'],
  [2, null, null],
])('after %s, %s reads %s', (amount, unit, expected) => {
  expect(unitFor(amount, unit)).toBe(expected);
});
