import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import { beforeEach, expect, test } from 'vitest';

import { addDays, DAY, HOUR, instantOf, MINUTE } from '#domain/days.js';
import { MOST_IN_VALUES } from '#domain/query.js';
import { PAGE_SIZE } from '#src/sync/pull.js';

import { createDevice } from './rig/device.js';
import { createWorld } from './rig/world.js';
import { checkPhone } from './simulation/check-phone.js';

let world;

const addOld = (entity, clientId, ago, count = 1) =>
  world.add(
    times(count, () => [entity, world.sample(entity, clientId, world.time.now() - ago)]),
    ago,
  );
const waitUntil = (time) =>
  world.time.pass(instantOf(world.today(), time, world.server.agency.timezone) - world.time.now());
const storedByClient = async (phone, entity) =>
  countBy(
    (await phone.stored()).filter(([kind]) => !entity || kind === entity),
    ([, record]) => record.clientId,
  );

beforeEach(async () => {
  world = await createWorld();
});

test('a dose recorded offline at 08:00 and sent at 10:00 reaches a phone that synced at 09:00', async () => {
  const [maria, james] = [await world.phoneOf('maria'), await world.phoneOf('james')];

  maria.set({ airplane: true });
  await waitUntil('08:00');

  const dose = await maria.create('medAdmins', world.sample('medAdmins', 'eleanor'));

  await waitUntil('09:00');
  await james.syncNow();
  james.set({ background: true });
  await waitUntil('10:00');
  maria.set({ airplane: false });
  await waitUntil('11:00');

  expect(await james.read('medAdmins')).toEqual([]);

  await james.syncNow();

  expect(await james.read('medAdmins')).toMatchObject([{ id: dose.id, status: 'given', givenAt: dose.givenAt }]);
});

test('a write that becomes visible after a later one is still pulled', async () => {
  const james = await world.phoneOf('james');

  james.set({ background: true });
  await addOld('incidents', 'eleanor', 0);
  await james.syncNow();
  await addOld('incidents', 'eleanor', 4 * MINUTE);
  await james.syncNow();

  expect(await james.read('incidents')).toHaveLength(2);
});

test('more than a page of records with one receipt time all arrive', async () => {
  const james = await world.phoneOf('james');

  james.set({ background: true });
  await addOld('notes', 'eleanor', 0, PAGE_SIZE + 7);
  await james.syncNow();

  expect(await james.read('notes')).toHaveLength(PAGE_SIZE + 7);
});

test('a first sync interrupted three times completes, with nothing forbidden in it', async () => {
  const phone = createDevice(world);
  const interruptions = [
    () => phone.restart(),
    () => phone.set({ airplane: true }),
    () => phone.set({ silentNetwork: true }),
  ];
  const pagesAsked = [];

  for (const clientId of ['eleanor', 'ruth']) {
    await addOld('notes', clientId, 90 * DAY, 4.5 * PAGE_SIZE);
    for (const entity of ['medAdmins', 'incidents', 'visits', 'goalTrials']) await addOld(entity, clientId, 20 * DAY);
  }

  phone.onRequest = (kind, agencyId, query) => query?.after && pagesAsked.push(String(query.after));
  await phone.signIn(world.staff.maria);

  for (const [index, interrupt] of interruptions.entries()) {
    await world.time.passUntil(() => new Set(pagesAsked).size > index, HOUR);
    await interrupt();
    expect(phone.isComplete('notes')).toBe(false);
    await world.time.pass(index * MINUTE);
    phone.set({ airplane: false, silentNetwork: false });
  }

  await world.time.pass(15 * MINUTE);

  expect(await checkPhone(world, phone)).toEqual([]);
  expect(await storedByClient(phone, 'notes')).toEqual({ eleanor: 4.5 * PAGE_SIZE });
  expect(phone.isComplete('notes')).toBe(true);
  // It went on from where it was: each interruption cost one page.
  expect(pagesAsked).toHaveLength(4 + interruptions.length);
});

test("a newly assigned client arrives with history and a removed one leaves, but for the worker's own visits", async () => {
  for (const clientId of ['eleanor', 'ruth']) {
    await addOld('notes', clientId, 300 * DAY);
    await addOld('medAdmins', clientId, 30 * DAY);
  }

  const maria = await world.phoneOf('maria');

  await maria.create('visits', world.sample('visits', 'eleanor'));
  await world.changeMember(world.staff.maria, { programIds: ['south'] });
  await world.time.pass(MINUTE);

  const left = (await maria.stored()).filter(([, { clientId }]) => clientId === 'eleanor');

  expect(new Set(left.map(([entity]) => entity))).toEqual(new Set(['visits']));
  for (const entity of ['notes', 'medAdmins']) expect(await maria.read(entity)).toMatchObject([{ clientId: 'ruth' }]);
});

