import { createHash, randomBytes, randomInt } from 'node:crypto';

import { DAY, HOUR } from '../../../domain/calendar/days.js';
import { SET_UP_CHARACTERS, SET_UP_LENGTH } from '../../../domain/team/identity.js';

// An agency's `signInCodes` has the hashes of these codes, at most one of each kind for a member. No phone can read it.

export const SET_UP_DAYS = 7;

/** Shows that its holder has just signed in as a member who waits for approval. */
export const TICKET = { kind: 'ticket', lifeMs: HOUR, make: () => randomBytes(32).toString('base64url') };

/** Gives an account to the signed-in newcomer who types it. Only the operator makes one. */
export const SET_UP_CODE = {
  kind: 'setUp',
  lifeMs: SET_UP_DAYS * DAY,
  make: () =>
    Array.from({ length: SET_UP_LENGTH }, () => SET_UP_CHARACTERS[randomInt(SET_UP_CHARACTERS.length)]).join(''),
};

const hashOf = (code) => createHash('sha256').update(code).digest('hex');

/** Makes a code for a member, which replaces her last one of that kind. */
export function issueCode(unit, { kind, lifeMs, make }, userId) {
  const code = make();

  unit.put('signInCodes', { id: `${kind}_${userId}`, kind, userId, hash: hashOf(code), validUntil: unit.now + lifeMs });

  return code;
}

const findValid = async (unit, where) =>
  (await unit.find('signInCodes', where)).find(({ validUntil }) => validUntil > unit.now);

export const hasValidCode = async (unit, { kind }) => Boolean(await findValid(unit, [['kind', '==', kind]]));

/** Uses up a code and gives its member, or null if the code is wrong, used or too old. */
export async function takeCode(unit, { kind }, code) {
  const stored = await findValid(unit, [['hash', '==', hashOf(code)]]);

  if (stored?.kind !== kind) return null;
  unit.put('signInCodes', { ...stored, validUntil: 0 });

  return unit.get('users', stored.userId);
}
