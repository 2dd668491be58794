import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';

import { DAY } from '#domain/calendar/days.js';
import { cipher } from '#src/browser/cipher.js';
import { findDraftScreen } from '#src/drafts/draft-screens.js';
import { features } from '#src/features.js';
import { selectShownBefore } from '#src/handover/shown-news.js';
import { selectFollowed } from '#src/hooks/use-followed-clients.js';
import { readOwnWork } from '#src/standing/own-work.js';
import { emptyBucket, refill } from '#src/storage/bucket.js';
import { selectDraft } from '#src/store/drafts.js';
import { querySelectors, readRecords, selectIsComplete } from '#src/store/queries.js';
import { selectAccount } from '#src/store/storage-slice.js';
import { selectSyncStatus, selectUnsent } from '#src/store/sync-status.js';
import { openWorkspace } from '#src/store/workspace.js';

import { createDisk } from './rig/disk.js';
import { createWorld } from './rig/world.js';

const SILENT = { subscribe: () => () => {} };

// A sample is a made-up phone's whole storage and its keys, as that format's app left them. It is never written again
// once that format is released.
const sampleDisk = (format) =>
  createDisk(JSON.parse(readFileSync(new URL(`formats/${format}.json`, import.meta.url), 'utf8')));

async function openSample(format, world, disk = sampleDisk(format), user = world.staff.maria) {
  const { server, time } = world;
  const now = time.now() + DAY;
  const services = {
    ...disk,
    cipher,
    backend: (await server.signIn(user))(now),
    clock: { now: () => now, after: time.after },
    network: SILENT,
    lifecycle: SILENT,
    crashReports: { capture: (error) => expect.soft(error).toBeUndefined() },
  };
  const workspace = await openWorkspace(services, features, { userId: user.id, agencyId: server.agency.id }, {});

  onTestFinished(workspace.stop);

  return workspace;
}

test('format 1 opens with its account, records, outbox and drafts', async () => {
  const { dispatch, getState } = (await openSample(1, await createWorld())).store;
  const read = (...args) => dispatch(readRecords(...args));

  expect(selectAccount(getState())).toMatchObject({
    user: { displayName: 'maria' },
    agency: { timezone: 'America/New_York' },
  });
  expect(await read('clients')).toMatchObject([{ id: 'eleanor' }, { id: 'walter' }]);
  // This bucket is stored in two parts.
  expect(await read('locations')).toMatchObject([{ id: 'eleanor-home' }, { id: 'walter-home' }]);

  for (const [entity, kind] of Object.entries({ medOrders: 'order', goals: 'goal', holds: 'hold' })) {
    expect(await read(entity, { clientId: 'walter' })).toMatchObject([{ id: `walter-${kind}` }]);
    expect(await read(entity, { current: true })).toMatchObject([{ id: `eleanor-${kind}` }, { id: `walter-${kind}` }]);
  }

  expect(await read('medAdmins', { clientId: 'eleanor', current: true })).toMatchObject([{ doseGiven: 10 }]);
  expect(await read('visits', { from: '2026-06-09', to: '2026-06-09' })).toMatchObject([
    { place: { label: 'Home' }, status: 'closed', sync: 'pending' },
  ]);
  expect(await read('notes')).toMatchObject([{ text: 'Park walk' }, { text: 'Comió bien', sync: 'pending' }]);
  expect(querySelectors('notes', {}).complete(getState())).toBe(true);
  expect(selectDraft(getState(), 'note/eleanor')).toEqual({ typed: { text: 'Half a thought' } });
  expect(selectUnsent(getState())).toMatchObject([
    { entity: 'goalTrials', refused: true, lastError: 'unknownParent' },
    { entity: 'visits', refused: false },
    { entity: 'notes', refused: false },
  ]);
});

test("today's server takes the work that format 1 left unsent", async () => {
  const world = await createWorld();
  const workspace = await openSample(1, world);

  workspace.start();
  await workspace.syncNow();

  expect(await world.all('visits')).toMatchObject([{ status: 'closed' }]);
  expect(await world.all('notes')).toMatchObject([{ text: 'Comió bien' }]);
});

