import map from 'lodash/map.js';
import times from 'lodash/times.js';
import { act, createElement } from 'react';
import { Provider } from 'react-redux';
import { create } from 'react-test-renderer';
import { beforeEach, expect, test, vi } from 'vitest';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { FEW_CLIENTS } from '#domain/records/phone-scope.js';
import { useRecentIncidents } from '#src/behavior/use-recent-incidents.js';
import { useRegularClientIds } from '#src/clients/use-regular-client-ids.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { ServicesContext } from '#src/hooks/use-services.js';

import { clockOut, samples } from './rig/samples.js';
import { createWorld } from './rig/world.js';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

// Eleanor and Walter share a home. The other clients of Maria's program have no location.
let world;

const pass = (ms) => act(() => world.time.pass(ms));

beforeEach(async () => {
  world = await createWorld();
  await world.add(
    times(FEW_CLIENTS, (index) => ['clients', { ...samples.clients(`other${index}`), programIds: ['north'] }]),
    400 * DAY,
  );
});

// Runs a hook on a phone, and gives a function for its latest result.
async function show(phone, useHook) {
  const services = { clock: { now: phone.now, after: () => () => {} }, lifecycle: { subscribe: () => () => {} } };
  const results = [];
  const Screen = () => void results.push(useHook());
  const screen = createElement(ServicesContext, { value: services }, createElement(Screen));

  await act(async () => create(createElement(Provider, { store: phone.store() }, screen)));
  await pass(MINUTE);

  return () => results.at(-1);
}

test('a visit makes its client a regular at once, and her incidents then read as not downloaded until there is a signal', async () => {
  for (const clientId of ['walter', 'other0']) await world.addOld('incidents', clientId, HOUR);

  const maria = await world.phoneOf('maria');
  const regulars = await show(maria, useRegularClientIds);
  const incidents = await show(maria, useRecentIncidents);

  // Opening a client's records does not make her a regular.
  await act(async () => maria.show('notes', { clientId: 'other0' }));
  await pass(MINUTE);
  expect(regulars()).toEqual([]);
  expect(incidents()).toMatchObject({ complete: true, records: [] });

  await act(async () => maria.set({ airplane: true }));
  await act(() => maria.create('visits', world.sample('visits', 'eleanor')));
  await pass(MINUTE);
  expect(regulars()).toEqual(['eleanor']);
  expect(incidents().complete).toBe(false);

  await act(async () => maria.set({ airplane: false }));
  await pass(MINUTE);
  expect(regulars()).toEqual(['eleanor', 'walter']);
  expect(incidents()).toMatchObject({ complete: true, records: [{ clientId: 'walter' }] });
});

test('an old group visit has its residents on a phone that no longer follows them', async () => {
  const earlier = await world.phoneOf('maria');
  const now = world.time.now();
  const visit = await earlier.create('visits', { ...world.sample('visits', 'eleanor', now - HOUR), ...clockOut(now) });

  await earlier.create('attendances', { ...world.sample('attendances', 'walter'), visitId: visit.id, day: visit.day });
  await earlier.syncNow();
  earlier.kill();
  await world.time.pass(60 * DAY);

  const maria = await world.phoneOf('maria');

  expect(maria.state().storage.progress.scope.clientIds).toEqual([]);

  const members = await show(maria, () => useClientVisits(visit));

  expect(members().complete).toBe(true);
  expect(map(members().records, 'clientId')).toEqual(['eleanor', 'walter']);
});
