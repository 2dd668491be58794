import map from 'lodash/map.js';
import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { workerTerms } from '#domain/shifts/shift-changes.js';

import { createWorld } from './rig/world.js';

const MINE = { current: true, mine: true };

test("a supervisor's phone finds the plans that name her without reading the agency's", async () => {
  const world = await createWorld();
  const dana = await world.phoneOf('dana');
  const planFor = (worker) =>
    dana.create('shiftPlans', { ...world.sample('shiftPlans', 'eleanor'), ...workerTerms(worker) });

  await planFor(world.staff.maria);
  await world.time.pass(MINUTE);
  expect(await dana.read('shiftPlans', MINE)).toEqual([]);

  dana.set({ airplane: true });

  const { id } = await planFor(world.staff.dana);

  expect(map(await dana.read('shiftPlans', MINE), 'id')).toEqual([id]);

  dana.set({ airplane: false });
  await world.time.pass(MINUTE);
  await dana.restart();
  expect(map(await dana.read('shiftPlans', MINE), 'id')).toEqual([id]);
  expect(await dana.read('shiftPlans', { current: true })).toHaveLength(2);
});
