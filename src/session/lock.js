import { events } from './reducer.js';
import { isLockedOut, mayTryPin } from './rules.js';

// The app's lock: choosing a PIN, and unlocking with it or with biometrics.
export function createLock({ biometrics, cipher, clock }, state, onUnlock) {
  const fail = (lockout) => state.applyOnceStored(events.unlockFailed({ at: clock.now(), lockout }));

  function unlock() {
    onUnlock();

    return state.apply(events.unlocked());
  }

  return {
    lock: () => state.apply(events.lockedByHand()),

    async choosePin(digits) {
      const salt = cipher.randomId();
      const [hash, kind] = await Promise.all([cipher.stretch(digits, salt), biometrics.kind()]);

      await state.applyOnceStored(events.pinChosen({ pin: { salt, hash }, hasBiometrics: kind !== null }));
    },

    async tryPin(digits) {
      const profile = state.profile();

      if (!mayTryPin(profile, clock.now())) return;

      const isRight = (await cipher.stretch(digits, profile.pin.salt)) === profile.pin.hash;

      await (isRight ? unlock() : fail(false));
    },

    async tryBiometrics(labels) {
      const profile = state.profile();

      if (!profile?.biometrics || isLockedOut(profile)) return 'unavailable';

      const outcome = await biometrics.prompt(labels);

      if (outcome === 'success') await unlock();
      if (outcome === 'failed' || outcome === 'lockout') await fail(outcome === 'lockout');

      return outcome;
    },

    // Biometric unlock is switched on only after one successful prompt, which shows that the sensor recognises her.
    async enableBiometrics(labels) {
      const outcome = await biometrics.prompt(labels);

      if (outcome === 'success') await state.apply(events.biometricsChosen(true));

      return outcome;
    },

    disableBiometrics: () => state.apply(events.biometricsChosen(false)),
  };
}
