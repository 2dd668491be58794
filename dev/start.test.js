import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

import { HOST } from './addresses.js';
import { ROOT, testAddresses } from './stack/settings.js';

const SPARE_PORT = testAddresses.ports.preview + 20;

const start = (env) =>
  promisify(execFile)(process.execPath, ['dev/start.js'], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, PORCHLIGHT_PORT: SPARE_PORT, ...env },
  });

const oneLine = (words) => ({ code: 1, stdout: '', stderr: expect.stringMatching(new RegExp(`^${words}.*\n$`)) });

test('a busy port gets one line', async () => {
  const squatter = createServer().listen(SPARE_PORT, HOST);

  onTestFinished(() => once(squatter.close(), 'close'));
  await once(squatter, 'listening');
  await expect(start()).rejects.toMatchObject(oneLine(`Port ${SPARE_PORT} is busy`));
});

test('a missing prerequisite gets one line', async () => {
  await expect(start({ PATH: '' })).rejects.toMatchObject(oneLine('Could not find java'));
});

test('a port that is no number gets one line', async () => {
  await expect(start({ PORCHLIGHT_PORT: 'any' })).rejects.toMatchObject(oneLine('PORCHLIGHT_PORT must be'));
});
