import { expect, test } from 'vitest';

import { limits } from '#domain/records/limits.js';
import { newAgency } from '#tests/support/agency.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';
import { pushAs } from '#tests/support/push-as.js';

async function setUp() {
  const agency = await newAgency();
  const { clientId } = await agency.add('clients');

  return { agency, clientId, push: pushAs(agency, agency.supervisor) };
}

test('half a surrogate pair, in a record or in a reason, is stored as a replacement character', async () => {
  const { agency, clientId, push } = await setUp();
  const { record } = await push.create('notes', { clientId, text: 'Smiled 😀 \ud83d' });

  await push.edit('notes', record, { category: '\ude00 Mood' }, 'Cut \ud83d');

  expect(await agency.all('notes')).toMatchObject([
    { text: 'Smiled 😀 \ufffd', category: '\ufffd Mood', history: [{ reason: 'Cut \ufffd' }] },
  ]);
});

test.for([
  ['a list in a list', { extra: [['a']] }],
  ['a reserved field name', { __name__: 'a' }],
  ['an empty field name', { '': 'a' }],
  ['half a surrogate pair in a field name', { '\ud83d': 'a' }],
  [
    '25 levels',
    Array(25)
      .fill()
      .reduce((extra) => ({ extra }), 'a'),
  ],
])('an order with %s, which Firestore cannot store, is refused', async ([, extra]) => {
  const { clientId, push } = await setUp();

  expect(
    await push.create('medOrders', { clientId, versions: [], source: { drugName: 'Aspirin', ...extra } }),
  ).toMatchObject({
    status: 'refused',
    cause: 'malformed',
  });
});

test("an ingredient's name can be a field name", async () => {
  const { clientId, push } = await setUp();
  const versions = [{ ...FIRST_VERSION, mgPerDose: { 'valproic acid': 250, '5-hydroxytryptophan': 50 } }];

  expect(await push.create('medOrders', { clientId, versions })).toMatchObject({
    status: 'applied',
    record: { versions },
  });
});

test('an edit is refused once a long history has filled its document', async () => {
  const { clientId, push } = await setUp();
  let answer = await push.create('notes', { clientId, text: 'Park walk' });

  while (answer.status === 'applied') {
    const letter = answer.record.text.startsWith('語') ? '話' : '語';

    answer = await push.edit('notes', answer.record, { text: letter.repeat(limits.longText) });
  }

  expect(answer).toMatchObject({ status: 'refused', cause: 'full' });
  expect(answer.record.history).toHaveLength(14);
});
