import { matches } from '../../../domain/query.js';
import { joinReads } from './joined-reads.js';

function createUnit(source, { agency, now }) {
  const reads = joinReads(source);
  const written = new Map();

  return {
    agency,
    now,

    get: async (collection, id) => written.get(collection)?.get(id) ?? reads.get(collection, id),

    // The answer includes this unit's own writes, in no particular order.
    async find(collection, where) {
      const stored = await reads.find(collection, where);
      const own = written.get(collection) ?? new Map();

      return [
        ...stored.filter(({ id }) => !own.has(id)),
        ...[...own.values()].filter((record) => matches(record, where)),
      ];
    },

    // Pass a changed record with its old receivedAt still on it, so that the new one is sure to be later.
    put(collection, record) {
      const stamped = { ...record, receivedAt: Math.max(now, Math.floor(record.receivedAt ?? 0) + 1) };

      written.set(collection, (written.get(collection) ?? new Map()).set(record.id, stamped));

      return stamped;
    },

    writes: () =>
      [...written].flatMap(([collection, records]) => [...records.values()].map((record) => ({ collection, record }))),
  };
}

// Runs `work` in one transaction. Firestore wants every read before the first write, so the unit saves writes for the end
// and lays them over what it reads.
export const inUnit = (database, { agency, now }, work) =>
  database.transact(agency.id, async (source) => {
    const unit = createUnit(source, { agency, now });

    return { result: await work(unit), writes: unit.writes() };
  });
