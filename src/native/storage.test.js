import { fakeNativeModule, nativeError } from '#tests/native/native-modules.js';

const native = fakeNativeModule('RNAsyncStorage', {
  getValues: jest.fn(),
  removeValues: jest.fn(),
  setValues: jest.fn(),
});
const { storage } = require('./storage.js');

test('a missing key reads as null', async () => {
  native.getValues.mockResolvedValue([{ key: 'a', value: '1' }]);
  expect(await storage.open('records').getMany(['a', 'b'])).toEqual({ a: '1', b: null });
});

test('several values go to the named database in one write', async () => {
  await storage.open('records').setMany({ a: '1', b: '2' });
  expect(native.setValues.mock.calls).toEqual([
    [
      'records',
      [
        { key: 'a', value: '1' },
        { key: 'b', value: '2' },
      ],
    ],
  ]);
});

test('no call has more keys than an older Android allows', async () => {
  const store = storage.open('journal');
  const keys = Array.from({ length: 2000 }, (_, index) => `item/${index}`);
  const values = Object.fromEntries(keys.map((key) => [key, key]));

  native.getValues.mockImplementation(async (name, some) => some.map((key) => ({ key, value: key })));
  await store.setMany(values);
  expect(await store.getMany(keys)).toEqual(values);
  await store.removeMany(keys);

  for (const { mock } of [native.setValues, native.getValues, native.removeValues])
    expect(mock.calls.map(([, some]) => some.length)).toEqual([999, 999, 2]);
});

test('a read waits for the write before it', async () => {
  let value = 'old';

  native.setValues.mockImplementationOnce(() => new Promise(setImmediate).then(() => (value = 'new')));
  native.getValues.mockImplementation(async () => [{ key: 'a', value }]);
  storage.open('records').setMany({ a: 'new' });

  expect(await storage.open('records').getMany(['a'])).toEqual({ a: 'new' });
});

test('a full disk rejects the write', async () => {
  native.setValues.mockRejectedValue(nativeError('AsyncStorageError', 'database or disk is full'));
  await expect(storage.open('records').setMany({ a: '1' })).rejects.toThrow('disk is full');
});
