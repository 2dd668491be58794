import times from 'lodash/times.js';
import { beforeEach, expect, test } from 'vitest';

import { instantOf, MINUTE } from '#domain/calendar/days.js';
import { MOST_IN_VALUES } from '#domain/records/query.js';
import { PAGE_SIZE } from '#src/sync/pages.js';
import { MOST_AT_ONCE } from '#src/sync/requests.js';

import { createWorld } from './rig/world.js';
import { checkPhone } from './simulation/check-phone.js';

let world;

const waitUntil = (time) =>
  world.time.pass(instantOf(world.today(), time, world.server.agency.timezone) - world.time.now());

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
  await world.addOld('incidents', 'eleanor', 0);
  await james.syncNow();
  await world.addOld('incidents', 'eleanor', 4 * MINUTE);
  await james.syncNow();

  expect(await james.read('incidents')).toHaveLength(2);
});

test('more than a page of records with one receipt time all arrive', async () => {
  const james = await world.phoneOf('james');

  james.set({ background: true });
  await world.addOld('notes', 'eleanor', 0, PAGE_SIZE + 7);
  await james.syncNow();

  expect(await james.read('notes')).toHaveLength(PAGE_SIZE + 7);
});

test('a caregiver with more clients than one query takes hears of all of them', async () => {
  const maria = await world.phoneOf('maria');
  const clientIds = times(MOST_IN_VALUES + 5, (index) => `client${index}`);

  for (const id of clientIds) await world.addClient(id, ['north']);
  await world.time.pass(MINUTE);
  for (const id of clientIds) await world.addOld('medAdmins', id, 0);
  await world.time.pass(MINUTE);

  expect(await maria.read('medAdmins')).toHaveLength(clientIds.length);
  expect(await checkPhone(world, maria)).toEqual([]);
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

test('bulk work rests the listeners, and one pull catches up even if that work fails', async () => {
  const dana = await world.phoneOf('dana');
  let listeningMeanwhile;

  async function work() {
    listeningMeanwhile = dana.status().listening;
    await world.add([['clients', { ...world.sample('clients', 'mei'), programIds: ['north'] }]]);
    throw new Error('Cut short');
  }

  // The server's reads take real turns of the event loop, which a wait in the world's time would outrun.
  const engine = await dana.dispatch((dispatch, getState, extra) => extra.engine);

  await expect(engine.withoutListeners(work)).rejects.toThrow('Cut short');
  await world.time.pass(MINUTE);

  expect([listeningMeanwhile, dana.status().listening]).toEqual([false, true]);
  expect(await checkPhone(world, dana)).toEqual([]);
});

test('a pull reads every stream from its cursor although a screen changes the streams meanwhile', async () => {
  const priya = await world.phoneOf('priya');
  const cursors = [];

  priya.onRequest = (name, _, query) => {
    if (name !== 'find' || query.orderBy !== 'receivedAt') return;
    if (cursors.length === 0)
      for (const entity of ['visits', 'signatures', 'timeEntries']) priya.show(entity, { from: world.today() });
    cursors.push(query.where.at(-1)[2]);
  };

  await priya.syncNow();

  expect(cursors.length).toBeGreaterThan(MOST_AT_ONCE);
  expect(cursors).not.toContain(NaN);
});
