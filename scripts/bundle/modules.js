import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';

/** Splits a Metro bundle into `{ file, code }`, with files relative to the project. */
export function readModules(bundleFile, mapFile) {
  const [, ...definitions] = readFileSync(bundleFile, 'utf8').split(/^(?=__d\(function)/m);
  const { sources } = JSON.parse(readFileSync(mapFile, 'utf8'));

  // The map lists files in the bundle's order: Metro's own runtime first, then the entry and all that it imports.
  const files = sources.slice(sources.indexOf(path.resolve('index.js')));

  assert.equal(files.length, definitions.length, 'The bundle and its source map list different modules');

  return definitions.map((code, index) => ({ file: path.relative('.', files[index]).replaceAll(path.sep, '/'), code }));
}

/**
 * The largest packages and their shares of the bundle. An npm scope counts as one package, and white space is not
 * counted.
 */
export function largestPackages(modules) {
  const sizeOf = (some) => sumBy(some, ({ code }) => code.replace(/\s/g, '').length);
  const total = sizeOf(modules);

  return Object.entries(groupBy(modules, ({ file }) => file.match(/^node_modules\/([^/]+)/)?.[1] ?? 'Porchlight'))
    .map(([name, own]) => ({ name, share: sizeOf(own) / total }))
    .sort((a, b) => b.share - a.share)
    .slice(0, 6)
    .map(({ name, share }) => `${name} ${Math.round(share * 100)}%`);
}
