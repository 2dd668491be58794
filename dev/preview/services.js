import { connectFirebase } from '#src/firebase/connect.js';

import { withRadio } from '../stand-ins/backend.js';
import { createBackground } from '../stand-ins/background.js';
import { createBiometrics } from '../stand-ins/biometrics.js';
import { createBrowserSignIn } from '../stand-ins/browser-sign-in.js';
import { cipher } from '../stand-ins/cipher.js';
import { createClock } from '../stand-ins/clock.js';
import { crashReports } from '../stand-ins/crash-reports.js';
import { DatePicker } from '../stand-ins/date-picker.jsx';
import { createDevice } from '../stand-ins/device.js';
import { files } from '../stand-ins/files.js';
import { createLifecycle } from '../stand-ins/lifecycle.js';
import { createLocation } from '../stand-ins/location.js';
import { createNetwork } from '../stand-ins/network.js';
import { PinMap } from '../stand-ins/pin-map.jsx';
import { createReminders } from '../stand-ins/reminders.js';
import { SafeArea } from '../stand-ins/safe-area.jsx';
import { createSecrets } from '../stand-ins/secrets.js';
import { createStorage } from '../stand-ins/storage.js';

export function createServices({ addresses, controls, phoneId }) {
  const clock = createClock(controls);
  const secrets = createSecrets(phoneId);

  return {
    backend: withRadio(connectFirebase({ ...addresses.firebase, secrets }), controls),
    background: createBackground(controls),
    biometrics: createBiometrics(controls),
    browserSignIn: createBrowserSignIn(controls, addresses.redirectUri),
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
