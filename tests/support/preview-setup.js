import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { preview } from 'vite';

import { HOST } from '#dev/addresses.js';
import { startDesk } from '#dev/stack/desk.js';
import { requireFreePort } from '#dev/stack/prerequisites.js';
import { ROOT, testAddresses } from '#dev/stack/settings.js';

import { findChromium } from './chromium.js';

// Vite would otherwise compress the whole bundle again for every phone.
const uncompressed = {
  name: 'uncompressed',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

export async function setup() {
  const port = testAddresses.ports.preview;

  findChromium();
  await requireFreePort(port);

  // Vite builds in a process of its own, because React keeps its warnings only where NODE_ENV is development.
  await promisify(execFile)('npx', ['vite', 'build', '--mode', 'development', '--logLevel', 'error'], {
    cwd: ROOT,
    env: { ...process.env, NODE_ENV: 'development' },
  });

  const server = await preview({
    configFile: path.join(ROOT, 'vite.config.js'),
    plugins: [uncompressed],
    preview: { host: HOST, port, strictPort: true },
  });

  const stopDesk = await startDesk(testAddresses);

  return () => Promise.all([server.close(), stopDesk()]);
}
