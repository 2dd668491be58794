import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { fakeNativeModule } from '#tests/native/native-modules.js';

jest.mock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject: () => ({}) } }));

Object.entries({
  FileAccess: { unlink: async () => {} },
  NotifeeApiModule: { cancelAllNotificationsWithIds: async () => {} },
  QuickBase64: {},
  ReactNativeBiometrics: { isSensorAvailable: async () => ({ available: false }) },
  RNAsyncStorage: {
    getKeys: async () => [],
    getValues: async () => [],
    removeValues: async () => {},
    setValues: async () => [],
  },
  RNBackgroundFetch: { configure: async () => 2 },
  RNBackgroundTimer: { setTimeout() {} },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: { configure() {}, getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
  RNCTimePicker: {},
  RNDocumentPicker: {},
  RNFusedLocation: {},
  RNKeychainManager: {
    getGenericPasswordForOptions: async () => false,
    resetGenericPasswordForOptions: async () => true,
  },
  RNLocalize: { getLocales: () => [{ languageTag: 'en-US' }] },
  RNMapsAirModule: {},
  RNPermissions: {},
  RNShare: {},
  Uptime: { now: () => 0 },
}).forEach(([name, methods]) => fakeNativeModule(name, methods));

const { registerApp } = require('./register-app.jsx');

test("a new install opens on sign-in, with the phone's adapters and Firebase's React Native build", async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');

  global.fetch = jest.fn();
  registerApp({ firebase: { options: { apiKey: 'key', projectId: 'demo-porchlight' }, region: 'us-central1' } });
  const [name, getRoot] = register.mock.lastCall;
  const Root = getRoot();

  render(<Root />);
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  });

  expect(name).toBe('Porchlight');
  expect(await screen.findByLabelText('Agency code', {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});
