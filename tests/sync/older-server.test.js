import omit from 'lodash/omit.js';
import { act, createElement } from 'react';
import { Provider } from 'react-redux';
import { create } from 'react-test-renderer';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { orderedFields } from '#domain/medications/dose-record.js';
import { entities } from '#domain/records/registry.js';
import { FORMAT } from '#domain/versions/format.js';
import { countDay } from '#functions/totals/count-day.js';
import { backendError } from '#src/firebase/errors.js';
import { ServicesContext } from '#src/hooks/use-services.js';
import { selectCanDownload } from '#src/store/queries.js';
import { useAskForTotals } from '#src/totals/use-ask-for-totals.js';
import { useServerLacksTotals, useTotals } from '#src/totals/use-totals.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';

import { createDevice } from './rig/device.js';
import { changeRow, narrowSchema, relayPushes } from './rig/older-release.js';
import { clockOut } from './rig/samples.js';
import { createWorld } from './rig/world.js';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

let world, phone;

const WAITING = { refused: false, lastError: 'server-outdated' };

const record = (entity, fields) => phone.create(entity, { ...world.sample(entity, 'eleanor'), ...fields });
const lacking = (field) => (shape) => omit(shape, field);

async function reconnect() {
  phone.set({ airplane: false });
  await world.time.pass(MINUTE);
}

beforeEach(async () => {
  world = await createWorld();
  phone = await world.phoneOf('dana');
  phone.set({ airplane: true });
});

afterEach(() => expect([...phone.crashes, ...world.server.failures]).toEqual([]));

test.for([
  ['field', 'incidents', { notes: 'Ice applied' }, lacking('notes')],
  ['field of a direct write', 'notes', { category: 'Mood' }, lacking('category')],
  ['value', 'omissions', { reason: 'dropped' }, (shape) => ({ ...shape, reason: z.enum(['noStock']) })],
  [
    'field of an object',
    'medAdmins',
    orderedFields(FIRST_VERSION),
    (shape) => ({ ...shape, ordered: z.object({ drugName: z.string() }) }),
  ],
  [
    'field in a list',
    'medOrders',
    { id: 'second', versions: [{ ...FIRST_VERSION, everyDays: 2 }] },
    (shape) => ({ ...shape, versions: z.array(z.object(omit(shape.versions.element.shape, 'everyDays'))) }),
  ],
])('a record with an unknown %s waits, and arrives whole once the server is updated', async (row) => {
  const [, entity, fields, narrow] = row;
  const { id } = await record(entity, fields);
  const updateServer = narrowSchema(entity, narrow);

  await reconnect();

  expect(await world.get(entity, id)).toBeNull();
  expect(phone.unsent()).toMatchObject([{ record: fields, ...WAITING }]);
  expect(phone.status()).toMatchObject({ error: null, listening: true, pendingCount: 1, tooNewCount: 1 });

  updateServer();
  await world.time.pass(31 * MINUTE);

  expect(await world.get(entity, id)).toMatchObject(fields);
  expect(phone.status().pendingCount).toBe(0);
});

test.for([
  ['an unknown entity', (item) => ({ ...item, entity: 'horoscopes' })],
  ['a wider limit', (item) => ({ ...item, format: FORMAT + 1, record: { ...item.record, intensity: 9 } })],
  ['more than its record', (item) => ({ ...item, format: FORMAT + 1, witnessId: 'james' })],
])("an item with %s waits, while the later format's plain dose goes through", async ([, fromTheFuture]) => {
  const plain = (item) => ({ ...item, format: FORMAT + 1, record: { ...item.record, site: null } });

  relayPushes(phone, (data, send) =>
    send({ ...data, items: data.items.map((item) => (item.entity === 'incidents' ? fromTheFuture : plain)(item)) }),
  );
  await record('incidents');
  await record('medAdmins');
  await reconnect();

  expect(phone.unsent()).toMatchObject([{ entity: 'incidents', ...WAITING }]);
  expect(await world.all('medAdmins')).toMatchObject([{ status: 'given' }]);
});

test('what builds on a waiting record waits with it, and the phone asks twice an hour', async () => {
  const visit = await record('visits', { serviceCode: 'T1019' });
  const goal = await record('goals', { id: 'stairs' });
  let requests = 0;

  await phone.edit('visits', visit, clockOut(phone.now() + MINUTE));
  await record('waiverNotes', { visitId: visit.id });
  await record('goalTrials', { goalId: goal.id });
  await record('notes');

  const updates = [narrowSchema('visits', lacking('serviceCode')), narrowSchema('goals', lacking('targetRate'))];

  await reconnect();
  phone.onRequest = (kind) => (requests += Number(['call', 'write'].includes(kind)));
  await world.time.pass(2 * HOUR);

  expect(phone.unsent()).toMatchObject(Array(4).fill(WAITING));
  expect(await world.all('notes')).toHaveLength(1);
  expect(requests).toBe(4);

  updates.forEach((update) => update());
  await phone.syncNow();

  expect(await world.all('visits')).toMatchObject([{ serviceCode: 'T1019', status: 'closed' }]);
  expect([phone.unsent(), await world.all('conflicts')]).toEqual([[], []]);
});

test("a client's waiting edit holds up her later edits, but not her dose", async () => {
  const edited = await phone.edit('clients', await world.get('clients', 'eleanor'), { gender: 'female' });

  await phone.edit('clients', edited, { lastName: 'Ortiz' });
  await record('medAdmins');

  const updateServer = narrowSchema('clients', lacking('gender'));

  await reconnect();

  expect(await world.all('medAdmins')).toHaveLength(1);
  expect(await world.get('clients', 'eleanor')).toMatchObject({ lastName: 'Vance' });

  updateServer();
  await phone.syncNow();

  expect(await world.get('clients', 'eleanor')).toMatchObject({ lastName: 'Ortiz', gender: 'female' });
});

