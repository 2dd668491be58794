import * as live from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { receiptCodec } from '#domain/records/receipt-time.js';

import { backendError } from './errors.js';

function open(sdk, db, emulators) {
  const { fromFirestore, toFieldValue } = receiptCodec(sdk.Timestamp);

  // Firestore would print each failed request, and with it the text of a note, to the phone's log. The setLogLevel of
  // firebase/app would not stop it: that reaches only the SDKs already loaded, and Metro loads each on first use.
  sdk.setLogLevel('silent');
  if (emulators) sdk.connectFirestoreEmulator(db, emulators.host, emulators.firestore);

  function toQuery(agencyId, { collection, where = [], orderBy, thenBy, descending, after, limit }) {
    const direction = descending ? 'desc' : 'asc';
    const clauses = [
      ...where.map(([field, operator, value]) => sdk.where(field, operator, toFieldValue(field, value))),
      orderBy && sdk.orderBy(orderBy, direction),
      thenBy && sdk.orderBy(thenBy, direction),
      sdk.orderBy(sdk.documentId(), direction),
      after && sdk.startAfter(toFieldValue(orderBy, after[0]), ...after.slice(1)),
      limit && sdk.limit(limit),
    ];

    return sdk.query(sdk.collection(db, 'agencies', agencyId, collection), ...clauses.filter(Boolean));
  }

  return {
    db,
    toQuery,
    toRef: (path) => sdk.doc(db, 'agencies', ...path),
    read: (snapshot) => fromFirestore(snapshot.data()),
  };
}

function rethrow(error) {
  throw backendError(error);
}

// Reads and writes use the lite SDK, which fails when offline. The full one would answer from an empty cache and replay
// writes on its own, so it only listens.
export function connectDocuments(app, emulators) {
  const once = open(lite, lite.getFirestore(app), emulators);
  let stream;

  return {
    // A path starts at the agency: [agencyId] or [agencyId, collection, id].
    get: (path) => lite.getDoc(once.toRef(path)).then(once.read, rethrow),

    find: (agencyId, query) =>
      lite.getDocs(once.toQuery(agencyId, query)).then(({ docs }) => docs.map(once.read), rethrow),

    write(agencyId, writes) {
      const batch = lite.writeBatch(once.db);

      for (const { collection, record } of writes) {
        const stamped = { ...record, receivedAt: lite.serverTimestamp() };

        batch.set(once.toRef([agencyId, collection, record.id]), stamped);
      }

      return batch.commit().catch(rethrow);
    },

    // Watches a query, or one document by { path }. onChange gets the changed records and whether the server is connected.
    listen(agencyId, target, onChange, onError) {
      stream ??= open(live, live.getFirestore(app), emulators);

      const source = target.path ? stream.toRef(target.path) : stream.toQuery(agencyId, target);
      const changed = (snapshot) =>
        target.path
          ? [snapshot].filter((one) => one.exists())
          : snapshot.docChanges().flatMap(({ type, doc }) => (type === 'removed' ? [] : [doc]));

      return live.onSnapshot(
        source,
        { includeMetadataChanges: true },
        (snapshot) => onChange(changed(snapshot).map(stream.read), !snapshot.metadata.fromCache),
        (error) => onError(backendError(error)),
      );
    },
  };
}
