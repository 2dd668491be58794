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

// Reduces the SDKs' errors to what the app can act on. Their messages may quote a document, so none is kept.
export function backendError(error) {
  const cause = String(error?.code ?? 'unknown').replace(/^\w+\//, '');
  const code = NO_ANSWER[cause]?.test(error?.message) ? 'unreachable' : (CODES[cause] ?? 'failed');

  return Object.assign(new Error(`Firebase: ${cause}`), { code, details: error?.details });
}