describe('a server of format 1', () => {
  const isKnown = ({ collection }) => !entities[collection]?.sinceFormat;

  // It requires `sentAt`, names no format, and its rules deny the collections of later formats.
  function playFormat1(device) {
    const { connection } = device;

    device.connection = (now) => {
      const { documents, ...backend } = connection(now);
      const find = async (agencyId, query) =>
        isKnown(query) ? documents.find(agencyId, query) : Promise.reject(backendError({ code: 'permission-denied' }));

      return { ...backend, documents: { ...documents, find } };
    };

    relayPushes(device, async (data, send) => {
      if (!('sentAt' in data)) throw backendError({ code: 'functions/invalid-argument' });

      return omit(await send(data), 'format', 'tooNew');
    });

    return () => void (device.connection = connection);
  }

  test('is given nothing to trim, and still takes direct writes', async () => {
    const updateServer = playFormat1(phone);

    await record('medAdmins');
    await record('notes');
    await reconnect();

    expect(phone.unsent()).toMatchObject([{ entity: 'medAdmins', ...WAITING }]);
    expect(await world.all('medAdmins')).toEqual([]);

    updateServer();
    await world.time.pass(31 * MINUTE);

    expect(await world.all('medAdmins')).toHaveLength(1);
  });

  test("gives a new phone its clients, and then a colleague's dose at once", async () => {
    phone = createDevice(world);
    phone.set({ airplane: true });
    await phone.signIn(world.staff.maria);
    playFormat1(phone);
    await reconnect();
    await world.addOld('medAdmins', 'eleanor', 0);
    await world.time.pass(1000);

    expect(phone.status()).toMatchObject({ error: null, listening: true });
    expect(await phone.read('clients')).toHaveLength(2);
    expect(await phone.read('medAdmins')).toHaveLength(1);
    expect(['notes', 'decisions'].map((entity) => selectCanDownload(phone.state(), entity))).toEqual([true, false]);
  });

  describe('has no totals', () => {
    const countToday = () => countDay({ ...world.server, clock: world.time.now }, world.today());
    const pass = (ms) => act(() => world.time.pass(ms));
    const MISSING = { complete: false, downloading: false, serverLacksTotals: true };

    // Gives what a supervisor's dashboard knows of its totals, and the names of the functions that her phone has called.
    async function openDashboard() {
      const dashboard = { calls: [] };
      const { connection } = phone;
      const services = { clock: { now: phone.now, after: world.time.after }, lifecycle: { subscribe: () => () => {} } };

      function Totals() {
        useAskForTotals();
        Object.assign(dashboard, useTotals('doses'), { serverLacksTotals: useServerLacksTotals() });

        return null;
      }

      phone.connection = (now) => ({
        ...connection(now),
        call(name, data) {
          dashboard.calls.push(name);

          return connection(now).call(name, data);
        },
      });

      const screen = createElement(ServicesContext, { value: services }, createElement(Totals));

      await act(async () => create(createElement(Provider, { store: phone.store() }, screen)));

      return dashboard;
    }

    test("so a supervisor's new phone syncs the rest, says why, and has them once the server is updated", async () => {
      phone = createDevice(world);
      phone.set({ airplane: true });
      await phone.signIn(world.staff.dana);

      const updateServer = playFormat1(phone);

      await reconnect();

      const dashboard = await openDashboard();

      await pass(HOUR);
      expect(phone.status()).toMatchObject({ error: null, listening: true });
      expect(await phone.read('clients')).toHaveLength(3);
      expect(dashboard).toMatchObject({ ...MISSING, calls: [] });

      updateServer();
      await countToday();
      await act(() => phone.syncNow());
      await pass(MINUTE);
      expect(dashboard).toMatchObject({ complete: true, serverLacksTotals: false });
    });

    test('so after it replaces a newer one, the last totals are not shown as current or asked for again', async () => {
      await countToday();
      await reconnect();
      playFormat1(phone);
      await phone.syncNow();

      const dashboard = await openDashboard();

      await pass(MINUTE);
      expect(dashboard).toMatchObject(MISSING);

      await pass(DAY);
      await pass(HOUR);
      expect(dashboard.calls).not.toContain('countTotals');
    });
  });

  test('that replaces a newer one for a while costs the phone no change', async () => {
    phone = await world.phoneOf('maria');

    const updateServer = playFormat1(phone);

    await phone.syncNow();
    updateServer();
    await world.addOld('visits', 'eleanor', 0);
    await world.time.pass(HOUR);
    await phone.syncNow();

    expect(await phone.read('visitSummaries')).toHaveLength(1);
  });
});

test('a phone asks for a kind of record only once the server has the format that added it', async () => {
  const asked = new Set();

  changeRow('incidents', { sinceFormat: FORMAT + 1 });
  phone = await world.phoneOf('maria');
  phone.onRequest = (kind, agencyId, query) => asked.add(query?.collection);
  await world.addOld('incidents', 'eleanor', HOUR);
  await phone.syncNow();

  expect([asked.has('notes'), asked.has('incidents')]).toEqual([true, false]);
  expect(phone.isComplete('incidents', { from: world.today() })).toBe(false);

  relayPushes(phone, async (data, send) => ({ ...(await send(data)), format: FORMAT + 1 }));
  await phone.syncNow();
  await world.time.pass(MINUTE);

  expect(await phone.read('incidents')).toHaveLength(1);
});
