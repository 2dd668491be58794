import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

import { HOST } from '#dev/addresses.js';

import { addresses } from './servers.js';

const PORTS_IN_A_STACK = Object.keys(addresses.ports).length;

/**
 * A local server for one test, which takes the place of a real one to answer wrongly. `answer(path, body, type)` gives
 * a Response.
 */
export async function startFaultyServer(answer) {
  const port = addresses.ports.preview + PORTS_IN_A_STACK + Number(process.env.VITEST_POOL_ID);
  const server = createServer(async (request, response) => {
    const reply = await answer(request.url, await text(request), request.headers['content-type']);

    response.writeHead(reply.status, { 'content-type': 'application/json', connection: 'close' });
    response.end(await reply.text());
  });

  await once(server.listen(port, HOST), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return { port, origin: `http://${HOST}:${port}` };
}
