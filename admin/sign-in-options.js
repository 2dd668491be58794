import { readFileSync } from 'node:fs';
import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

import { APP_REDIRECT, APP_REDIRECT_WITH_HOST } from '#domain/agency/redirects.js';
import { discover, withOpenIdDetails } from '#functions/sign-in/discovery.js';
import { signInSettingsSchema } from '#functions/sign-in/settings.js';

import { CommandError } from './command-line.js';

const fields = signInSettingsSchema.shape;

export const signInOptions = z.object({
  'fhir-url': fields.fhirBaseUrl.describe("the https base address of the agency's FHIR server"),
  issuer: fields.issuer.describe("the https address of the agency's OpenID Connect issuer, in place of --fhir-url"),
  'client-id': fields.clientId.describe("Porchlight's OAuth client id on that server"),
  'secret-file': z.string().optional().describe('a file that holds the client secret, or none'),
  redirect: fields.redirect.describe(
    `the registered redirect: ${APP_REDIRECT} (the default), ${APP_REDIRECT_WITH_HOST} or the address of relaySignIn`,
  ),
});

// The secret comes from a file, to keep it out of the shell's history. No message repeats the option, which could be the secret
// itself, given by mistake.
function readSecret(path) {
  let secret;

  if (path === 'none') return null;

  try {
    secret = readFileSync(path, 'utf8').trim();
  } catch {
    throw new CommandError('--secret-file cannot be read. Give the path of a file that holds the secret.');
  }

  if (!/^[!-~]+$/.test(secret) || secret.startsWith('{"'))
    throw new CommandError('--secret-file must hold the secret alone, as plain UTF-8 text.');

  return secret;
}

const reach = (settings) =>
  discover(settings).catch((error) => {
    throw new CommandError(`--${settings.issuer ? 'issuer' : 'fhir-url'}: ${error.message}`);
  });

/** The issuer that is in the tokens of the server that the settings name. */
export async function tokenIssuerOf(settings) {
  const server = await reach(settings);

  return (settings.fhirBaseUrl ? await withOpenIdDetails(server) : server).issuer;
}

/** The sign-in settings that the options make of the `current` ones, once the server that they name has answered. */
export async function readSignInSettings(options, current = {}) {
  const { 'fhir-url': fhirBaseUrl, issuer, 'secret-file': secretFile } = options;
  const { 'client-id': clientId = current.clientId, redirect = current.redirect } = options;
  // A secret belongs to its client, so a new client id does not inherit it.
  const keptSecret = clientId === current.clientId && current.clientSecret;
  const settings = pickBy({
    ...current,
    ...((fhirBaseUrl || issuer) && { fhirBaseUrl, issuer }),
    clientId,
    clientSecret: secretFile === undefined ? keptSecret : readSecret(secretFile),
    redirect,
  });

  if (Boolean(settings.fhirBaseUrl) === Boolean(settings.issuer))
    throw new CommandError('Give either --fhir-url or --issuer.');

  await reach(settings);

  return settings;
}
