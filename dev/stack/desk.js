import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import memoize from 'lodash/memoize.js';

import { serveFolder } from '#functions/desk/serve-folder.js';

import { HOST } from '../addresses.js';
import { requireFreePort } from './prerequisites.js';
import { ROOT } from './settings.js';

/**
 * Serves the desk's production build, set up for these emulators, with the handler of the `desk` function. It is built at the
 * first request, so a run that never opens it does not wait. Gives the function that stops the server.
 */
export async function startDesk({ deskUrl, firebase, ports }) {
  const folder = path.join(ROOT, '.cache', `desk-${ports.desk}`);
  const settings = JSON.stringify({ address: deskUrl, firebase, folder });
  const base = new URL(deskUrl).pathname;
  const serve = serveFolder(folder);
  // A process of its own, because React's production build goes by NODE_ENV.
  const build = memoize(() =>
    promisify(execFile)(process.execPath, ['dev/stack/build-desk.js', settings], {
      cwd: ROOT,
      env: { ...process.env, NODE_ENV: 'production' },
    }),
  );

  const server = createServer(async (request, response) => {
    if (!request.url.startsWith(base)) return response.writeHead(302, { location: base }).end();

    try {
      await build();
      await serve(request, response);
    } catch (error) {
      console.error(error.message);
      response.writeHead(500).end('The desk did not build. See the terminal.');
    }
  });

  await requireFreePort(ports.desk);
  await once(server.listen(ports.desk, HOST), 'listening');

  return () => void server.close().closeAllConnections();
}
