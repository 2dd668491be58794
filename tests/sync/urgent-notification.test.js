import { afterEach, beforeEach, expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { decideReview } from '#functions/review/decide-review.js';
import { noteKnownItems } from '#src/review/urgent-news.js';

import { createSessionPhone } from './rig/session-phone.js';
import { createWorld } from './rig/world.js';

let world, phone, requests;

const reportInjury = () => world.add([['incidents', { ...world.sample('incidents', 'eleanor'), injury: true }]]);

// Gives the notifications that one background run of the closed app rings.
async function wakeClosedApp() {
  phone.set({ background: true, reminders: [] });
  phone.kill();
  await world.time.pass(15 * MINUTE);
  await phone.finish(phone.wake());

  return phone.controls.get().reminders;
}

beforeEach(async () => {
  world = await createWorld();
  phone = createSessionPhone(world);
  await phone.signIn('dana');
  requests = [];
  phone.onRequest = (...request) => requests.push(request);
});

afterEach(() => expect(phone.crashes).toEqual([]));

test('an urgent item rings once, names nobody, and leaves the app locked', async () => {
  await reportInjury();

  expect(await wakeClosedApp()).toEqual([
    {
      id: 'urgent-items',
      at: expect.any(Number),
      title: 'Something urgent is waiting in Review',
      body: 'Open Porchlight to see it.',
      channel: { id: 'urgent-items', name: 'Urgent items' },
    },
  ]);
  expect(phone.screen()).toBe('unlock');
  expect(await wakeClosedApp()).toEqual([]);

  await reportInjury();
  await reportInjury();
  expect(await wakeClosedApp()).toHaveLength(1);
  expect(await wakeClosedApp()).toEqual([]);
  expect(phone.controls.get().wakeRequested).toBe(true);
});

test('a closed app rings in her language', async () => {
  await reportInjury();
  phone.set({ language: 'es' });

  expect(await wakeClosedApp()).toMatchObject([{ title: 'Hay algo urgente en Revisión' }]);
});

test('nothing rings for a routine item, one that is decided, or one that she has seen in Review', async () => {
  await reportInjury();
  await reportInjury();

  const [decided, seen] = await world.all('alerts');
  const decision = { collection: 'alerts', decision: 'acknowledge', reason: 'Called the nurse' };

  await world.transact((unit) =>
    decideReview(unit, world.staff.priya, { ...decision, id: decided.id, seenAt: decided.updatedAt }),
  );
  await phone.finish(phone.session.store().dispatch(noteKnownItems([seen])));
  await world.add([['visits', { ...world.sample('visits', 'eleanor'), inLat: null, inLng: null }]]);

  expect((await world.all('alerts')).filter(({ status }) => status === 'open')).toHaveLength(2);
  expect(await wakeClosedApp()).toEqual([]);
});

test.each([
  ['without a signal', { airplane: true }, { airplane: false }],
  ['on a silent network', { silentNetwork: true }, { silentNetwork: false }],
  ['while notifications are off', { notifications: false }, { notifications: true }],
])('an item that a run misses %s rings at a later one', async (_, during, after) => {
  await reportInjury();
  phone.set(during);

  const wokenAt = phone.now() + 15 * MINUTE;

  expect(await wakeClosedApp()).toEqual([]);
  expect(phone.now() - wokenAt).toBeLessThan(25_000);

  phone.set(after);
  expect(await wakeClosedApp()).toHaveLength(1);
});

test('opening the app takes the notification away', async () => {
  await reportInjury();
  await wakeClosedApp();
  await phone.open();
  await world.time.pass(MINUTE);

  expect(phone.controls.get().reminders).toEqual([]);
});

test('the runs go on after her own work is sent, and end when she signs out', async () => {
  await phone.create('notes', world.sample('notes', 'eleanor'));
  await world.time.pass(MINUTE);
  expect(phone.controls.get().wakeRequested).toBe(true);

  phone.session.signOut();
  await world.time.pass(MINUTE);
  expect(phone.controls.get().wakeRequested).toBe(false);
});

test('the runs follow her role', async () => {
  await world.changeMember(world.staff.dana, { role: 'caregiver' });
  await world.time.pass(HOUR);
  expect(phone.controls.get().wakeRequested).toBe(false);

  await reportInjury();
  requests = [];
  expect(await wakeClosedApp()).toEqual([]);
  expect(requests).toEqual([]);

  await world.changeMember(world.staff.dana, { role: 'supervisor' });
  await phone.open();
  await world.time.pass(HOUR);
  expect(phone.controls.get().wakeRequested).toBe(true);
});
