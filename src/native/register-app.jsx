// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import 'react-native-gesture-handler';

import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '#src/app.jsx';
import { startBackgroundSending } from '#src/background/background-sending.js';
import { connectFirebase } from '#src/firebase/connect.js';

import app from '../../app.json';
import { startBackground } from './background.js';
import { biometrics } from './biometrics.js';
import { browserSignIn } from './browser-sign-in.js';
import { cipher } from './cipher.js';
import { clock } from './clock.js';
import { startCrashReports } from './crash-reports.js';
import { DatePicker } from './date-picker.jsx';
import { device } from './device.js';
import { startFiles } from './files.js';
import { lifecycle } from './lifecycle.js';
import { location } from './location.js';
import { network } from './network.js';
import { PinMap } from './pin-map.jsx';
import { startReminders } from './reminders.js';
import { secrets } from './secrets.js';
import { storage } from './storage.js';

/** Builds the phone's services and registers the app with them. */
export function registerApp({ firebase, sentryDsn }) {
  const services = {
    // First, so that a failure in any other service is reported.
    crashReports: startCrashReports(sentryDsn),
    backend: connectFirebase({ ...firebase, secrets }),
    background: startBackground(),
    biometrics,
    browserSignIn,
    cipher,
    clock,
    DatePicker,
    device,
    files: startFiles(),
    lifecycle,
    location,
    network,
    PinMap,
    reminders: startReminders(),
    SafeArea: SafeAreaProvider,
    secrets,
    storage,
  };

  const Root = () => <App services={services} />;

  startBackgroundSending(services);
  AppRegistry.registerComponent(app.name, () => Root);
}
