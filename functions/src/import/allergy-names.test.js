import { expect, test } from 'vitest';

import { allergyNames } from './allergy-names.js';

test.each([
  'No Known Allergies',
  'N.K.A.',
  'none',
  'None reported',
  'Denies',
  'NKA/NKDA',
  'No known allergy (situation)',
  'Sin alergias conocidas',
])('"%s" says that none is known', (text) => expect(allergyNames([text])).toEqual([]));

test.each([
  'NKDA',
  'NKDA/NKFA',
  'No known drug or food allergies',
  'None on file',
  'No known drug allergies',
  'Unknown',
  'Not on File',
  'Patient not asked',
  'N/A',
  '?',
  '',
])('"%s" leaves it open', (text) => expect(allergyNames([text])).toBeNull());

test.each([
  'Nonoxynol-9',
  'No known allergies except latex',
  'Unknown antibiotic',
  'No nuts',
  'None but latex',
  'NKDA - latex',
  '青霉素',
])('"%s" is kept, whatever stands beside it', (text) => expect(allergyNames(['NKA', text, 'NKDA'])).toEqual([text]));
