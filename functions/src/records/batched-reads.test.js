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
