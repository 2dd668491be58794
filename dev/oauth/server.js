import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import memoize from 'lodash/memoize.js';

import { HOST } from '../addresses.js';
import { PASSWORD } from './logins.js';
import { errorPage, loginPage } from './pages.js';
import { pathOf, traitsIn } from './traits.js';

const smartConfiguration = (issuer, traits) => ({
  issuer: traits.includes('other-issuer') ? `${issuer}/fhir` : issuer,
  jwks_uri: `${issuer}/jwks`,
  authorization_endpoint: `${issuer}/auth`,
  token_endpoint: `${issuer}/token`,
  grant_types_supported: ['authorization_code'],
  response_types_supported: ['code'],
  scopes_supported: ['openid', 'fhirUser', 'profile'],
  code_challenge_methods_supported: ['S256'],
  capabilities: ['launch-standalone', 'client-public', 'sso-openid-connect'],
});

async function grantAccess(provider, accountId, { client_id: clientId, scope }) {
  const grant = new provider.Grant({ accountId, clientId });

  grant.addOIDCScope(scope);

  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

async function logIn(context, provider, logins) {
  const interaction = await provider.interactionDetails(context.req, context.res).catch(() => null);

  if (!interaction) return errorPage('This page has expired. Close it and sign in again from the app.');
  if (context.method !== 'POST') return loginPage();

  const form = new URLSearchParams(await text(context.req));
  const username = form.get('username')?.trim().toLowerCase();
  const isKnown = logins.has(username) && form.get('password') === PASSWORD;

  if (!form.has('cancel') && !isKnown) return loginPage({ username, refused: true });

  const result = form.has('cancel')
    ? { error: 'access_denied' }
    : await grantAccess(provider, username, interaction.params);

  context.status = 303;
  context.redirect(await provider.interactionResult(context.req, context.res, result));

  return '';
}

// Adds the login page, the SMART document and the list of logins to an OpenID provider.
function handlerFor(provider, logins, traits) {
  provider.use(async (context, next) => {
    if (context.path === '/fhir/.well-known/smart-configuration' && !traits.includes('no-fhir-user')) {
      context.body = smartConfiguration(provider.issuer, traits);
    } else if (context.path.startsWith('/login/')) {
      context.body = await logIn(context, provider, logins);
    } else if (context.path === '/logins' && context.method === 'POST') {
      const { username, ...claims } = await json(context.req);

      logins.set(username.toLowerCase(), claims);
      context.status = 204;
    } else {
      await next();
      if (context.oidc?.route === 'discovery' && traits.includes('unlisted-pkce'))
        delete context.body.code_challenge_methods_supported;
    }
  });

  return provider.callback();
}

// Plays an agency's SMART on FHIR sign-in server, and the other servers of traits.js. Resolves to a function that stops it.
export async function startOAuthServer(addresses) {
  // Loaded late, because the library prints advice on Node versions that would bury a set-up error.
  const { createProvider } = await import('./provider.js');
  const logins = new Map();
  const handlerWith = memoize(
    (traits) => handlerFor(createProvider(addresses, logins, traits), logins, traits),
    pathOf,
  );

  const server = createServer((request, response) => {
    const traits = traitsIn(request.url);

    // The library tells the path that it is mounted under from the difference between these two.
    request.originalUrl = request.url;
    request.url = request.url.slice(pathOf(traits).length);
    handlerWith(traits)(request, response);
  });

  await once(server.listen(addresses.ports.oauth, HOST), 'listening');

  return () => server.close().closeAllConnections();
}
