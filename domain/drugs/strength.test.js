import { expect, test } from 'vitest';

import { readStrength } from './strength.js';

test.each([
  ...['1,000 mg', '1000MG', '1 g', '1 gm', '1,000 mg ER tablet'].map((text) => [text, [1000], null]),
  ...['500 mg tablet', '500 mg ER', '500mg/tab', '500 mg per tablet', '8 HR Acetaminophen 500 MG Oral Tablet'].map(
    (text) => [text, [500], null],
  ),
  ...['0.125 mg', '0,125 mg', '.125mg', '125 mcg', '125 µg'].map((text) => [text, [0.125], null]),
  ...['160 mg/5 mL', '160mg/5ml oral suspension', '160 mg per 5 mL'].map((text) => [text, [160], 5]),
  ['20 mg/mL', [20], 1],
  ...['5-325 mg', '5/325', '5 mg/325 mg', 'NORCO 5-325'].map((text) => [text, [5, 325], null]),
  ['50-1,000 mg', [50, 1000], null],
  ['7.5-325 mg/15 mL', [7.5, 325], 15],
])('the strength "%s"', (text, amounts, millilitres) => {
  expect(readStrength(text)).toMatchObject({ amounts, millilitres });
});

test.each([
  ...['', 'extra strength', '0 mg', '1,250 g', '1,00,0 mg', '2 x 500 mg', '1000 mg per 2 tablets', '325 to 650 mg'],
  ...['1.000 mg', '500 mg (half tablet)'],
  ...['1%', '25 mcg/hr', '9.5 mg/24 hr', '10 mg/kg', '100 units/mL', '20 mEq'],
])('"%s" is not read as milligrams', (text) => {
  expect(readStrength(text)).toBeNull();
});
