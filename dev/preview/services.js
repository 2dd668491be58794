import { createBrowserSignIn } from '#src/browser/browser-sign-in.js';
import { cipher } from '#src/browser/cipher.js';
import { DatePicker } from '#src/browser/date-picker.jsx';
import { files } from '#src/browser/files.js';
import { PinMap } from '#src/browser/pin-map.jsx';
import { createStoredSecrets } from '#src/browser/stored-secrets.js';
import { connectFirebase } from '#src/firebase/connect.js';

import { withRadio } from '../stand-ins/backend.js';
import { createBackground } from '../stand-ins/background.js';
import { createBiometrics } from '../stand-ins/biometrics.js';
import { createClock } from '../stand-ins/clock.js';
import { crashReports } from '../stand-ins/crash-reports.js';
import { createDevice } from '../stand-ins/device.js';
import { createLifecycle } from '../stand-ins/lifecycle.js';
import { createLocation } from '../stand-ins/location.js';
import { createNetwork } from '../stand-ins/network.js';
import { createReminders } from '../stand-ins/reminders.js';
import { SafeArea } from '../stand-ins/safe-area.jsx';
import { createStorage } from '../stand-ins/storage.js';

export function createServices({ addresses, controls, phoneId }) {
  const clock = createClock(controls);
  const secrets = createStoredSecrets(`phone-${phoneId}-keychain`);

  return {
    backend: withRadio(connectFirebase({ ...addresses.firebase, secrets }), controls),
    background: createBackground(controls),
    biometrics: createBiometrics(controls),
    browserSignIn: createBrowserSignIn(addresses.redirectUri),
    cipher,
    clock,
    crashReports,
    DatePicker,
    device: createDevice(controls),
    files,
    lifecycle: createLifecycle(controls),
    location: createLocation(controls, clock),
    network: createNetwork(controls),
    PinMap,
    reminders: createReminders(controls),
    SafeArea,
    secrets,
    storage: createStorage(phoneId),
  };
}
