import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';

import { firestoreDatabase } from './database.js';
import { fromFirestore } from './firestore-codec.js';

const triggerWith = (onDocument) => (collection, work) =>
  onDocument(
    { document: `agencies/{agencyId}/${collection}/{id}`, retry: true, memory: '512MiB', timeoutSeconds: 540 },
    async ({ params: { agencyId }, data }) => {
      const db = getFirestore();
      const snapshots = [await db.collection('agencies').doc(agencyId).get(), data.before, data.after];
      const [agency, before, after] = snapshots.map((snapshot) => fromFirestore(snapshot.data()));

      if (agency) await work(firestoreDatabase(db), { agency, before, after });
    },
  );

/**
 * A trigger for the effects of an edit that are too many for the edit's own transaction. `work` runs again if it fails, and
 * edits can reach it in any order.
 *
 * @param {string} collection
 * @param {(database: import('./database.js').Database, edit: { agency, before, after }) => Promise<void>} work
 */
export const onRecordUpdated = triggerWith(onDocumentUpdated);

/** The same, also for a document that is new, whose `before` is null, or deleted, whose `after` is. */
export const onRecordWritten = triggerWith(onDocumentWritten);
