import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { HOST } from '../addresses.js';

/** An error whose message says what to do, so it is printed without a stack trace. */
export class SetupError extends Error {}

export function findProgram(names, advice) {
  const folders = process.env.PATH.split(path.delimiter);
  const found = names.flatMap((name) => folders.map((folder) => path.resolve(folder, name))).find(existsSync);

  if (!found) throw new SetupError(`Could not find ${names[0]}. ${advice}`);

  return found;
}

export async function requireFreePort(port) {
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new SetupError('PORCHLIGHT_PORT must be a whole number from 1024 to 65000.');
  }

  const probe = createServer().listen(port, HOST);

  await once(probe, 'listening').catch(() => {
    throw new SetupError(`Port ${port} is busy. Stop what is using it, or set PORCHLIGHT_PORT to use other ports.`);
  });
  await once(probe.close(), 'close');
}
