import { beforeEach, expect, test, vi } from 'vitest';

import { keyName, openVault } from '#src/storage/vault.js';

import { cipher } from './cipher.js';
import { openDeskStorage } from './desk-storage.js';

const USER = 'dana';
const DRAFT = { 'draft/a': 'Walked to the park' };
const ITEM = { 'item/1': 'A note' };

// What a browser has from one page to the next.
const browser = vi.hoisted(() => ({ databases: new Map(), keys: new Map(), keyWritesFail: false, passedOn: null }));

vi.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage(name) {
    const entries = () => browser.databases.get(name) ?? {};

    return {
      getMany: async () => entries(),
      getAllKeys: async () => Object.keys(entries()),
      setMany: async (more) => void browser.databases.set(name, { ...entries(), ...more }),
      clear: async () => void browser.databases.set(name, {}),
    };
  },
}));

vi.mock('./stored-secrets.js', () => {
  const write = async (change) => (browser.keyWritesFail ? Promise.reject(new Error('Aborted')) : void change());

  return {
    createStoredSecrets: () => ({
      names: async () => [...browser.keys.keys()],
      get: async (name) => browser.keys.get(name),
      set: (name, text) => write(() => browser.keys.set(name, text)),
      remove: (name) => write(() => browser.keys.delete(name)),
    }),
  };
});

const worker = { postMessage: (_, [port]) => port.postMessage(browser.passedOn) };

vi.stubGlobal('navigator', { serviceWorker: { register: async () => ({ active: worker }) } });
vi.stubGlobal('indexedDB', { databases: async () => [...browser.databases.keys()].map((name) => ({ name })) });

beforeEach(() => {
  vi.stubGlobal('window', new EventTarget());
  Object.assign(browser, { databases: new Map(), keys: new Map(), keyWritesFail: false, passedOn: null });
});

async function openPage() {
  const stores = await openDeskStorage('/');

  return { ...stores, ...(await openVault({ ...stores, cipher }, USER, [])) };
}

const workOnNextPage = async () => (await openPage()).journal.readAll();

test('a draft outlives the browser even if the first try to keep its key failed', async () => {
  const page = await openPage();

  browser.keyWritesFail = true;
  await expect(page.setUnsent(USER, true)).rejects.toThrow('Aborted');
  browser.keyWritesFail = false;
  await page.journal.write(DRAFT);

  expect(await workOnNextPage()).toEqual(DRAFT);
});

test('work is not called saved while its key cannot be kept', async () => {
  const page = await openPage();

  browser.keyWritesFail = true;

  await expect(page.journal.write(ITEM)).rejects.toThrow('Aborted');
});

test("an earlier page's key never replaces the key of unsent work", async () => {
  await (await openPage()).journal.write(ITEM);
  browser.passedOn = new Map([[keyName(USER), await cipher.createKey()]]);
  await (await openPage()).setUnsent(USER, true);
  browser.passedOn = null;

  expect(await workOnNextPage()).toEqual(ITEM);
});

test.each([true, false])('a page that finds its key as it should be writes nothing (work: %s)', async (hasWork) => {
  await (await openPage()).setUnsent(USER, hasWork);

  const page = await openPage();

  browser.keyWritesFail = true;
  await page.setUnsent(USER, hasWork);

  expect(browser.keys.size).toBe(hasWork ? 1 : 0);
});

test('the key stays on disk while the outbox has work, and only then', async () => {
  const page = await openPage();

  await page.journal.write(ITEM);
  await page.setUnsent(USER, false);
  expect(browser.keys.size).toBe(1);
  await page.journal.clear();
  await page.setUnsent(USER, false);
  expect(browser.keys.size).toBe(0);
});
