import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { clientFormValues, mergeClientDraft } from '#src/clients/client-form.js';
import { en } from '#src/i18n/en.js';

import { draftOf, rebaseDraft } from './draft.js';

const NOTE = { text: 'Park walk', category: 'Outing' };
const stored = (draft) => JSON.parse(JSON.stringify(draft));

test('every kind of draft has a title in the list of unfinished forms', () => {
  const root = new URL('../', import.meta.url);
  const kinds = readdirSync(root, { recursive: true })
    .filter((path) => /(?<!\.test)\.jsx?$/.test(path))
    .flatMap(
      (path) => readFileSync(new URL(path, root), 'utf8').match(/(?<=(?:draftKey:|DraftKey =) .*`)\w+(?=\/)/g) ?? [],
    );

  expect(new Set(kinds)).toEqual(new Set(Object.keys(en.drafts.kind)));
});

test('a form in which nothing was changed has no draft', () => {
  expect(draftOf(NOTE, { ...NOTE }, { alwaysKept: ['category'] })).toBeNull();
});

test('a restored draft leaves alone a field that only someone else changed', () => {
  const draft = stored(draftOf(NOTE, { ...NOTE, text: 'Long park walk' }));

  expect(rebaseDraft(draft, { ...NOTE, category: 'Health' })).toEqual({
    typed: { text: 'Long park walk' },
    setAside: { typed: {}, madeOn: {} },
  });
});

test('a field that both changed is set aside, and stays so while she types elsewhere', () => {
  const current = { ...NOTE, text: 'Fell in the park' };
  const first = rebaseDraft(stored(draftOf(NOTE, { ...NOTE, text: 'Long park walk' })), current);
  const next = draftOf(current, { ...current, ...first.typed, category: 'Health' }, { setAside: first.setAside });

  expect(first.typed).toEqual({});
  expect(rebaseDraft(stored(next), current)).toEqual({
    typed: { category: 'Health' },
    setAside: { typed: { text: 'Long park walk' }, madeOn: { text: 'Park walk' } },
  });
});

test('a field that began empty is restored', () => {
  const blank = { outAt: undefined };

  expect(rebaseDraft(stored(draftOf(blank, { outAt: 5 })), blank).typed).toEqual({ outAt: 5 });
});

test('a format 1 draft, which does not know what it was made on, replaces nothing unasked', () => {
  const restored = rebaseDraft(
    { typed: { text: 'Long park walk', seen: 1 } },
    { ...NOTE, seen: 2 },
    { alwaysKept: ['seen'] },
  );

  expect(restored.typed).toEqual({ seen: 1 });
  expect(restored.setAside.typed).toEqual({ text: 'Long park walk' });
});

describe("a client's draft", () => {
  function restore(draft, client) {
    const current = clientFormValues(client);

    return { ...current, ...rebaseDraft(stored(draft), current, { merge: mergeClientDraft }).typed };
  }

  const draftOn = (client, typed) => draftOf(clientFormValues(client), { ...clientFormValues(client), ...typed });

  test.for([
    [['Penicillin'], { allergyText: 'Penicillin, Latex' }, ['Penicillin', 'Sulfa'], 'Penicillin\nSulfa\nLatex'],
    [['Penicillin', 'Egg'], { allergyText: 'Egg' }, ['Penicillin', 'Egg', 'Sulfa'], 'Egg\nSulfa'],
    [['Penicillin', 'Egg'], { allergyText: 'Penicillin\nEgg\nLatex' }, ['Egg'], 'Egg\nLatex'],
    [['Penicillin'], { allergyState: 'none' }, ['Penicillin', 'Sulfa'], 'Sulfa'],
    [['Penicillin'], { allergyText: 'Penicillin\nLatex' }, [], 'Latex'],
    [null, { allergyState: 'none' }, ['Sulfa'], 'Sulfa'],
    [null, { allergyState: 'listed', allergyText: 'sulfa\nLatex' }, ['Sulfa'], 'Sulfa\nLatex'],
  ])('made on %j with %j, restored on %j, lists %j', ([before, typed, now, allergyText]) => {
    expect(restore(draftOn({ allergies: before }, typed), { allergies: now })).toMatchObject({
      allergyState: 'listed',
      allergyText,
    });
  });

  test('does not bring back a program that someone else removed', () => {
    const draft = draftOn({ programIds: ['north', 'south'] }, { programIds: ['north', 'south', 'east'] });

    expect(restore(draft, { programIds: ['north'] }).programIds).toEqual(['north', 'east']);
  });

  test('from format 1 removes no allergy and restores no program', () => {
    const draft = { typed: { allergyText: 'Penicillin\nLatex', programIds: ['north', 'south'] } };

    expect(restore(draft, { allergies: ['Penicillin', 'Sulfa'], programIds: ['north'] })).toMatchObject({
      allergyText: 'Penicillin\nSulfa\nLatex',
      programIds: ['north'],
    });
  });
});