test('a format 1 phone goes on pulling, also the kinds of record that were added since', async () => {
  const world = await createWorld();
  const { store, start, syncNow } = await openSample(1, world);
  const summaries = async () => (await store.dispatch(readRecords('visitSummaries'))).map(({ id }) => id);

  start();
  await syncNow();
  await expect
    .poll(() => querySelectors('visitSummaries', { from: world.today() }).complete(store.getState()))
    .toBe(true);

  // The sample opens a day ahead of the world's time.
  const [visit] = await world.addOld('visits', 'eleanor', -DAY);

  await syncNow();

  expect(selectSyncStatus(store.getState()).error).toBeNull();
  expect(Object.values(store.getState().storage.progress.cursors).filter((at) => !(at > 0))).toEqual([]);
  expect(await summaries()).toContain(visit.id);
});

test("colleagues' visits leave a format 1 phone as it opens, without a connection", async () => {
  const world = await createWorld();
  const disk = sampleDisk(1);
  const stored = () => disk.contents.databases['records-maple-maria'];
  const [theirs] = await world.addOld('visits', 'eleanor', 0);
  const hers = { ...theirs, id: 'hers', userId: world.staff.maria.id };

  for (const [name, visits] of Object.entries({
    [`visits/all/${theirs.day}`]: [theirs],
    'visits.current': [theirs, hers],
  })) {
    const text = JSON.stringify(refill(emptyBucket(name), visits).values[name]);

    stored()[name] = await cipher.seal(disk.contents.secrets['records-key-maple-maria'], text, name);
  }

  const { dispatch } = (await openSample(1, world, disk)).store;

  expect(await dispatch(readRecords('visits', { current: true }))).toEqual([hers]);
  expect(Object.keys(stored()).filter((key) => key.startsWith('visits/'))).toEqual(['visits/own/2026-06-08']);
});

test('an upgrade from format 1 that runs twice leaves a draft as it was after once', async () => {
  const [world, disk] = [await createWorld(), sampleDisk(1)];

  await openSample(1, world, disk);
  disk.contents.databases['journal-maple-maria'].format = '1';

  const { getState } = (await openSample(1, world, disk)).store;

  expect(selectDraft(getState(), 'note/eleanor')).toEqual({ typed: { text: 'Half a thought' } });
});

test('format 2 opens with its records, outbox, drafts, decisions and what the hand-over card has shown', async () => {
  const world = await createWorld();
  const { store, start, syncNow } = await openSample(2, world);
  const read = (...args) => store.dispatch(readRecords(...args));

  expect(await read('visitSummaries')).toMatchObject([
    { authorName: 'owner' },
    { authorName: 'maria', clientId: 'eleanor' },
    { authorName: 'maria', clientId: 'walter' },
  ]);
  expect(await read('visits', { current: true })).toMatchObject([{ authorName: 'maria', place: { label: 'Home' } }]);
  expect(await read('medAdmins', { clientId: 'eleanor', current: true })).toMatchObject([{ doseGiven: 10 }]);
  expect(selectDraft(store.getState(), 'note/eleanor')).toMatchObject({
    typed: { text: 'Half a thought' },
    madeOn: { text: '', category: '' },
    screen: { name: 'NoteEditor', params: { clientId: 'eleanor' } },
  });
  expect(selectShownBefore(store.getState(), { id: 'next', clientId: 'eleanor' })).toMatchObject({
    keys: ['walk@note@'],
  });

  const { decisions, unseen } = await store.dispatch(readOwnWork());

  expect(decisions).toHaveLength(2);
  expect(unseen).toMatchObject([{ kind: 'corrected', reason: 'More exact' }]);

  start();
  await syncNow();

  expect(await world.all('notes')).toMatchObject([{ text: 'Comió bien', category: 'Meals' }]);
  expect(await world.all('timeEntries')).toMatchObject([{ timeType: 'meeting' }]);
});

