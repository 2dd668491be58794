import { fakeNativeModule, nativeError } from '#tests/native/native-modules.js';

const entries = new Map();

const native = fakeNativeModule('RNKeychainManager', {
  getAllGenericPasswordServices: async () => [...entries.keys()],
  getGenericPasswordForOptions: jest.fn(async ({ service }) => entries.get(service) ?? false),
  resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
  setGenericPasswordForOptions: jest.fn(async ({ service, storage }, username, password) => {
    entries.set(service, { service, username, password });

    return { service, storage };
  }),
});

const { secrets } = require('./secrets.js');

test('keeps each secret under its own name, on this phone only', async () => {
  await secrets.set('key', 'one');
  await secrets.set('token', 'two');
  await secrets.remove('token');

  expect([await secrets.get('key'), await secrets.get('token')]).toEqual(['one', null]);
  expect(await secrets.names()).toEqual(['key']);
  expect(native.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('an unreadable secret is not mistaken for a missing one', async () => {
  native.getGenericPasswordForOptions.mockRejectedValueOnce(nativeError('E_STORAGE_ACCESS_ERROR'));
  await expect(secrets.get('key')).rejects.toMatchObject({ code: 'E_STORAGE_ACCESS_ERROR' });
});

test('a write that the keychain declines is a failure', async () => {
  native.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(secrets.set('key', 'one')).rejects.toThrow('did not store');
});
