import { createHash } from 'node:crypto';

import { functionsAddress } from '#src/firebase/functions-address.js';

// React Native for Web adds an empty style tag, and fills it through the CSS object model.
const INLINE_STYLES = [''];
const GOOGLE_APIS = ['firestore', 'identitytoolkit', 'securetoken'].map((name) => `https://${name}.googleapis.com`);

const hashOf = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

function serversOf({ firebase, sentryDsn }) {
  const { emulators } = firebase;
  const apis = emulators
    ? [emulators.auth, emulators.firestore].map((port) => `http://${emulators.host}:${port}`)
    : GOOGLE_APIS;

  return [...apis, functionsAddress(firebase), sentryDsn].filter(Boolean).map((address) => new URL(address).origin);
}

/** The desk's content security policy: its own files, and requests to the servers that its settings name. */
export const policyFor = (settings) =>
  [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' ${INLINE_STYLES.map(hashOf).join(' ')}`,
    "font-src 'self'",
    "img-src 'self' data:",
    `connect-src ${serversOf(settings).join(' ')}`,
    "base-uri 'self'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
