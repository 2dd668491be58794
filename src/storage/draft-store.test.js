import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { openDraftStore } from './draft-store.js';

function openOn(contents) {
  const journal = {
    write: async (values) => Object.assign(contents, values),
    remove: async (names) => names.forEach((name) => delete contents[name]),
  };

  return openDraftStore(journal, contents, randomUUID);
}

test("a draft's storage key, which is not encrypted, says nothing of the draft", async () => {
  const contents = {};

  await openOn(contents).put('event/eleanor_abuse', { typed: { text: 'First' } });
  await openOn(contents).put('event/eleanor_abuse', { typed: { text: 'Second' } });

  expect(Object.keys(contents)).toEqual([expect.stringMatching(/^draft\/[\da-f-]+$/)]);
  expect(openOn(contents).stored).toEqual({ 'event/eleanor_abuse': { typed: { text: 'Second' } } });
});

test('a draft that is stored under its own key is read, changed and removed', async () => {
  const contents = { 'draft/note/eleanor': { typed: { text: 'First' } } };

  expect(openOn(contents).stored).toEqual({ 'note/eleanor': { typed: { text: 'First' } } });
  await openOn(contents).put('note/eleanor', { typed: { text: 'Second' } });
  expect(openOn(contents).stored).toEqual({ 'note/eleanor': { typed: { text: 'Second' } } });
  await openOn(contents).put('note/eleanor', null);
  expect(contents).toEqual({});
});
