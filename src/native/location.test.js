import { DeviceEventEmitter, Linking } from 'react-native';

import { fakeNativeModule, IS_IOS } from '#tests/native/native-modules.js';

const native = fakeNativeModule('RNFusedLocation', {
  requestAuthorization: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
});
const permissions = fakeNativeModule('PermissionsAndroid', {
  checkPermission: jest.fn(),
  requestMultiplePermissions: jest.fn(),
});
const accuracy = fakeNativeModule('RNPermissions', { requestLocationAccuracy: jest.fn(async () => 'full') });
const { location } = require('./location.js');

const report = (timestamp, accuracy, extra) =>
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 40.1, longitude: -75.2, accuracy },
    timestamp,
    ...extra,
  });

if (IS_IOS) {
  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'disabled'],
  ])('the status %s is %s', async (status, result) => {
    native.requestAuthorization.mockResolvedValue(status);
    expect(await location.requestPermission()).toBe(result);
    expect(native.requestAuthorization).toHaveBeenCalledWith('whenInUse');
  });

  test('Precise Location that stays off is approximate', async () => {
    native.requestAuthorization.mockResolvedValue('granted');
    accuracy.requestLocationAccuracy.mockResolvedValueOnce('reduced');
    expect(await location.requestPermission()).toBe('approximate');
    expect(accuracy.requestLocationAccuracy).toHaveBeenCalledWith('VerifyVisit');
  });

  test('a remembered fix and an invalid one are not reported', () => {
    const onFix = jest.fn();
    const stop = location.watch(onFix, jest.fn());

    report(Date.now() - 600_000, 5);
    report(Date.now(), -1);
    stop();
    expect(onFix).not.toHaveBeenCalled();
  });
} else {
  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'denied'],
  ])('precise %s and approximate %s is %s', async (precise, approximate, result) => {
    permissions.requestMultiplePermissions.mockImplementation(async ([fine, coarse]) => ({
      [fine]: precise,
      [coarse]: approximate,
    }));
    expect(await location.requestPermission()).toBe(result);
  });

  test("Settings opens at the phone's location switch once permission is given", async () => {
    permissions.checkPermission.mockResolvedValue(true);
    await location.openSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
}

test("Settings opens at the app's page while permission is missing", async () => {
  permissions.checkPermission.mockResolvedValue(false);
  await location.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('someone standing still gets fixes until the watch ends', () => {
  const onFix = jest.fn();
  const at = Date.now();
  const stop = location.watch(onFix, jest.fn());

  report(at + 0.25, 12, IS_IOS ? {} : { mocked: true });
  stop();
  report(at, 5);

  expect(onFix.mock.calls).toEqual([[{ lat: 40.1, lng: -75.2, accM: 12, at, mocked: !IS_IOS }]]);
  expect(native.startObserving.mock.lastCall[0]).toMatchObject({ distanceFilter: 0 });
  expect(native.stopObserving).toHaveBeenCalledTimes(1);
});

test('ending a watch twice leaves the next one running', () => {
  const onFix = jest.fn();
  const stopFirst = location.watch(jest.fn(), jest.fn());

  stopFirst();
  const stopSecond = location.watch(onFix, jest.fn());

  stopFirst();
  report(Date.now(), 5);
  stopSecond();
  expect(onFix).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 'Location permission denied', 'denied'],
  [2, IS_IOS ? 'Location service is turned off' : 'No location provider available.', 'disabled'],
  IS_IOS
    ? [2, 'Unable to retrieve location due to a network failure', 'unavailable']
    : [5, 'Location settings are not satisfied.', 'disabled'],
  [-1, 'Internal error occurred', 'unavailable'],
])('error %i (%s) is %s', (code, message, reason) => {
  const onError = jest.fn();
  const stop = location.watch(jest.fn(), onError);

  DeviceEventEmitter.emit('geolocationError', { code, message });
  stop();
  expect(onError.mock.calls).toEqual([[reason]]);
});