test('format 2 opens with the kinds of record that it added, and has its draft under a name that says nothing', async () => {
  const { dispatch } = (await openSample(2, await createWorld())).store;
  const stored = {
    shiftPlans: [{ start: '09:00' }, { workerName: 'maria', onlyThisDay: true }],
    shiftReplies: [{ replyType: 'offer', outcome: 'assigned' }],
    attendances: [{ clientId: 'walter', stays: [{ from: null, to: null }] }],
    signatures: [{ strokes: 'M20 90l40-30 25 60' }],
    authorizations: [{ authorizationNo: 'PA-1', usedByDay: { '2026-06-08': 4 } }],
    timeEntries: [{ day: '2026-06-04' }, { notes: 'First aid, part 2' }, { timeType: 'meeting', sync: 'pending' }],
    readings: [{ pulse: 72 }],
    supplyEntries: [{ quantity: 30 }],
    seriousEvents: [{ eventType: 'fall' }],
    abuseReports: [{ eventType: 'abuse' }],
    careTasks: [{ taskType: 'bathing' }],
    taskResults: [{ result: 'done' }],
    payStatements: [{ userId: 'maple-maria' }],
  };

  for (const [entity, records] of Object.entries(stored))
    expect(await dispatch(readRecords(entity)), entity).toMatchObject(records);

  expect(Object.keys(sampleDisk(2).contents.databases['journal-maple-maria'])).toContainEqual(
    expect.stringMatching(/^draft\/[0-9a-f]+$/),
  );
});

test("format 2 opens with whom a caregiver's phone follows in a large program", async () => {
  const { dispatch, getState } = (await openSample(2, await createWorld())).store;
  const has = (entity, clientId) => selectIsComplete(getState(), entity, { clientId, from: '2026-06-09' });

  expect(selectFollowed(getState())).toMatchObject({ regularIds: new Set(['eleanor', 'walter']), all: false });
  expect([has('notes', 'eleanor'), has('notes', 'other0'), has('medAdmins', 'other0')]).toEqual([true, false, true]);
  expect(await dispatch(readRecords('shiftPlans', { current: true, mine: true }))).toHaveLength(1);
});

test("format 2 opens with the client, the worker and the agency's records that a supervisor's phone follows", async () => {
  const world = await createWorld();
  const { dispatch, getState } = (await openSample(2, world, sampleDisk(2), world.staff.dana)).store;
  const has = (entity, query) => selectIsComplete(getState(), entity, { ...query, from: '2026-06-09' });

  expect(['eleanor', 'ruth'].map((clientId) => has('medAdmins', { clientId }))).toEqual([true, false]);
  expect(['maple-maria', 'maple-james'].map((userId) => has('visits', { userId }))).toEqual([true, false]);
  expect([has('incidents'), has('visits')]).toEqual([true, false]);
  expect(await dispatch(readRecords('alerts', { current: true }))).toContainEqual(
    expect.objectContaining({ entity: 'seriousEvents' }),
  );
});

const SLOT = {
  clientId: 'walter',
  orderId: 'walter-order',
  slotId: 'walter-order_2026-06-09_08:00',
  day: '2026-06-09',
};

test.for([
  ['note/eleanor', { name: 'NoteEditor', params: { clientId: 'eleanor' } }],
  ['client/eleanor', { name: 'ClientEditor', params: { id: 'eleanor', clientId: 'eleanor' } }],
  ['order/walter-order', { name: 'OrderEditor', params: { id: 'walter-order', clientId: 'walter' } }],
  ['dose/walter-order', { name: 'Administration', params: { clientId: 'walter', orderId: 'walter-order' } }],
  [`dose/${SLOT.slotId}`, { name: 'Administration', params: SLOT }],
  [`omission/${SLOT.slotId}`, { name: 'Omission', params: SLOT }],
  ['timeRequest/new', { name: 'TimeRequest' }],
  ['timeRequest/1781000000000', { name: 'TimeRequest', params: { known: { inAt: 1781000000000 } } }],
  ['incident/gone', null],
])('a format 1 draft with the key %s finds its screen', async ([key, screen]) => {
  const { dispatch } = (await openSample(1, await createWorld())).store;

  expect(await dispatch(findDraftScreen(key))).toEqual(screen);
});
