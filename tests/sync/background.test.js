import { afterEach, beforeEach, expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';

import { createSessionPhone } from './rig/session-phone.js';
import { createWorld } from './rig/world.js';

let world, phone, requests;

const record = (entity, fields) => phone.create(entity, { ...world.sample(entity, 'eleanor'), ...fields });
const recordDose = () => record('medAdmins');
const reminders = () => phone.controls.get().reminders;
const pushedItems = () => requests.flatMap(([, name, data]) => (name === 'pushChanges' ? data.items : []));

// Gives the time at which she left the app.
async function pocketUnsentWork(save = recordDose) {
  phone.set({ airplane: true });
  await save();
  phone.set({ background: true });
  await world.time.pass(MINUTE);

  return phone.now() - MINUTE;
}

beforeEach(async () => {
  world = await createWorld();
  phone = createSessionPhone(world);
  await phone.signIn('maria');
  requests = [];
  phone.onRequest = (...request) => requests.push(request);
});

afterEach(() => expect(phone.crashes).toEqual([]));

test('a closed app sends a dose from its background run, stays locked and downloads nothing', async () => {
  await pocketUnsentWork();
  expect(phone.controls.get().wakeRequested).toBe(true);
  phone.kill();
  phone.set({ airplane: false });
  await phone.finish(phone.wake());

  expect(await world.all('medAdmins')).toHaveLength(1);
  expect(phone.controls.get()).toMatchObject({ reminders: [], wakeRequested: false });
  expect(phone.screen()).toBe('unlock');
  await world.time.pass(HOUR);
  expect(new Set(requests.map(([kind]) => kind))).toEqual(new Set(['ready', 'call']));
});

test.each([0, 15, 40, 100, 400, 900])(
  'an app opened %i ms into a background run sends each record once',
  async (ms) => {
    await pocketUnsentWork();
    phone.kill();
    phone.set({ airplane: false });
    phone.wake();
    await world.time.pass(ms);
    await phone.open();
    expect(phone.screen()).toBe('unlock');
    await phone.unlock();
    await record('incidents');
    await world.time.pass(MINUTE);

    expect(pushedItems().map(({ entity }) => entity)).toEqual(['medAdmins', 'incidents']);
    expect(phone.screen()).toBe('app');
    expect(phone.status()).toMatchObject({ listening: true, pendingCount: 0 });
  },
);

test('an app that was swiped away but kept in memory goes on sending, and opens locked', async () => {
  await pocketUnsentWork();
  await phone.finish(phone.session.screensClosed());
  phone.set({ airplane: false });
  await phone.finish(phone.wake());
  await phone.open();

  expect(await world.all('medAdmins')).toHaveLength(1);
  expect(phone.screen()).toBe('unlock');
});

test('a send under way as she pockets the phone finishes, and leaves no reminder', async () => {
  await recordDose();
  phone.set({ background: true });
  await world.time.pass(10);
  expect(reminders()).toHaveLength(1);
  await world.time.pass(5000);

  expect(pushedItems()).toHaveLength(1);
  expect(phone.status().pendingCount).toBe(0);
  expect(reminders()).toEqual([]);
});

test('a save that reaches the disk after she has left gets the reminder too', async () => {
  const leftAt = phone.now();

  phone.set({ airplane: true, background: true });
  await world.time.pass(5000);
  expect(reminders()).toEqual([]);
  await recordDose();
  await world.time.pass(10);

  expect(phone.controls.get()).toMatchObject({ reminders: [{ at: leftAt + 30 * MINUTE }], wakeRequested: true });
});

test('the one reminder is 30 minutes after she left, and failed runs neither move nor repeat it', async () => {
  const leftAt = await pocketUnsentWork();

  phone.set({ airplane: false, silentNetwork: true });
  await phone.finish(phone.wake());
  phone.kill();
  await phone.finish(phone.wake());
  expect(reminders()).toEqual([
    {
      id: 'unsent-work',
      at: leftAt + 30 * MINUTE,
      title: 'Some work has not been sent',
      body: 'Open Porchlight where you have a signal, so that your team can see it.',
      channel: { id: 'unsent-work', name: 'Unsent work' },
    },
  ]);

  await world.time.pass(HOUR);
  phone.set({ reminders: [] });
  await phone.finish(phone.wake());
  expect(phone.controls.get()).toMatchObject({ reminders: [], wakeRequested: true });
});

test('a run on a silent network ends within the 30 seconds that it is given', async () => {
  await pocketUnsentWork();
  phone.kill();
  phone.set({ airplane: false, silentNetwork: true });

  const startedAt = phone.now();

  await phone.finish(phone.wake());
  expect(phone.now() - startedAt).toBeLessThan(25_000);
  expect(phone.status().pendingCount).toBe(1);
});

test('returning to the app cancels the reminder, and leaving again starts a new 30 minutes', async () => {
  await pocketUnsentWork();
  phone.kill();
  await phone.open();
  expect(reminders()).toEqual([]);

  phone.set({ background: true });
  await world.time.pass(MINUTE);
  expect(reminders()).toMatchObject([{ at: phone.now() + 29 * MINUTE }]);
});

test('work that the server refuses in the background keeps its reminder, but only that once', async () => {
  await pocketUnsentWork(() => record('goalTrials', { goalId: 'no-such-goal' }));
  phone.set({ airplane: false });
  await phone.finish(phone.wake());
  expect(phone.status().refusedCount).toBe(1);
  expect(phone.controls.get()).toMatchObject({ reminders: [{ id: 'unsent-work' }], wakeRequested: false });

  await phone.open();
  phone.set({ background: true });
  await world.time.pass(MINUTE);
  expect(reminders()).toEqual([]);
});

test('a run on a phone where nobody is signed in does nothing', async () => {
  phone.session.signOut();
  await world.time.pass(MINUTE);
  phone.set({ background: true });
  phone.kill();
  requests = [];
  await phone.finish(phone.wake());

  expect(requests).toEqual([]);
  expect(phone.screen()).toBe('sign-in');
});

test('work that she erased at sign-out rings no reminder and asks for no run', async () => {
  phone.set({ airplane: true });
  await recordDose();
  phone.session.signOut();
  await world.time.pass(MINUTE);
  phone.set({ background: true });
  await world.time.pass(MINUTE);

  expect(phone.controls.get()).toMatchObject({ reminders: [], wakeRequested: false });
});

test('a refused token ends the runs but keeps the work and the reminder', async () => {
  const { connection } = phone;

  await pocketUnsentWork();
  phone.kill();
  phone.connection = (now) => ({ ...connection(now), call: () => Promise.reject({ code: 'signed-out' }) });
  phone.set({ airplane: false });
  await phone.finish(phone.wake());
  expect(phone.controls.get()).toMatchObject({ reminders: [{ id: 'unsent-work' }], wakeRequested: false });

  await phone.signIn('maria');
  expect(await world.all('medAdmins')).toHaveLength(1);
});
