import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { CLIENT_SECRET, signInSettingsFor } from '#dev/oauth/traits.js';
import { findSignInSettings } from '#functions/agency/agencies.js';
import { newAgency } from '#tests/support/agency.js';
import { startFaultyServer } from '#tests/support/faulty-server.js';
import { command } from '#tests/support/operator.js';
import { addresses, db } from '#tests/support/servers.js';
import { signIn } from '#tests/support/sign-in.js';

const change = ({ code }, options) => command('sign-in', { code, ...options });
const { fhirBaseUrl: otherServer } = signInSettingsFor(addresses, ['es384']);

function fileWith(text) {
  const folder = mkdtempSync(join(tmpdir(), 'porchlight-'));

  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'secret.txt'), text);

  return join(folder, 'secret.txt');
}

// Whether each member's login opens her own account.
const getIn = (...members) => Promise.all(members.map(async ({ id, login }) => (await signIn(login)).user?.id === id));

test('corrects a client and its secret, which is neither printed nor audited', async () => {
  const agency = await newAgency({ traits: ['no-fhir-user', 'secret'], clientId: 'typo', clientSecret: 'expired' });
  const saved = await change(agency, {
    'client-id': 'porchlight',
    'secret-file': fileWith(`\uFEFF${CLIENT_SECRET}\r\n`),
  });
  const [shown, mistaken] = [await change(agency), await change(agency, { 'secret-file': CLIENT_SECRET })];
  const audit = await agency.all('audit');

  expect(await getIn(agency.supervisor)).toEqual([true]);
  expect(shown.stdout).toContain('Client id: porchlight\nClient secret: stored\nRedirect: app.porchlight.care:/oauth');
  expect(mistaken.stderr).toContain('--secret-file cannot be read.');
  expect(audit).toMatchObject([{ userId: 'operator', before: { signIn: expect.stringContaining('Client id: typo') } }]);
  expect(JSON.stringify([saved.stdout, shown.stdout, mistaken.stderr, audit])).not.toContain(CLIENT_SECRET);
});

test('changes nothing when the settings are unclear or wrong, and says why', async () => {
  const agency = await newAgency({ traits: ['secret'] });
  const before = await findSignInSettings(db, agency.code);
  const { origin } = await startFaultyServer(() => fetch(`${addresses.issuer}/.well-known/openid-configuration`));

  for (const [options, problem] of [
    [{ 'fhir-url': otherServer }, '--accounts is missing.'],
    [{ 'fhir-url': otherServer, accounts: 'new' }, '--secret-file is missing.'],
    [{ 'fhir-url': otherServer, issuer: addresses.issuer }, 'Give either --fhir-url or --issuer.'],
    [{ issuer: origin, accounts: 'same' }, `${origin} says that its issuer is ${addresses.issuer}.`],
    [{ 'secret-file': fileWith('{"web":{"client_secret":"s"}}') }, 'must hold the secret alone'],
    [{ redirect: 'other.app:/oauth' }, '--redirect cannot be'],
  ])
    expect((await change(agency, options)).stderr).toContain(problem);

  expect(await findSignInSettings(db, agency.code)).toEqual(before);
});

test('everyone keeps her account when the server only moves', async () => {
  const agency = await newAgency();
  const knownByFhirUser = await agency.addMember({ issuer: null, sub: null });

  await change(agency, { 'fhir-url': otherServer, accounts: 'same' });
  expect(await getIn(agency.supervisor, knownByFhirUser)).toEqual([true, true]);
});

test("another server's people get no account by having the same ids, and going back restores the old ones", async () => {
  const agency = await newAgency();
  const knownByFhirUser = await agency.addMember({ issuer: null, sub: null });

  await change(agency, { 'fhir-url': otherServer, accounts: 'new' });
  expect(await getIn(agency.supervisor, knownByFhirUser)).toEqual([false, false]);
  await change(agency, { 'fhir-url': addresses.fhirBaseUrl, accounts: 'new' });
  expect(await getIn(agency.supervisor, knownByFhirUser)).toEqual([true, true]);
});
