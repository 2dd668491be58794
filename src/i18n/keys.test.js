import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { wordsOf } from '#tests/support/locale-words.js';

import { en } from './en.js';
import { es } from './es.js';

const PLURAL = /_(zero|one|many|other)$/;
// A key with a dynamic tail, or one read as a whole group, stands for every key under it.
const MENTION = new RegExp(`['"\`]((?:${Object.keys(en).join('|')}):[\\w.-]*)(\\$\\{|', \\{ returnObjects)?`, 'g');

function sourcesIn(folder) {
  const root = new URL(`../../${folder}/`, import.meta.url);

  return readdirSync(root, { recursive: true })
    .filter((path) => /(?<!\.test)\.jsx?$/.test(path))
    .map((path) => readFileSync(new URL(path, root), 'utf8'));
}

const blanksIn = (text) => [...new Set(text.match(/(?<=\{\{)(?!count)\w+/g))].sort().join();

const [english, spanish] = [wordsOf(en), wordsOf(es)];
const keys = [...new Set([...english.keys()].map((key) => key.replace(PLURAL, '')))];
const mentions = ['src', 'domain', 'functions/src']
  .flatMap(sourcesIn)
  .flatMap((source) => [...source.matchAll(MENTION)]);
const whole = new Set(mentions.filter(([, , tail]) => !tail).map(([, key]) => key));
const prefixes = [...new Set(mentions.filter(([, , tail]) => tail).map(([, prefix]) => prefix))];

describe.each(Object.keys(en))('the %s words', (namespace) => {
  const own = (all) => [...all].filter((key) => key.startsWith(`${namespace}:`));

  it('include every key that the code names', () => {
    expect(own(whole).filter((key) => !keys.includes(key))).toEqual([]);
    expect(own(prefixes).filter((prefix) => !keys.some((key) => key.startsWith(prefix)))).toEqual([]);
  });

  it('are all used', () => {
    expect(own(keys).filter((key) => !whole.has(key) && !prefixes.some((prefix) => key.startsWith(prefix)))).toEqual(
      [],
    );
  });

  it('are in both languages, with the same blanks to fill', () => {
    expect(own(spanish.keys()).sort()).toEqual(own(english.keys()).sort());
    expect(own(english.keys()).filter((key) => blanksIn(english.get(key)) !== blanksIn(spanish.get(key)))).toEqual([]);
  });
});
