import { expect, test } from 'vitest';

import { demoClientId, withOpaqueIds } from './opaque-ids.js';

test("a demo client's key leaves ids and map keys, and her name stays in words", () => {
  const id = demoClientId('mei');
  const record = { id: 'v1_mei', clientIds: ['mei'], byClient: { mei: 2 }, note: 'Mei had chow mein', outAt: null };

  expect(id).toMatch(/^[0-9a-f]{24}$/);
  expect(withOpaqueIds([{ collection: 'visits', record }])[0].record).toEqual({
    ...record,
    id: `v1_${id}`,
    clientIds: [id],
    byClient: { [id]: 2 },
  });
});

test("a drug's name leaves the ids of its order and its doses, and stays in words", () => {
  const [order, dose] = withOpaqueIds([
    { collection: 'medOrders', record: { id: 'aspirin', drugName: 'Aspirin' } },
    { collection: 'medAdmins', record: { slotId: 'aspirin_2026-03-02_08:00', note: 'Took his aspirin' } },
  ]).map(({ record }) => record);

  expect(order).toEqual({ id: expect.stringMatching(/^[0-9a-f]{24}$/), drugName: 'Aspirin' });
  expect(dose).toEqual({ slotId: `${order.id}_2026-03-02_08:00`, note: 'Took his aspirin' });
});
