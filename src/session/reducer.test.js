import { describe, expect, it } from 'vitest';

import { events, screenOf, sessionReducer } from './reducer.js';
import { allowsOfflinePin, mayTryPin, offlineTriesLeft, pinWaitMs } from './rules.js';

const after = (...history) => history.flat().reduce(sessionReducer, undefined);
const restart = (state) => [events.started(state.profile), events.vaultChanged('open')];
const pin = { salt: 'salt', hash: 'hash' };
const miss = (times, at = 0) => Array(times).fill(events.unlockFailed({ at, lockout: false }));

const signIn = (id, active = true) => [
  events.signedIn({ user: { id, active, displayName: id }, agency: { id: 'agency' } }),
  events.vaultChanged('open'),
];

const setUp = [...signIn('ana'), events.pinChosen({ pin, hasBiometrics: true }), events.biometricsChosen(true)];
const locked = [...setUp, events.idled()];

describe('first sign-in', () => {
  it('leads through the PIN and the biometrics offer to the app', () => {
    const steps = [events.started(null), ...setUp];
    const screens = steps.map((_, index) => screenOf(after(steps.slice(0, index + 1))));

    expect(screens).toEqual(['sign-in', 'waiting', 'choose-pin', 'offer-biometrics', 'app']);
  });

  it('skips the offer on a phone without biometrics', () => {
    expect(screenOf(after(signIn('ana'), events.pinChosen({ pin, hasBiometrics: false })))).toBe('app');
  });

  it('lets nobody else choose the PIN after a restart or an idle spell', () => {
    const lateChoice = after(signIn('ana'), events.idled(), events.pinChosen({ pin, hasBiometrics: false }));

    expect(screenOf(after(restart(after(signIn('ana')))))).toBe('sign-in');
    expect([screenOf(lateChoice), lateChoice.profile.pin]).toEqual(['sign-in', null]);
  });
});

describe('the lock', () => {
  it('shows after a restart and after an idle spell', () => {
    expect(screenOf(after(restart(after(setUp))))).toBe('unlock');
    expect(screenOf(after(locked))).toBe('unlock');
  });

  it('leads to sign-in at the third failure, counted across restarts', () => {
    const twice = after(locked, miss(2));

    expect(screenOf(twice)).toBe('unlock');
    expect(screenOf(after(restart(twice), miss(1)))).toBe('sign-in');
  });

  it('counts a system lockout as three failures', () => {
    expect(after(locked, miss(1), events.unlockFailed({ at: 0, lockout: true })).profile.failures).toBe(3);
  });

  it('forgets failures at an unlock', () => {
    expect(screenOf(after(locked, miss(2), events.unlocked(), events.idled(), miss(2)))).toBe('unlock');
  });

  it('asks for a new PIN after a lock-out, without repeating the offer', () => {
    const back = [...locked, ...miss(3), ...signIn('ana')];

    expect(screenOf(after(back))).toBe('choose-pin');
    expect(screenOf(after(back, events.pinChosen({ pin, hasBiometrics: true })))).toBe('app');
  });

  it('offers to erase records without a key only once unlocked', () => {
    const keyless = [...locked, events.vaultChanged('key-missing')];

    expect(screenOf(after(keyless))).toBe('unlock');
    expect(screenOf(after(keyless, events.unlocked()))).toBe('key-missing');
  });
});

describe('the offline PIN', () => {
  it('allows ten tries, each after a longer wait', () => {
    const profiles = Array.from({ length: 10 }, (_, tries) => after(locked, miss(3 + tries)).profile);

    expect(profiles.map(offlineTriesLeft)).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
    expect(profiles.map((one) => pinWaitMs(one, 0) / 1000)).toEqual([0, 5, 15, 30, 60, 120, 300, 600, 900, 1800]);
    expect(mayTryPin(after(locked, miss(13)).profile, Infinity)).toBe(false);
  });

  it('refuses a try during the wait, but not for ever when the clock goes back', () => {
    const { profile } = after(locked, miss(4, 100_000));

    expect([104_999, 105_000, 1].map((now) => mayTryPin(profile, now))).toEqual([false, true, true]);
  });

  it('is closed to an account that the server refused', () => {
    const refused = after(locked, miss(3), events.refused(), events.unlocked());

    expect(allowsOfflinePin(after(locked, miss(3)).profile)).toBe(true);
    expect([allowsOfflinePin(refused.profile), screenOf(refused)]).toEqual([false, 'sign-in']);
  });
});

describe('a later sign-in', () => {
  it('stays forced across a restart, and keeps the PIN of the same person', () => {
    const forced = restart(after(setUp, events.refused()));

    expect(screenOf(after(forced))).toBe('sign-in');
    expect(screenOf(after(forced, signIn('ana')))).toBe('app');
    expect(after(forced, signIn('ana')).profile).toMatchObject({ pin, biometrics: true });
  });

  it('drops the PIN of whoever had the account before it changed hands', () => {
    const owner = events.signedIn({ user: { id: 'ana', active: true, sessionsEndedAt: 1 }, agency: { id: 'agency' } });
    const state = after(setUp, events.refused(), owner, events.vaultChanged('open'));

    expect(screenOf(state)).toBe('choose-pin');
    expect(state.profile).toMatchObject({ pin: null, biometrics: false });
  });

  it('gives the next person nothing of the last one', () => {
    expect(after(locked, miss(2), signIn('ben')).profile).toMatchObject({ pin: null, biometrics: false, failures: 0 });
  });

  it('shows a deactivated worker her last work being sent and then why her records are gone', () => {
    const sending = [...setUp, ...signIn('ana', false)];
    const gone = after(sending, events.leaving('deactivated'), events.left());

    expect(screenOf(after(sending))).toBe('send-last-work');
    expect([screenOf(gone), gone.profile, gone.farewell]).toEqual(['sign-in', null, 'deactivated']);
  });
});
