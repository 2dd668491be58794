import { z } from 'zod';

import { signInLabel, workerIdOf } from '#domain/team/identity.js';
import { membershipOf } from '#domain/team/team.js';
import { foldName } from '#domain/typing/fold-text.js';
import { staffReference } from '#functions/sign-in/identity.js';
import { issueCode, SET_UP_CODE, SET_UP_DAYS } from '#functions/sign-in/one-time-codes.js';

import { agencyOptions } from './agency-options.js';
import { CommandError } from './command-line.js';

export const memberOption = z.string().trim().describe('the name, e-mail address or Worker ID of someone on the team');

const describe = (member) =>
  `  ${member.id}: ${member.displayName}, ${membershipOf(member)}, ${signInLabel(member) ?? 'no sign-in'}`;

/** The one member whom `typed` means, if any. Where there are several, it lists them and chooses none. */
export function onlyMember(found, typed) {
  if (found.length > 1)
    throw new CommandError([`Several people are "${typed}". Give --member one id:`, ...found.map(describe)].join('\n'));

  return found[0];
}

/** The member whom --member names. Someone who waits for approval may have typed any name, so she is not searched. */
export async function teamMember(unit, typed) {
  const isNamed = (member) =>
    member.id === typed ||
    [member.displayName, member.email, workerIdOf(member)].some((text) => text && foldName(text) === foldName(typed));
  const member = onlyMember((await unit.find('users', [['approved', '==', true]])).filter(isNamed), typed);

  if (!member) throw new CommandError(`Nobody on the team is "${typed}".`);

  return member;
}

/** The `fhirUser` that --supervisor names, or null without that option. */
export function readFhirUser({ supervisor }, { fhirBaseUrl }) {
  if (supervisor === undefined) return null;
  if (!fhirBaseUrl)
    throw new CommandError('--supervisor is only for a FHIR server. Leave it out to get a set-up code.');

  const fhirUser = staffReference(supervisor, fhirBaseUrl);
  const { description } = agencyOptions.shape.supervisor;

  if (!fhirUser) throw new CommandError(`--supervisor cannot be "${supervisor}". Give ${description}.`);

  return fhirUser;
}

/** Makes a set-up code for a member's account, and gives the words that tell the operator of it. */
export function offerSetUpCode(unit, member) {
  const groups = issueCode(unit, SET_UP_CODE, member.id).match(/.{4}/g);

  return `the set-up code ${groups.join('-')}. It works once, within ${SET_UP_DAYS} days`;
}
