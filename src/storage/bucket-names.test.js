import { expect, test } from 'vitest';

import { bucketsFor } from './bucket-names.js';

const CATALOG = [
  ...['medOrders/an', 'medOrders/bo', 'medOrders/cy', 'medOrders.current'],
  ...['notes/ann/2026-06-01', 'notes/ann/2026-06-08', 'notes/anna/2026-06-08', 'notes/bob/2026-06-08'],
];

test.each([
  ['medOrders', { clientIds: ['ann', 'cyd'] }, ['medOrders/an', 'medOrders/cy']],
  ['medOrders', {}, ['medOrders/an', 'medOrders/bo', 'medOrders/cy']],
  ['notes', { clientIds: ['ann'], from: '2026-06-10', to: '2026-06-10' }, ['notes/ann/2026-06-08']],
  ['notes', { clientIds: [] }, []],
])('a query for %s with %j reads only the buckets of its clients', (entity, query, names) => {
  expect(bucketsFor(entity, query, 'maria', CATALOG)).toEqual(names);
});
