import isMatch from 'lodash/isMatch.js';

import { nextUpdatedAt } from '../../../domain/records/revisions.js';
import { hasNoName, identityOf, signInLabel, workerIdOf } from '../../../domain/team/identity.js';
import { newMember } from '../team/members.js';

/**
 * Whether a member is known only by her `fhirUser`: she was stored in format 1, or the operator named her, and she has not
 * signed in since. Once her agency has left that FHIR server she has its address as `issuer`, because the same `fhirUser` is
 * someone else on the next one.
 */
export const awaitsSubject = ({ fhirUser, issuer, sub }) => Boolean(fhirUser) && !issuer && !sub;

async function findMember(unit, { issuer, sub, fhirUser }) {
  const known = (await unit.find('users', [['sub', '==', sub]])).find((member) => member.issuer === issuer);

  if (known || !fhirUser) return known;

  return (await unit.find('users', [['fhirUser', '==', fhirUser]])).find(awaitsSubject);
}

/**
 * The member whom a person signs in as. A stranger becomes one who waits for approval, and a declined person waits again.
 *
 * @param {import('../records/unit-of-work.js').Unit} unit
 * @param {import('./identity.js').Person} person
 */
export async function memberFor(unit, person) {
  const member = await findMember(unit, person);
  const displayName = person.name ?? signInLabel(person);

  if (!member) return newMember(unit, { ...identityOf(person), displayName, approved: false });

  const changes = {
    ...identityOf(person),
    ...(hasNoName(member) && { displayName }),
    ...(member.fhirUser !== person.fhirUser && { workerId: workerIdOf(member) }),
    deleted: false,
  };

  if (isMatch(member, changes)) return member;

  return unit.put('users', { ...member, ...changes, updatedAt: nextUpdatedAt(member, unit.now) });
}
