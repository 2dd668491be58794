import { fakeNativeModule, IS_IOS, nativeError } from '#tests/native/native-modules.js';

const native = fakeNativeModule('ReactNativeBiometrics', { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() });
const { biometrics } = require('./biometrics.js');

const laError = (code, text) => `Error Domain=com.apple.LocalAuthentication Code=${code} "${text}"`;
const prompt = () => biometrics.prompt({ title: 'Unlock', cancel: 'Use PIN' });

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'face'],
  [{ available: true, biometryType: 'TouchID' }, 'fingerprint'],
  [{ available: true, biometryType: 'Biometrics' }, 'generic'],
  [
    { available: false, error: IS_IOS ? laError(-7, 'No identities are enrolled.') : 'BIOMETRIC_ERROR_NONE_ENROLLED' },
    null,
  ],
  ...(IS_IOS ? [[{ available: false, error: laError(-8, 'Biometry is locked out.') }, 'generic']] : []),
])('the sensor %j is %s', async (answer, kind) => {
  native.isSensorAvailable.mockResolvedValue(answer);
  expect(await biometrics.kind()).toBe(kind);
});

test('a sensor that cannot be asked is no sensor', async () => {
  native.isSensorAvailable.mockRejectedValue(nativeError('Error detecting biometrics availability: null'));
  expect(await biometrics.kind()).toBeNull();
});

test("the phone's own passcode is never offered, and a cancel is no failure", async () => {
  native.simplePrompt
    .mockResolvedValueOnce({ success: true })
    .mockResolvedValueOnce({ success: false, error: 'User cancellation' });

  expect([await prompt(), await prompt()]).toEqual(['success', 'cancelled']);
  expect(native.simplePrompt.mock.lastCall[0]).toMatchObject({
    allowDeviceCredentials: false,
    promptMessage: 'Unlock',
    cancelButtonText: 'Use PIN',
  });
});

test.each(
  IS_IOS
    ? [
        [laError(-1, 'Application retry limit exceeded.'), 'failed'],
        [laError(-4, 'Authentication canceled.'), 'cancelled'],
        [laError(-1004, 'User interaction required.'), 'cancelled'],
        [laError(-6, 'User has denied the use of biometry for this app.'), 'unavailable'],
        [laError(-8, 'Biometry is locked out.'), 'lockout'],
      ]
    : [
        ['Too many attempts. Try again later.', 'lockout'],
        ['Demasiados intentos. Vuelve a intentarlo más tarde.', 'lockout'],
        ['Fingerprint operation canceled.', 'cancelled'],
        ['Se canceló la operación de huella dactilar.', 'cancelled'],
        ['Fingerprint hardware not available.', 'unavailable'],
        ['Error displaying local biometric prompt: null', 'unavailable'],
        ['Can’t verify face. Try again.', 'failed'],
      ],
)('%s means %s', async (message, outcome) => {
  native.simplePrompt.mockRejectedValue(nativeError(IS_IOS ? 'biometric_error' : message, message));
  expect(await prompt()).toBe(outcome);
});
