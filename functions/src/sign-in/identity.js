import * as oidc from 'openid-client';

import { OPTIONAL_TIMEOUT_S, REQUEST_TIMEOUT_S, withOpenIdDetails } from './discovery.js';

const STAFF_REFERENCE = /^(Practitioner|PractitionerRole|Person)\/[A-Za-z0-9._-]{1,128}$/;
const NAME_LENGTH = 120;
const EMAIL_LENGTH = 254;

/**
 * A person as the agency's server has vouched for her.
 *
 * @typedef {object} Person
 * @property {string} issuer
 * @property {string} sub
 * @property {?string} fhirUser Null unless the agency signs in on a FHIR server.
 * @property {?string} email Null unless the server has verified it.
 * @property {?string} name
 */

/**
 * The `Practitioner/123` form of a relative or absolute `fhirUser`. Null for a patient, a family member or another
 * server's user.
 */
export function staffReference(fhirUser, fhirBaseUrl) {
  const text = String(fhirUser);
  const relative = text.startsWith(`${fhirBaseUrl}/`) ? text.slice(fhirBaseUrl.length + 1) : text;

  return STAFF_REFERENCE.test(relative) ? relative : null;
}

const textOf = (claim) => (typeof claim === 'string' ? claim.trim() : '');

function nameIn(claims) {
  const name = textOf(claims.name) || `${textOf(claims.given_name)} ${textOf(claims.family_name)}`.trim();

  return name.slice(0, NAME_LENGTH) || null;
}

// Microsoft sends `xms_edov` in place of `email_verified`.
function verifiedEmailIn(claims) {
  const isVerified = (claims.email_verified ?? claims.xms_edov) === true;

  return (isVerified && textOf(claims.email).slice(0, EMAIL_LENGTH)) || null;
}

function clientAuthentication(server, secret) {
  if (!secret) return oidc.None();

  return server.token_endpoint_auth_methods_supported?.includes('client_secret_post')
    ? oidc.ClientSecretPost(secret)
    : oidc.ClientSecretBasic(secret);
}

function clientFor(server, { clientId, clientSecret, fhirBaseUrl, issuer }) {
  const client = new oidc.Configuration(server, clientId, undefined, clientAuthentication(server, clientSecret));

  client.timeout = REQUEST_TIMEOUT_S;
  // Without this call the library trusts TLS and skips the ID token's signature.
  oidc.enableNonRepudiationChecks(client);
  // An agency's stored address is plain http only on loopback.
  if ((fhirBaseUrl ?? issuer).startsWith('http:')) oidc.allowInsecureRequests(client);

  return client;
}

// Userinfo adds only a name and an address, so a server that has none, or refuses it, does not stop a sign-in.
function userInfoFrom(client, tokens) {
  client.timeout = OPTIONAL_TIMEOUT_S;

  return oidc.fetchUserInfo(client, tokens.access_token, tokens.claims().sub).catch(() => ({}));
}

/**
 * Exchanges an authorization code at the agency's server. On a FHIR server it rejects anyone who is not staff.
 *
 * @returns {Promise<Person>}
 */
export async function redeemCode(server, settings, { code, codeVerifier, nonce, iss, redirectUri }) {
  const { fhirBaseUrl } = settings;
  const client = clientFor(fhirBaseUrl ? await withOpenIdDetails(server) : server, settings);
  const callback = new URL(redirectUri);

  callback.search = new URLSearchParams({ code, ...(iss && { iss }) });

  const tokens = await oidc.authorizationCodeGrant(client, callback, {
    pkceCodeVerifier: codeVerifier,
    expectedNonce: nonce,
  });
  const claims = tokens.claims();
  const fhirUser = fhirBaseUrl ? staffReference(claims.fhirUser, fhirBaseUrl) : null;

  if (fhirBaseUrl && !fhirUser) throw new Error('The ID token has no fhirUser of a staff member.');
  if (!claims.sub) throw new Error('The ID token has an empty subject.');

  // A FHIR server is not asked for the `email` scope, so its userinfo would have no address either.
  const isComplete = nameIn(claims) && (fhirBaseUrl || verifiedEmailIn(claims));
  const userInfo = isComplete ? {} : await userInfoFrom(client, tokens);

  return {
    issuer: claims.iss,
    sub: claims.sub,
    fhirUser,
    email: verifiedEmailIn(claims) ?? verifiedEmailIn(userInfo),
    name: nameIn(claims) ?? nameIn(userInfo),
  };
}
