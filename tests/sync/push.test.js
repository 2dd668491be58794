import { beforeEach, expect, test, vi } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { limits } from '#domain/records/limits.js';
import { discardRefused } from '#src/store/sync-status.js';

import { clockOut } from './rig/samples.js';
import { createWorld } from './rig/world.js';

let world, phone;

const record = (entity, fields) => phone.create(entity, { ...world.sample(entity, 'eleanor'), ...fields });

async function reconnect() {
  phone.set({ airplane: false });
  await world.time.pass(MINUTE);
}

beforeEach(async () => {
  world = await createWorld();
  phone = await world.phoneOf('maria');
  phone.set({ airplane: true });
});

test.for([
  ['incidents', { clientId: 'ruth' }, 'foreign'],
  ['goalTrials', { goalId: 'gone' }, 'unknownParent'],
])('one refused record in 500 does not hold up the rest (%s)', async ([entity, fault, cause]) => {
  const sizes = [];

  phone.onRequest = (kind, name, data) => kind === 'call' && sizes.push(data.items.length);
  for (let i = 0; i < 500; i += 1) await record(entity, i === 3 ? fault : {});
  await reconnect();

  expect(await world.all(entity)).toHaveLength(499);
  expect(phone.unsent()).toMatchObject([{ record: fault, refused: true, lastError: cause }]);
  expect((await phone.read(entity, { withRefused: true })).filter(({ sync }) => sync)).toMatchObject([
    { ...fault, sync: 'refused' },
  ]);
  expect(Math.max(...sizes)).toBe(limits.itemsPerPush);
});

test.for([
  ['medAdmins', 'notes'],
  ['notes', 'text'],
])('work whose answers keep being lost is stored once (%s)', async ([entity, field]) => {
  await phone.edit(entity, await record(entity), { [field]: 'Edited' });
  phone.onRequest = (kind) => (phone.faults.lostAnswers = Number(kind === 'call'));
  await reconnect();

  expect(phone.status().pendingCount).toBe(1);

  phone.onRequest = () => (phone.faults.lostAnswers = 0);
  await world.time.pass(15 * MINUTE);

  expect(await world.all(entity)).toMatchObject([{ [field]: 'Edited' }]);
  expect(await world.all('conflicts')).toEqual([]);
  expect(await phone.read(entity)).toEqual(await world.all(entity));
});

test('a record that the server fails on holds up only what builds on it, in whichever batch that is', async () => {
  const { database } = world.server;
  const { transact } = database;
  const visit = await record('visits');
  const failing = vi.spyOn(database, 'transact').mockImplementation((agencyId, work) =>
    transact(agencyId, async (source) => {
      const done = await work(source);

      return done.writes.some((write) => write.record.id === visit.id) ? Promise.reject(new Error('Contention')) : done;
    }),
  );

  for (let i = 0; i < limits.itemsPerPush; i += 1) await record('incidents');
  await record('waiverNotes', { visitId: visit.id });
  await phone.edit('visits', visit, clockOut(phone.now() + MINUTE));
  await reconnect();

  expect(await world.all('incidents')).toHaveLength(limits.itemsPerPush);
  expect(phone.status()).toMatchObject({ pendingCount: 2, refusedCount: 0 });

  failing.mockRestore();
  await phone.syncNow();

  expect(await world.all('visits')).toMatchObject([{ status: 'closed' }]);
  expect(await world.all('waiverNotes')).toHaveLength(1);
});

test('a refused edit stays listed when a later edit of another field goes through, until it is discarded', async () => {
  const incident = await record('incidents');

  await phone.edit('incidents', incident, { deleted: true });
  await reconnect();
  await phone.edit('incidents', (await phone.read('incidents'))[0], { intensity: 4 });
  await world.time.pass(MINUTE);

  expect(await phone.read('incidents')).toMatchObject([{ intensity: 4, sync: 'refused' }]);

  await phone.dispatch(discardRefused(incident.id));

  expect(await phone.read('incidents')).toEqual(await world.all('incidents'));
});

