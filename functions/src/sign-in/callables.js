import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { randomNonce } from 'openid-client';
import { z } from 'zod';

import { agencyCodeSchema } from '../../../domain/agency/agency-code.js';
import { findSignInSettings, readAgency } from '../agency/agencies.js';
import { signInTokenFor } from '../team/claims.js';
import { addMember } from '../team/members.js';
import { discover } from './discovery.js';
import { agencyUnreachable, awaitingApproval, signInFailed } from './errors.js';
import { callerAddress, countCall, spendCode } from './guards.js';
import { redeemCode } from './identity.js';

const beginSchema = z.object({ agencyCode: agencyCodeSchema });

const exchangeSchema = beginSchema.extend({
  code: z.string().min(1).max(8192),
  codeVerifier: z.string().min(43).max(128),
  nonce: z.string().min(1).max(256),
  iss: z.string().max(2048).nullish(),
  redirectUri: z.url().max(2048),
});

// A callable for one step of signing in. The agency server's address comes from the stored settings alone, so no
// address that a caller sends is ever contacted.
function signInCallable(schema, handle) {
  return onCall(async (request) => {
    const db = getFirestore();

    await countCall(db, callerAddress(request.rawRequest), Date.now());

    const { data } = schema.safeParse(request.data);
    const settings = data && (await findSignInSettings(db, data.agencyCode));

    if (!settings) throw signInFailed();

    const server = await discover(settings.fhirBaseUrl).catch((error) => {
      warn('Discovery failed', { agencyId: settings.agencyId, problem: error.message });
      throw agencyUnreachable();
    });

    return handle({ db, settings, server, data });
  });
}

const isOutage = (error) =>
  error.code === 'OAUTH_TIMEOUT' || error.message === 'fetch failed' || (error.status ?? error.cause?.status) >= 500;

export const beginSignIn = signInCallable(beginSchema, ({ settings, server }) => ({
  authorizationEndpoint: server.authorization_endpoint,
  tokenEndpoint: server.token_endpoint,
  clientId: settings.clientId,
  scopes: ['openid', 'fhirUser', 'profile'],
  nonce: randomNonce(),
  // A shared phone's browser may still have the last worker's cookie, so the page must always ask for credentials.
  parameters: { aud: settings.fhirBaseUrl, prompt: 'login' },
}));

export const exchangeFhirCode = signInCallable(exchangeSchema, async ({ db, settings, server, data }) => {
  const { agencyId } = settings;

  await spendCode(db, agencyId, data.code, Date.now());

  const identity = await redeemCode(server, settings, data).catch((error) => {
    warn('Code exchange failed', { agencyId, problem: error.error ?? error.cause?.message ?? error.message });
    throw isOutage(error) ? agencyUnreachable() : signInFailed();
  });

  if (!identity.fhirUser) throw signInFailed();

  const user = await addMember(db, { agencyId, ...identity, approved: false });

  // A deactivated worker is let through: the rules give her nothing to read, and her phone can send her last work.
  if (!user.approved) throw awaitingApproval();

  return { token: await signInTokenFor(getAuth(), user), user, agency: await readAgency(db, agencyId) };
});
