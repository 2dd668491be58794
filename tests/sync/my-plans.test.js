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

test("a supervisor who is given a shift has its client's doses without a signal", async () => {
  const world = await createWorld();
  const [dose] = await world.addOld('medAdmins', 'eleanor', 0);
  const dana = await world.phoneOf('dana');
  const today = { clientId: 'eleanor', from: dose.day, to: dose.day };
  const planFor = (worker) => ['shiftPlans', { ...world.sample('shiftPlans', 'eleanor'), ...workerTerms(worker) }];

  await world.add([planFor(world.staff.maria)]);
  await world.time.pass(MINUTE);
  expect(dana.isComplete('medAdmins', today)).toBe(false);

  await world.add([planFor(world.staff.dana)]);
  await world.time.pass(MINUTE);
  dana.set({ airplane: true });
  await dana.restart();
  expect([await dana.read('medAdmins', today), dana.isComplete('medAdmins', today)]).toEqual([[dose], true]);
});
