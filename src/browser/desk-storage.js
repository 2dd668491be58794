import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import memoize from 'lodash/memoize.js';

import { createQueue } from '#src/storage/task-queue.js';
import { journalKeysOf, journalOwner, keyName, wipeVault } from '#src/storage/vault.js';
import { isItemKey } from '#src/sync/outbox.js';

import { openSecrets } from './secrets.js';
import { createStoredSecrets } from './stored-secrets.js';

export const databases = { open: memoize((name) => createAsyncStorage(name)) };

const hasOutboxItems = async (userId) => (await journalKeysOf({ storage: databases }, userId)).some(isItemKey);

// Records whose key went with the last browser session can never be read again. Unsent work is never erased without asking.
async function eraseUnreadable(secrets) {
  const owners = (await indexedDB.databases()).map(({ name }) => journalOwner(name)).filter(Boolean);

  for (const userId of owners) {
    if (!(await secrets.get(keyName(userId))) && !(await hasOutboxItems(userId)))
      await wipeVault({ storage: databases, secrets }, userId);
  }
}

/**
 * The desk's `storage` and `secrets`. A user's records key is on disk only while she has unsent work, so that the work outlives
 * the browser. Her tokens never are. `setUnsent(userId, hasWork)` tells it of work outside the outbox, and of the end of all work.
 */
export async function openDeskStorage(address) {
  const keptKeys = createStoredSecrets('keys-of-unsent-work');
  const kept = await Promise.all((await keptKeys.names()).map(async (name) => [name, await keptKeys.get(name)]));
  const inMemory = await openSecrets(address, Object.fromEntries(kept));
  // One step at a time, or a key could be dropped between being kept and the write that needs it.
  const inTurn = createQueue();
  // The names of the keys on disk, so that the disk is touched only when that has to change, and not at every keystroke.
  const onDisk = new Set(kept.map(([name]) => name));
  const usersWithWork = new Set();

  async function keepKey(userId) {
    const name = keyName(userId);
    const key = await inMemory.get(name);

    if (!key || onDisk.has(name)) return;
    await keptKeys.set(name, key);
    onDisk.add(name);
  }

  async function dropKey(name) {
    await keptKeys.remove(name);
    onDisk.delete(name);
  }

  const secrets = {
    ...inMemory,
    remove: (name) => inTurn(() => Promise.all([inMemory.remove(name), dropKey(name)])),
  };

  function open(name) {
    const database = databases.open(name);
    const userId = journalOwner(name);

    return {
      getMany: (keys) => database.getMany(keys),
      getAllKeys: () => database.getAllKeys(),
      removeMany: (keys) => database.removeMany(keys),
      clear: () => database.clear(),

      // The key reaches the disk before the work does, so a crash cannot leave saved work or a draft without it.
      setMany: (entries) =>
        userId && (usersWithWork.has(userId) || Object.keys(entries).some(isItemKey))
          ? inTurn(() => keepKey(userId).then(() => database.setMany(entries)))
          : database.setMany(entries),
    };
  }

  await eraseUnreadable(secrets);

  return {
    secrets,
    storage: { open },

    setUnsent(userId, hasWork) {
      if (hasWork) usersWithWork.add(userId);
      else usersWithWork.delete(userId);

      return inTurn(async () => {
        if (hasWork) await keepKey(userId);
        else if (onDisk.has(keyName(userId)) && !(await hasOutboxItems(userId))) await dropKey(keyName(userId));
      });
    },
  };
}
