// Writes functions/package-lock.json from the project's lock file: `npm run functions-lock`.
import { readFileSync, writeFileSync } from 'node:fs';

import { functionsLock } from './lock.js';

const ROOT = new URL('../../', import.meta.url);

const lock = functionsLock(JSON.parse(readFileSync(new URL('package-lock.json', ROOT), 'utf8')));

writeFileSync(new URL('functions/package-lock.json', ROOT), `${JSON.stringify(lock, null, 2)}\n`);
