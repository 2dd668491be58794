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
  [3, { unit: 'tablet', strength: '1,000 mg' }, { unit: 'mg' }, 3000],
  [6, { unit: 'tablet', strength: '500 mg tablet' }, { unit: 'mg' }, 3000],
  [6, { unit: 'caplets', strength: '500 mg ER' }, { unit: 'grams' }, 3],
  [2, { unit: 'tsp', strength: '160 mg/5 mL' }, { unit: 'mg' }, 320],
  [4, { unit: 'units', strength: '100 units/mL' }, { unit: 'unit', strength: 'U-200' }, 4],
  [1, { unit: 'scoop', dose: 2, mgPerDose: { drug: 500 } }, { unit: 'mg' }, 250],
])('%s of %j in %j', (doseGiven, from, to, expected) => {
  expect(amountIn({ doseGiven }, { drugName: 'Drug', ...from }, { drugName: 'Drug', ...to })).toBeCloseTo(expected);
});

test.each([
  [
    { unit: 'tablet', dose: 2 },
    { unit: 'mg', dose: 400 },
  ],
  [
    { unit: 'tablet', orderId: 'one' },
    { unit: 'tablet', orderId: 'another' },
  ],
  [
    { unit: 'tablet', strength: 'extra strength' },
    { unit: 'tablet', strength: '325 mg' },
  ],
  [{ unit: 'mL', strength: '160 mg' }, { unit: 'mg' }],
  [{ unit: 'capful', strength: '160 mg' }, { unit: 'mg' }],
  [{ unit: 'tablet', strength: '160 mg/5 mL' }, { unit: 'mg' }],
  [{ unit: 'tablet', strength: '5-325 mg' }, { unit: 'mg' }],
  [{ unit: 'tablet', strength: '500' }, { unit: 'mg' }],
])('an amount of %j is not guessed in %j', (from, to) => {
  expect(amountIn({ doseGiven: 1 }, { drugName: 'Drug', ...from }, { drugName: 'Drug', ...to })).toBeNull();
});
