import moment from 'moment-timezone';
import { z } from 'zod';

import { name } from '#domain/records/fields.js';
import { newAgencySchema } from '#functions/agency/agencies.js';
import { staffReference } from '#functions/sign-in/identity.js';

import { CommandError } from './command-line.js';
import { projectOption } from './database.js';

const fields = newAgencySchema.shape;

export const agencyOptions = z.object({
  code: fields.code.describe('the code that staff type to sign in: 3 to 32 letters, digits or hyphens'),
  name: fields.name.describe("the agency's name"),
  timezone: fields.timezone.describe('an IANA time zone, such as America/Chicago'),
  'week-start': z
    .string()
    .transform((day) => moment(day.trim(), ['dddd', 'ddd'], true).isoWeekday())
    .pipe(z.int())
    .describe('the first day of the payroll week, such as sunday'),
  'on-call': fields.onCallPhone.unwrap().describe('the phone number that caregivers call for help'),
  'fhir-url': fields.fhirBaseUrl.describe("the https base address of the agency's FHIR server"),
  'client-id': fields.clientId.describe("Porchlight's OAuth client id on that server"),
  supervisor: z.string().trim().describe("the supervisor's fhirUser, such as Practitioner/123"),
  'supervisor-name': name.describe("the supervisor's name"),
  project: projectOption,
});

export function readSupervisor(options, fhirBaseUrl) {
  const fhirUser = staffReference(options.supervisor, fhirBaseUrl);
  const { description } = agencyOptions.shape.supervisor;

  if (!fhirUser) throw new CommandError(`--supervisor cannot be "${options.supervisor}". Give ${description}.`);

  return { fhirUser, displayName: options['supervisor-name'] };
}
