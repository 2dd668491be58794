import { expect, test } from 'vitest';

import { parseList } from './typed-lists.js';

test.each([
  ['T1019, t1019;\n\n S5125 U1 ,', ['T1019', 'S5125 U1']],
  ['97110,97530', ['97110', '97530']],
  ['Penicillin (rash, hives), Latex', ['Penicillin (rash, hives)', 'Latex']],
  [
    'Sulfa (rash (arms, legs); fever); Nuts [pecan, walnut]',
    ['Sulfa (rash (arms, legs); fever)', 'Nuts [pecan, walnut]'],
  ],
  ['Metformin 1,000 mg, Latex', ['Metformin 1,000 mg', 'Latex']],
  ['Penicillin (rash, Latex\nCodeine (nausea)', ['Penicillin (rash', 'Latex', 'Codeine (nausea)']],
  [' , ', []],
])('the typed list %j', (typed, entries) => {
  expect(parseList(typed)).toEqual(entries);
});
