import { createAgency, findSignInSettings } from '#functions/agency/agencies.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { newMember } from '#functions/team/members.js';

import { agencyOptions } from './agency-options.js';
import { CommandError, describeOptions, readOptions } from './command-line.js';
import { openDatabase } from './database.js';
import { offerSetUpCode, readFhirUser } from './members.js';
import { readSignInSettings } from './sign-in-options.js';

export const usage = `npm run agency -- create OPTIONS
Sets up an agency and its first supervisor.

${describeOptions(agencyOptions)}`;

export async function run(args) {
  const options = readOptions(args, agencyOptions);
  const { code, name, timezone, 'supervisor-name': displayName } = options;
  const signIn = await readSignInSettings(options);
  const fhirUser = readFhirUser(options, signIn);
  const db = await openDatabase(options.project);

  if (await findSignInSettings(db, code)) throw new CommandError(`--code ${code} already belongs to an agency.`);

  const agency = await createAgency(db, {
    code,
    name,
    timezone,
    weekStart: options['week-start'],
    onCallPhone: options['on-call'],
    ...signIn,
  });

  const andSetUpCode = await inUnit(firestoreDatabase(db), { agency, now: Date.now() }, async (unit) => {
    const supervisor = await newMember(unit, { fhirUser, displayName, role: 'supervisor' });

    return fhirUser ? '' : `, then enter ${offerSetUpCode(unit, supervisor)}`;
  });

  console.log(
    `Created ${name} (id ${agency.id}). ${displayName} can now sign in with the code ${code}${andSetUpCode}.`,
  );
}
