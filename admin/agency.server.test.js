import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';

import { findSignInSettings } from '#functions/agency/agencies.js';
import { newAgency } from '#tests/support/agency.js';
import { startFaultyServer } from '#tests/support/faulty-server.js';
import { command } from '#tests/support/operator.js';
import { addresses, auth, db } from '#tests/support/servers.js';

const newCode = () => randomBytes(5).toString('hex').toUpperCase();

function create(changes) {
  const options = {
    code: newCode(),
    name: 'Río Verde Care',
    timezone: 'america/denver',
    'week-start': 'Mon',
    'on-call': '(303) 555-0142',
    'fhir-url': `${addresses.fhirBaseUrl}/`,
    'client-id': 'porchlight',
    supervisor: `${addresses.fhirBaseUrl}/Practitioner/12`,
    'supervisor-name': 'Dana Whitfield',
    ...changes,
  };

  return command('create', options);
}

test('creates an agency and its first supervisor, once', async () => {
  const code = newCode();

  expect((await create({ code: code.toLowerCase() })).stdout).toContain(`can now sign in with the code ${code}.`);

  const { agencyId, ...signIn } = await findSignInSettings(db, code);
  const agency = db.doc(`agencies/${agencyId}`);

  expect(signIn).toEqual({ fhirBaseUrl: addresses.fhirBaseUrl, clientId: 'porchlight' });
  expect((await agency.get()).data()).toMatchObject({
    name: 'Río Verde Care',
    timezone: 'America/Denver',
    weekStart: 1,
    onCallPhone: '(303) 555-0142',
  });
  expect((await agency.collection('users').get()).docs.map((user) => user.data())).toMatchObject([
    { fhirUser: 'Practitioner/12', role: 'supervisor', active: true, approved: true },
  ]);
  expect(await create({ code })).toMatchObject({ code: 1, stderr: `--code ${code} already belongs to an agency.\n` });
});

test('names every option that is wrong', async () => {
  const { code, stderr } = await create({ name: null, timezone: 'Mountain', 'on-call': 'ask Dana' });

  expect(code).toBe(1);
  expect(stderr).toMatch(/--name is missing.*\n--timezone cannot be "Mountain".*\n--on-call cannot be "ask Dana"/);
  expect((await create({ supervisor: 'Patient/9' })).stderr).toContain('--supervisor cannot be "Patient/9"');
});

test('names what is wrong with the discovery document, and creates nothing', async () => {
  const code = newCode();
  const { origin } = await startFaultyServer(() =>
    Response.json({
      issuer: origin,
      authorization_endpoint: origin,
      token_endpoint: '/token',
      code_challenge_methods_supported: ['plain'],
    }),
  );

  expect((await create({ code, 'fhir-url': origin, supervisor: 'Practitioner/1' })).stderr).toContain(
    'jwks_uri is missing; token_endpoint must be an https address; code_challenge_methods_supported must include S256.',
  );
  expect(await findSignInSettings(db, code)).toBeNull();
});

test('appoints a supervisor, with an audit entry', async () => {
  const agency = await newAgency();
  const { id, fhirUser } = await agency.addMember({ approved: false, displayName: 'Practitioner/e4e6' });
  const ran = await command('appoint', { code: agency.code, supervisor: fhirUser, 'supervisor-name': 'Maria Delgado' });

  expect(ran.code, ran.stderr).toBeUndefined();
  expect(await agency.get('users', id)).toMatchObject({
    displayName: 'Maria Delgado',
    role: 'supervisor',
    active: true,
    approved: true,
  });
  expect((await auth.getUser(id)).customClaims.role).toBe('supervisor');
  expect(await agency.all('audit')).toContainEqual(expect.objectContaining({ userId: 'operator', subjectId: id }));
});

test('appoints neither of two people who have one fhirUser', async () => {
  const agency = await newAgency();
  const { id, fhirUser } = await agency.addMember();

  await agency.addMember({ name: 'Sam Lee', fhirUser, approved: false });

  const { stderr } = await command('appoint', { code: agency.code, supervisor: fhirUser, 'supervisor-name': 'Maria' });

  expect(stderr).toContain(`${id}: Maria Delgado, active, ${fhirUser}`);
  expect((await agency.all('users')).filter(({ role }) => role === 'supervisor')).toHaveLength(1);
});
