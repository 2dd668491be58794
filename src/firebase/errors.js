import { codedError } from '#src/errors/coded-error.js';

const CODES = {
  unauthenticated: 'signed-out',
  'permission-denied': 'denied',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'network-request-failed': 'unreachable',
};

// A request that got no answer has no code of its own, so it is known by its message. The Functions SDK says "internal".
// Firestore's lite SDK says "unknown" and quotes fetch, whose words differ in React Native, Chromium and Node.
const NO_ANSWER = {
  internal: /^internal\b/,
  unknown: /Network request (failed|timed out)|Failed to fetch|fetch failed/,
};

// Google's front end answers 401 or 403 itself when a function is closed to the public or its project is suspended. That
// is an outage, and no refusal of the user. Such an answer has no error body, so the SDK's message is only the code.
const FRONT_END_REFUSAL = /^(unauthenticated|permission-denied) \[\d+]$/;

function codeOf(cause, message) {
  if (NO_ANSWER[cause]?.test(message)) return 'unreachable';

  return FRONT_END_REFUSAL.test(message) ? 'failed' : (CODES[cause] ?? 'failed');
}

// Reduces the SDKs' errors to what the app can act on. Their messages may quote a document, so none is kept.
export function backendError(error) {
  const cause = String(error?.code ?? 'unknown').replace(/^\w+\//, '');
  const code = codeOf(cause, error?.message);

  return Object.assign(codedError(code, `Firebase: ${cause}`), { status: cause, details: error?.details });
}
