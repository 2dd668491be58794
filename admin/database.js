import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { CommandError } from './command-line.js';

export const projectOption = z.string().optional().describe('the Firebase project id (default: GCLOUD_PROJECT)');

// A real project takes Application Default Credentials. FIRESTORE_EMULATOR_HOST points at an emulator instead.
export async function openDatabase(projectId = process.env.GCLOUD_PROJECT) {
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;

  if (!projectId) throw new CommandError('--project is missing. Give the Firebase project id.');

  // The SDK would retry a dead address for minutes.
  if (emulator) {
    await fetch(`http://${emulator}`).catch(() => {
      throw new CommandError(`No Firestore emulator answers at ${emulator}. Start it with npm run dev.`);
    });
  }

  return getFirestore(initializeApp({ projectId }));
}
