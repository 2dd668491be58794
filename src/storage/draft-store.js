import { createQueue } from './task-queue.js';
import { DAMAGED } from './vault.js';

const PREFIX = 'draft/';

/**
 * Stores what was typed into forms and not yet saved. `contents` is all that the journal had when the vault was opened.
 *
 * A storage key is not encrypted, and a draft's key can say that a client has seizures or a report of abuse. So a draft is
 * stored as `{ draftKey, draft }` under a random name. Format 1 stored the bare draft under its own key.
 */
export function openDraftStore(journal, contents, randomId) {
  const inTurn = createQueue();
  const waiting = new Map();
  const found = Object.entries(contents)
    .filter(([name, value]) => name.startsWith(PREFIX) && value !== DAMAGED)
    .map(([name, value]) => ({
      name,
      ...(value?.draftKey ? value : { draftKey: name.slice(PREFIX.length), draft: value }),
    }));
  const names = new Map(found.map(({ draftKey, name }) => [draftKey, name]));

  return {
    stored: Object.fromEntries(found.map(({ draftKey, draft }) => [draftKey, draft])),

    // Null removes the draft. When typing outruns the disk, only the latest values are written.
    put(key, draft) {
      waiting.set(key, draft);
      if (!names.has(key)) names.set(key, PREFIX + randomId());

      return inTurn(async () => {
        const latest = waiting.get(key);
        const name = names.get(key);

        if (!waiting.delete(key)) return;

        await (latest === null ? journal.remove([name]) : journal.write({ [name]: { draftKey: key, draft: latest } }));
      });
    },
  };
}
