// Builds the desk for the Firebase project that .env names. A deploy runs this first.
import path from 'node:path';

import { functionsAddress } from '#src/firebase/functions-address.js';

import { appSettings, requireSettings } from '../settings.cjs';
import { buildDesk } from './build.js';

const settings = appSettings();
const firebase = {
  options: {
    apiKey: settings.FIREBASE_API_KEY,
    appId: settings.FIREBASE_APP_ID,
    projectId: settings.FIREBASE_PROJECT_ID,
  },
  region: settings.FIREBASE_REGION,
};
const address = `${functionsAddress(firebase)}/desk/`;
// The Firebase CLI names the project that it is deploying to.
const { GCLOUD_PROJECT: target = settings.FIREBASE_PROJECT_ID } = process.env;

try {
  requireSettings(settings);
  if (target !== settings.FIREBASE_PROJECT_ID)
    throw new Error(`This deploy is to ${target}, but FIREBASE_PROJECT_ID is ${settings.FIREBASE_PROJECT_ID}.`);

  await buildDesk({
    address,
    firebase,
    sentryDsn: settings.SENTRY_DSN,
    folder: path.join(import.meta.dirname, '../../functions/lib/desk'),
  });
  console.log(`Built the desk for ${address}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
