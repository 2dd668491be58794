import { expect, test, vi } from 'vitest';

import { DAY, MINUTE } from '#domain/calendar/days.js';

import { createWorld } from './rig/world.js';

const DAYS = 30;

// The phone gives up on a push after 30 seconds, so the server has no time to wait for Firestore once for each item.
test.for([
  ['flagged', { programIds: ['south'] }, 'alerts'],
  ['set aside', { active: false }, 'conflicts'],
])('the server settles a backlog that is all %s with a few requests', async ([, change, reviewItems]) => {
  const world = await createWorld();
  const phone = await world.phoneOf('maria');
  const { database } = world.server;
  const { transact } = database;
  const request = vi.fn((read, what) => read(what));

  phone.set({ airplane: true });

  for (let day = 0; day < DAYS; day += 1) {
    for (const entity of ['incidents', 'notes']) await phone.create(entity, world.sample(entity, 'eleanor'));
    await world.time.pass(DAY);
  }

  await world.changeMember(world.staff.maria, change);
  database.transact = (agencyId, work) =>
    transact(agencyId, ({ getAll, find }) =>
      work({ getAll: (keys) => request(getAll, keys), find: (query) => request(find, query) }),
    );
  phone.set({ airplane: false });
  await world.time.pass(MINUTE);

  expect(await world.all(reviewItems)).toHaveLength(2 * DAYS);
  expect(request.mock.calls.length).toBeLessThan(10);
});
