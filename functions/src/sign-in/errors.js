import { HttpsError } from 'firebase-functions/https';

/** The errors of signing in. The phone chooses its message by `reason`, and a failure never says which check failed. */
export const signInFailed = () => new HttpsError('permission-denied', 'Sign-in failed.', { reason: 'failed' });

export const awaitingApproval = () =>
  new HttpsError('permission-denied', 'A supervisor must approve this account.', { reason: 'awaiting-approval' });

export const agencyUnreachable = () =>
  new HttpsError('unavailable', "The agency's sign-in server did not answer.", { reason: 'agency-unreachable' });

export const tooManyCalls = () =>
  new HttpsError('resource-exhausted', 'Too many sign-in calls. Wait a minute.', { reason: 'too-many-calls' });
