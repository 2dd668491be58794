import { pbkdf2Sync, webcrypto } from 'node:crypto';

import { fakeNativeModule } from '#tests/native/native-modules.js';

// quick-crypto's JavaScript is the real one. Node's OpenSSL takes the place of the C++ objects beneath it.
jest.mock('react-native-nitro-modules', () => {
  const node = require('node:crypto');
  const view = (buffer) => new Uint8Array(buffer);
  const copy = (bytes) => Uint8Array.from(bytes).buffer;

  const objects = {
    Cipher: { getCipherInfo: (name, keyLength, ivLength) => node.getCipherInfo(name, { keyLength, ivLength }) },
    CipherFactory: {
      createCipher({ isCipher, cipherType, cipherKey, iv, authTagLen }) {
        const create = isCipher ? node.createCipheriv : node.createDecipheriv;
        const inner = create(cipherType, view(cipherKey), view(iv), { authTagLength: authTagLen });

        return {
          final: () => copy(inner.final()),
          getAuthTag: () => copy(inner.getAuthTag()),
          setAAD: (data) => Boolean(inner.setAAD(view(data))),
          setAuthTag: (tag) => Boolean(inner.setAuthTag(view(tag))),
          update: (data) => copy(inner.update(view(data))),
        };
      },
    },
    Pbkdf2: { pbkdf2: async (secret, salt, ...rest) => copy(node.pbkdf2Sync(view(secret), view(salt), ...rest)) },
    Random: { randomFillSync: (buffer, offset, size) => node.randomFillSync(view(buffer), offset, size).buffer },
    Utils: {
      bufferToString: (buffer, ...rest) => Buffer.from(buffer).toString(...rest),
      stringToBuffer: (text, encoding) => copy(Buffer.from(text, encoding)),
    },
  };

  return { NitroModules: { createHybridObject: (name) => objects[name] } };
});

fakeNativeModule('QuickBase64', {
  base64FromArrayBuffer: (buffer) => Buffer.from(buffer).toString('base64'),
  base64ToArrayBuffer: (text) => Uint8Array.from(Buffer.from(text, 'base64')).buffer,
});

const { cipher } = require('./cipher.js');

const { subtle } = webcrypto;
const TEXTS = ['', 'José took 2 tablets 💊', 'x'.repeat(300_000)].map((text) => [text.length, text]);
const gcm = (iv) => ({ name: 'AES-GCM', iv, additionalData: Buffer.from('outbox/1') });
const importKey = (key) =>
  subtle.importKey('raw', Buffer.from(key, 'base64'), 'AES-GCM', false, ['encrypt', 'decrypt']);

test.each(TEXTS)('Node opens what the phone seals (%i characters)', async (_, text) => {
  const key = await cipher.createKey();
  const sealed = Buffer.from(await cipher.seal(key, text, 'outbox/1'), 'base64');
  const opened = await subtle.decrypt(gcm(sealed.subarray(0, 12)), await importKey(key), sealed.subarray(12));

  expect(Buffer.from(opened).toString()).toBe(text);
});

test.each(TEXTS)('the phone opens what Node seals (%i characters)', async (_, text) => {
  const key = await cipher.createKey();
  const nonce = Buffer.alloc(12, 7);
  const body = Buffer.from(await subtle.encrypt(gcm(nonce), await importKey(key), Buffer.from(text)));

  expect(await cipher.open(key, Buffer.concat([nonce, body]).toString('base64'), 'outbox/1')).toBe(text);
});

test('each seal differs, and opens only whole, with its own key and label', async () => {
  const key = await cipher.createKey();
  const sealed = await cipher.seal(key, 'a daily note', 'outbox/1');

  expect(await cipher.seal(key, 'a daily note', 'outbox/1')).not.toBe(sealed);
  await expect(cipher.open(key, sealed, 'outbox/2')).rejects.toThrow();
  await expect(cipher.open(await cipher.createKey(), sealed, 'outbox/1')).rejects.toThrow();
  await expect(cipher.open(key, sealed.slice(0, -8), 'outbox/1')).rejects.toThrow();
});

test("a record's text never passes through Buffer's JavaScript conversions", async () => {
  const { prototype } = require('react-native-quick-crypto').Buffer;
  const key = await cipher.createKey();
  const conversions = ['toString', 'write'].map((name) => jest.spyOn(prototype, name));

  expect(await cipher.open(key, await cipher.seal(key, 'a daily note', 'outbox/1'), 'outbox/1')).toBe('a daily note');
  expect(conversions.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('ids are 24 hex digits and a PIN is stretched with PBKDF2-SHA256', async () => {
  expect(cipher.randomId()).toMatch(/^[0-9a-f]{24}$/);
  expect(await cipher.stretch('482913', 'salt')).toBe(
    pbkdf2Sync('482913', 'salt', 600_000, 32, 'sha256').toString('hex'),
  );
});
