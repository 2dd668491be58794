import { execFile } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['ios', 'android'];

/** Settings in the shape of a real release's. No app is made from these bundles, so they need no secrets. */
export const SAMPLE_SETTINGS = {
  FIREBASE_API_KEY: 'test-api-key',
  FIREBASE_APP_ID: '1:1:web:1',
  FIREBASE_PROJECT_ID: 'demo-porchlight',
  FIREBASE_REGION: 'us-central1',
  SENTRY_DSN: 'https://testkey@o1.ingest.sentry.io/1',
};

/** Builds a release bundle from index.js as Xcode and Gradle do, and gives the paths of the bundle and its source map. */
export async function buildBundle(platform, folder) {
  const bundle = path.resolve(folder, `${platform}.js`);
  const map = `${bundle}.map`;
  const metro = `bundle --entry-file index.js --platform ${platform} --dev false --minify false`.split(' ');
  const outputs = ['--assets-dest', path.dirname(bundle), '--bundle-output', bundle, '--sourcemap-output', map];

  mkdirSync(folder, { recursive: true });
  await promisify(execFile)(process.execPath, ['node_modules/react-native/cli.js', ...metro, ...outputs], {
    cwd: path.join(import.meta.dirname, '../..'),
    // A test runner sets NODE_ENV, which Babel's presets read.
    env: { ...process.env, ...SAMPLE_SETTINGS, NODE_ENV: 'production' },
  });

  return { bundle, map };
}
