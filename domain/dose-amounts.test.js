import { expect, test } from 'vitest';

import { amountIn, parseDose } from './dose-amounts.js';

test.each([
  ...['0.5', '.5', '0,5', '1/2', ' 1 / 2 ', '½'].map((typed) => [typed, { value: 0.5 }]),
  ...['1 1/2', '1-1/2', '1½'].map((typed) => [typed, { value: 1.5 }]),
  ...['11/2', '5/325', '1/0'].map((typed) => [typed, { cause: 'ambiguousFraction' }]),
  ['', { value: null }],
  ['1,000', { cause: 'ambiguousComma' }],
  ['1-2', { cause: 'notANumber' }],
])('the typed dose "%s"', (typed, expected) => {
  expect(parseDose(typed)).toEqual(expected);
});

test.each([
  [2, { unit: 'Tablets', strength: '325 mg' }, { unit: 'mg' }, 650],
  [1, { unit: 'g' }, { unit: 'tablet', strength: '500mg' }, 2],
  [10, { unit: 'mL', strength: '160 mg/5 mL' }, { unit: 'mg' }, 320],
  [1, { unit: 'tablet', strength: '500 mg' }, { unit: 'tablet', strength: '250 mg' }, 2],
  [2, { unit: 'puffs' }, { unit: 'puff' }, 2],
  [1, { unit: 'tablet', dose: 2 }, { unit: 'mg', dose: 400 }, 200],
])('%s of %j in %j', (doseGiven, from, to, expected) => {
  expect(amountIn({ doseGiven }, from, to)).toBeCloseTo(expected);
});
