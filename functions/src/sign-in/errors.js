import { HttpsError } from 'firebase-functions/https';

/** The errors of signing in. The phone chooses its message by `reason`, and a failure never says which check failed. */
export const signInFailed = () => new HttpsError('permission-denied', 'Sign-in failed.', { reason: 'failed' });

export const awaitingApproval = (questions) =>
  new HttpsError('permission-denied', 'A supervisor must approve this account.', {
    reason: 'awaiting-approval',
    questions,
  });

export const supervisorsOnly = () =>
  new HttpsError('permission-denied', 'The desk is for supervisors.', { reason: 'supervisors-only' });

export const ticketExpired = () => new HttpsError('permission-denied', 'Sign in again.', { reason: 'ticket-expired' });

export const wrongSetUpCode = () =>
  new HttpsError('permission-denied', 'The set-up code is wrong, used or too old.', { reason: 'wrong-set-up-code' });

const misconfigured = () =>
  new HttpsError('permission-denied', "The agency's server does not accept this client.", { reason: 'misconfigured' });

export const agencyUnreachable = () =>
  new HttpsError('unavailable', "The agency's sign-in server did not answer.", { reason: 'agency-unreachable' });

export const tooManyCalls = () =>
  new HttpsError('resource-exhausted', 'Too many sign-in calls. Wait a minute.', { reason: 'too-many-calls' });

/** The error to answer with when openid-client could not exchange a code. */
export function exchangeFailure({ code, error, message, status, cause }) {
  if (code === 'OAUTH_TIMEOUT' || message === 'fetch failed' || (status ?? cause?.status) >= 500)
    return agencyUnreachable();

  // A wrong client id, or a secret that is wrong or has expired.
  const refusesClient =
    ['invalid_client', 'unauthorized_client'].includes(error) || code === 'OAUTH_WWW_AUTHENTICATE_CHALLENGE';

  return refusesClient ? misconfigured() : signInFailed();
}
