import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Provider, { errors } from 'oidc-provider';

import { APP_REDIRECT, DESK_RETURN_PAGE } from '#domain/agency/redirects.js';

import { errorPage } from './pages.js';
import { pathOf, signInSettingsFor } from './traits.js';

const HOUR_S = 3600;
const KEY_TYPES = { RS256: ['rsa', { modulusLength: 2048 }], ES384: ['ec', { namedCurve: 'P-384' }] };

const signingKey = (algorithm) => generateKeyPairSync(...KEY_TYPES[algorithm]).privateKey.export({ format: 'jwk' });

export function createProvider(addresses, logins, traits) {
  const { fhirBaseUrl, clientId, clientSecret, redirect = APP_REDIRECT } = signInSettingsFor(addresses, traits);
  const algorithm = traits.includes('es384') ? 'ES384' : 'RS256';

  function claimsOf(sub, use) {
    const { fhirUser, ...profile } = logins.get(sub);

    return { sub, fhirUser, ...(!(traits.includes('thin-token') && use === 'id_token') && profile) };
  }

  return new Provider(addresses.issuer + pathOf(traits), {
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        application_type: 'native',
        token_endpoint_auth_method: clientSecret ? 'client_secret_basic' : 'none',
        id_token_signed_response_alg: algorithm,
        redirect_uris: [addresses.redirectUri, addresses.deskUrl + DESK_RETURN_PAGE, redirect],
      },
    ],
    claims: {
      openid: ['sub'],
      profile: traits.includes('no-name') ? ['locale'] : ['name', 'given_name', 'family_name'],
      email: ['email', 'email_verified', 'xms_edov'],
      ...(fhirBaseUrl && { fhirUser: ['fhirUser'] }),
    },
    // SMART puts fhirUser in the ID token, where plain OpenID Connect would keep it for the userinfo endpoint.
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()] },
    enabledJWA: { idTokenSigningAlgValues: [algorithm] },
    // Two phones in one browser share its cookies, and the second login must not cancel the first one's code.
    expiresWithSession: () => false,
    extraParams: {
      aud(context, value) {
        if (value !== fhirBaseUrl) throw new errors.InvalidRequest('aud must be the FHIR base address');
      },
    },
    features: { devInteractions: { enabled: false } },
    findAccount: (context, sub) =>
      logins.has(sub) ? { accountId: sub, claims: (use) => claimsOf(sub, use) } : undefined,
    interactions: { url: (context, { uid }) => `${pathOf(traits)}/login/${uid}` },
    jwks: { keys: [signingKey(algorithm)] },
    pkce: { required: () => true },
    renderError(context, { error, error_description: description }) {
      context.body = errorPage(description ?? error);
    },
    ttl: { AccessToken: HOUR_S, Grant: HOUR_S, IdToken: HOUR_S, Interaction: HOUR_S, Session: HOUR_S },
  });
}
