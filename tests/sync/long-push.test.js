import countBy from 'lodash/countBy.js';
import { expect, test, vi } from 'vitest';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { editRecord } from '#src/store/record-thunks.js';

import { clockOut } from './rig/samples.js';
import { createWorld } from './rig/world.js';

const DAYS = 30;

// Gives a mock that is called for each request that the server's transactions make from now on.
function watchRequests({ server: { database } }) {
  const { transact } = database;
  const request = vi.fn((read, what) => read(what));

  database.transact = (agencyId, work) =>
    transact(agencyId, ({ getAll, find }) =>
      work({ getAll: (keys) => request(getAll, keys), find: (query) => request(find, query) }),
    );

  return request;
}

// The phone gives up on a push after 30 seconds, so the server has no time to wait for Firestore once for each item.
test.for([
  ['flagged', { programIds: ['south'] }, 'alerts'],
  ['set aside', { active: false }, 'conflicts'],
])('the server settles a backlog that is all %s with a few requests', async ([, change, reviewItems]) => {
  const world = await createWorld();
  const phone = await world.phoneOf('maria');

  phone.set({ airplane: true });

  for (let day = 0; day < DAYS; day += 1) {
    for (const entity of ['incidents', 'notes']) await phone.create(entity, world.sample(entity, 'eleanor'));
    await world.time.pass(DAY);
  }

  await world.changeMember(world.staff.maria, change);

  const request = watchRequests(world);

  phone.set({ airplane: false });
  await world.time.pass(MINUTE);

  expect(await world.all(reviewItems)).toHaveLength(2 * DAYS);
  expect(request.mock.calls.length).toBeLessThan(10);
});

test.for([
  ['an authorization', true],
  ['no authorization', false],
])('a month of visits and counted doses, with %s, asks each collection only a few times', async ([, isAuthorized]) => {
  const world = await createWorld();
  const [phone, office] = [await world.phoneOf('maria'), await world.phoneOf('dana')];
  const order = await world.get('medOrders', 'eleanor-order');

  await office.dispatch(editRecord('medOrders', order, { countedIn: 'tablets' }));
  if (isAuthorized) await office.create('authorizations', world.sample('authorizations', 'eleanor'));
  await world.time.pass(MINUTE);
  office.set({ airplane: true });
  phone.set({ airplane: true });

  for (let day = 0; day < DAYS; day += 1) {
    const visit = world.sample('visits', 'eleanor', world.time.now() - HOUR);

    await phone.create('visits', { ...visit, serviceCode: 'T1019', ...clockOut(world.time.now()) });
    await phone.create('medAdmins', world.sample('medAdmins', 'eleanor'));
    await world.time.pass(DAY);
  }

  const request = watchRequests(world);

  phone.set({ airplane: false });
  await world.time.pass(MINUTE);

  const [authorization] = await world.all('authorizations');
  const queried = request.mock.calls.map(([, { collection }]) => collection);

  expect(await world.all('medAdmins')).toHaveLength(DAYS);
  expect(Object.keys(authorization?.usedByDay ?? {})).toHaveLength(isAuthorized ? DAYS : 0);
  expect(queried).toContain('supplyEntries');
  expect(Math.max(...Object.values(countBy(queried)))).toBeLessThan(10);
});
