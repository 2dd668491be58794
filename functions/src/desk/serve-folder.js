import { readFile } from 'node:fs/promises';
import path from 'node:path';
import once from 'lodash/once.js';

/** The build's list of its `files`, each of which also has a gzipped copy, and its content security `policy`. */
export const MANIFEST = 'manifest.json';

const PAGE = 'index.html';

const TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

const SAFETY_HEADERS = {
  'cross-origin-resource-policy': 'same-origin',
  'permissions-policy': 'camera=(), microphone=(), geolocation=(self)',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex',
};

/**
 * A request handler for a build of the desk. It reads only the files that the manifest lists. An address without a file
 * extension is one of the desk's own pages, and gets the app.
 */
export function serveFolder(folder) {
  const readManifest = once(async () => JSON.parse(await readFile(path.join(folder, MANIFEST), 'utf8')));

  return async (request, response) => {
    const { files, policy } = await readManifest();
    // Whether the path still starts with the function's name depends on the address that it came by.
    const asked = request.url.split('?')[0].replace(/^\/(desk\/)?/, '');
    const file = TYPES[path.extname(asked)] ? asked : PAGE;
    const headers = { ...SAFETY_HEADERS, 'content-security-policy': policy };

    if (!['GET', 'HEAD'].includes(request.method))
      return void response.writeHead(405, { ...headers, allow: 'GET, HEAD' }).end();
    if (!files.includes(file)) return void response.writeHead(404, headers).end();

    const takesGzip = /\bgzip\b/.test(request.headers['accept-encoding'] ?? '');
    const body = await readFile(path.join(folder, takesGzip ? `${file}.gz` : file));

    response.writeHead(200, {
      ...headers,
      ...(takesGzip && { 'content-encoding': 'gzip' }),
      // The name of a file in assets/ changes with its contents.
      'cache-control': file.startsWith('assets/') ? 'public, max-age=31536000, immutable' : 'no-store',
      'content-type': TYPES[path.extname(file)],
      vary: 'accept-encoding',
    });
    response.end(body);
  };
}
