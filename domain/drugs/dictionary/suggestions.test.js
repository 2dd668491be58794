import { expect, test } from 'vitest';

import { codeFits } from './check-order.js';
import { suggestDrugs } from './suggestions.js';

test('look-alike drugs are offered by name alone', () => {
  expect(suggestDrugs('met')).toEqual({ products: [], names: expect.arrayContaining(['Metformin', 'Metoprolol']) });
});

test.each([
  ['metf', 'Metformin', '500 mg tablet', '861007'],
  ['metoprolol er 50', 'Metoprolol', '50 mg ER tablet', '866436'],
  ['TYL', 'Tylenol', '325 mg tablet', '209387'],
  ['coumadin', 'Warfarin', '1 mg tablet', '855288'],
  ['lisin hydro', 'Hydrochlorothiazide / lisinopril', '12.5-10 mg tablet', '197885'],
])('"%s" first offers %s %s', (typed, drugName, strength, rxcui) => {
  expect(suggestDrugs(typed).products[0]).toMatchObject({ drugName, strength, rxcui });
});

test.each(['', 'm', '(((', 'Grandma'])('"%s" offers nothing', (typed) => {
  expect(suggestDrugs(typed)).toEqual({ products: [], names: [] });
});

test.each([
  [{}, true],
  [{ drugName: 'Metformin HCl', strength: '500mg' }, true],
  [{ strength: '850 mg tablet' }, false],
  [{ drugName: 'Metronidazole' }, false],
  [{ drugName: 'Metronidazole', rxcui: '6922' }, true],
])('whether a chosen product’s code still fits after %j', (changes, fits) => {
  expect(codeFits({ ...suggestDrugs('metformin').products[0], ...changes })).toBe(fits);
});
