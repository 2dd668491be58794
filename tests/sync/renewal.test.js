import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { HAND_IN_TIME } from '#domain/records/assignment.js';
import { codedError } from '#src/errors/coded-error.js';
import { selectSyncedAt } from '#src/store/sync-status.js';

import { createMemoryServer } from './rig/memory-server.js';
import { createSessionPhone } from './rig/session-phone.js';
import { createWorld } from './rig/world.js';

let world, phone;

const settle = () => world.time.pass(MINUTE);
const record = (entity) => phone.create(entity, world.sample(entity, 'eleanor'));

async function withoutSignal(ms, meanwhile) {
  phone.set({ airplane: true });
  await world.time.pass(ms);
  await meanwhile?.();
  phone.set({ airplane: false });
  await settle();
}

beforeEach(async () => {
  world = await createWorld({ server: createMemoryServer({ signInsLapse: true }) });
});

afterEach(() => expect([phone.crashes, world.server.failures]).toEqual([[], []]));

describe('a phone', () => {
  const stage = () => phone.state().sync.renewal.stage;

  test.for([
    [22, 'fresh', null],
    [23, 'soon', null],
    [29, 'soon', null],
    [30, 'due', null],
    [32, 'due', null],
    [33, 'lapsed', 'sign-in-lapsed'],
  ])('learns after %i days that its sign-in is %s', async ([days, expected, error]) => {
    phone = await world.phoneOf('maria');
    await withoutSignal(days * DAY, () => expect(stage()).toBe('fresh'));

    expect([stage(), phone.status().error, phone.told]).toEqual([expected, error, null]);
  });

  test('with a clock that is two months ahead is not asked to sign in', async () => {
    phone = await world.phoneOf('maria');
    phone.set({ clockOffsetMs: 60 * DAY });
    await phone.syncNow();

    expect(stage()).toBe('fresh');
  });

  test('that is in use when its sign-in lapses stops saying that it hears of every change', async () => {
    phone = await world.phoneOf('maria');
    await withoutSignal(33 * DAY - HOUR);
    expect(selectSyncedAt(phone.state())).toBe(Infinity);
    await world.time.pass(2 * HOUR);
    await record('medAdmins');
    await settle();

    expect(stage()).toBe('lapsed');
    expect(selectSyncedAt(phone.state())).toBeLessThan(phone.now());
  });
});

describe('a phone whose sign-in has lapsed', () => {
  test('sends her care, and keeps all that it had', async () => {
    const kinds = ['visits', 'medAdmins', 'notes', 'goalTrials', 'incidents'];
    const [earlier] = await world.addOld('medAdmins', 'eleanor', DAY);

    phone = await world.phoneOf('maria');
    await withoutSignal(34 * DAY, async () => {
      await world.addOld('notes', 'eleanor', HOUR);
      for (const entity of kinds) await record(entity);
    });

    for (const entity of kinds)
      expect(await world.all(entity)).toContainEqual(expect.objectContaining({ userId: phone.userId }));
    expect(await world.all('conflicts')).toEqual([]);
    expect(phone.status().pendingCount).toBe(0);
    expect(phone.now() - selectSyncedAt(phone.state())).toBeGreaterThan(34 * DAY);
    expect(await phone.read('notes')).toMatchObject([{ userId: phone.userId }]);
    expect(await phone.read('medAdmins', { clientId: 'eleanor', current: true })).toContainEqual(
      expect.objectContaining({ id: earlier.id }),
    );
  });

  test('needs approval for a hold at once, and for her care after 45 days', async () => {
    const waiting = async () => (await phone.read('conflicts')).map(({ entity, cause }) => `${entity} ${cause}`).sort();

    phone = await world.phoneOf('maria');
    await withoutSignal(34 * DAY, () => record('holds'));
    expect(await waiting()).toEqual(['holds signInLapsed']);

    await withoutSignal(HAND_IN_TIME, () => record('notes'));
    expect(await waiting()).toEqual(['holds signInLapsed', 'notes signInLapsed']);
    expect(phone.status().pendingCount).toBe(0);
  });

  test('of a supervisor neither changes a client nor reads her by trying', async () => {
    phone = await world.phoneOf('dana');

    const [client] = await phone.read('clients', { clientId: 'eleanor' });

    await withoutSignal(34 * DAY, async () => {
      await world.transact(async (unit) =>
        unit.put('clients', { ...(await unit.get('clients', 'eleanor')), lastName: 'Remarried' }),
      );
      await phone.edit('clients', client, { firstName: 'Ellie' });
    });

    expect((await world.get('clients', 'eleanor')).firstName).toBe(client.firstName);
    expect(await phone.read('conflicts')).toMatchObject([{ cause: 'signInLapsed', changes: { firstName: 'Ellie' } }]);
    expect(JSON.stringify(await phone.stored())).not.toContain('Remarried');
  });

  test('still learns that she was deactivated', async () => {
    phone = await world.phoneOf('maria');
    await withoutSignal(34 * DAY);
    await world.changeMember(world.staff.maria, { active: false });
    await world.time.pass(15 * MINUTE);

    expect(phone.told).toBe('leave');
  });
});

describe('signing in again', () => {
  const stage = () => phone.session.store().getState().sync.renewal.stage;
  const renew = () => phone.finish(phone.session.renewSignIn());

  beforeEach(async () => {
    phone = createSessionPhone(world);
    await phone.signIn('maria');
    await withoutSignal(33 * DAY - HOUR);
    await withoutSignal(2 * HOUR, phone.unlock);
    expect(stage()).toBe('lapsed');
  });

  test('keeps her screens and her PIN, and fetches only what changed', async () => {
    const store = phone.session.store();
    const orders = new Set();

    phone.onRequest = (name, agencyId, query) => name === 'find' && orders.add(query.orderBy);
    expect(await renew()).toBeNull();
    await settle();

    expect([stage(), phone.screen()]).toEqual(['fresh', 'app']);
    expect(phone.session.store()).toBe(store);
    expect(phone.status()).toMatchObject({ error: null, listening: true });
    expect([...orders]).toEqual(['receivedAt']);

    await phone.finish(phone.session.lock());
    await phone.unlock();
    expect(phone.screen()).toBe('app');
  });

  test('that fails leaves the app as it was, and still sending', async () => {
    vi.spyOn(phone.services.backend.auth, 'signIn').mockRejectedValueOnce(codedError('unreachable', 'No answer'));
    expect(await renew()).toBe('unreachable');
    await record('medAdmins');
    await settle();

    expect([stage(), phone.screen()]).toEqual(['lapsed', 'app']);
    expect(await world.all('medAdmins')).toHaveLength(1);
  });

  test('as someone else seals her unsent work, and asks him for a PIN', async () => {
    phone.set({ airplane: true });
    await record('medAdmins');
    await phone.chooseUser('james');
    await renew();
    phone.set({ airplane: false });
    await settle();

    expect(phone.screen()).toBe('choose-pin');
    expect(phone.session.getState()).toMatchObject({ sealedWork: true, profile: { userId: world.staff.james.id } });
    expect(await world.all('medAdmins')).toEqual([]);
  });
});
