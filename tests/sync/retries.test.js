import { beforeEach, expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { backendError } from '#src/firebase/errors.js';
import { retryRefused } from '#src/store/sync-status.js';

import { createWorld } from './rig/world.js';

let world, phone, sentAt;

const recordDose = () => phone.create('medAdmins', world.sample('medAdmins', 'eleanor'));

// Gives the function that puts the server right again.
function failCallsWith(code) {
  const { connection } = phone;

  phone.connection = (now) => ({ ...connection(now), call: () => Promise.reject(backendError({ code })) });

  return () => (phone.connection = connection);
}

async function reachLongestWait() {
  const recover = failCallsWith('unavailable');

  await recordDose();
  await world.time.pass(3 * MINUTE);
  recover();
  expect(phone.status().retryAt).toBeGreaterThan(phone.now() + 9 * MINUTE);
}

beforeEach(async () => {
  world = await createWorld();
  phone = await world.phoneOf('maria');
  sentAt = [];
  phone.onRequest = (kind, name, data) => kind === 'call' && data.items.length > 0 && sentAt.push(phone.now());
});

test('a failed push is tried again after 5 s, 30 s, 2 min, and then every 10 min', async () => {
  failCallsWith('unavailable');
  await recordDose();
  await world.time.pass(25 * MINUTE);

  // Each wait also holds up to two round trips, which take less than two seconds.
  const waits = sentAt.slice(1).map((at, index) => Math.floor((at - sentAt[index]) / 2500) * 2.5);

  expect(waits).toEqual([5, 30, 120, 600, 600]);
  expect(phone.unsent()).toMatchObject([{ attempts: 6, lastError: 'unreachable', refused: false }]);
});

test('a success starts the waits from the beginning', async () => {
  await reachLongestWait();
  await phone.syncNow();
  failCallsWith('unavailable');
  await recordDose();
  await world.time.pass(2000);

  expect(phone.status().retryAt - phone.now()).toBeLessThanOrEqual(5000);
});

test.for([
  ['reconnecting', 'airplane'],
  ['returning to the app', 'background'],
])('%s sends at once, however long the wait had grown', async ([, control]) => {
  await reachLongestWait();
  phone.set({ [control]: true });
  phone.set({ [control]: false });
  await world.time.pass(3000);

  expect(phone.status().pendingCount).toBe(0);
  expect(await world.all('medAdmins')).toHaveLength(1);
});

test('nothing is tried in airplane mode', async () => {
  phone.set({ airplane: true });
  await recordDose();
  await world.time.pass(HOUR);

  expect(phone.unsent()).toMatchObject([{ attempts: 0 }]);
});

test.for([
  ['the next sign-in', () => phone.signIn(world.staff.maria)],
  ['she asks for it', () => phone.dispatch(retryRefused())],
])('a permission refusal is kept as lastError and not retried until %s', async ([, retry]) => {
  const recover = failCallsWith('permission-denied');

  await recordDose();
  await world.time.pass(MINUTE);
  recover();
  await phone.restart();
  await phone.syncNow();
  await world.time.pass(HOUR);

  expect(sentAt).toHaveLength(1);
  expect(phone.unsent()).toMatchObject([{ refused: true, lastError: 'denied' }]);

  await retry();
  await world.time.pass(MINUTE);

  expect(phone.unsent()).toEqual([]);
  expect(await world.all('medAdmins')).toHaveLength(1);
});

test('a refused token asks for a sign-in and keeps the work', async () => {
  failCallsWith('unauthenticated');
  await recordDose();
  await world.time.pass(HOUR);

  expect(phone.told).toBe('signIn');
  expect(sentAt).toHaveLength(1);
  expect(phone.unsent()).toMatchObject([{ refused: false, lastError: 'signed-out' }]);
});

test.for(['medAdmins', 'notes'])('a timeout is never shown as success (%s)', async (entity) => {
  const { lastSyncAt } = phone.state().storage.progress;

  phone.set({ silentNetwork: true });
  await phone.create(entity, world.sample(entity, 'eleanor'));
  await phone.syncNow();

  expect(phone.status()).toMatchObject({ error: 'timeout', pendingCount: 1, listening: false });
  expect(phone.state().storage.progress.lastSyncAt).toBe(lastSyncAt);
  expect(await phone.read(entity)).toMatchObject([{ sync: 'pending' }]);
  expect(await world.all(entity)).toEqual([]);
});
