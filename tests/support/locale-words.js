import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import escapeRegExp from 'lodash/escapeRegExp.js';

import { ROOT } from '#dev/stack/settings.js';

const flatten = (tree, prefix) =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

/** A language's texts by their full keys, such as `clock:out.now`, from its trees by namespace. */
export const wordsOf = (language) =>
  new Map(Object.entries(language).flatMap(([name, tree]) => flatten(tree, `${name}:`)));

/** The texts of `en` or `es`, read from the files, since plain Node cannot import src/i18n/. */
export function readWords(language) {
  const folder = path.join(ROOT, 'locales', language);
  const treeIn = (file) => [path.basename(file, '.json'), JSON.parse(readFileSync(path.join(folder, file), 'utf8'))];

  return wordsOf(Object.fromEntries(readdirSync(folder).map(treeIn)));
}

/** The parts of a text around its blanks, such as `{{name}}`. */
export const aroundBlanks = (text) => text.split(/\{\{.+?\}\}/);

/** Gives, for a key, the pattern of a label that starts with its text, whatever is in the blanks. */
export function patternsOf(language) {
  const words = readWords(language);

  return (key) => new RegExp(`^${aroundBlanks(words.get(key)).map(escapeRegExp).join('.+')}($|[.,:] )`);
}
