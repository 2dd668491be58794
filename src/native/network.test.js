import { setImmediate as settle } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';

import { fakeNativeModule } from '#tests/native/native-modules.js';

global.fetch = jest.fn();
fakeNativeModule('RNCNetInfo', { configure() {}, getCurrentState: async () => ({ type: 'wifi', isConnected: true }) });
const { network } = require('./network.js');

const change = (type) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected: type !== 'none' });

test('reports the present state, then only real changes, and contacts nobody', async () => {
  const seen = [];
  const stop = network.subscribe((online) => seen.push(online));

  await settle();
  ['cellular', 'none', 'wifi'].forEach(change);
  stop();
  change('none');

  expect(seen).toEqual([true, false, true]);
  expect(fetch).not.toHaveBeenCalled();
});
