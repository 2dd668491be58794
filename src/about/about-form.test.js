import { expect, test } from 'vitest';

import { changedFields } from '#domain/records/revisions.js';

import { aboutFormSchema, aboutFormValues, mergeAboutDraft } from './about-form.js';

const contact = (name) => ({ role: 'family', name, phone: null, note: null });
const parse = (typed) => aboutFormSchema.safeParse({ ...aboutFormValues({}), ...typed });
const problems = (typed) => parse(typed).error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);

test.each([
  {},
  { diagnoses: ['Diabetes, type 2'], risks: ['falls'], contacts: [{ ...contact('Ruth'), email: 'r@x' }] },
])('an untouched form changes nothing in %j', (client) =>
  expect(changedFields(client, aboutFormSchema.parse(aboutFormValues(client)))).toEqual([]),
);

test('diagnoses are one to a line, without blanks or repeats', () => {
  expect(parse({ diagnoses: ' Diabetes, type 2\r\n\nCOPD\ncopd' }).data.diagnoses).toEqual([
    'Diabetes, type 2',
    'COPD',
  ]);
});

test('each mistake is named at its field', () => {
  expect(
    problems({
      contacts: [contact('Ruth'), { ...contact(' '), phone: '555' }],
      diagnoses: 'x'.repeat(201),
      foodTexture: 'nothingByMouth',
      drinkThickness: 'thin',
    }),
  ).toEqual([
    'contacts.1.name validation:required',
    'contacts.1.phone validation:phone',
    'diagnoses about:form.linesTooLong',
    'drinkThickness about:form.noDrinks',
  ]);
});

test('an old draft keeps what a colleague has added since, and brings back nothing that she removed', () => {
  const madeOn = aboutFormValues({ contacts: [contact('Ruth')], risks: ['falls'], diagnoses: ['COPD'] });
  const current = aboutFormValues({ contacts: [contact('Karl')], risks: ['falls', 'choking'] });
  const typed = { contacts: [contact('Ruth'), contact('Lily')], risks: [], diagnoses: 'COPD\nGout', diet: 'Low salt' };

  expect(mergeAboutDraft({ typed, madeOn, current })).toEqual({
    contacts: [contact('Karl'), contact('Lily')],
    risks: ['choking'],
    diagnoses: 'Gout',
  });
});
