import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

import { isSupervisor } from '../../domain/records/access.js';
import { renewalDueAt, renewalStage } from '../../domain/records/renewal.js';
import { logFailure } from './log-failure.js';
import { firestoreDatabase } from './records/database.js';
import { fromFirestore } from './records/firestore-codec.js';

async function callerOf(db, auth) {
  const agencyId = auth?.token.agencyId;

  if (!agencyId) throw new HttpsError('unauthenticated', 'Sign in first.');

  const agencyRef = db.collection('agencies').doc(agencyId);
  const snapshots = await db.getAll(agencyRef, agencyRef.collection('users').doc(auth.uid));

  return snapshots.map((snapshot) => fromFirestore(snapshot.data()));
}

/**
 * What the handler of a `memberCallable` is given.
 *
 * @typedef {object} Call
 * @property {import('./records/database.js').Database} database For `inUnit`, and for queries written as plain data.
 * @property {import('firebase-admin/firestore').Firestore} db The Admin SDK itself, for what `database` does not offer.
 * @property {object} agency The document of the caller's agency.
 * @property {object} user The caller's document.
 * @property {number} now When the call arrived.
 * @property {?number} signInDueAt When the sign-in of the caller's phone is due for renewal.
 * @property {object} data The request, as its `schema` parsed it.
 */

/**
 * A callable function for an agency's members. The caller's role is read from her document and not from her token, which can be
 * an hour old, so a demotion acts at once.
 *
 * @param {object} access
 * @param {boolean} [access.supervisor] Only supervisors may call it.
 * @param {boolean} [access.allowInactive] A deactivated member may call it too, and so may a phone whose sign-in has lapsed.
 * @param {import('zod').ZodType} access.schema
 * @param {object} [access.options] Firebase's options for the function.
 * @param {(call: Call) => Promise<object>} handler
 */
export const memberCallable = ({ supervisor = false, allowInactive = false, schema, options = {} }, handler) =>
  onCall(options, async (request) => {
    const now = Date.now();
    const db = getFirestore();
    const [agency, user] = await callerOf(db, request.auth);
    const admitted = agency && user && (user.active || (allowInactive && user.approved));

    if (!admitted || (supervisor && !isSupervisor(user))) throw new HttpsError('permission-denied', 'Not allowed.');

    // When an account changes hands, its earlier sign-ins end, because one of them may be another person's.
    if ((request.auth.token.signedInAt ?? 0) < (user.sessionsEndedAt ?? 0))
      throw new HttpsError('unauthenticated', 'Sign in again.');

    const signInDueAt = renewalDueAt(request.auth.token, user);

    if (!allowInactive && renewalStage(signInDueAt, now) === 'lapsed') {
      throw new HttpsError('permission-denied', 'Sign in again first.');
    }

    const input = schema.safeParse(request.data);

    if (!input.success) {
      throw new HttpsError('invalid-argument', `Check "${input.error.issues[0].path.join('.')}" in the request.`);
    }

    try {
      return await handler({ db, database: firestoreDatabase(db), agency, user, now, signInDueAt, data: input.data });
    } catch (error) {
      if (error instanceof HttpsError) throw error;

      logFailure(error);
      throw new HttpsError('internal', 'The server could not finish.');
    }
  });
