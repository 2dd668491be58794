import { expect, test } from 'vitest';

import { allergy, ndjson, patient, rehearse } from '../../../../tests/support/import-files.js';

const ABSENT = {
  system: 'http://terminology.hl7.org/CodeSystem/data-absent-reason',
  code: 'unknown',
  display: 'Unknown',
};
const OTHER = { system: 'http://terminology.hl7.org/CodeSystem/v3-NullFlavor', code: 'NI', display: 'NoInformation' };

const uncoded = (html, status = 'additional') =>
  allergy('', {
    code: { coding: [ABSENT] },
    text: { status, div: `<div xmlns="http://www.w3.org/1999/xhtml">${html}</div>` },
  });

async function read(...allergies) {
  const { stored, faults } = await rehearse(ndjson(patient(), ...allergies));

  return [stored.clients[0].allergies, faults];
}

test.each([
  [uncoded('Penicillin'), ['Penicillin']],
  [uncoded('<p>Bee &amp; wasp</p><p><b>stings</b></p>'), ['Bee & wasp stings']],
  [allergy('', { code: { coding: [OTHER] }, reaction: [{ substance: { text: 'Latex' } }] }), ['Latex']],
  [allergy('', { code: { coding: [ABSENT], text: 'Peanuts' } }), ['Peanuts']],
  [allergy('', { code: { coding: [ABSENT, { display: 'Egg' }], text: 'unknown' } }), ['Egg']],
  [allergy('No Known Allergies'), []],
  [uncoded('NKA'), []],
  [allergy('NKDA'), undefined],
  [allergy('Not on File'), undefined],
  [allergy('', { code: { coding: [{ code: '1631000175102' }] } }), undefined],
])('an allergy is named as its server meant it: %#', async (resource, expected) => {
  expect(await read(resource)).toEqual([expected, []]);
});

test.each([
  allergy('Unknown'),
  allergy('', { code: { coding: [OTHER] } }),
  uncoded(''),
  uncoded('Generated Narrative: AllergyIntolerance', 'generated'),
  uncoded('A long story. '.repeat(30)),
  uncoded('<b>'.repeat(50_000)),
])('an allergy to something unnamed is reported, and "none known" beside it is not believed: %#', async (resource) => {
  expect(await read(resource, allergy('No known allergies'))).toEqual([undefined, ['2 unnamedAllergy']]);
});
