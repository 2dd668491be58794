import zipObject from 'lodash/zipObject.js';

import { codedError } from '#src/errors/coded-error.js';

import { FORMAT_KEY, upgradeFormat } from './formats.js';

// What a read gives for a value that is there but does not decrypt.
export const DAMAGED = Symbol('damaged');

export const keyName = (userId) => `records-key-${userId}`;
const failure = (code) => codedError(code, `The vault did not open: ${code}`);

// The journal has a database of its own, so that listing it costs the same however many records there are.
const openStores = (storage, userId) => ['journal', 'records'].map((name) => storage.open(`${name}-${userId}`));

/** The id of the user whose journal has this name in storage. It is undefined for any other database. */
export const journalOwner = (name) => /^journal-(.+)/.exec(name)?.[1];

async function keyFor({ secrets, cipher }, userId, journal) {
  const stored = await secrets.get(keyName(userId)).catch(() => Promise.reject(failure('key-unreadable')));

  if (stored) return stored;
  // With a new key the stored data could never be read again, so the user is asked before it is erased.
  if ((await journal.getAllKeys()).length > 0) throw failure('key-missing');

  const key = await cipher.createKey();

  await secrets.set(keyName(userId), key);

  return key;
}

/**
 * @typedef {object} Database An encrypted store of JSON values by storage key.
 * @property {() => Promise<string[]>} keys
 * @property {(keys: string[]) => Promise<unknown[]>} read A value for each key, in order: null if it is absent, or DAMAGED.
 * @property {() => Promise<Record<string, unknown>>} readAll
 * @property {(values: Record<string, unknown>) => Promise<void>} write
 * @property {(keys: string[]) => Promise<void>} remove
 * @property {() => Promise<void>} clear
 * @property {(keys: string[]) => Promise<void>} quarantine Copies damaged values to keys under `damaged/`.
 */

/** @returns {Database} */
function encrypted(store, { cipher, key, guarded }) {
  const unseal = (name, sealed) =>
    cipher
      .open(key, sealed, name)
      .then(JSON.parse)
      .catch(() => DAMAGED);

  const keys = async () => (await store.getAllKeys()).filter((name) => name !== FORMAT_KEY);

  async function read(names) {
    const sealed = names.length > 0 ? await store.getMany(names) : {};

    return Promise.all(names.map((name) => (sealed[name] ? unseal(name, sealed[name]) : null)));
  }

  return {
    keys,
    read,

    async readAll() {
      const names = await keys();

      return zipObject(names, await read(names));
    },

    write: guarded(async (values) => {
      const seal = async ([name, value]) => [name, await cipher.seal(key, JSON.stringify(value), name)];

      await store.setMany(Object.fromEntries(await Promise.all(Object.entries(values).map(seal))));
    }),

    remove: guarded((names) => store.removeMany(names)),

    clear: guarded(() => store.clear()),

    quarantine: guarded(async (names) => {
      const found = Object.entries(await store.getMany(names)).filter(([, sealed]) => sealed);

      await store.setMany(Object.fromEntries(found.map(([name, sealed]) => [`damaged/${name}`, sealed])));
    }),
  };
}

// The ids of everyone who has a vault's key on this phone.
export async function vaultOwners({ secrets }) {
  const prefix = keyName('');

  return (await secrets.names()).flatMap((name) => (name.startsWith(prefix) ? [name.slice(prefix.length)] : []));
}

// Storage keys are not encrypted, so they can be listed without the user's encryption key.
export const journalKeysOf = ({ storage }, userId) => openStores(storage, userId)[0].getAllKeys();

// The encryption key is removed last. Data that an interrupted wipe left without its key would stop the next sign-in.
export async function wipeVault({ storage, secrets }, userId) {
  const [journal, records] = openStores(storage, userId);

  await records.clear();
  await journal.clear();
  await secrets.remove(keyName(userId));
}

// Opens one user's two databases: `journal` for what exists only on this phone, and `records` for the server's copies.
export async function openVault(services, userId, migrations) {
  const stores = openStores(services.storage, userId);
  const key = await keyFor(services, userId, stores[0]);
  const writing = new Set();
  let wiped = false;

  // A wipe waits for the writes under way and refuses later ones, so that nothing is stored after it.
  const guarded = (write) => (values) => {
    if (wiped) return Promise.reject(failure('wiped'));

    const done = write(values).finally(() => writing.delete(done));

    writing.add(done);

    return done;
  };

  const [journal, records] = stores.map((store) => encrypted(store, { cipher: services.cipher, key, guarded }));

  await upgradeFormat({ journal, records }, stores[0], migrations);

  return {
    journal,
    records,

    async wipe() {
      wiped = true;
      await Promise.allSettled([...writing]);
      await wipeVault(services, userId);
    },
  };
}
