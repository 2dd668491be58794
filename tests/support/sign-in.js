import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { request as browserless } from 'playwright-core';

import { APP_REDIRECT, DESK_RETURN_PAGE } from '#domain/agency/redirects.js';

import { addresses } from './servers.js';

/** Calls a function with nobody signed in, and gives { result } or { error }. */
export async function post(name, data, headers) {
  const response = await fetch(`${addresses.functionsUrl}/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ data }),
  });

  return response.json();
}

/** Like `post`, but gives the result or the reason of the refusal. */
export async function call(name, data, headers) {
  const { result, error } = await post(name, data, headers);

  return result ?? error.details?.reason ?? error.status;
}

/** Does what the phone and its browser do, or with `desk` the desk, and gives the request for exchangeFhirCode. */
export async function logIn({ agencyCode, username, password, desk }, query) {
  const request = await call('beginSignIn', { agencyCode, desk });
  const { nonce, redirectUri = desk ? addresses.deskUrl + DESK_RETURN_PAGE : APP_REDIRECT } = request;
  const codeVerifier = randomPKCECodeVerifier();
  const browser = await browserless.newContext();
  const params = {
    ...request.parameters,
    client_id: request.clientId,
    response_type: 'code',
    redirect_uri: redirectUri,
    scope: request.scopes.join(' '),
    nonce,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    ...query,
  };
  const page = await browser.get(request.authorizationEndpoint, { params });
  let { location } = (await browser.post(page.url(), { form: { username, password }, maxRedirects: 0 })).headers();

  while (!location.startsWith(`${redirectUri}?`))
    ({ location } = (await browser.get(location, { maxRedirects: 0 })).headers());

  const { code, iss } = Object.fromEntries(new URL(location).searchParams);

  await browser.dispose();

  return { agencyCode, code, codeVerifier, nonce, iss, redirectUri, desk };
}

export const exchange = (grant) => call('exchangeFhirCode', grant);

/** A whole sign-in. Gives { token, user, agency }, or the reason of the refusal. */
export const signIn = async (login) => exchange(await logIn(login));

/** Signs in a stranger with these claims. Gives her waiting member, with her `login` and the server's `questions`. */
export async function newcomerTo(agency, claims) {
  const login = await agency.addLogin(claims);
  const { error } = await post('exchangeFhirCode', await logIn(login));
  const member = (await agency.all('users')).find(({ sub }) => sub === login.username);

  return { ...member, login, questions: error.details.questions };
}
