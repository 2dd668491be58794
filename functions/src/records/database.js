import { FieldPath } from 'firebase-admin/firestore';

import { fromFirestore, toFieldValue, toFirestore } from './firestore-codec.js';
import { encodable } from './storable.js';
import { AGENCY_DOCUMENT } from './unit-of-work.js';

// The little that the server's decisions need of Firestore. Records and queries are plain data on this side of it.
export function firestoreDatabase(db) {
  const collectionOf = (agencyId, name) => db.collection('agencies').doc(agencyId).collection(name);
  const read = (snapshots) => snapshots.map((snapshot) => fromFirestore(snapshot.data()));

  function toQuery(agencyId, { collection, where = [], orderBy, descending, after, limit }) {
    const direction = descending ? 'desc' : 'asc';
    let query = collectionOf(agencyId, collection);

    for (const [field, operator, value] of where) query = query.where(field, operator, toFieldValue(field, value));
    if (orderBy) query = query.orderBy(orderBy, direction);
    if (after)
      query = query
        .orderBy(FieldPath.documentId(), direction)
        .startAfter(toFieldValue(orderBy, after[0]), ...after.slice(1));

    return limit ? query.limit(limit) : query;
  }

  return {
    find: async (agencyId, query) => read((await toQuery(agencyId, query).get()).docs),

    // `work` reads through the source it is given and returns { result, writes }. It may run more than once.
    transact: (agencyId, work) =>
      db.runTransaction(async (transaction) => {
        const refOf = ({ collection, id }) =>
          collection === AGENCY_DOCUMENT
            ? db.collection('agencies').doc(agencyId)
            : collectionOf(agencyId, collection).doc(id);
        const { result, writes } = await work({
          getAll: async (keys) => read(await transaction.getAll(...keys.map(refOf))),
          find: async (query) => read((await transaction.get(toQuery(agencyId, query))).docs),
        });

        for (const { collection, record, isNew } of writes) {
          const data = toFirestore(encodable(record));

          transaction[isNew ? 'create' : 'set'](refOf({ collection, id: record.id }), data);
        }

        return result;
      }),
  };
}
