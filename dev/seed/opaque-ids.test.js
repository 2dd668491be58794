import { expect, test } from 'vitest';

import { demoClientId, withOpaqueIds } from './opaque-ids.js';

test("a demo client's key leaves ids and map keys, and her name stays in words", () => {
  const id = demoClientId('mei');
  const record = { id: 'v1_mei', clientIds: ['mei'], byClient: { mei: 2 }, note: 'Mei had chow mein', outAt: null };

  expect(id).toMatch(/^[0-9a-f]{24}$/);
  expect(withOpaqueIds(record)).toEqual({ ...record, id: `v1_${id}`, clientIds: [id], byClient: { [id]: 2 } });
});
