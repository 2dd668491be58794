import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { MANIFEST, serveFolder } from './serve-folder.js';

const FILES = { 'index.html': 'the app', 'assets/index-a1.js': 'the script' };
const POLICY = "default-src 'none'";

let folder, server;

const get = (address, options) => fetch(`http://127.0.0.1:${server.address().port}${address}`, options);

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'desk-'));
  await mkdir(path.join(folder, 'assets'));
  await writeFile(path.join(folder, 'unlisted.js'), 'not part of the build');
  await writeFile(path.join(folder, MANIFEST), JSON.stringify({ files: Object.keys(FILES), policy: POLICY }));

  for (const [name, text] of Object.entries(FILES)) {
    await writeFile(path.join(folder, name), text);
    await writeFile(path.join(folder, `${name}.gz`), gzipSync(text));
  }

  server = createServer(serveFolder(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(async () => {
  server.close().closeAllConnections();
  await rm(folder, { recursive: true });
});

test.each(['/', '/review-item?ids=a.js', `/${MANIFEST}`])(
  '%s gives the app under its policy, and is never cached',
  async (address) => {
    const response = await get(address);

    expect(await response.text()).toBe('the app');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': POLICY,
    });
  },
);

test.each(['gzip', 'identity'])('a script comes whole as %s, and may be cached', async (encoding) => {
  const response = await get('/assets/index-a1.js', { headers: { 'accept-encoding': encoding } });

  expect(await response.text()).toBe('the script');
  expect(response.headers.get('content-type')).toContain('text/javascript');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test.each(['/unlisted.js', '/assets/index-old.js', '/assets/..%2Funlisted.js'])('%s is not found', async (address) => {
  expect((await get(address)).status).toBe(404);
});

test('it takes no data', async () => {
  expect((await get('/', { method: 'POST' })).status).toBe(405);
});
