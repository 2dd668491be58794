import { expect, test } from 'vitest';

import { withVersion } from '../../../../domain/orders/order-versions.js';
import { fhirWriter } from './bundle.js';
import { orderResources } from './medications.js';

test('a request says why its own drug was ordered despite an allergy', () => {
  const at = Date.UTC(2026, 5, 1, 9);
  const fields = {
    drugName: 'Bactrim',
    dose: 1,
    unit: 'tablet',
    route: 'oral',
    times: ['08:00'],
    startDate: '2026-06-01',
  };
  const given = { allergy: 'Sulfa', reason: 'Tolerated in May', authorName: 'Dana Cole', at };
  const allergyReasons = ['Silvadene', 'Bactrim'].map((drugName) => ({ ...given, drugName }));
  const order = { id: 'o', clientId: 'c', versions: withVersion(null, fields, at), allergyReasons };
  const writer = fhirWriter({ id: 'a', timezone: 'UTC' }, { id: 'c' });
  const [{ note }] = orderResources({ orders: [order], holds: [] }, { now: at, timezone: 'UTC' }, writer);

  expect(note.slice(1).map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Ordered despite an allergy to Sulfa\. Dana Cole, 2026-06-01T09:00.*: Tolerated in May$/),
  ]);
});
