import { DeviceEventEmitter } from 'react-native';

import { fakeNativeModule } from '#tests/native/native-modules.js';

const native = fakeNativeModule('RNBackgroundTimer', { setTimeout: jest.fn() });
const { clock } = require('./clock.js');

test('a cancelled timer stays silent although the native one still fires', () => {
  const [kept, cancelled] = [jest.fn(), jest.fn()];

  clock.after(-5, kept);
  clock.after(5000, cancelled)();
  native.setTimeout.mock.calls.forEach(([id]) => DeviceEventEmitter.emit('backgroundTimer.timeout', id));

  expect(native.setTimeout.mock.calls.map(([, ms]) => ms)).toEqual([0, 5000]);
  expect(kept).toHaveBeenCalledTimes(1);
  expect(cancelled).not.toHaveBeenCalled();
});
