import { DeviceEventEmitter } from 'react-native';

import { fakeNativeModule, IS_IOS, nativeError } from '#tests/native/native-modules.js';

const disk = new Map();
const picker = fakeNativeModule('RNDocumentPicker', { pick: jest.fn() });
const sheet = fakeNativeModule('RNShare', { isBase64File: async () => false, open: jest.fn() });
const timer = fakeNativeModule('RNBackgroundTimer', { setTimeout: jest.fn() });

fakeNativeModule('FileAccess', {
  getConstants: () => ({ CacheDir: '/cache' }),
  mkdir: async (path) => path,
  readFile: async (path) => disk.get(path),
  writeFile: async (path, data) => disk.set(path, data),
  async unlink(folder) {
    const inside = [...disk.keys()].filter((path) => path.startsWith(`${folder}/`));

    if (inside.length === 0) throw nativeError('ERR', `Failed to unlink '${folder}'.`);
    inside.forEach((path) => disk.delete(path));
  },
});

const { startFiles } = require('./files.js');

const report = { name: 'Hours 1/2027 Peña.csv', mimeType: 'text/csv', base64: 'YSxi' };
const runTimers = () =>
  timer.setTimeout.mock.calls.forEach(([id]) => DeviceEventEmitter.emit('backgroundTimer.timeout', id));

beforeEach(() => disk.clear());

test('a picked file is read where it is, with no copy', async () => {
  disk.set('content://documents/7', 'YSxi');
  picker.pick.mockResolvedValue([{ uri: 'content://documents/7', name: 'clients.csv', size: 3, error: null }]);
  const file = await startFiles().pick();

  expect([file.name, file.size, await file.readBase64()]).toEqual(['clients.csv', 3, 'YSxi']);
  expect(picker.pick.mock.lastCall[0].mode).toBe('open');
});

test('closing the picker gives null, and any other refusal is a failure', async () => {
  picker.pick
    .mockRejectedValueOnce(nativeError('OPERATION_CANCELED'))
    .mockRejectedValueOnce(nativeError('UNABLE_TO_OPEN_FILE_TYPE'));

  expect(await startFiles().pick()).toBeNull();
  await expect(startFiles().pick()).rejects.toMatchObject({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

test.each([true, false])('a report lasts only until it can have been read (shared: %s)', async (success) => {
  let offered;

  sheet.open.mockImplementation(async ({ urls, url = urls[0] }) => {
    offered = [url, disk.get(decodeURI(url).replace('file://', ''))];

    return { success, message: '' };
  });

  await startFiles().share(report);
  expect(offered).toEqual(['file:///cache/outgoing/1/Hours%201-2027%20Pe%C3%B1a.csv', 'YSxi']);
  expect(disk.size).toBe(IS_IOS ? 0 : 1);
  runTimers();
  expect(disk.size).toBe(0);
});

test('a failed share leaves nothing behind', async () => {
  sheet.open.mockRejectedValue(nativeError('not_available'));
  await expect(startFiles().share(report)).rejects.toThrow('not_available');
  runTimers();
  expect(disk.size).toBe(0);
});

test('a report left by a killed app is removed at the next start', () => {
  disk.set('/cache/outgoing/1/hours.csv', 'YSxi');
  startFiles();
  expect(disk.size).toBe(0);
});
