import isEqual from 'lodash/isEqual.js';
import { z } from 'zod';

import { APP_REDIRECT } from '#domain/agency/redirects.js';
import { nextUpdatedAt } from '#domain/records/revisions.js';
import { findSignInSettings } from '#functions/agency/agencies.js';
import { audit } from '#functions/records/audit.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { signInSettingsRef } from '#functions/sign-in/settings.js';

import { agencyOptions } from './agency-options.js';
import { CommandError, describeOptions, readOptions } from './command-line.js';
import { findAgency } from './database.js';
import { moveAccounts } from './move-accounts.js';
import { readSignInSettings, signInOptions, tokenIssuerOf } from './sign-in-options.js';

const clientId = signInOptions.shape['client-id'];

const optionsSchema = z.object({
  code: agencyOptions.shape.code,
  ...signInOptions.shape,
  'client-id': clientId.optional().describe(clientId.description),
  accounts: z
    .enum(['same', 'new'])
    .optional()
    .describe('same if the server has only moved to this address, or new if it is another server'),
  project: agencyOptions.shape.project,
});

export const usage = `npm run agency -- sign-in OPTIONS
Shows an agency's sign-in settings, and changes those that are given.

${describeOptions(optionsSchema)}`;

const addressOf = ({ fhirBaseUrl, issuer }) => fhirBaseUrl ?? issuer;

// The settings as they are printed and audited, which is without the secret.
const inWords = (settings) =>
  [
    `${settings.issuer ? 'Issuer' : 'FHIR server'}: ${addressOf(settings)}`,
    `Client id: ${settings.clientId}`,
    `Client secret: ${settings.clientSecret ? 'stored' : 'none'}`,
    `Redirect: ${settings.redirect ?? APP_REDIRECT}`,
  ].join('\n');

function requireChoices(options, from, to) {
  if (addressOf(from) !== addressOf(to) && !options.accounts)
    throw new CommandError(`--accounts is missing. Give ${optionsSchema.shape.accounts.description}.`);
  if (options.accounts === 'new' && to.clientSecret && !options['secret-file'])
    throw new CommandError("--secret-file is missing. Give a file with the new server's secret, or none.");
}

export async function run(args) {
  const options = readOptions(args, optionsSchema);
  const { accounts } = options;
  const { db, database, agency, actor } = await findAgency(options.code, options.project);
  const from = await findSignInSettings(db, agency.code);
  const asksChange = Object.keys(signInOptions.shape).some((name) => options[name] !== undefined);
  const to = asksChange ? await readSignInSettings(options, from) : from;

  if (isEqual(from, to) && !accounts) return console.log(inWords(from));
  requireChoices(options, from, to);

  const issuer = accounts && (await tokenIssuerOf(to));

  // The members change first, so that no sign-in on the new server finds them as they were.
  await inUnit(database, { agency, now: Date.now() }, async (unit) => {
    const members = accounts ? await unit.find('users', [['agencyId', '==', agency.id]]) : [];
    const hasNewSecret = Boolean(to.clientSecret) && to.clientSecret !== from.clientSecret;

    for (const member of moveAccounts(members, { accounts, from, to, issuer }))
      unit.put('users', { ...member, updatedAt: nextUpdatedAt(member, unit.now) });

    audit(unit, {
      actor,
      action: 'edit',
      entity: 'agency',
      recordId: agency.id,
      reason:
        [hasNewSecret && 'New client secret', accounts && `Accounts: ${accounts}`].filter(Boolean).join('. ') || null,
      before: { signIn: inWords(from) },
      after: { signIn: inWords(to) },
    });
  });

  await signInSettingsRef(db, agency.code).set(to);
  console.log(`${inWords(to)}\nSaved. Phones that are signed in stay so.`);
  if (accounts === 'new')
    console.log('Each person will sign in as a newcomer, for a supervisor to link to her account.');
}
