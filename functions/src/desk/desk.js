import { fileURLToPath } from 'node:url';
import { onRequest } from 'firebase-functions/https';

import { serveFolder } from './serve-folder.js';

/** Serves the desk's static files, which `npm run build:desk` puts beside the functions' bundle. It reads no data. */
export const desk = onRequest(serveFolder(fileURLToPath(new URL('desk', import.meta.url))));
