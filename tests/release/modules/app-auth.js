import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';

import { testAddresses } from '#dev/stack/settings.js';

import { nativeError } from '../system/bridge.js';
import { fetchLocally } from '../system/internet.js';

const randomText = () => randomBytes(32).toString('base64url');

// Follows the sign-in server's redirects with its cookies, fills in its form, and gives the query that it ends on.
async function browse(firstUrl, redirectUrl, { username, password }) {
  const cookies = new Map();
  let url = new URL(firstUrl);

  async function load(request) {
    const headers = { cookie: [...cookies.values()].join('; ') };
    const response = await fetchLocally(url, { ...request, headers });

    for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    await response.arrayBuffer();

    return response.headers.get('location');
  }

  while (!url.href.startsWith(redirectUrl)) {
    assert.ok(
      url.origin === testAddresses.issuer || url.origin + url.pathname === testAddresses.relayUrl,
      "The browser may open only the agency's sign-in server and the relay",
    );

    const next = (await load()) ?? (await load({ method: 'POST', body: new URLSearchParams({ username, password }) }));

    assert.ok(next, 'The sign-in server refused the login');
    url = new URL(next, url);
  }

  return Object.fromEntries(url.searchParams);
}

/** react-native-app-auth, and the person who logs in at the browser that it opens. */
export function appAuth({ clock, isIos, showDialog }) {
  let login;

  async function authorize(issuer, redirectUrl, clientId, secret, scopes, parameters, { authorizationEndpoint }) {
    const [sentState, codeVerifier] = [randomText(), randomText()];
    const query = new URLSearchParams({
      ...parameters,
      client_id: clientId,
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      redirect_uri: redirectUrl,
      response_type: 'code',
      scope: scopes.join(' '),
      state: sentState,
    });
    const { code, state, ...rest } = await browse(`${authorizationEndpoint}?${query}`, redirectUrl, login);

    if (!code || state !== sentState) throw nativeError(isIos ? 'authentication_failed' : 'authentication_error');

    return { additionalParameters: rest, authorizationCode: code, codeVerifier };
  }

  return {
    controls: { willLogInAs: (given) => void (login = given) },
    modules: () => ({
      RNAppAuth: {
        authorize: (...args) => showDialog({ android: 'background' }, () => clock.waitFor(authorize(...args))),
      },
    }),
  };
}
