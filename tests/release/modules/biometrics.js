import { nativeError } from '../system/bridge.js';

const LOCKOUTS = {
  android: ['Too many attempts. Try again later.'],
  ios: ['biometric_error', 'Error Domain=com.apple.LocalAuthentication Code=-8 "Biometry is locked out."'],
};

/** react-native-biometrics, on a phone with a fingerprint enrolled. */
export function biometrics({ isIos, platform, showDialog }) {
  const prompts = [];
  let answer = 'cancel';

  function simplePrompt({ promptMessage }) {
    prompts.push(promptMessage);

    return showDialog({ ios: 'inactive' }, () => {
      if (answer === 'lockout') throw nativeError(...LOCKOUTS[platform]);

      return answer === 'match' ? { success: true } : { success: false, error: 'User cancellation' };
    });
  }

  return {
    controls: {
      fingerprintPrompts: () => prompts,
      /** How prompts end from now on: 'match', 'cancel' or 'lockout'. */
      setFingerprint: (given) => void (answer = given),
    },

    modules: () => ({
      ReactNativeBiometrics: {
        isSensorAvailable: async () => ({ available: true, biometryType: isIos ? 'TouchID' : 'Biometrics' }),
        simplePrompt,
      },
    }),
  };
}
