import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DESK_RETURN_PAGE } from '#domain/agency/redirects.js';
import { connectFirebase } from '#src/firebase/connect.js';

import { createBrowserSignIn } from './browser-sign-in.js';
import { cipher } from './cipher.js';
import { clock } from './clock.js';
import { DatePicker } from './date-picker.jsx';
import { device } from './device.js';
import { files } from './files.js';
import { deskLayout } from './layout/desk-layout.js';
import { lifecycle } from './lifecycle.js';
import { location } from './location.js';
import { network } from './network.js';
import { PinMap } from './pin-map.jsx';
import { createReminders } from './reminders.js';

const noBiometrics = { kind: async () => null, prompt: async () => 'unavailable' };

/** The desk's services. It has no `background`, since nothing runs once its tab is closed. */
export const createServices = ({ address, firebase }, { crashReports, secrets, storage }) => ({
  backend: connectFirebase({ ...firebase, secrets }),
  biometrics: noBiometrics,
  browserSignIn: createBrowserSignIn(address + DESK_RETURN_PAGE),
  cipher,
  clock,
  crashReports,
  DatePicker,
  deskLayout,
  device,
  files,
  isDesk: true,
  lifecycle,
  location,
  network,
  PinMap,
  reminders: createReminders(),
  SafeArea: SafeAreaProvider,
  secrets,
  storage,
});
