import { expect, test } from 'vitest';

import settings from './settings.cjs';

const { appSettings, readSettings, requireSettings } = settings;

test('the environment wins over .env, and signing secrets stay out of the app', () => {
  const all = readSettings(
    { ANDROID_KEY_PASSWORD: 'secret', FIREBASE_REGION: 'us-east1' },
    { FIREBASE_REGION: 'us-west1' },
  );

  expect(all).toMatchObject({ ANDROID_KEY_PASSWORD: 'secret', FIREBASE_REGION: 'us-east1' });
  expect(Object.values(appSettings(all))).not.toContain('secret');
});

test('a release names every setting that is missing or blank', () => {
  const partial = appSettings(readSettings({ FIREBASE_API_KEY: 'key', SENTRY_DSN: ' ' }, { FIREBASE_APP_ID: 'id' }));

  expect(() => requireSettings(partial)).toThrow('A release needs FIREBASE_PROJECT_ID, FIREBASE_REGION, SENTRY_DSN.');
});
