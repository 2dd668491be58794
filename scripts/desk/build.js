import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'vite';

import { DESK_RETURN_PAGE } from '#domain/agency/redirects.js';
import { MANIFEST } from '#functions/desk/serve-folder.js';

import previewConfig from '../../vite.config.js';
import { noTooling } from './no-tooling.js';
import { policyFor } from './policy.js';

const ROOT = path.join(import.meta.dirname, '../..');

/**
 * @typedef {object} DeskSettings
 * @property {string} address Where the desk is served, with a slash at the end.
 * @property {object} firebase The `options`, `region` and any `emulators` of connectFirebase.
 * @property {string} [sentryDsn]
 */

async function compress(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => path.join(parentPath, name));

  for (const file of files) await writeFile(`${file}.gz`, gzipSync(await readFile(file)));

  return files.map((file) => path.relative(folder, file).replaceAll(path.sep, '/'));
}

/**
 * Builds the desk's static files into `folder`, with the manifest that the `desk` function serves them by.
 *
 * @param {DeskSettings & { folder: string }} options
 */
export async function buildDesk({ folder, ...settings }) {
  const root = path.join(ROOT, 'desk');
  const shared = previewConfig({ mode: 'production' });

  await build({
    ...shared,
    configFile: false,
    logLevel: 'error',
    root,
    base: new URL(settings.address).pathname,
    plugins: [...shared.plugins, noTooling(ROOT)],
    define: { ...shared.define, DESK_SETTINGS: JSON.stringify(settings) },
    build: {
      ...shared.build,
      outDir: folder,
      rolldownOptions: {
        ...shared.build.rolldownOptions,
        input: ['index.html', DESK_RETURN_PAGE].map((page) => path.join(root, page)),
      },
    },
  });

  const manifest = { files: await compress(folder), policy: policyFor(settings) };

  await writeFile(path.join(folder, MANIFEST), JSON.stringify(manifest));
}
