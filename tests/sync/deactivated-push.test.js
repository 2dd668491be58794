import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';

import { samples } from './rig/samples.js';
import { createWorld } from './rig/world.js';

test('an injury is urgent although its client is held with it', async () => {
  const world = await createWorld();
  const dana = await world.phoneOf('dana');

  dana.set({ airplane: true });
  await dana.create('clients', { ...samples.clients('mei'), programIds: [] });
  await dana.create('incidents', { ...world.sample('incidents', 'mei'), injury: true });
  await world.changeMember(world.staff.dana, { active: false });
  dana.set({ airplane: false });
  await world.time.pass(MINUTE);

  expect((await world.all('conflicts')).find(({ entity }) => entity === 'incidents').flags).toEqual(['injury']);
});

test('a phone learns of a deactivation from the answer that holds its work, without a pull', async () => {
  const world = await createWorld();
  const maria = await world.phoneOf('maria');

  maria.set({ background: true });
  await world.changeMember(world.staff.maria, { active: false });
  await maria.create('incidents', world.sample('incidents', 'eleanor'));
  await world.time.passUntil(() => maria.unsent().length === 0, MINUTE);

  expect(maria.state().storage.account.user.active).toBe(false);
});
