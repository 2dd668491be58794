import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { HOST, PROJECT_ID } from '../addresses.js';

// The Admin SDK finds the emulators only through these variables.
const emulatorEnvironment = ({ ports }) => ({
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
});

// Firestore's code for a transaction that lost to another, which the Admin SDK then runs again.
const ABORTED = 10;

// The emulator can report a query that waited too long for a lock in words that the Admin SDK takes as final.
function asFirestoreReportsIt(error) {
  throw error.message?.includes('Transaction is invalid or closed') ? Object.assign(error, { code: ABORTED }) : error;
}

function retryingLockedQueries(db) {
  const runTransaction = db.runTransaction.bind(db);

  db.runTransaction = (work, options) =>
    runTransaction((transaction) => work(transaction).catch(asFirestoreReportsIt), options);

  return db;
}

export function connectAdmin(addresses) {
  Object.assign(process.env, emulatorEnvironment(addresses));

  const app = initializeApp({ projectId: PROJECT_ID });

  return { auth: getAuth(app), db: retryingLockedQueries(getFirestore(app)) };
}
