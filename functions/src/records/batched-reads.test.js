import range from 'lodash/range.js';
import { expect, test, vi } from 'vitest';

import { matches } from '../../../domain/records/query.js';
import { batchReads } from './batched-reads.js';

const DOSES = range(200).map((n) => ({ id: `dose${n}`, clientId: `client${n % 3}`, day: `day${n % 35}` }));

const answer = (where) => DOSES.filter((dose) => matches(dose, where));

test('queries that differ in their last value share requests of 30, and each gets only its own answer', async () => {
  const find = vi.fn(async ({ where }) => answer(where));
  const reads = batchReads({ find });
  const queries = ['client0', 'client1'].flatMap((clientId) =>
    range(40).map((n) => [
      ['clientId', '==', clientId],
      ['day', '==', `day${n}`],
    ]),
  );
  const askAll = () => Promise.all(queries.map((where) => reads.find('medAdmins', where)));

  expect(await askAll()).toEqual(queries.map(answer));
  expect(await askAll()).toEqual(queries.map(answer));
  expect(find.mock.calls.map(([{ where }]) => where[1][2].length)).toEqual([30, 10, 30, 10]);
});

test('a query from a later value on needs no request of its own, and one from an earlier value does', async () => {
  const find = vi.fn(async ({ where }) => answer(where));
  const reads = batchReads({ find });
  const asked = [
    ['client0', 'day3'],
    ['client0', 'day7'],
    ['client0', 'day3'],
    ['client1', 'day7'],
    ['client0', 'day1'],
  ];
  const queries = asked.map(([clientId, day]) => [
    ['clientId', '==', clientId],
    ['day', '>=', day],
  ]);

  for (const where of queries) expect(await reads.find('medAdmins', where)).toEqual(answer(where));
  expect(find.mock.calls.map(([{ where }]) => where)).toEqual([queries[0], queries[3], queries[4]]);
});
