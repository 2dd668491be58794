import moment from 'moment-timezone';
import { z } from 'zod';

import { name } from '#domain/records/fields.js';
import { newAgencySchema } from '#functions/agency/agencies.js';

import { projectOption } from './database.js';
import { signInOptions } from './sign-in-options.js';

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
  ...signInOptions.shape,
  'supervisor-name': name.describe("the supervisor's name"),
  supervisor: z
    .string()
    .trim()
    .optional()
    .describe('her fhirUser, such as Practitioner/123, or leave it out to get a set-up code'),
  project: projectOption,
});
