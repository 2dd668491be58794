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

export function connectAdmin(addresses) {
  Object.assign(process.env, emulatorEnvironment(addresses));

  const app = initializeApp({ projectId: PROJECT_ID });

  return { auth: getAuth(app), db: getFirestore(app) };
}
