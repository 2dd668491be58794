import { z } from 'zod';

import { isSupervisor } from '../records/access.js';
import { membershipOf } from './team.js';

/**
 * The fields of a member that come from the agency's sign-in server. `issuer` and `sub`, her subject there, say who
 * she is. `fhirUser` and `email`, which is kept only if the server has verified it, are for people to read.
 */
export const NO_IDENTITY = { issuer: null, sub: null, fhirUser: null, email: null };

export const identityOf = ({ issuer = null, sub = null, fhirUser = null, email = null }) => ({
  issuer,
  sub,
  fhirUser,
  email,
});

/** What screens and the audit trail call a sign-in. Null for an account without one, as before a set-up code is used. */
export const signInLabel = ({ email, fhirUser, sub }) => email ?? fhirUser ?? sub ?? null;

/** Whether a member is listed under her sign-in's label for want of a name. Format 1 used her whole `fhirUser` claim. */
export const hasNoName = (member) =>
  member.displayName === signInLabel(member) ||
  (Boolean(member.fhirUser) && member.displayName.endsWith(member.fhirUser));

/** The id by which reports know a worker. It is stored as `workerId` when her sign-in changes, so that payroll's never does. */
export const workerIdOf = ({ workerId, fhirUser, id }) => workerId ?? fhirUser ?? id;

/**
 * Whether a supervisor may change which sign-in opens an account. She may not for another supervisor's, nor for that of a
 * former one, whom she could have demoted just for this.
 */
export const mayLink = (actor, member) =>
  member.approved && (member.id === actor.id || !(isSupervisor(member) || member.formerSupervisor));

/** Whether a member's sign-in may be linked to another account: a newcomer's, or that of a deactivated second account. */
export const mayLinkFrom = (actor, member) =>
  membershipOf(member) === 'waiting' ||
  (membershipOf(member) === 'deactivated' && Boolean(member.sub) && mayLink(actor, member));

/** The characters of a set-up code: no vowels, and none that look alike. */
export const SET_UP_CHARACTERS = '23456789BCDFGHJKMNPQRTVWXY';
export const SET_UP_LENGTH = 12;

export const setUpCodeSchema = z
  .string()
  .transform((typed) => typed.replace(/[^a-z0-9]/gi, '').toUpperCase())
  .pipe(z.string().length(SET_UP_LENGTH));
