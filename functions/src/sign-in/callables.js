import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import omit from 'lodash/omit.js';
import { z } from 'zod';

import { agencyCodeSchema } from '../../../domain/agency/agency-code.js';
import { isSupervisor } from '../../../domain/records/access.js';
import { name } from '../../../domain/records/fields.js';
import { setUpCodeSchema } from '../../../domain/team/identity.js';
import { readAgency } from '../agency/agencies.js';
import { firestoreDatabase } from '../records/database.js';
import { inUnit } from '../records/unit-of-work.js';
import { signInTokenFor } from '../team/claims.js';
import { memberFor } from './accounts.js';
import { serverOf, settingsFor } from './agency-server.js';
import { authorizationRequest } from './authorization-request.js';
import { awaitingApproval, exchangeFailure, signInFailed, supervisorsOnly } from './errors.js';
import { spendCode } from './guards.js';
import { redeemCode } from './identity.js';
import { answerQuestions, questionsFor } from './newcomers.js';
import { usesRelay } from './settings.js';

const beginSchema = z.object({ agencyCode: agencyCodeSchema, desk: z.boolean().nullish() });

const exchangeSchema = z.object({
  code: z.string().min(1).max(8192),
  codeVerifier: z.string().min(43).max(128),
  nonce: z.string().min(1).max(256),
  iss: z.string().max(2048).nullish(),
  redirectUri: z.url().max(2048),
  desk: z.boolean().nullish(),
});

const finishSchema = z.object({
  ticket: z.string().min(1).max(128),
  displayName: name.nullish(),
  setUpCode: setUpCodeSchema.nullish(),
});

// A callable for one step of signing in. Every request has an `agencyCode`.
function signInCallable(schema, handle) {
  return onCall(async (request) => {
    const db = getFirestore();
    const settings = await settingsFor(db, request.rawRequest, request.data?.agencyCode);
    const { data } = schema.safeParse(request.data);

    if (!data) throw signInFailed();

    // The agency's `redirect` is for phones. The desk has a web address of its own, and needs no relay.
    return handle({ db, settings: data.desk ? omit(settings, 'redirect') : settings, data });
  });
}

// Signs in the member whom `findMember(unit)` gives, or answers that she waits for approval.
async function admit(db, { agencyId }, findMember, { desk } = {}) {
  const agency = await readAgency(db, agencyId);
  const { user, questions } = await inUnit(firestoreDatabase(db), { agency, now: Date.now() }, async (unit) => {
    const member = await findMember(unit);

    return { user: member, questions: member.approved ? null : await questionsFor(unit, member) };
  });

  // A deactivated worker is let through: the rules give her nothing to read, and her phone can send her last work.
  if (!user.approved) throw awaitingApproval(questions);
  if (desk && !isSupervisor(user)) throw supervisorsOnly();

  return { token: await signInTokenFor(getAuth(), user), user, agency };
}

export const beginSignIn = signInCallable(beginSchema, async ({ settings, data }) =>
  authorizationRequest(data.agencyCode, settings, await serverOf(settings)),
);

// It takes a plain OpenID Connect issuer's codes as well as a FHIR server's.
export const exchangeFhirCode = signInCallable(exchangeSchema, async ({ db, settings, data }) => {
  const { agencyId } = settings;
  const server = await serverOf(settings);
  const redirectUri = usesRelay(settings) ? settings.redirect : data.redirectUri;

  await spendCode(db, agencyId, data.code, Date.now());

  const person = await redeemCode(server, settings, { ...data, redirectUri }).catch((error) => {
    warn('Code exchange failed', { agencyId, problem: error.error ?? error.cause?.message ?? error.message });
    throw exchangeFailure(error);
  });

  return admit(db, settings, (unit) => memberFor(unit, person), { desk: data.desk });
});

// Takes a newcomer's answers to the questions that came with `awaiting-approval`.
export const finishSignIn = signInCallable(finishSchema, ({ db, settings, data }) =>
  admit(db, settings, (unit) => answerQuestions(unit, data)),
);
