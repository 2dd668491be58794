import { codedError } from '#src/errors/coded-error.js';

import { createQueue } from './task-queue.js';
import { DAMAGED } from './vault.js';

const KEY = 'account';

/** Compares two copies of the user's or the agency's document. A change of a user's clients may leave `receivedAt` as it was. */
export const isNewerDocument = (copy, than) =>
  copy.receivedAt === than.receivedAt ? copy.updatedAt > than.updatedAt : copy.receivedAt > than.receivedAt;

/**
 * @typedef {object} AccountStore The user's and the agency's documents, stored so that the app opens without the server.
 * @property {() => { user: object, agency: object }} current
 * @property {(copies: { user?: object, agency?: object }) => Promise<void>} update Ignores a copy that is not newer.
 */

/**
 * `fresh` has both documents just after a sign-in, and then replaces what was stored.
 *
 * @returns {Promise<AccountStore>}
 */
export async function openAccountStore(journal, { [KEY]: stored }, fresh, onChange) {
  const inTurn = createQueue();
  let account = fresh ?? stored;

  if (fresh) await journal.write({ [KEY]: fresh });
  if (!account || account === DAMAGED) throw codedError('signed-out', 'No stored account');

  return {
    current: () => account,

    update: (copies) =>
      inTurn(async () => {
        const newer = Object.entries(copies).filter(([part, copy]) => isNewerDocument(copy, account[part]));

        if (newer.length === 0) return;

        const next = { ...account, ...Object.fromEntries(newer) };

        await journal.write({ [KEY]: next });
        onChange((account = next));
      }),
  };
}
