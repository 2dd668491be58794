import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '#dev/stack/settings.js';

export const PICTURES = path.join(ROOT, 'docs', 'images');

const CODE = /```[^]*?```|`[^`\n]*`/g;
const TARGET = /\]\(([^)\s]+)\)|<img src="([^"]+)"/g;

function readPage(name) {
  const file = path.join(ROOT, name);
  const text = readFileSync(file, 'utf8');
  const links = [...text.replace(CODE, '').matchAll(TARGET)]
    .map(([, link, picture]) => link ?? picture)
    .filter((target) => !/^[a-z]+:/.test(target))
    .map((target) => {
      const [to, anchor] = target.split('#');

      return { target, anchor, file: to ? path.resolve(path.dirname(file), to) : file };
    });

  return { name, file, text, links };
}

const pagesIn = (folder) =>
  readdirSync(path.join(ROOT, folder))
    .filter((name) => name.endsWith('.md'))
    .map((name) => readPage(path.join(folder, name)));

/**
 * The Markdown pages of the root and of docs/, with their links to the project's own files, pictures included.
 *
 * @returns {{ name: string, file: string, text: string, links: { target: string, file: string, anchor?: string }[] }[]}
 */
export const readDocPages = () => [...pagesIn('.'), ...pagesIn('docs')];

/** The path of each picture that a page shows, whether or not it has been taken yet. */
export const picturesShown = () => [
  ...new Set(
    readDocPages().flatMap(({ links }) => links.map(({ file }) => file).filter((file) => file.startsWith(PICTURES))),
  ),
];
