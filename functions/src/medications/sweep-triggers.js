import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { logFailure, memberCallable } from '../callable.js';
import { sweepBowelGaps } from '../readings/bowel-alerts.js';
import { firestoreDatabase } from '../records/database.js';
import { sweepPatches } from './patch-alerts.js';
import { sweepAgency } from './sweep.js';

// A sweep may load all of a large agency's orders and days of its doses, which do not fit in the default 256 MiB.
const options = { memory: '1GiB', concurrency: 4, timeoutSeconds: 540 };

// Each sweep looks for something that nobody recorded. The two functions run them all, and keep the names that are deployed.
const SWEEPS = [sweepAgency, sweepPatches, sweepBowelGaps];

export const sweepMissedDoses = memberCallable({ supervisor: true, schema: z.unknown(), options }, async (call) => {
  for (const sweep of SWEEPS) await sweep(call);
});

export const sweepAllMissedDoses = onSchedule({ ...options, schedule: 'every 15 minutes' }, async () => {
  const db = getFirestore();

  for (const snapshot of (await db.collection('agencies').get()).docs) {
    for (const sweep of SWEEPS)
      await sweep({ database: firestoreDatabase(db), agency: snapshot.data(), now: Date.now() }).catch(logFailure);
  }
});
