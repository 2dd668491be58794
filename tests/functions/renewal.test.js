import { afterAll, beforeAll, expect, test } from 'vitest';

import { DAY, HOUR } from '#domain/calendar/days.js';
import { newRecord } from '#domain/records/new-record.js';
import { entities } from '#domain/records/registry.js';
import { RENEWAL_GRACE, SIGN_IN_LASTS } from '#domain/records/renewal.js';
import { randomId } from '#functions/records/stored.js';
import { signInTokenFor } from '#functions/team/claims.js';
import { connectAs, newAgency } from '#tests/support/agency.js';
import { releasedAgency } from '#tests/support/released-agency.js';
import { auth } from '#tests/support/servers.js';

const LAPSES_AFTER = SIGN_IN_LASTS + RENEWAL_GRACE;

const backends = [];
let agency, client;

const outcome = (request) =>
  request.then(
    () => 'allowed',
    ({ code }) => code,
  );

async function phoneWith(member, makeToken) {
  const backend = await connectAs(member);

  backends.push(backend);
  await backend.auth.signIn(await makeToken());

  return {
    ...backend,
    read: (...path) => outcome(backend.documents.get([member.agencyId, ...path])),
    push: (items = []) => backend.call('pushChanges', { userId: member.id, phoneTime: Date.now(), items }),
  };
}

const signedIn = (member, ago) => phoneWith(member, () => signInTokenFor(auth, member, Date.now() - ago));

beforeAll(async () => {
  agency = await newAgency();
  client = await agency.add('clients');
});

afterAll(() => Promise.all(backends.map(({ close }) => close())));

test.for([
  ['allowed', LAPSES_AFTER - HOUR],
  ['denied', LAPSES_AFTER + 1],
])('every read and a call are %s %i ms after a sign-in', async ([expected, ago]) => {
  const phone = await signedIn(agency.supervisor, ago);
  const lists = [...Object.keys(entities), 'audit'].map((collection) =>
    outcome(phone.documents.find(agency.id, { collection })),
  );

  expect(new Set(await Promise.all([...lists, phone.read(), phone.read('clients', client.id)]))).toEqual(
    new Set([expected]),
  );
  expect(await outcome(phone.call('sweepMissedDoses', {}))).toBe(expected);
  expect(await phone.read('users', agency.supervisor.id)).toBe('allowed');
});

test('neither a new ID token nor a sign-in on her other phone revives a lapsed one', async () => {
  const maria = await agency.addMember();
  const lost = await signedIn(maria, 40 * DAY);
  const other = await signedIn(maria, 0);

  await Promise.all([lost.auth.renew(), other.auth.renew()]);

  expect(await lost.read('clients', client.id)).toBe('denied');
  expect(await other.read('clients', client.id)).toBe('allowed');
});

test('a lapsed phone cannot write a note directly, and pushChanges takes it', async () => {
  const maria = await agency.addMember();
  const phone = await signedIn(maria, 40 * DAY);
  const origin = { id: randomId(), author: maria, at: Date.now(), timezone: agency.timezone };
  const record = newRecord('notes', { clientId: client.id, text: 'Slept well' }, origin);
  const write = ({ documents }, id) =>
    outcome(documents.write(agency.id, [{ collection: 'notes', record: { ...record, id, rev: id } }]));

  expect(await write(await signedIn(maria, 0), randomId())).toBe('allowed');
  expect(await write(phone, record.id)).toBe('denied');

  const reply = await phone.push([{ opId: randomId(), op: 'create', entity: 'notes', record }]);

  expect(reply.answers).toMatchObject([{ status: 'applied', record: { text: 'Slept well' } }]);
  expect(Math.round((reply.serverTime - reply.signInDueAt) / DAY)).toBe(10);
});

test('a phone that signed in under 1.0.0 has 30 days from the upgrade', async () => {
  const released = await releasedAgency(1);
  const { maria } = released.staff;
  const phone = await phoneWith(maria, () => auth.createCustomToken(maria.id));

  expect([await phone.read(), (await phone.push()).signInDueAt]).toEqual(['allowed', null]);

  const startedAt = Date.now();

  await released.upgrade();
  expect(await phone.read()).toBe('allowed');
  expect((await phone.push()).signInDueAt).toBeGreaterThanOrEqual(startedAt + SIGN_IN_LASTS);

  await released.asOf(Date.now(), async (unit) =>
    unit.put('users', { ...(await unit.get('users', maria.id)), assumedSignInAt: startedAt - LAPSES_AFTER }),
  );
  expect(await phone.read()).toBe('denied');
});
