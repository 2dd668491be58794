import { upgradeAgency } from '#functions/upgrade/upgrade-agency.js';

import { agencyOptions } from './agency-options.js';
import { describeOptions, readOptions } from './command-line.js';
import { findAgency } from './database.js';

const optionsSchema = agencyOptions.pick({ code: true, project: true });

export const usage = `npm run agency -- upgrade OPTIONS
Brings what an earlier release stored for an agency up to date. It is safe to run again, and while staff are working.

${describeOptions(optionsSchema)}`;

export async function run(args) {
  const { code, project } = readOptions(args, optionsSchema);
  const { database, agency } = await findAgency(code, project);

  await upgradeAgency({ database, agency, onStep: (title, checked) => console.log(`${title}: ${checked} checked`) });
  console.log(`${agency.name} is up to date.`);
}
