import { codedError } from '#src/errors/coded-error.js';

import { createQueue } from './task-queue.js';
import { DAMAGED } from './vault.js';

const KEY = 'account';

// The user's and the agency's documents, from which the app opens without the server. `fresh` comes from a sign-in.
export async function openAccountStore(journal, { [KEY]: stored }, fresh, onChange) {
  const inTurn = createQueue();
  let account = fresh ?? stored;

  if (fresh) await journal.write({ [KEY]: fresh });
  if (!account || account === DAMAGED) throw codedError('signed-out', 'No stored account');

  return {
    current: () => account,

    // Takes { user } or { agency }, and ignores a copy that is no newer.
    update: (copies) =>
      inTurn(async () => {
        const newer = Object.entries(copies).filter(([part, copy]) => copy.receivedAt > account[part].receivedAt);

        if (newer.length === 0) return;

        const next = { ...account, ...Object.fromEntries(newer) };

        await journal.write({ [KEY]: next });
        onChange((account = next));
      }),
  };
}
