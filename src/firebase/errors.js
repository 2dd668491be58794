const CODES = {
  unauthenticated: 'signed-out',
  'permission-denied': 'denied',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'network-request-failed': 'unreachable',
};

// Reduces the SDKs' errors to what the app can act on. Their messages may quote a document, so none is kept.
export function backendError(error) {
  const cause = String(error?.code ?? 'unknown').replace(/^\w+\//, '');
  // The Functions SDK reports a request that got no answer as "internal", with that same word for its message.
  const unanswered = cause === 'internal' && /^internal\b/.test(error.message);
  const code = unanswered ? 'unreachable' : (CODES[cause] ?? 'failed');

  return Object.assign(new Error(`Firebase: ${cause}`), { code, details: error?.details });
}
