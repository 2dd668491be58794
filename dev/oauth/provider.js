import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Provider, { errors } from 'oidc-provider';

import { OAUTH_CLIENT_ID } from '../addresses.js';
import { errorPage } from './pages.js';

const PHONE_REDIRECT_URI = 'app.porchlight.care:/oauth';
const HOUR_S = 3600;

const signingKey = () => generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' });

export function createProvider({ issuer, fhirBaseUrl, redirectUri }, logins) {
  return new Provider(issuer, {
    clients: [
      {
        client_id: OAUTH_CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [redirectUri, PHONE_REDIRECT_URI],
      },
    ],
    claims: { openid: ['sub'], fhirUser: ['fhirUser'], profile: ['name'] },
    // SMART puts fhirUser in the ID token, where plain OpenID Connect would keep it for the userinfo endpoint.
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()] },
    // Two phones in one browser share its cookies, and the second login must not cancel the first one's code.
    expiresWithSession: () => false,
    extraParams: {
      aud(context, value) {
        if (value !== fhirBaseUrl) throw new errors.InvalidRequest('aud must be the FHIR base address');
      },
    },
    features: { devInteractions: { enabled: false } },
    findAccount: (context, sub) =>
      logins.has(sub) ? { accountId: sub, claims: () => ({ sub, ...logins.get(sub) }) } : undefined,
    interactions: { url: (context, { uid }) => `/login/${uid}` },
    jwks: { keys: [signingKey()] },
    pkce: { required: () => true },
    renderError(context, { error, error_description: description }) {
      context.body = errorPage(description ?? error);
    },
    ttl: { AccessToken: HOUR_S, Grant: HOUR_S, IdToken: HOUR_S, Interaction: HOUR_S, Session: HOUR_S },
  });
}
