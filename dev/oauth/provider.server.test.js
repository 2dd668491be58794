import pickBy from 'lodash/pickBy.js';
import { expect, test } from 'vitest';

import { OAUTH_CLIENT_ID } from '../addresses.js';
import { testAddresses } from '../stack/settings.js';

const { issuer, fhirBaseUrl, redirectUri } = testAddresses;

async function destinationOf(changes) {
  const request = {
    response_type: 'code',
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: redirectUri,
    scope: 'openid fhirUser profile',
    aud: fhirBaseUrl,
    code_challenge: 'c'.repeat(43),
    code_challenge_method: 'S256',
    ...changes,
  };
  const response = await fetch(`${issuer}/auth?${new URLSearchParams(pickBy(request))}`, { redirect: 'manual' });

  return response.headers.get('location');
}

test.each([redirectUri, 'app.porchlight.care:/oauth'])('a request from %s reaches the login page', async (uri) => {
  expect(await destinationOf({ redirect_uri: uri })).toMatch(/^\/login\//);
});

test.each([
  ['no PKCE', { code_challenge: null, code_challenge_method: null }],
  ['plain PKCE', { code_challenge_method: 'plain' }],
  ['no aud', { aud: null }],
  ['another aud', { aud: `${issuer}/other` }],
])('a request with %s is refused', async (_, changes) => {
  expect(await destinationOf(changes)).toContain(`${redirectUri}?error=invalid_request`);
});
