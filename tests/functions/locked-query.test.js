import { expect, test } from 'vitest';

import { firestoreDatabase } from '#functions/records/database.js';
import { db } from '#tests/support/servers.js';

// Gives the number of runs of a transaction whose first run meets an INVALID_ARGUMENT error with these details.
async function runsAfter(details) {
  let runs = 0;

  await firestoreDatabase(db).transact('none', async ({ getAll }) => {
    await getAll([{ collection: 'users', id: 'nobody' }]);
    if ((runs += 1) === 1) throw Object.assign(new Error(`3 INVALID_ARGUMENT: ${details}`), { code: 3, details });

    return { writes: [] };
  });

  return runs;
}

test('a transaction runs again if it was closed while its query waited for a lock', async () => {
  expect(await runsAfter('Transaction is invalid or closed.')).toBe(2);
});

test('a transaction with another invalid argument fails at once', async () => {
  await expect(runsAfter('Transaction too big.')).rejects.toThrow('too big');
});
