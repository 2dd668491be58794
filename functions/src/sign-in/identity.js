import * as oidc from 'openid-client';

import { REQUEST_TIMEOUT_S } from './discovery.js';

const STAFF_REFERENCE = /^(Practitioner|PractitionerRole|Person)\/[A-Za-z0-9._-]{1,128}$/;
const NAME_LENGTH = 120;

/**
 * The `Practitioner/123` form of a relative or absolute `fhirUser`. Null for a patient, a family member or another
 * server's user.
 */
export function staffReference(fhirUser, fhirBaseUrl) {
  const text = String(fhirUser);
  const relative = text.startsWith(`${fhirBaseUrl}/`) ? text.slice(fhirBaseUrl.length + 1) : text;

  return STAFF_REFERENCE.test(relative) ? relative : null;
}

function nameIn(claims) {
  const parts = [claims.given_name, claims.family_name].filter(Boolean).join(' ');

  return String(claims.name || parts || claims.preferred_username || claims.fhirUser).slice(0, NAME_LENGTH);
}

/** Exchanges an authorization code at the agency's server for the person's verified { fhirUser, displayName }. */
export async function redeemCode(server, { clientId, fhirBaseUrl }, { code, codeVerifier, nonce, iss, redirectUri }) {
  const client = new oidc.Configuration(server, clientId, undefined, oidc.None());
  const callback = new URL(redirectUri);

  client.timeout = REQUEST_TIMEOUT_S;
  // Without this call the library trusts TLS and skips the ID token's signature.
  oidc.enableNonRepudiationChecks(client);
  // An agency's stored address is plain http only on loopback.
  if (fhirBaseUrl.startsWith('http:')) oidc.allowInsecureRequests(client);
  callback.search = new URLSearchParams({ code, ...(iss && { iss }) });

  const tokens = await oidc.authorizationCodeGrant(client, callback, {
    pkceCodeVerifier: codeVerifier,
    expectedNonce: nonce,
  });
  const claims = tokens.claims();

  return { fhirUser: staffReference(claims.fhirUser, fhirBaseUrl), displayName: nameIn(claims) };
}
