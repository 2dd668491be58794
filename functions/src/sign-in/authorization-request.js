import { randomNonce } from 'openid-client';

import { usesRelay } from './settings.js';

const GOOGLE = 'https://accounts.google.com';

// A shared phone's browser may still have the last worker's cookie, so the page must always ask who is signing in. Google
// has no `login` prompt.
const promptFor = ({ issuer }) => (issuer === GOOGLE ? 'select_account' : 'login');

/** What a phone needs to open the agency's sign-in page. The client secret is no part of it. */
export function authorizationRequest(agencyCode, settings, server) {
  const { clientId, fhirBaseUrl, redirect } = settings;
  const isRelayed = usesRelay(settings);

  return {
    authorizationEndpoint: isRelayed ? redirect : server.authorization_endpoint,
    tokenEndpoint: server.token_endpoint,
    clientId,
    ...(redirect && !isRelayed && { redirectUri: redirect }),
    scopes: fhirBaseUrl ? ['openid', 'fhirUser', 'profile'] : ['openid', 'profile', 'email'],
    nonce: randomNonce(),
    parameters: {
      ...(fhirBaseUrl && { aud: fhirBaseUrl }),
      ...(isRelayed && { agency: agencyCode }),
      prompt: promptFor(server),
    },
  };
}
