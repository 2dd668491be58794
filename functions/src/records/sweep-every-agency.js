import { logFailure } from '../log-failure.js';
import { firestoreDatabase } from './database.js';

/** Runs each of the sweeps for each agency. One that fails is logged, and stops no other. */
export async function sweepEveryAgency(db, sweeps) {
  for (const snapshot of (await db.collection('agencies').get()).docs) {
    for (const sweep of sweeps)
      await sweep({ database: firestoreDatabase(db), agency: snapshot.data(), now: Date.now() }).catch(logFailure);
  }
}
