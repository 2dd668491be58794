import { z } from 'zod';

import { signInLabel } from '#domain/team/identity.js';
import { findSignInSettings } from '#functions/agency/agencies.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { awaitsSubject } from '#functions/sign-in/accounts.js';
import { changeMember } from '#functions/team/change-member.js';
import { grantClaims } from '#functions/team/claims.js';
import { newMember } from '#functions/team/members.js';

import { agencyOptions } from './agency-options.js';
import { CommandError, describeOptions, readOptions } from './command-line.js';
import { findAgency, openAuth } from './database.js';
import { memberOption, offerSetUpCode, onlyMember, readFhirUser, teamMember } from './members.js';
import { tokenIssuerOf } from './sign-in-options.js';

const { code, supervisor, 'supervisor-name': name, project } = agencyOptions.shape;

const optionsSchema = z.object({
  code,
  member: memberOption.optional().describe(memberOption.description),
  'supervisor-name': name.optional().describe('the name of someone new, in place of --member'),
  supervisor,
  project,
});

const APPOINTED = { role: 'supervisor', approved: true, active: true, deleted: false };

export const usage = `npm run agency -- appoint OPTIONS
Makes someone a supervisor.

${describeOptions(optionsSchema)}`;

async function namedPerson(unit, { fhirUser, issuer, displayName }) {
  const known = fhirUser ? await unit.find('users', [['fhirUser', '==', fhirUser]]) : [];
  const onThisServer = known.filter((member) => awaitsSubject(member) || member.issuer === issuer);

  return onlyMember(onThisServer, fhirUser) ?? newMember(unit, { fhirUser, displayName, approved: false });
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
    const changes = before.approved ? APPOINTED : { ...APPOINTED, displayName };

    return {
      member: await changeMember(unit, before, changes, { actor, action: 'approve' }),
      setUpCode: signInLabel(before) ? null : offerSetUpCode(unit, before),
    };
  });

  await grantClaims(auth, member);
  console.log(`${member.displayName} is now a supervisor of ${agency.name}.`);
  if (setUpCode) console.log(`A sign-in that Porchlight does not know yet opens the account with ${setUpCode}.`);
}
