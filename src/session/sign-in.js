import { OFFLINE_CODES } from '#src/errors/coded-error.js';
import { withDeadline } from '#src/errors/deadline.js';

import { ANSWER_TIMEOUT_MS } from './rules.js';

// The server gives all of these but 'popup-blocked', which comes from a browser.
const REASONS = [
  'agency-unreachable',
  'awaiting-approval',
  'failed',
  'misconfigured',
  'popup-blocked',
  'supervisors-only',
  'ticket-expired',
  'too-many-calls',
  'wrong-set-up-code',
];

// Gives `{ token, user, agency }`, or null when the person backs out. Her time on the agency's page is not limited.
export async function requestAccount({ backend, browserSignIn, clock, isDesk }, agencyCode) {
  const caller = { agencyCode, ...(isDesk && { desk: true }) };
  const request = await withDeadline(clock, ANSWER_TIMEOUT_MS, backend.call('beginSignIn', caller));
  const grant = await browserSignIn.authorize(request);

  if (!grant) return null;

  const exchange = { ...grant, ...caller, nonce: request.nonce };

  return withDeadline(clock, ANSWER_TIMEOUT_MS, backend.call('exchangeFhirCode', exchange));
}

/** Sends a newcomer's name or set-up code, with her `agencyCode` and `ticket`. Only a set-up code gives an account. */
export const sendAnswers = ({ backend, clock }, answers) =>
  withDeadline(clock, ANSWER_TIMEOUT_MS, backend.call('finishSignIn', answers));

export function signInProblem({ code, details }) {
  if (REASONS.includes(details?.reason)) return details.reason;
  if (OFFLINE_CODES.includes(code)) return code;

  // The sign-in functions give a reason with every refusal, so a server failure without one is shown as an outage.
  return code === 'failed' ? 'outage' : 'failed';
}

export const isOutage = (problem) => ['agency-unreachable', 'outage', ...OFFLINE_CODES].includes(problem);
