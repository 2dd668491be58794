import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onRequest } from 'firebase-functions/https';

import { APP_REDIRECT } from '../../../domain/agency/redirects.js';
import { serverOf, settingsFor } from './agency-server.js';
import { signInFailed } from './errors.js';
import { usesRelay } from './settings.js';

const backToApp = (answer) => `${APP_REDIRECT}?${new URLSearchParams(answer)}`;

async function onToAgency(request) {
  const { agency, ...query } = request.query;
  const settings = await settingsFor(getFirestore(), request, agency);

  if (!usesRelay(settings)) throw signInFailed();

  const page = new URL((await serverOf(settings)).authorization_endpoint);

  for (const [name, value] of Object.entries({ ...query, redirect_uri: settings.redirect }))
    page.searchParams.set(name, value);

  return page.href;
}

async function destinationOf(request) {
  if (!request.query.agency) return backToApp(request.query);

  return onToAgency(request).catch((error) => {
    if (!(error instanceof HttpsError)) throw error;

    return backToApp({ error: 'temporarily_unavailable', state: request.query.state });
  });
}

/**
 * An https redirect address, for a server that will not return to an app's own, as Google will not on Android. The browser
 * passes through it both ways, because AppAuth on iOS takes an answer only at the address that the app itself named. It sends
 * a browser only to the agency's stored server or to the app.
 */
export const relaySignIn = onRequest(async (request, response) => {
  response.set('cache-control', 'no-store').redirect(await destinationOf(request));
});
