import { once } from 'node:events';
import { json, text } from 'node:stream/consumers';

import { HOST } from '../addresses.js';
import { PASSWORD } from './logins.js';
import { errorPage, loginPage } from './pages.js';

const smartConfiguration = (issuer) => ({
  issuer,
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

// Plays an agency's SMART on FHIR sign-in server. Resolves to a function that stops it.
export async function startOAuthServer(addresses) {
  // Loaded late, because the library prints advice on Node versions that would bury a set-up error.
  const { createProvider } = await import('./provider.js');
  const logins = new Map();
  const provider = createProvider(addresses, logins);

  provider.use(async (context, next) => {
    if (context.path === '/fhir/.well-known/smart-configuration') {
      context.body = smartConfiguration(addresses.issuer);
    } else if (context.path.startsWith('/login/')) {
      context.body = await logIn(context, provider, logins);
    } else if (context.path === '/logins' && context.method === 'POST') {
      const { username, ...claims } = await json(context.req);

      logins.set(username.toLowerCase(), claims);
      context.status = 204;
    } else {
      await next();
    }
  });

  const server = provider.listen(addresses.ports.oauth, HOST);

  await once(server, 'listening');

  return () => server.close().closeAllConnections();
}
