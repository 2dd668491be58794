import { FieldPath, GrpcStatus } from 'firebase-admin/firestore';

import { MINUTE } from '../../../domain/calendar/days.js';
import { fromFirestore, toFieldValue, toFirestore } from './firestore-codec.js';
import { encodable } from './storable.js';
import { AGENCY_DOCUMENT } from './unit-of-work.js';

// The library's five attempts end within 20 seconds, which another's long transaction can outlast. Eight take about 50.
const TRANSACTION_ATTEMPTS = 8;

/**
 * The part of Firestore that the server's rules use. Records are plain data, and so are queries (domain/records/query.js).
 *
 * @typedef {object} Database
 * @property {(agencyId: string, query: object) => Promise<object[]>} find A query outside any transaction. Its `fields`, if
 *   any, name all that is needed of each record.
 * @property {(agencyId: string, work: (source: Source) => Promise<{ result, writes }>) => Promise<*>} transact Runs `work` in a
 *   transaction, perhaps more than once. Stores its `writes`, each { collection, record, remove?, keepsStamp? }, and gives its `result`.
 */

/**
 * A transaction's reads, of which each call is one request.
 *
 * @typedef {object} Source
 * @property {(keys: { collection: string, id: string }[]) => Promise<Array<?object>>} getAll
 * @property {(query: object) => Promise<object[]>} find
 */

// Phones read changes from five minutes before their cursor, and would never see a write with an older `receivedAt`. Of the
// two minutes to spare, one is the time for which Firestore keeps an idle transaction open.
export const OLDEST_STAMP = 3 * MINUTE;

// A function can go on running after its timeout, slowly, with the time at which its call arrived.
function requireFreshStamps(writes) {
  if (writes.some(({ record, keepsStamp }) => !keepsStamp && record.receivedAt < Date.now() - OLDEST_STAMP))
    throw Object.assign(new Error('The work took too long, and nothing of it was stored.'), { code: 'stale-stamp' });
}

// A query that waits too long for a lock loses its transaction. The library then runs the transaction again, but not if the
// error has the emulator's wording.
function retryIfClosed(error) {
  throw error?.details === 'Transaction is invalid or closed.'
    ? Object.assign(error, { code: GrpcStatus.ABORTED })
    : error;
}

/**
 * @param {boolean} [options.backdated] Allows old stamps, for filling an agency that no phone has synced with.
 * @returns {Database}
 */
export function firestoreDatabase(db, { backdated = false } = {}) {
  const collectionOf = (agencyId, name) => db.collection('agencies').doc(agencyId).collection(name);
  const read = (snapshots) => snapshots.map((snapshot) => fromFirestore(snapshot.data()));

  function toQuery(agencyId, { collection, where = [], orderBy, descending, after, limit, fields }) {
    const direction = descending ? 'desc' : 'asc';
    let query = collectionOf(agencyId, collection);

    for (const [field, operator, value] of where) query = query.where(field, operator, toFieldValue(field, value));
    if (fields) query = query.select('receivedAt', ...fields);
    if (orderBy) query = query.orderBy(orderBy, direction);
    if (after)
      query = query
        .orderBy(FieldPath.documentId(), direction)
        .startAfter(toFieldValue(orderBy, after[0]), ...after.slice(1));

    return limit ? query.limit(limit) : query;
  }

  return {
    find: async (agencyId, query) => read((await toQuery(agencyId, query).get()).docs),

    transact: (agencyId, work) =>
      db.runTransaction(
        async (transaction) => {
          const refOf = ({ collection, id }) =>
            collection === AGENCY_DOCUMENT
              ? db.collection('agencies').doc(agencyId)
              : collectionOf(agencyId, collection).doc(id);
          const { result, writes } = await work({
            getAll: async (keys) => read(await transaction.getAll(...keys.map(refOf))),
            find: async (query) => read((await transaction.get(toQuery(agencyId, query))).docs),
          }).catch(retryIfClosed);

          if (!backdated) requireFreshStamps(writes);
          for (const { collection, record, remove } of writes) {
            const ref = refOf({ collection, id: record.id });

            if (remove) transaction.delete(ref);
            else transaction.set(ref, toFirestore(encodable(record)));
          }

          return result;
        },
        { maxAttempts: TRANSACTION_ATTEMPTS },
      ),
  };
}
