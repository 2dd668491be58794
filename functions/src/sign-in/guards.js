import { createHash } from 'node:crypto';
import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { DAY, MINUTE } from '../../../domain/calendar/days.js';
import { signInFailed, tooManyCalls } from './errors.js';

// Two calls make a sign-in, so 300 people behind one office router can sign in within the same minute.
export const CALLS_PER_MINUTE = 600;

const fingerprint = (...parts) => createHash('sha256').update(parts.join('\n')).digest('hex');
const expiry = (now) => Timestamp.fromMillis(now + DAY);

/**
 * The caller's IP address, which Google's front end appends to the header. Earlier entries could be forged by the
 * caller.
 */
export const callerAddress = ({ headers, ip }) => headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip;

export const counterFor = (db, address, now) => db.doc(`signInCalls/${fingerprint(address, Math.floor(now / MINUTE))}`);

/**
 * Limits the rate of sign-in calls. Calls are counted by IP address and never by agency, so that a stranger who knows
 * an agency's code cannot lock its staff out.
 */
export async function countCall(db, address, now) {
  const counter = counterFor(db, address, now);

  await counter.set({ count: FieldValue.increment(1), expiresAt: expiry(now) }, { merge: true });

  if ((await counter.get()).get('count') > CALLS_PER_MINUTE) throw tooManyCalls();
}

/**
 * Marks an authorization code as used, and fails if it already was. Not every agency's server refuses a code the second
 * time.
 */
export async function spendCode(db, agencyId, code, now) {
  try {
    await db.doc(`spentCodes/${fingerprint(agencyId, code)}`).create({ expiresAt: expiry(now) });
  } catch (error) {
    throw error.code === GrpcStatus.ALREADY_EXISTS ? signInFailed() : error;
  }
}
