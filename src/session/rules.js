import { MINUTE } from '#domain/calendar/days.js';

const SECOND = 1000;

export const PIN_LENGTH = 6;
export const UNLOCK_TRIES = 3;
export const IDLE_MS = 15 * MINUTE;
export const ANSWER_TIMEOUT_MS = 20 * SECOND;

// The wait before each of the ten tries that the sign-in screen allows while the server is unreachable.
const OFFLINE_WAITS_MS = [0, 5, 15, 30, 60, 120, 300, 600, 900, 1800].map((seconds) => seconds * SECOND);

// Automatic time corrections move a phone's clock by seconds. A larger step back counts as idling, and locks the app.
const CLOCK_NUDGE_MS = MINUTE;

export const isLockedOut = (profile) => profile.failures >= UNLOCK_TRIES;

export const hasIdled = (activeAt, now) => now - activeAt >= IDLE_MS || now < activeAt - CLOCK_NUDGE_MS;

export const offlineTriesLeft = (profile) => UNLOCK_TRIES + OFFLINE_WAITS_MS.length - profile.failures;

// Once the server has refused the account its PIN stops working, or airplane mode would let the person back in.
const pinStillCounts = (profile) => Boolean(profile?.pin) && !profile.refused && offlineTriesLeft(profile) > 0;

export const allowsOfflinePin = (profile) => pinStillCounts(profile) && isLockedOut(profile);

export function pinWaitMs(profile, now) {
  const wait = OFFLINE_WAITS_MS[profile.failures - UNLOCK_TRIES] ?? 0;

  // There is no wait if the clock was set back since the failure, or it could last days. The limit on tries still applies.
  return now < profile.failedAt ? 0 : Math.max(0, profile.failedAt + wait - now);
}

export const mayTryPin = (profile, now) => pinStillCounts(profile) && pinWaitMs(profile, now) === 0;
