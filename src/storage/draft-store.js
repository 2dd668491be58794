import { createQueue } from './task-queue.js';
import { DAMAGED } from './vault.js';

const PREFIX = 'draft/';

// Stores what was typed into forms and not yet saved. `contents` is all that the journal had when the vault was opened.
export function openDraftStore(journal, contents) {
  const inTurn = createQueue();
  const waiting = new Map();

  return {
    stored: Object.fromEntries(
      Object.entries(contents)
        .filter(([name, value]) => name.startsWith(PREFIX) && value !== DAMAGED)
        .map(([name, value]) => [name.slice(PREFIX.length), value]),
    ),

    // Null removes the draft. When typing outruns the disk, only the latest values are written.
    put(key, draft) {
      waiting.set(key, draft);

      return inTurn(async () => {
        const latest = waiting.get(key);

        if (!waiting.delete(key)) return;

        await (latest === null ? journal.remove([PREFIX + key]) : journal.write({ [PREFIX + key]: latest }));
      });
    },
  };
}
