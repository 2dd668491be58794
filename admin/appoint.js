import { z } from 'zod';

import { workerIdOf } from '#domain/team/identity.js';
import { foldName } from '#domain/typing/fold-text.js';
import { findSignInSettings } from '#functions/agency/agencies.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { awaitsSubject } from '#functions/sign-in/accounts.js';
import { changeMember } from '#functions/team/change-member.js';
import { grantClaims } from '#functions/team/claims.js';
import { newMember } from '#functions/team/members.js';

import { agencyOptions } from './agency-options.js';
import { CommandError, describeOptions, readOptions } from './command-line.js';
import { findAgency, openAuth } from './database.js';
import { tokenIssuerOf } from './sign-in-options.js';
import { offerSetUpCode, readFhirUser } from './supervisors.js';

const { code, supervisor, 'supervisor-name': name, project } = agencyOptions.shape;

const optionsSchema = z.object({
  code,
  member: z.string().trim().optional().describe('the name, e-mail address or Worker ID of someone on the team'),
  'supervisor-name': name.optional().describe('the name of someone new, in place of --member'),
  supervisor,
  project,
});

const APPOINTED = { role: 'supervisor', approved: true, active: true, deleted: false };

export const usage = `npm run agency -- appoint OPTIONS
Makes someone a supervisor, or lets a supervisor whose sign-in has changed back into her account.

${describeOptions(optionsSchema)}`;

// Someone who waits for approval may have typed any name, so only approved members are searched.
async function teamMember(unit, typed) {
  const isNamed = (member) =>
    [member.displayName, member.email, workerIdOf(member)].some((text) => text && foldName(text) === foldName(typed));
  const found = (await unit.find('users', [['approved', '==', true]])).filter(isNamed);

  if (found.length === 0) throw new CommandError(`Nobody on the team is "${typed}".`);
  if (found.length > 1)
    throw new CommandError(`Several people are "${typed}". Give one Worker ID: ${found.map(workerIdOf).join(', ')}.`);

  return found[0];
}

async function namedPerson(unit, { fhirUser, issuer, displayName }) {
  const known = fhirUser ? await unit.find('users', [['fhirUser', '==', fhirUser]]) : [];

  return (
    known.find((member) => awaitsSubject(member) || member.issuer === issuer) ??
    newMember(unit, { fhirUser, displayName, approved: false })
  );
}

export async function run(args) {
  const options = readOptions(args, optionsSchema);
  const { member: typed, 'supervisor-name': displayName } = options;

  if (typed ? displayName || options.supervisor : !displayName)
    throw new CommandError('Give either --member or --supervisor-name.');

  const { db, database, agency, actor } = await findAgency(options.code, options.project);
  const auth = openAuth();
  const settings = await findSignInSettings(db, agency.code);
  const fhirUser = readFhirUser(options, settings);
  const issuer = fhirUser && (await tokenIssuerOf(settings));

  const { member, setUpCode } = await inUnit(database, { agency, now: Date.now() }, async (unit) => {
    const before = await (typed ? teamMember(unit, typed) : namedPerson(unit, { fhirUser, issuer, displayName }));

    return {
      member: await changeMember(unit, before, APPOINTED, { actor, action: 'approve' }),
      setUpCode: fhirUser ? null : offerSetUpCode(unit, before),
    };
  });

  await grantClaims(auth, member);
  console.log(`${member.displayName} is now a supervisor of ${agency.name}.`);
  if (setUpCode) console.log(`A sign-in that Porchlight does not know yet opens the account with ${setUpCode}.`);
}
