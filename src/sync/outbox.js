import pick from 'lodash/pick.js';

import { SERVER_OUTDATED } from '#src/errors/coded-error.js';
import { createQueue } from '#src/storage/task-queue.js';
import { DAMAGED } from '#src/storage/vault.js';

const PREFIX = 'item/';
const MARKS = 'marks';

const keyOf = (item) => PREFIX + item.seq;

export const isItemKey = (key) => key.startsWith(PREFIX);

/**
 * @typedef {object} OutboxItem One unsent creation or edit, as changes.js makes it. It never changes once it is stored.
 * @property {number} seq Its place in the order of saving.
 * @property {string} opId
 * @property {string} entity
 * @property {object} record The whole record, with the change made.
 * @property {object} [before] For an edit, the earlier values of the fields that it changes.
 *
 * @typedef {{ attempts: number, lastError: string, refused: boolean }} Mark How the attempts to send an item have gone.
 *
 * @typedef {ReturnType<typeof openOutbox>} Outbox
 */

// The items that the server has not answered yet, and their marks by opId. The second argument is the journal's contents.
export function openOutbox(journal, { [MARKS]: storedMarks, ...contents }, onChange) {
  const keys = Object.keys(contents).filter(isItemKey);
  const stored = keys.map((key) => contents[key]);
  const unreadable = stored.filter((item) => item === DAMAGED).length;
  const inTurn = createQueue();
  const bySeq = (a, b) => a.seq - b.seq;
  let items = stored.filter((item) => item && item !== DAMAGED).sort(bySeq);
  let marks = storedMarks === DAMAGED ? {} : (storedMarks ?? {});
  let lastSeq = keys.reduce((last, key) => Math.max(last, Number(key.slice(PREFIX.length))), 0);
  let saving = 0;
  // Items that pushChanges may have seen. That includes all from an earlier run, which may have been killed during a push.
  const submitted = new WeakSet(items);

  const snapshot = () => ({ items: Object.freeze(items), marks, unreadable });

  // A failed write is ignored, since a lost mark only means that its item is sent once more after a restart.
  function setMarks(next) {
    marks = pick(
      next,
      items.map(({ opId }) => opId),
    );
    onChange(snapshot());

    return inTurn(() => journal.write({ [MARKS]: marks })).catch(() => {});
  }

  return {
    snapshot,
    isEmpty: () => items.length + saving + unreadable === 0,
    sendable: () => items.filter(({ opId }) => !marks[opId]?.refused),
    refused: () => items.filter(({ opId }) => marks[opId]?.refused),
    waitsForServerUpdate: () => items.some(({ opId }) => marks[opId]?.lastError === SERVER_OUTDATED),
    wasSubmitted: (item) => submitted.has(item),
    noteSubmitted: (some) => some.forEach((item) => submitted.add(item)),
    clearMarks: () => setMarks({}),

    async append(change) {
      // Going through JSON makes the item what it will be after a restart, and drops undefined values, which Firestore refuses.
      const item = JSON.parse(JSON.stringify({ ...change, seq: (lastSeq += 1) }));

      saving += 1;

      try {
        await journal.write({ [keyOf(item)]: item });
      } catch (error) {
        // The user will be told that the save failed and will save again. If this item had reached the disk, both would be sent.
        await journal.remove([keyOf(item)]).catch(() => {});
        throw error;
      } finally {
        saving -= 1;
      }

      items = [...items, item].sort(bySeq);
      onChange(snapshot());
    },

    async remove(done) {
      if (done.length === 0) return;

      const gone = new Set(done.map(({ seq }) => seq));

      await journal.remove(done.map(keyOf));
      items = items.filter(({ seq }) => !gone.has(seq));
      onChange(snapshot());
    },

    // Takes [{ opId, lastError, refused }], and counts one more attempt for each unless it names its `attempts`.
    async markFailed(failures) {
      const counted = failures.map(({ opId, ...mark }) => [
        opId,
        { attempts: (marks[opId]?.attempts ?? 0) + 1, ...mark },
      ]);

      if (counted.length > 0) await setMarks({ ...marks, ...Object.fromEntries(counted) });
    },
  };
}
