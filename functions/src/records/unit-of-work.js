import { matches } from '../../../domain/query.js';

function createUnit(source, { agency, now }) {
  const fetched = new Map();
  const queries = new Map();
  const written = new Map();
  let batch = null;

  // Reads asked for together go out as one request.
  function fetchOne(collection, id) {
    if (!batch) {
      const keys = [];

      batch = {
        keys,
        answer: new Promise((resolve) => setImmediate(resolve)).then(() => {
          batch = null;

          return source.getAll(keys);
        }),
      };
    }

    const index = batch.keys.push({ collection, id }) - 1;

    return batch.answer.then((records) => records[index]);
  }

  return {
    agency,
    now,

    async get(collection, id) {
      const key = `${collection}/${id}`;

      if (written.get(collection)?.has(id)) return written.get(collection).get(id);
      if (!fetched.has(key)) fetched.set(key, fetchOne(collection, id));

      return fetched.get(key);
    },

    // The answer includes this unit's own writes, in no particular order.
    async find(collection, where) {
      const key = JSON.stringify([collection, where]);

      if (!queries.has(key)) queries.set(key, source.find({ collection, where }));

      const stored = await queries.get(key);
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
