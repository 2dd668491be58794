import { createQueue } from './in-turn.js';
import { DAMAGED } from './vault.js';

const PREFIX = 'draft/';

// What was typed into forms and not yet saved. `journalKeys` are the journal's keys at opening.
export async function openDraftStore(journal, journalKeys) {
  const names = journalKeys.filter((name) => name.startsWith(PREFIX));
  const values = await journal.read(names);
  const inTurn = createQueue();
  const waiting = new Map();

  return {
    stored: Object.fromEntries(
      names.map((name, i) => [name.slice(PREFIX.length), values[i]]).filter(([, value]) => value !== DAMAGED),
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
