import { staffReference } from '#functions/sign-in/identity.js';
import { issueCode, SET_UP_CODE, SET_UP_DAYS } from '#functions/sign-in/one-time-codes.js';

import { agencyOptions } from './agency-options.js';
import { CommandError } from './command-line.js';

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

/** Makes a set-up code for a supervisor's account, and gives the words that tell the operator of it. */
export function offerSetUpCode(unit, supervisor) {
  const groups = issueCode(unit, SET_UP_CODE, supervisor.id).match(/.{4}/g);

  return `the set-up code ${groups.join('-')}. It works once, within ${SET_UP_DAYS} days`;
}
