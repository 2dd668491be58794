import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { agencyCodeSchema } from '#domain/agency/agency-code.js';
import { findSignInSettings, readAgency } from '#functions/agency/agencies.js';
import { firestoreDatabase } from '#functions/records/database.js';

import { CommandError } from './command-line.js';

export const projectOption = z.string().optional().describe('the Firebase project id (default: GCLOUD_PROJECT)');

// A real project takes Application Default Credentials. FIRESTORE_EMULATOR_HOST points at an emulator instead.
export async function openDatabase(projectId = process.env.GCLOUD_PROJECT) {
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;

  if (!projectId) throw new CommandError('--project is missing. Give the Firebase project id.');

  if (emulator) {
    // An emulator needs no credentials, so Google's library has no reason to look for a cloud metadata server.
    process.env.METADATA_SERVER_DETECTION = 'none';
    // The SDK would retry a dead address for minutes.
    await fetch(`http://${emulator}`).catch(() => {
      throw new CommandError(`No Firestore emulator answers at ${emulator}. Start it with npm run dev.`);
    });
  }

  return getFirestore(initializeApp({ projectId }));
}

export function openAuth() {
  if (process.env.FIRESTORE_EMULATOR_HOST && !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new CommandError('On the emulators, this command also needs FIREBASE_AUTH_EMULATOR_HOST.');
  }

  return getAuth();
}

export async function findAgency(typedCode, projectId) {
  const db = await openDatabase(projectId);
  const { data: code } = agencyCodeSchema.safeParse(typedCode);
  const settings = code && (await findSignInSettings(db, code));

  if (!settings) throw new CommandError(`No agency has the code ${typedCode}.`);

  const agency = await readAgency(db, settings.agencyId);
  const actor = { id: 'operator', agencyId: agency.id, displayName: 'Operator' };

  return { db, database: firestoreDatabase(db), agency, actor };
}
