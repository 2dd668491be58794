import { changeSettings } from '#functions/agency/change-settings.js';
import { inUnit } from '#functions/records/unit-of-work.js';

import { agencyOptions } from './agency-options.js';
import { describeOptions, readOptions } from './command-line.js';
import { findAgency } from './database.js';

const optionsSchema = agencyOptions.pick({ code: true, 'on-call': true, project: true });

export const usage = `npm run agency -- on-call OPTIONS
Changes the number that an agency's caregivers call for help.

${describeOptions(optionsSchema)}`;

export async function run(args) {
  const { code, project, 'on-call': onCallPhone } = readOptions(args, optionsSchema);
  const { database, agency, actor } = await findAgency(code, project);

  await inUnit(database, { agency, now: Date.now() }, (unit) =>
    changeSettings(unit, { changes: { onCallPhone }, actor }),
  );
  console.log(`Phones at ${agency.name} will call ${onCallPhone} from their next sync.`);
}
