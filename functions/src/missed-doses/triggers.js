import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { logFailure, memberCallable } from '../callable.js';
import { firestoreDatabase } from '../records/database.js';
import { sweepAgency } from './sweep.js';

export const sweepMissedDoses = memberCallable({ supervisor: true, schema: z.unknown() }, sweepAgency);

export const sweepAllMissedDoses = onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540 }, async () => {
  const db = getFirestore();

  for (const snapshot of (await db.collection('agencies').get()).docs) {
    await sweepAgency({ database: firestoreDatabase(db), agency: snapshot.data(), now: Date.now() }).catch(logFailure);
  }
});
