import { readdirSync, readFileSync } from 'node:fs';
import { Linter } from 'eslint';
import lowerCase from 'lodash/lowerCase.js';
import uniq from 'lodash/uniq.js';
import { expect, test } from 'vitest';

import { entities } from '#domain/records/registry.js';

const ROOT = new URL('../../', import.meta.url);

const ENGINE = [
  'domain/records',
  ...['src/storage', 'src/sync', 'src/store', 'src/session', 'src/firebase'],
  ...['functions/src/records', 'functions/src/push'],
];

// Access and Review are the engine's own work, so it knows these by name.
const KNOWN_TO_ENGINE = ['users', 'clients', 'conflicts', 'alerts', 'decisions'];

// Words with an everyday meaning in code, such as "order" and "note", are caught only in an entity's or a field's full name.
const CARE_WORDS =
  /\b(addend(a|um)|allerg(y|ies)|doses?|drugs?|given at|goals?|incidents?|injury|med(ications?)?|omissions?|order id|punch(es)?|reactions?|slots?|trials?|visits?|waivers?)\b/;

const namesCare = (text) =>
  CARE_WORDS.test(lowerCase(text)) ||
  text.split(/\W+/).some((word) => Object.hasOwn(entities, word) && !KNOWN_TO_ENGINE.includes(word));

// The names and strings in this source that speak of care. Comments are left out, since they may give examples.
function careNamedIn(source) {
  const linter = new Linter();
  const errors = linter.verify(source, { languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } });

  expect(errors.filter(({ fatal }) => fatal)).toEqual([]);

  return uniq(linter.getSourceCode().ast.tokens.map(({ value }) => value)).filter(namesCare);
}

test.for(ENGINE)('%s names no kind of care record', (folder) => {
  const found = readdirSync(new URL(folder, ROOT), { recursive: true })
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .flatMap((file) =>
      careNamedIn(readFileSync(new URL(`${folder}/${file}`, ROOT), 'utf8')).map((name) => `${file}: ${name}`),
    );

  expect(found).toEqual([]);
});

test('an entity, a variable and a field are all noticed, and a comment is not', () => {
  const source = "const lastDose = entity === 'notes' && record.orderId; // such as a visit";

  expect(careNamedIn(source)).toEqual(['lastDose', "'notes'", 'orderId']);
});
