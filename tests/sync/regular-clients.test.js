import map from 'lodash/map.js';
import times from 'lodash/times.js';
import { act, createElement } from 'react';
import { Provider } from 'react-redux';
import { create } from 'react-test-renderer';
import { beforeEach, expect, test, vi } from 'vitest';

import { addDays, DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { FEW_CLIENTS } from '#domain/records/phone-scope.js';
import { commit } from '#functions/records/commit.js';
import { AGENCY_DOCUMENT } from '#functions/records/unit-of-work.js';
import { useRecentIncidents } from '#src/behavior/use-recent-incidents.js';
import { useOwnPaperwork } from '#src/billing/use-own-paperwork.js';
import { useRegularClientIds } from '#src/clients/use-regular-client-ids.js';
import { useTopGoals } from '#src/goals/use-top-goals.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { ServicesContext } from '#src/hooks/use-services.js';
import { usePatchesOn } from '#src/medications/use-patches.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';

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

const finishedVisit = (clientId) => ({
  ...world.sample('visits', clientId, world.time.now() - HOUR),
  ...clockOut(world.time.now()),
});

test("Home ranks only her regular clients' goals, and none while one's trials are not downloaded", async () => {
  await world.add([['goals', samples.goals('other0')]]);
  for (const clientId of ['eleanor', 'other0']) await world.addOld('goalTrials', clientId, 10 * DAY, 5);

  const maria = await world.phoneOf('maria');
  const goals = await show(maria, useTopGoals);

  await act(async () => maria.show('goalTrials', { clientId: 'other0' }));
  await pass(MINUTE);
  expect(goals()).toMatchObject({ complete: true, rows: [] });

  await act(async () => maria.set({ airplane: true }));
  await act(() => maria.create('visits', finishedVisit('eleanor')));
  await pass(MINUTE);
  expect(goals()).toMatchObject({ complete: false, rows: [] });

  await act(async () => maria.set({ airplane: false }));
  await pass(MINUTE);
  expect(goals()).toMatchObject({ complete: true, rows: [{ clientName: 'eleanor Vance', rate: 100, total: 5 }] });
});

test("Home asks for an unplanned visit's waiver note, offline and on a new phone, and not for one that is written", async () => {
  const billing = { from: addDays(world.today(), -30), needsNotes: true };

  await world.transact(async (unit) => {
    const [before, changes] = [await unit.get('clients', 'eleanor'), { waiverId: 'W-1' }];

    unit.put(AGENCY_DOCUMENT, { ...world.server.agency, updatedAt: 0, billing });
    await commit(unit, { entity: 'clients', before, changes, actor: world.staff.owner });
  }, 60 * DAY);

  const maria = await world.phoneOf('maria');
  const paperwork = await show(maria, useOwnPaperwork);

  await act(async () => maria.set({ airplane: true }));

  const { id: visitId, day } = await act(() => maria.create('visits', finishedVisit('eleanor')));
  const lacksNote = [{ problem: 'noNote', finding: { visitId, clientId: 'eleanor' } }];
  const onNewPhone = async () => (await show(await act(() => world.phoneOf('maria')), useOwnPaperwork))();

  await pass(MINUTE);
  expect(paperwork()).toMatchObject(lacksNote);

  await act(async () => maria.set({ airplane: false }));
  await pass(10 * DAY);
  expect(paperwork()).toMatchObject(lacksNote);
  expect(await onNewPhone()).toMatchObject(lacksNote);

  await act(() => maria.create('waiverNotes', { ...world.sample('waiverNotes', 'eleanor'), visitId, day }));
  await pass(MINUTE);
  expect([paperwork(), await onNewPhone()]).toEqual([[], []]);
});

test('a phone that has not worked out its regular clients, as after format 1, leaves nobody out', async () => {
  const maria = await world.phoneOf('maria');
  const records = maria.disk.contents.databases[`records-${maria.userId}`];

  maria.set({ airplane: true });
  delete records['progress/following'];
  await maria.restart();

  const regulars = await show(maria, useRegularClientIds);

  expect(regulars()).toBeUndefined();

  await act(async () => maria.set({ airplane: false }));
  await pass(MINUTE);
  expect(regulars()).toEqual([]);
});

test('a patch is still listed without a signal where an order that ended long ago reaches further back', async () => {
  const clientId = 'other0';
  const patch = (id, fields) => ['medOrders', { id, clientId, versions: [{ ...FIRST_VERSION, ...fields }] }];

  await world.add(
    [
      patch('weekly', { removeAfterHours: 168, endDate: '2025-01-01' }),
      patch('other0-order', { removeAfterHours: 72 }),
    ],
    400 * DAY,
  );

  const [{ id }] = await world.addOld('medAdmins', clientId, 3 * DAY);
  const maria = await world.phoneOf('maria');
  const orders = await maria.read('medOrders', { clientId });

  maria.set({ airplane: true });

  const patches = await show(maria, () => usePatchesOn(orders, clientId));

  expect(map(patches(), 'id')).toEqual([id]);
});