test('a caregiver with more clients than one query takes hears of all of them', async () => {
  const maria = await world.phoneOf('maria');
  const clientIds = times(MOST_IN_VALUES + 5, (index) => `client${index}`);

  for (const id of clientIds) await world.addClient(id, ['north']);
  await world.time.pass(MINUTE);
  for (const id of clientIds) await addOld('notes', id, 0);
  await world.time.pass(MINUTE);

  expect(await maria.read('notes')).toHaveLength(clientIds.length);
  expect(await checkPhone(world, maria)).toEqual([]);
});

test('an older period reads as not downloaded until a screen opens it, and is then kept', async () => {
  const [incident] = await addOld('incidents', 'eleanor', 100 * DAY);
  const maria = await world.phoneOf('maria');
  const period = { clientId: 'eleanor', from: incident.day, to: incident.day };

  expect(maria.isComplete('incidents', period)).toBe(false);

  maria.show('incidents', period);
  await world.time.pass(MINUTE);
  maria.set({ airplane: true });
  await maria.restart();

  expect(maria.isComplete('incidents', period)).toBe(true);
  expect(await maria.read('incidents', period)).toEqual([incident]);
});

test('a phone that a refused record keeps signed in after a deactivation notices the reactivation', async () => {
  const maria = await world.phoneOf('maria');

  await maria.create('notes', world.sample('notes', 'ruth'));

  for (const active of [false, true]) {
    await world.changeMember(world.staff.maria, { active });
    await world.time.pass(6 * MINUTE);
    expect(await maria.read('clients')).toHaveLength(active ? 2 : 0);
  }
});

test("a supervisor's phone lets go of the agency's doses after a week, but not of her clients' or of days she opens", async () => {
  const priya = await world.phoneOf('priya');
  const day = { from: world.today(), to: world.today() };

  for (const clientId of ['eleanor', 'ruth']) await addOld('medAdmins', clientId, 0);
  await world.time.pass(6 * DAY);
  await priya.restart();
  await world.time.pass(2 * DAY);

  expect(await priya.read('medAdmins', day)).toHaveLength(2);

  await priya.restart();
  await world.time.pass(MINUTE);

  expect(await priya.read('medAdmins', day)).toMatchObject([{ clientId: 'ruth' }]);
  expect(priya.isComplete('medAdmins', day)).toBe(false);
  expect(priya.isComplete('medAdmins', { ...day, clientId: 'ruth' })).toBe(true);
  expect(priya.isComplete('medAdmins', { from: addDays(world.today(), -6) })).toBe(true);

  priya.show('medAdmins', day);
  await world.time.pass(2 * DAY);
  await priya.restart();
  await world.time.pass(MINUTE);

  expect(await priya.read('medAdmins', day)).toHaveLength(2);
});

test('bulk work rests the listeners, and one pull catches up even if that work fails', async () => {
  const dana = await world.phoneOf('dana');
  let liveMeanwhile;

  async function work() {
    liveMeanwhile = dana.status().live;
    await world.addClient('mei', ['north']);
    throw new Error('Cut short');
  }

  await expect(dana.dispatch((dispatch, getState, { engine }) => engine.withoutListeners(work))).rejects.toThrow(
    'Cut short',
  );
  await world.time.pass(MINUTE);

  expect([liveMeanwhile, dana.status().live]).toEqual([false, true]);
  expect(await checkPhone(world, dana)).toEqual([]);
});

test("a first sync whose first call gets no answer still leaves the agency's old doses on the server", async () => {
  const phone = createDevice(world);
  let calls = 0;

  await addOld('medAdmins', 'eleanor', 100 * DAY);
  phone.onRequest = (kind) => (phone.faults.lostAnswers = Number(kind === 'call' && (calls += 1) === 1));
  await phone.signIn(world.staff.dana);
  await world.time.pass(2 * MINUTE);

  expect(await phone.read('clients')).toHaveLength(3);
  expect(await phone.read('medAdmins')).toEqual([]);
});
