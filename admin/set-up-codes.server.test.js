import { expect, onTestFinished, test } from 'vitest';

import { addLogin } from '#dev/oauth/logins.js';
import { signInSettingsFor } from '#dev/oauth/traits.js';
import { randomId } from '#functions/records/stored.js';
import { connectAs, newAgency } from '#tests/support/agency.js';
import { command, setUpCodeIn } from '#tests/support/operator.js';
import { addresses } from '#tests/support/servers.js';
import { call, logIn, newcomerTo, post, signIn } from '#tests/support/sign-in.js';

const traits = ['no-fhir-user'];

const enter = ({ login, questions }, setUpCode) =>
  call('finishSignIn', { agencyCode: login.agencyCode, ticket: questions.ticket, setUpCode });

test('the first supervisor gets in with her set-up code, however she types it', async () => {
  const code = randomId();
  const created = await command('create', {
    code,
    name: 'Río Verde Care',
    timezone: 'America/Denver',
    'week-start': 'Mon',
    'on-call': '(303) 555-0142',
    issuer: `${signInSettingsFor(addresses, traits).issuer}/.well-known/openid-configuration`,
    'client-id': 'porchlight',
    'supervisor-name': 'Dana Whitfield',
  });
  const login = { agencyCode: code, ...(await addLogin(addresses, { username: code, name: 'D. Whitfield' })) };
  const { questions } = (await post('exchangeFhirCode', await logIn(login))).error.details;

  expect(questions).toMatchObject({ asksName: false, asksSetUpCode: true });
  expect(await enter({ login, questions }, 'BBBB-BBBB-BBBB')).toBe('wrong-set-up-code');

  const { user } = await enter({ login, questions }, ` ${setUpCodeIn(created).toLowerCase().replaceAll('-', ' ')}`);

  expect(user).toMatchObject({ displayName: 'Dana Whitfield', role: 'supervisor', sub: code, link: null });
  expect((await signIn(login)).user.id).toBe(user.id);
});

test('a set-up code gives a supervisor her old account, once, with an audit entry', async () => {
  const agency = await newAgency({ traits });
  const setUpCode = setUpCodeIn(await command('set-up-code', { code: agency.code, member: 'dana  whitfield' }));
  const [dana, other] = [await newcomerTo(agency, { name: 'Dana W' }), await newcomerTo(agency, { name: 'Sam Lee' })];

  expect(JSON.stringify(await agency.all('signInCodes'))).not.toContain(setUpCode.replaceAll('-', ''));
  expect((await enter(dana, setUpCode)).user.id).toBe(agency.supervisor.id);
  expect(await enter(other, setUpCode)).toBe('wrong-set-up-code');
  expect((await newcomerTo(agency, { name: 'Ana Ruiz' })).questions).toBeNull();
  expect(await agency.all('audit')).toMatchObject([{ action: 'setUp', after: { sub: dana.sub } }]);
});

test('a set-up code stops the phones of whoever had the account, and cannot be undone in the app', async () => {
  const agency = await newAgency({ traits });
  const read = (backend) => backend.documents.find(agency.id, { collection: 'users' });
  const phone = await connectAs(agency.supervisor);

  onTestFinished(phone.close);

  const setUpCode = setUpCodeIn(await command('set-up-code', { code: agency.code, member: 'Dana Whitfield' }));
  const { user, token } = await enter(await newcomerTo(agency, { name: 'Dana W' }), setUpCode);

  expect(user.link).toBeNull();
  await expect(read(phone)).rejects.toMatchObject({ code: 'denied' });
  await phone.auth.signIn(token);
  expect(await read(phone)).toHaveLength(2);
});

test('a set-up code gives a former supervisor her account as a caregiver, unless she is deactivated', async () => {
  const agency = await newAgency({ traits });
  const { id } = await agency.addMember({ formerSupervisor: true });
  const update = (action) => agency.callAs(agency.supervisor, 'updateMember', { id, action });
  const issue = () => command('set-up-code', { code: agency.code, member: id });
  const setUpCode = setUpCodeIn(await issue());
  const maria = await newcomerTo(agency, { name: 'Maria Reyes' });

  await update('deactivate');
  expect(await enter(maria, setUpCode)).toBe('wrong-set-up-code');
  expect((await issue()).stderr).toContain('Maria Delgado is deactivated');
  await update('reactivate');
  expect((await enter(maria, setUpCode)).user).toMatchObject({ id, role: 'caregiver' });
});

test('appoint makes no set-up code for someone who has a sign-in', async () => {
  const agency = await newAgency({ traits });
  const maria = await agency.addMember();

  await command('appoint', { code: agency.code, member: 'Maria Delgado' });
  expect((await signIn(maria.login)).user.role).toBe('supervisor');
  expect(await agency.all('signInCodes')).toEqual([]);
});

test('a set-up code is of no use once replaced, too old, or without a sign-in', async () => {
  const agency = await newAgency({ traits });
  const first = setUpCodeIn(await command('appoint', { code: agency.code, 'supervisor-name': 'Omar Haddad' }));
  const second = setUpCodeIn(await command('set-up-code', { code: agency.code, member: 'Omar Haddad' }));
  const omar = await newcomerTo(agency, { name: 'Omar Haddad' });
  const stored = (await agency.all('signInCodes')).find(({ kind }) => kind === 'setUp');

  expect(await enter(omar, first)).toBe('wrong-set-up-code');
  expect(await enter({ ...omar, questions: { ticket: second.replaceAll('-', '') } }, second)).toBe('ticket-expired');
  await agency.put('signInCodes', { ...stored, validUntil: Date.now() });
  expect(await enter(omar, second)).toBe('wrong-set-up-code');
});

test('appoint takes nobody whose name is shared, or who only waits for approval', async () => {
  const agency = await newAgency({ traits });
  const appoint = async (member) => (await command('appoint', { code: agency.code, member })).stderr;

  await agency.addMember();
  await agency.addMember({ name: 'Sam Lee', approved: false });
  expect(await appoint((await agency.addMember()).displayName)).toContain('Several people are "Maria Delgado".');
  expect(await appoint('Sam Lee')).toBe('Nobody on the team is "Sam Lee".\n');
});
