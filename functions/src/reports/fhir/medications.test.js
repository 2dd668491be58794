import { expect, test } from 'vitest';

import { withVersion } from '../../../../domain/orders/order-versions.js';
import { fhirWriter } from './bundle.js';
import { orderResources } from './medications.js';

const at = Date.UTC(2026, 5, 1, 9);
const fields = {
  drugName: 'Bactrim',
  dose: 1,
  unit: 'tablet',
  route: 'oral',
  times: ['08:00'],
  startDate: '2026-06-01',
};

function requestFor(changes) {
  const order = { id: 'o', clientId: 'c', versions: withVersion(null, fields, at), ...changes };
  const writer = fhirWriter({ id: 'a', timezone: 'UTC' }, { id: 'c' });

  return orderResources({ orders: [order], holds: [] }, { now: at, timezone: 'UTC' }, writer)[0];
}

test('a request says why its own drug was ordered despite an allergy', () => {
  const given = { allergy: 'Sulfa', reason: 'Tolerated in May', authorName: 'Dana Cole', at };
  const allergyReasons = ['Silvadene', 'Bactrim'].map((drugName) => ({ ...given, drugName }));
  const { note } = requestFor({ allergyReasons });

  expect(note.slice(1).map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Ordered despite an allergy to Sulfa\. Dana Cole, 2026-06-01T09:00.*: Tolerated in May$/),
  ]);
});

test.each([
  [{ status: 'active' }, 'draft', []],
  [{ status: 'stopped' }, 'stopped', ['status as "stopped"']],
  [{ status: 'on-hold' }, 'on-hold', ['status as "on-hold"']],
  [{ status: 'do-not-give' }, 'stopped', ['status as "do-not-give"']],
  [{ status: 'proposed' }, 'draft', ['status as "proposed"']],
  [{ status: 'active', listed: false }, 'draft', ['may have been stopped']],
])('what an import said of an order is carried: %j', (stated, draftStatus, phrases) => {
  const source = { drugName: 'Bactrim', ...stated };
  const note = phrases.map((phrase) => ({ text: expect.stringContaining(phrase) }));
  const setUp = requestFor({ source });

  expect(requestFor({ source, versions: [] })).toMatchObject({ status: draftStatus, note });
  expect([setUp.status, setUp.note.slice(1)]).toEqual(['active', note]);
});
