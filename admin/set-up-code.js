import { z } from 'zod';

import { inUnit } from '#functions/records/unit-of-work.js';

import { agencyOptions } from './agency-options.js';
import { CommandError, describeOptions, readOptions } from './command-line.js';
import { findAgency } from './database.js';
import { memberOption, offerSetUpCode, teamMember } from './members.js';

const { code, project } = agencyOptions.shape;
const optionsSchema = z.object({ code, member: memberOption, project });

export const usage = `npm run agency -- set-up-code OPTIONS
Prints a code that moves someone's account to a new sign-in. Her role stays as it is.

${describeOptions(optionsSchema)}`;

export async function run(args) {
  const options = readOptions(args, optionsSchema);
  const { database, agency } = await findAgency(options.code, options.project);

  const words = await inUnit(database, { agency, now: Date.now() }, async (unit) => {
    const member = await teamMember(unit, options.member);

    if (!member.active) throw new CommandError(`${member.displayName} is deactivated, and must be reactivated first.`);

    return `${member.displayName}, a ${member.role}, can sign in, then enter ${offerSetUpCode(unit, member)}.`;
  });

  console.log(words);
}
