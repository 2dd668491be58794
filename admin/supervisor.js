import { z } from 'zod';

import { staffReference } from '#functions/sign-in/identity.js';

import { CommandError } from './command-line.js';

export const supervisorOptions = {
  supervisor: z.string().trim().describe("the supervisor's fhirUser, such as Practitioner/123"),
  'supervisor-name': z.string().trim().min(1).max(120).describe("the supervisor's name"),
};

export function readSupervisor(options, fhirBaseUrl) {
  const fhirUser = staffReference(options.supervisor, fhirBaseUrl);

  if (!fhirUser) {
    throw new CommandError(
      `--supervisor cannot be "${options.supervisor}". Give ${supervisorOptions.supervisor.description}.`,
    );
  }

  return { fhirUser, displayName: options['supervisor-name'] };
}
