import { expect, test } from 'vitest';

import { orderLikeDraft, ordersOfDrug } from './same-drug.js';

const orderOf = (id, version) => ({ id, clientId: 'ada', versions: [{ effectiveFrom: 0, ...version }] });
const typed = orderOf('typed', { drugName: 'Vitamin D', strength: '1000 IU' });

test('a drug that the dictionary lacks is the same with its strength in its name', () => {
  const imported = orderOf('imported', { drugName: 'VITAMIN D 1000IU' });

  expect(ordersOfDrug(imported, [typed, orderOf('other', { drugName: 'Vitamin E 1000 IU' })])).toEqual([
    imported,
    typed,
  ]);
});

test('a draft is like a running order for its drug, and not like a stopped one or another draft', () => {
  const draft = { id: 'draft', versions: [], source: { drugName: 'Vitamin D 25 mcg', status: 'active' } };
  const stopped = orderOf('stopped', { drugName: 'Vitamin D', stopped: true });
  const likeAmong = (...orders) => orderLikeDraft(draft, [draft, ...orders], 1, '2027-01-07');

  expect([likeAmong(stopped, typed), likeAmong(stopped)]).toEqual([typed, undefined]);
});
