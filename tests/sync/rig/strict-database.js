import { readFileSync } from 'node:fs';
import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';

import { createMemoryDatabase } from '#dev/seed/memory-database.js';

import { requireIndex } from '../indexes/planner.js';

const MOST_COMMIT_BYTES = 10 * 2 ** 20;
const MOST_DOCUMENT_BYTES = 2 ** 20;
const MOST_INDEX_ENTRIES = 40_000;

const { fieldOverrides } = JSON.parse(readFileSync(new URL('../../../firestore.indexes.json', import.meta.url)));

// Firestore indexes a value in both directions, each element of a list, and each field of a map.
function indexEntries(value) {
  if (Array.isArray(value)) return 2 + value.length;

  return 2 + (value && typeof value === 'object' ? sumBy(Object.values(value), indexEntries) : 0);
}

function requireLimits(writes) {
  const sizes = writes.map(({ collection, record }) => {
    const isExempt = (field) =>
      fieldOverrides.some((one) => one.collectionGroup === collection && one.fieldPath === field);
    const entries = sumBy(Object.entries(record), ([field, value]) => (isExempt(field) ? 0 : indexEntries(value)));
    const bytes = Buffer.byteLength(JSON.stringify(record));

    if (bytes > MOST_DOCUMENT_BYTES) throw new Error(`A document of ${collection} has ${bytes} bytes`);
    if (entries > MOST_INDEX_ENTRIES) throw new Error(`A document of ${collection} has ${entries} index entries`);

    return bytes;
  });

  if (sumBy(sizes) > MOST_COMMIT_BYTES) throw new Error(`A commit has ${sumBy(sizes)} bytes`);
}

/**
 * A database in memory with Firestore's size limits, whose transactions may run at the same time. One starts again if what it
 * has read has changed before its commit. Each request first waits for `pause()`, which decides how they interleave.
 */
export function createStrictDatabase(pause = async () => {}) {
  const database = createMemoryDatabase(requireIndex);

  async function transact(agencyId, work) {
    const reads = [];

    async function read(ask) {
      await pause();
      reads.push({ ask, answer: ask() });

      return reads.at(-1).answer;
    }

    const { result, writes } = await work({
      getAll: (keys) => read(() => keys.map(({ collection, id }) => database.get(collection, id))),
      find: (query) => read(() => database.select(query)),
    });

    await pause();
    if (reads.some(({ ask, answer }) => !isEqual(ask(), answer))) return transact(agencyId, work);
    requireLimits(writes);
    database.store(writes);

    return result;
  }

  return { ...database, transact };
}
