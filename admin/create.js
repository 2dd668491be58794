import { createAgency, findSignInSettings } from '#functions/agency/agencies.js';
import { discover } from '#functions/sign-in/discovery.js';
import { addMember } from '#functions/team/members.js';

import { agencyOptions, readSupervisor } from './agency-options.js';
import { CommandError, describeOptions, readOptions } from './command-line.js';
import { openDatabase } from './database.js';

export const usage = `npm run agency -- create OPTIONS
Sets up an agency and its first supervisor.

${describeOptions(agencyOptions)}`;

export async function run(args) {
  const options = readOptions(args, agencyOptions);
  const { code, name, timezone, 'fhir-url': fhirBaseUrl } = options;
  const supervisor = readSupervisor(options, fhirBaseUrl);

  await discover(fhirBaseUrl).catch((error) => {
    throw new CommandError(`--fhir-url: ${error.message}`);
  });

  const db = await openDatabase(options.project);

  if (await findSignInSettings(db, code)) throw new CommandError(`--code ${code} already belongs to an agency.`);

  const agency = await createAgency(db, {
    code,
    name,
    timezone,
    weekStart: options['week-start'],
    onCallPhone: options['on-call'],
    fhirBaseUrl,
    clientId: options['client-id'],
  });

  await addMember(db, { agencyId: agency.id, ...supervisor, role: 'supervisor' });
  console.log(`Created ${name} (id ${agency.id}). ${supervisor.displayName} can now sign in with the code ${code}.`);
}
