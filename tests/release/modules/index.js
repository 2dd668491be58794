import { animated } from './animated.js';
import { appAuth } from './app-auth.js';
import { appState } from './app-state.js';
import { asyncStorage } from './async-storage.js';
import { backgroundFetch } from './background-fetch.js';
import { backgroundTimer } from './background-timer.js';
import { biometrics } from './biometrics.js';
import { datePicker } from './date-picker.js';
import { files } from './files.js';
import { geolocation } from './geolocation.js';
import { keychain } from './keychain.js';
import { linking } from './linking.js';
import { localize } from './localize.js';
import { netinfo } from './netinfo.js';
import { networking } from './networking.js';
import { notifyKit } from './notify-kit.js';
import { porchlight } from './porchlight.js';
import { print } from './print.js';
import { quickCrypto } from './quick-crypto.js';
import { reactNative } from './react-native.js';
import { sentry } from './sentry.js';
import { vibration } from './vibration.js';
import { views } from './views.js';

/**
 * @typedef {object} Library The native half of one library. What it keeps outside `modules` outlives a restart of the app.
 * @property {(app: import('../system/app-process.js').AppProcess) => object} modules Its native modules by name, made anew
 *   for each process. A module that the app looks for and a phone does not have is null.
 * @property {object} [controls] What a test can set or read, as methods of the phone.
 */

/** @type {((system: import('../system/system.js').System) => Library)[]} */
export const installers = [
  animated,
  appAuth,
  appState,
  asyncStorage,
  backgroundFetch,
  backgroundTimer,
  biometrics,
  datePicker,
  files,
  geolocation,
  keychain,
  linking,
  localize,
  netinfo,
  networking,
  notifyKit,
  porchlight,
  print,
  quickCrypto,
  reactNative,
  sentry,
  vibration,
  views,
];