test('a field that a form left undefined does not block a direct write', async () => {
  await phone.edit('notes', await record('notes'), { text: 'Edited', category: undefined });
  await reconnect();

  expect(await world.all('notes')).toMatchObject([{ text: 'Edited' }]);
});

test("unsent work stays sealed while someone else has the phone, and goes under its author's name", async () => {
  await record('medAdmins');
  await record('notes');
  await phone.signIn(world.staff.james);
  await reconnect();

  expect(phone.unsent()).toEqual([]);
  expect([...(await phone.read('notes')), ...(await world.all('notes')), ...(await world.all('medAdmins'))]).toEqual(
    [],
  );

  await phone.signIn(world.staff.maria);
  await world.time.pass(MINUTE);

  for (const entity of ['notes', 'medAdmins']) expect(await world.all(entity)).toMatchObject([{ authorName: 'maria' }]);
});

test.for([
  ['reassigned', 'maria', { programIds: [] }],
  ['demoted', 'dana', { role: 'caregiver' }],
])('a dose given by someone who has since been %s is stored and flagged', async ([, name, change]) => {
  phone = await world.phoneOf(name);
  phone.set({ airplane: true });
  await record('medAdmins');
  await world.changeMember(world.staff[name], change);
  await reconnect();

  expect(await world.all('medAdmins')).toMatchObject([{ flags: expect.arrayContaining(['notAssigned']) }]);
  expect(phone.unsent()).toEqual([]);
});

test("a deactivated worker's last work is held, her dose shows on its slot, and only then is she let go", async () => {
  await record('medAdmins');
  await record('notes');
  await world.changeMember(world.staff.maria, { active: false });
  await reconnect();

  expect(await world.all('conflicts')).toMatchObject([{ kind: 'held' }, { kind: 'held' }]);
  expect(await world.all('medAdmins')).toMatchObject([{ held: true }]);
  expect(phone.told).toBe('leave');
  expect(await phone.stored()).toEqual([]);
});

test.for([false, true])(
  'a held note whose answer was lost stays held once its author is active again (restart: %s)',
  async (restarts) => {
    phone.set({ airplane: true });
    await record('notes');
    await world.changeMember(world.staff.maria, { active: false });
    phone.onRequest = (kind, name, data) => (phone.faults.lostAnswers = Number(data?.items?.length > 0));
    phone.set({ airplane: false });
    await world.time.pass(MINUTE);

    expect(await world.all('conflicts')).toMatchObject([{ kind: 'held' }]);

    await world.changeMember(world.staff.maria, { active: true });
    phone.onRequest = () => (phone.faults.lostAnswers = 0);
    if (restarts) await phone.restart();
    await world.time.pass(15 * MINUTE);

    expect([await world.all('notes'), phone.status().pendingCount]).toEqual([[], 0]);
  },
);

test('text past the limit is refused on the phone, before it is called saved', async () => {
  await expect(record('notes', { text: 'a'.repeat(limits.longText + 1) })).rejects.toThrow('validation:tooLong');

  expect(phone.unsent()).toEqual([]);
});

test.for([
  [20, ['write', 'write', 'call']],
  [21, ['call', 'call']],
])('%i waiting notes go by %j when the first answer is lost, and arrive once', async ([count, requests]) => {
  const kinds = [];

  for (let i = 0; i < count; i += 1) await record('notes');

  phone.onRequest = (kind, name, data) => {
    const carriesNotes = kind === 'write' || data?.items?.length > 0;

    phone.faults.lostAnswers = Number(carriesNotes && kinds.push(kind) === 1);
  };

  await reconnect();
  await world.time.pass(MINUTE);

  expect(kinds).toEqual(requests);
  expect(await world.all('notes')).toHaveLength(count);
  expect(phone.unsent()).toEqual([]);
});
