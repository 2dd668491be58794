import { withDeadline } from './deadline.js';

const SERVER_REASONS = ['agency-unreachable', 'awaiting-approval', 'too-many-calls'];

// Gives `{ token, user, agency }`, or null when the person backs out. Her time on the agency's page is not limited.
export async function requestAccount({ backend, browserSignIn, clock }, agencyCode) {
  const request = await withDeadline(clock, backend.call('beginSignIn', { agencyCode }));
  const grant = await browserSignIn.authorize(request);

  if (!grant) return null;

  const exchange = { ...grant, agencyCode, nonce: request.nonce, redirectUri: browserSignIn.redirectUri };

  return withDeadline(clock, backend.call('exchangeFhirCode', exchange));
}

export function signInProblem({ code, details }) {
  if (SERVER_REASONS.includes(details?.reason)) return details.reason;

  return code === 'timeout' || code === 'unreachable' ? code : 'failed';
}

export const isOutage = (problem) => ['agency-unreachable', 'timeout', 'unreachable'].includes(problem);
