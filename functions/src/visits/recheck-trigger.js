import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { firestoreDatabase } from '../records/database.js';
import { fromFirestore } from '../records/firestore-codec.js';
import { recheckVisits } from './recheck-visits.js';

const OPTIONS = { document: 'agencies/{agencyId}/locations/{id}', retry: true, memory: '512MiB', timeoutSeconds: 540 };

export const recheckLocationVisits = onDocumentUpdated(OPTIONS, async ({ params: { agencyId }, data }) => {
  const db = getFirestore();
  const snapshots = [await db.collection('agencies').doc(agencyId).get(), data.before, data.after];
  const [agency, before, after] = snapshots.map((snapshot) => fromFirestore(snapshot.data()));

  if (agency) await recheckVisits(firestoreDatabase(db), { agency, before, after });
});
