import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DESK_RETURN_PAGE } from '#domain/agency/redirects.js';
import { DeskGuard } from '#src/app/desk/desk-guard.jsx';
import { connectFirebase } from '#src/firebase/connect.js';

import { createBrowserSignIn } from './browser-sign-in.js';
import { cipher } from './cipher.js';
import { clock } from './clock.js';
import { DatePicker } from './date-picker.jsx';
import { device } from './device.js';
import { files, watchDrops } from './files.js';
import { keyboard } from './keyboard.js';
import { deskLayout } from './layout/desk-layout.js';
import { lifecycle } from './lifecycle.js';
import { location } from './location.js';
import { network } from './network.js';
import { PinMap } from './pin-map.jsx';
import { createReminders } from './reminders.js';
import { createTab } from './tab.js';

const noBiometrics = { kind: async () => null, prompt: async () => 'unavailable' };

/** The desk's services. It has no `background`, since nothing runs once its tab is closed. */
export const createServices = ({ address, firebase }, { crashReports, secrets, setUnsent, storage }) => ({
  backend: connectFirebase({ ...firebase, secrets }),
  biometrics: noBiometrics,
  browserSignIn: createBrowserSignIn(address + DESK_RETURN_PAGE),
  cipher,
  clock,
  crashReports,
  DatePicker,
  deskLayout,
  device,
  files: { ...files, onDrop: watchDrops() },
  Guard: DeskGuard,
  isDesk: true,
  keyboard,
  lifecycle,
  location,
  network,
  PinMap,
  reminders: createReminders(),
  SafeArea: SafeAreaProvider,
  secrets,
  storage,
  tab: createTab(setUnsent),
});
