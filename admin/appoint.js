import { findSignInSettings } from '#functions/agency/agencies.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { changeMember } from '#functions/team/change-member.js';
import { grantClaims } from '#functions/team/claims.js';
import { addMember } from '#functions/team/members.js';

import { agencyOptions, readSupervisor } from './agency-options.js';
import { describeOptions, readOptions } from './command-line.js';
import { findAgency, openAuth } from './database.js';

const optionsSchema = agencyOptions.pick({ code: true, supervisor: true, 'supervisor-name': true, project: true });
const APPOINTED = { role: 'supervisor', approved: true, active: true, deleted: false };

export const usage = `npm run agency -- appoint OPTIONS
Makes someone a supervisor, for an agency whose own supervisors cannot sign in.

${describeOptions(optionsSchema)}`;

export async function run(args) {
  const options = readOptions(args, optionsSchema);
  const { db, database, agency, actor } = await findAgency(options.code, options.project);
  const auth = openAuth();
  const person = readSupervisor(options, (await findSignInSettings(db, agency.code)).fhirBaseUrl);
  const { id } = await addMember(db, { agencyId: agency.id, ...person, approved: false });

  const member = await inUnit(database, { agency, now: Date.now() }, async (unit) =>
    changeMember(unit, await unit.get('users', id), APPOINTED, { actor, action: 'approve' }),
  );

  await grantClaims(auth, member);
  console.log(`${member.displayName} is now a supervisor of ${agency.name}.`);
}
