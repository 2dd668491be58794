import moment from 'moment-timezone';
import { z } from 'zod';

import { createAgency, findSignInSettings, newAgencySchema } from '#functions/accounts/agencies.js';
import { addMember } from '#functions/accounts/members.js';
import { discover } from '#functions/sign-in/discovery.js';

import { CommandError, describeOptions, readOptions } from './command-line.js';
import { openDatabase, projectOption } from './database.js';
import { readSupervisor, supervisorOptions } from './supervisor.js';

const fields = newAgencySchema.shape;

const optionsSchema = z.object({
  code: fields.code.describe('the code that staff type to sign in: 3 to 32 letters, digits or hyphens'),
  name: fields.name.describe("the agency's name"),
  timezone: fields.timezone.describe('an IANA time zone, such as America/Chicago'),
  'week-start': z
    .string()
    .transform((day) => moment(day.trim(), ['dddd', 'ddd'], true).isoWeekday())
    .pipe(z.int())
    .describe('the first day of the payroll week, such as sunday'),
  'on-call': fields.onCallPhone.describe('the phone number that caregivers call for help (optional)'),
  'fhir-url': fields.fhirBaseUrl.describe("the https base address of the agency's FHIR server"),
  'client-id': fields.clientId.describe("Porchlight's OAuth client id on that server"),
  ...supervisorOptions,
  project: projectOption,
});

export const usage = `npm run agency -- create OPTIONS
Sets up an agency and its first supervisor.

${describeOptions(optionsSchema)}`;

export async function run(args) {
  const options = readOptions(args, optionsSchema);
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
