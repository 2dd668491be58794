import { daysFrom } from '../../../domain/calendar/days.js';
import { matches } from '../../../domain/records/query.js';
import { afterWork } from '../after-work.js';
import { batchReads } from './batched-reads.js';

/** In place of a collection, with the agency's id, this names the agency's own document. */
export const AGENCY_DOCUMENT = 'agency';

/**
 * A unit of work: one transaction on one agency's documents. Firestore wants every read before the first write, so a unit keeps
 * its writes until the end, and its reads answer as if those writes were already stored.
 *
 * @typedef {object} Unit
 * @property {object} agency The agency's document.
 * @property {number} now The server's time, which stands still for the whole unit.
 * @property {(collection: string, id: string) => Promise<?object>} get A document, or nothing if there is none.
 * @property {(collection: string, id: string) => ?object} written The document, if this unit has written it. It reads nothing.
 * @property {(collection: string) => object[]} allWritten The documents that this unit has written to a collection.
 * @property {(collection: string, where: Array[], limit?: number) => Promise<object[]>} find The documents that pass every
 *   filter `[field, operator, value]`, in no particular order. It reads no more than `limit`.
 * @property {(collection: string, record: object) => object} put Writes a whole document, and gives it with its new `receivedAt`.
 *   Leave the old `receivedAt` on a changed one, so that the new one is sure to be later.
 * @property {(collection: string, record: object) => void} putQuietly Writes a whole document under its old `receivedAt`, so no
 *   stream brings the change. Only a phone that reads that one document hears of it. This unit's reads still give the old copy.
 * @property {(collection: string, id: string) => void} remove Deletes a document, although this unit's reads still give it. Phones
 *   never hear of that, so it is only for collections that they do not keep.
 * @property {string} [decidingFor] While Review carries out a decision, the id of the person whose item it is.
 */

/** @returns {Unit} */
function createUnit({ agency, now }, reads, { written, quietWrites }) {
  const ownWrite = (collection, id) => written.get(collection)?.get(id);

  return {
    agency,
    now,

    written: ownWrite,
    allWritten: (collection) => [...(written.get(collection)?.values() ?? [])],
    get: async (collection, id) => ownWrite(collection, id) ?? reads.get(collection, id),

    async find(collection, where, limit) {
      const stored = await reads.find(collection, where, limit);
      const own = written.get(collection) ?? new Map();

      return [
        ...stored.filter(({ id }) => !own.has(id)),
        ...[...own.values()].filter((record) => matches(record, where)),
      ];
    },

    put(collection, record) {
      const stamped = { ...record, receivedAt: Math.max(now, Math.floor(record.receivedAt ?? 0) + 1) };

      written.set(collection, (written.get(collection) ?? new Map()).set(record.id, stamped));

      return stamped;
    },

    putQuietly: (collection, record) => void quietWrites.push({ collection, record, keepsStamp: true }),
    remove: (collection, id) => void quietWrites.push({ collection, record: { id }, remove: true }),
  };
}

/**
 * Runs `work` in one transaction, and gives its result. `work` runs again if another transaction changes what it has read.
 *
 * @param {import('./database.js').Database} database
 * @param {{ agency: object, now: number }} moment
 * @param {(unit: Unit) => *} work
 */
export const inUnit = (database, { agency, now }, work) =>
  database.transact(agency.id, async (source) => {
    const written = new Map();
    const quietWrites = [];
    const unit = createUnit({ agency, now }, batchReads(source), { written, quietWrites });
    const result = await work(unit);

    await afterWork(unit);

    const writes = [...written].flatMap(([collection, byId]) =>
      [...byId.values()].map((record) => ({ collection, record })),
    );

    return { result, writes: [...writes, ...quietWrites] };
  });

/** The records of a period that pass `filter`. Each day is asked for by itself, so that overlapping periods read it only once. */
export async function findByDay(unit, collection, filter, { from, to }) {
  const found = await Promise.all(daysFrom(from, to).map((day) => unit.find(collection, [filter, ['day', '==', day]])));

  return found.flat();
}
