import { fakeNativeModule, nativeError } from '#tests/native/native-modules.js';

const native = fakeNativeModule('RNAsyncStorage', { getValues: jest.fn(), setValues: jest.fn() });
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

test('a full disk rejects the write', async () => {
  native.setValues.mockRejectedValue(nativeError('AsyncStorageError', 'database or disk is full'));
  await expect(storage.open('records').setMany({ a: '1' })).rejects.toThrow('disk is full');
});
