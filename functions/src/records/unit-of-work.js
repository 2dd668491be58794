import { daysFrom } from '../../../domain/calendar/days.js';
import { matches } from '../../../domain/records/query.js';
import { joinReads } from './joined-reads.js';

/** In place of a collection, with the agency's id, this names the agency's own document. */
export const AGENCY_DOCUMENT = 'agency';

function createUnit(source, { agency, now }) {
  const reads = joinReads(source);
  const written = new Map();
  const presumed = new Map();
  const isPresumed = (collection, id) => presumed.get(id) === collection;

  return {
    agency,
    now,

    get: async (collection, id) =>
      written.get(collection)?.get(id) ?? (isPresumed(collection, id) ? null : reads.get(collection, id)),

    // This unit's own write of a record, if it has made one.
    written: (collection, id) => written.get(collection)?.get(id) ?? null,

    // Spares the read of a record that should not exist yet. If it does, the whole unit fails and writes nothing.
    presumeNew(collection, id) {
      if (!presumed.has(id)) presumed.set(id, collection);
    },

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

    // The database refuses a write that `isNew` if the record exists. What was presumed and is not written is read instead.
    async writes() {
      const unwritten = [...presumed].filter(([id, collection]) => !written.get(collection)?.has(id));
      const found = await Promise.all(unwritten.map(([id, collection]) => reads.get(collection, id)));

      if (found.some(Boolean)) throw new Error('A record that was presumed new exists');

      return [...written].flatMap(([collection, records]) =>
        [...records.values()].map((record) => ({ collection, record, isNew: isPresumed(collection, record.id) })),
      );
    },
  };
}

// Runs `work` in one transaction. Firestore wants every read before the first write, so the unit saves writes for the end
// and lays them over what it reads.
export const inUnit = (database, { agency, now }, work) =>
  database.transact(agency.id, async (source) => {
    const unit = createUnit(source, { agency, now });

    return { result: await work(unit), writes: await unit.writes() };
  });

// Asks for each day apart, so that periods which overlap read a day once and go out as one query.
export async function findByDay(unit, collection, filter, { from, to }) {
  const found = await Promise.all(daysFrom(from, to).map((day) => unit.find(collection, [filter, ['day', '==', day]])));

  return found.flat();
}
