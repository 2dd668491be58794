import path from 'node:path';
import { build } from 'vite';
import { expect, test } from 'vitest';

import { noTooling } from './no-tooling.js';

const ROOT = path.join(import.meta.dirname, '../..');

const buildOf = (file) =>
  build({
    configFile: false,
    logLevel: 'silent',
    plugins: [noTooling(ROOT)],
    build: { write: false, rolldownOptions: { input: path.join(ROOT, file) } },
  });

test('a build fails if it has anything from dev/, and names it', async () => {
  await expect(buildOf('dev/oauth/logins.js')).rejects.toThrow('must not be in the desk: dev/oauth/logins.js');
  await expect(buildOf('src/browser/clock.js')).resolves.toHaveProperty('output');
});
