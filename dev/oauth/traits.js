import { APP_REDIRECT_WITH_HOST } from '#domain/agency/redirects.js';

import { OAUTH_CLIENT_ID } from '../addresses.js';

export const CLIENT_SECRET = 'local~secret.for-tests';

// The ways in which real servers differ. The local server plays any mix of them under /as/TRAIT,TRAIT.
export const TRAITS = [
  // It signs with ES384, as Medplum does.
  'es384',
  // Its SMART document gives the FHIR address as the issuer, and its tokens another, as OpenEMR's do.
  'other-issuer',
  // It gives no name at all, like the SMART launcher.
  'no-name',
  // The name and the address are in userinfo and not in the ID token, as on Medplum and Okta.
  'thin-token',
  // It is a plain OpenID Connect issuer, with no SMART document and no `fhirUser`.
  'no-fhir-user',
  // The client needs a secret.
  'secret',
  // Its OpenID document lists no PKCE methods, like Microsoft's.
  'unlisted-pkce',
  // It returns only to an address with `://`, like Microsoft.
  'host-redirect',
  // It returns only to a web address, like Google.
  'web-redirect',
];

export const pathOf = (traits) => (traits.length > 0 ? `/as/${traits.join()}` : '');

export const traitsIn = (path) => /^\/as\/([^/?]+)/.exec(path)?.[1].split(',') ?? [];

/** The sign-in settings of an agency whose server has these traits. */
export function signInSettingsFor(addresses, traits = []) {
  const issuer = addresses.issuer + pathOf(traits);

  return {
    ...(traits.includes('no-fhir-user') ? { issuer } : { fhirBaseUrl: `${issuer}/fhir` }),
    clientId: OAUTH_CLIENT_ID,
    ...(traits.includes('secret') && { clientSecret: CLIENT_SECRET }),
    ...(traits.includes('host-redirect') && { redirect: APP_REDIRECT_WITH_HOST }),
    ...(traits.includes('web-redirect') && { redirect: addresses.relayUrl }),
  };
}
