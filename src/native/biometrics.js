import { Platform } from 'react-native';
import Biometrics, { BiometryTypes } from 'react-native-biometrics';

const sensor = new Biometrics({ allowDeviceCredentials: false });

const KINDS = { [BiometryTypes.FaceID]: 'face', [BiometryTypes.TouchID]: 'fingerprint' };

// The library passes on text alone: an LAError's description on iOS, and on Android the system's sentence in the
// phone's language. What is not recognised counts as one failure.
const OUTCOMES = Platform.select({
  ios: { lockout: /Code=-8\b/, cancelled: /Code=-(3|4|9|1004)\b/, unavailable: /Code=-[567]\b/ },
  android: {
    lockout: /too many|demasiados/i,
    cancelled: /cancel/i,
    unavailable: /^Error displaying|available|enrolled|disponible|registrad/i,
  },
});

const outcomeOf = (text = '') => Object.keys(OUTCOMES).find((outcome) => OUTCOMES[outcome].test(text)) ?? 'failed';

export const biometrics = {
  async kind() {
    const { available, biometryType, error } = await sensor.isSensorAvailable().catch(() => ({}));

    // iOS calls a locked-out sensor unavailable, which would hide the lockout from the lock screen.
    return available || outcomeOf(error) === 'lockout' ? (KINDS[biometryType] ?? 'generic') : null;
  },

  prompt: ({ title, cancel }) =>
    sensor.simplePrompt({ promptMessage: title, cancelButtonText: cancel }).then(
      ({ success }) => (success ? 'success' : 'cancelled'),
      (error) => outcomeOf(error.message),
    ),
};
