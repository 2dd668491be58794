import { createSlice } from '@reduxjs/toolkit';

import { isLockedOut, UNLOCK_TRIES } from './rules.js';

const initialState = {
  // How reading the stored profile went: 'pending', 'done' or 'failed'.
  startUp: 'pending',
  // Who is signed in, with the fields that `signedIn` sets. It is the only part of this state that survives a restart.
  profile: null,
  // The state of her encrypted records: 'closed', 'open', 'key-unreadable', 'key-missing' or 'format-newer'.
  vault: 'closed',
  // Whether someone else's unsent work is on this phone, and when it was left.
  sealedWork: false,
  sealedAt: null,
  unlocked: false,
  lockedByHand: false,
  signInChosen: false,
  choosingPin: false,
  offeringBiometrics: false,
  // Why the last person's records left this phone: 'signed-out', 'deactivated' or 'deactivated-with-loss'.
  farewell: null,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    started: (state, { payload: profile }) => ({ ...initialState, startUp: 'done', profile }),
    startFailed: () => ({ ...initialState, startUp: 'failed' }),
    vaultChanged(state, { payload: vault }) {
      state.vault = vault;
    },
    sealedWorkChecked(state, { payload: sealedAt }) {
      state.sealedWork = sealedAt !== null;
      state.sealedAt = sealedAt;
    },
    activeChanged({ profile }, { payload: active }) {
      if (profile) profile.deactivated = !active;
    },
    signInChosen(state, { payload: chosen }) {
      state.signInChosen = chosen;
    },
    signedIn(state, { payload: { user, agency } }) {
      // If the token was refused because the account changed hands, the PIN on this phone may be another person's.
      const changedHands = state.profile?.refused && user.sessionsEndedAt;
      const before = state.profile?.userId === user.id && !changedHands ? state.profile : null;

      return {
        ...initialState,
        startUp: 'done',
        unlocked: true,
        // She keeps her PIN if this sign-in only replaces a refused token. Otherwise she is new here or has forgotten it.
        choosingPin: !(before?.pin && before.refused && !isLockedOut(before)),
        profile: {
          userId: user.id,
          agencyId: agency.id,
          displayName: user.displayName,
          deactivated: !user.active,
          pin: before?.pin ?? null,
          biometrics: before?.biometrics ?? false,
          failures: 0,
          failedAt: 0,
          // Whether the server has refused her token, so that she must sign in again.
          refused: false,
          // While her records are being wiped, the reason, which then becomes the `farewell`.
          leaving: null,
        },
      };
    },
    pinChosen(state, { payload: { pin, hasBiometrics } }) {
      if (!state.choosingPin) return;
      state.offeringBiometrics = hasBiometrics && !state.profile.pin;
      state.choosingPin = false;
      state.profile.pin = pin;
    },
    biometricsChosen(state, { payload: enabled }) {
      state.offeringBiometrics = false;
      if (state.profile) state.profile.biometrics = enabled;
    },
    idled(state) {
      state.unlocked = false;
      state.choosingPin = false;
    },
    lockedByHand(state) {
      state.unlocked = false;
      state.lockedByHand = true;
    },
    unlockFailed({ profile }, { payload: { at, lockout } }) {
      if (!profile) return;
      profile.failures = lockout ? Math.max(profile.failures, UNLOCK_TRIES) : profile.failures + 1;
      profile.failedAt = at;
    },
    unlocked(state) {
      if (!state.profile?.pin || state.profile.refused) return;
      state.unlocked = true;
      state.lockedByHand = false;
      state.signInChosen = false;
      state.profile.failures = 0;
    },
    refused(state) {
      if (!state.profile) return;
      state.unlocked = false;
      state.profile.refused = true;
    },
    leaving({ profile }, { payload: reason }) {
      if (profile) profile.leaving = reason;
    },
    left: (state) => ({ ...initialState, startUp: 'done', farewell: state.profile?.leaving ?? null }),
  },
});

export const { actions: events, reducer: sessionReducer } = slice;

export function screenOf({ startUp, profile, vault, unlocked, signInChosen, choosingPin, offeringBiometrics }) {
  if (startUp === 'pending' || profile?.leaving) return 'waiting';
  if (signInChosen) return 'sign-in';
  if (startUp === 'failed') return 'key-unreadable';
  if (!profile || profile.refused) return 'sign-in';
  if (profile.deactivated && vault === 'open') return 'send-last-work';
  if (!unlocked) return profile.pin && !isLockedOut(profile) ? 'unlock' : 'sign-in';
  if (vault !== 'open') return vault === 'closed' ? 'waiting' : vault;
  if (choosingPin) return 'choose-pin';

  return offeringBiometrics ? 'offer-biometrics' : 'app';
}

export function signInReason({ profile, farewell }) {
  if (!profile) return farewell;
  if (profile.refused) return 'refused';

  return isLockedOut(profile) ? 'locked-out' : 'chosen';
}
