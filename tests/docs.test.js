import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

import { PICTURES, picturesShown, readDocPages } from './support/doc-pages.js';
import { aroundBlanks, readWords } from './support/locale-words.js';

const GUIDES = {
  'docs/caregiver-guide.md': 'en',
  'docs/caregiver-guide.es.md': 'es',
  'docs/supervisor-guide.md': 'en',
};

const pages = readDocPages();
const pageNamed = (name) => pages.find((page) => page.name === name);
const plain = (text) => text.replaceAll('’', "'").replace(/\s+/g, ' ');
const mostBytes = (picture) => (path.basename(picture).startsWith('desk-') ? 60_000 : 30_000);
const labelsIn = ({ text }) => [...text.matchAll(/\*\*([^*]+)\*\*/g)].map(([, label]) => plain(label));

// As GitHub makes them.
const anchorsOf = ({ text }) =>
  [...text.matchAll(/^#+ (.+)/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, '')
      .replaceAll(' ', '-'),
  );

function isBroken({ file, anchor }) {
  const page = pages.find((one) => one.file === file);

  return !existsSync(file) || Boolean(anchor && page && !anchorsOf(page).includes(anchor));
}

test('every link and picture of the docs leads somewhere', () => {
  const links = pages.flatMap(({ name, links: all }) => all.map((link) => ({ ...link, name })));

  expect(links.length).toBeGreaterThan(100);
  expect(links.filter(isBroken).map(({ name, target }) => `${name}: ${target}`)).toEqual([]);
});

test('every picture is shown on a page, and is small', () => {
  const files = readdirSync(PICTURES, { recursive: true })
    .map((name) => path.join(PICTURES, name))
    .filter((file) => statSync(file).isFile());

  expect(files.sort()).toEqual(picturesShown().sort());
  expect(files.filter((file) => statSync(file).size > mostBytes(file))).toEqual([]);
});

// A guide writes "…" for a blank, as in "Ask … to sign", and "›" between the labels of a path.
test.for(Object.entries(GUIDES))('the bold words of %s are labels of the app', ([name, language]) => {
  const known = new Set([...readWords(language).values()].map((text) => plain(aroundBlanks(text).join('…'))));
  const labels = labelsIn(pageNamed(name)).flatMap((label) => label.split(' › '));

  expect(labels.length).toBeGreaterThan(50);
  expect(labels.filter((label) => !known.has(label))).toEqual([]);
});

test('the Spanish guide has the sections, steps, labels and pictures of the English one', () => {
  const outline = (name) =>
    pageNamed(name)
      .text.split(/^## /m)
      .map((text) => ({
        steps: text.match(/^(\d+\.|-|\|) /gm)?.length,
        labels: labelsIn({ text }).length,
        pictures: text.match(/[\w-]+\.webp/g),
      }));

  expect(outline('docs/caregiver-guide.es.md')).toEqual(outline('docs/caregiver-guide.md'));
});
