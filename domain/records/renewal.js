import { DAY } from '../calendar/days.js';

// Porchlight asks the agency's own server about a person only when she signs in. So each phone's sign-in must be renewed,
// or an account that the agency has closed there would keep its access.

/** How long after a sign-in the next one is due. */
export const SIGN_IN_LASTS = 30 * DAY;

/** How long before that the app gives notice. */
const RENEWAL_NOTICE = 7 * DAY;

/** How long after it the sign-in lapses, and reads stop. It covers a long weekend's visit. firestore.rules has the sum. */
export const RENEWAL_GRACE = 3 * DAY;

/**
 * When the sign-in behind a token is due for renewal. A token from 1.0.0 does not say when it was made, so it counts from the
 * agency's upgrade, and before that the answer is null.
 */
export function renewalDueAt(claims, user) {
  const signedInAt = claims.signedInAt ?? user.assumedSignInAt;

  return signedInAt ? signedInAt + SIGN_IN_LASTS : null;
}

/** @returns {'fresh' | 'soon' | 'due' | 'lapsed'} */
export function renewalStage(dueAt, now) {
  if (!dueAt || now < dueAt - RENEWAL_NOTICE) return 'fresh';
  if (now < dueAt) return 'soon';

  return now < dueAt + RENEWAL_GRACE ? 'due' : 'lapsed';
}

/** The sender of a push as verdicts see her: with `lapsedAt` if the sign-in of the phone that she sends from has lapsed. */
export const asSender = (user, dueAt, now) =>
  renewalStage(dueAt, now) === 'lapsed' ? { ...user, lapsedAt: dueAt + RENEWAL_GRACE } : user;
