import map from 'lodash/map.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { DAY, MINUTE } from '#domain/calendar/days.js';
import { holdAt, holdPeriods } from '#domain/orders/holds.js';
import { withStop, withVersion } from '#domain/orders/order-versions.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';

import { createWorld } from './rig/world.js';

const LIVE = { current: true };
const ENDED = { id: 'ended', clientId: 'eleanor', versions: [{ ...FIRST_VERSION, endDate: '2026-01-31' }] };

let world;

const eleanors = async (phone, entity, query) =>
  map(await phone.read(entity, { ...query, clientId: 'eleanor' }), 'id').sort();

// A phone lets go of what is no longer live when it next stores a record of that kind.
async function passWeeks(weeks, phone) {
  await world.time.pass(weeks * 7 * DAY);
  await phone.restart();
  await world.time.pass(MINUTE);
  await world.addClient(world.random.id(), ['north']);
  await world.time.pass(MINUTE);
}

beforeEach(async () => {
  world = await createWorld();
});

describe.each(['maria', 'dana'])("%s's phone", (name) => {
  test('has an order that ended long ago under its client, and not among the live ones', async () => {
    await world.add([['medOrders', ENDED]], 200 * DAY);

    const phone = await world.phoneOf(name);

    phone.set({ airplane: true });
    await phone.restart();

    expect(await eleanors(phone, 'medOrders', LIVE)).toEqual(['eleanor-order']);
    expect(await eleanors(phone, 'medOrders')).toEqual(['eleanor-order', 'ended']);
    for (const query of [LIVE, { clientId: 'eleanor' }]) expect(phone.isComplete('medOrders', query)).toBe(true);
  });

  test('keeps a stopped order live for a week, and not for three', async () => {
    const [priya, phone] = [await world.phoneOf('priya'), await world.phoneOf(name)];
    const order = await world.get('medOrders', 'eleanor-order');

    await priya.edit('medOrders', order, { versions: withStop(order, world.time.now() + DAY) });

    await passWeeks(1, phone);
    expect(await eleanors(phone, 'medOrders', LIVE)).toEqual([order.id]);

    await passWeeks(2, phone);
    expect(await eleanors(phone, 'medOrders', LIVE)).toEqual([]);
  });

  test("lets an archived client's orders and goals go, and has them live again once she is restored", async () => {
    const [priya, phone] = [await world.phoneOf('priya'), await world.phoneOf(name)];
    const setArchived = async (archived) => priya.edit('clients', await world.get('clients', 'eleanor'), { archived });
    const live = async () => [...(await eleanors(phone, 'medOrders', LIVE)), ...(await eleanors(phone, 'goals', LIVE))];

    await setArchived(true);
    await passWeeks(3, phone);
    expect(await live()).toEqual([]);

    await setArchived(false);
    await world.time.pass(MINUTE);
    expect(await live()).toEqual(['eleanor-order', 'eleanor-goal']);
  });

  test('keeps a running course live although its clock is years ahead', async () => {
    const phone = await world.phoneOf(name);

    phone.set({ clockOffsetMs: 1000 * DAY });
    await phone.restart();
    await world.add([
      ['medOrders', { ...ENDED, id: 'course', versions: [{ ...FIRST_VERSION, endDate: world.today() }] }],
    ]);
    await world.time.pass(MINUTE);

    expect(await eleanors(phone, 'medOrders', LIVE)).toContain('course');
  });
});

test('an old order that is started again offline is live at once, and stays so once it is sent', async () => {
  const [order] = await world.add([['medOrders', ENDED]], 200 * DAY);
  const dana = await world.phoneOf('dana');
  const versions = withVersion(order, { endDate: null }, world.time.now(), world.server.agency.timezone);

  dana.set({ airplane: true });
  await dana.edit('medOrders', order, { versions });
  expect(await eleanors(dana, 'medOrders', LIVE)).toContain('ended');

  dana.set({ airplane: false });
  await world.time.pass(MINUTE);
  expect(dana.unsent()).toEqual([]);
  expect(await eleanors(dana, 'medOrders', LIVE)).toContain('ended');
});

test('an absence that ended weeks before its ending was sent hides no dose, even if the signal goes with the answer', async () => {
  const clientId = 'eleanor';
  const startAt = world.time.now() - 21 * DAY;
  const [away] = await world.add([['holds', { clientId, kind: 'away', startAt }]], 21 * DAY);
  const maria = await world.phoneOf('maria');

  maria.set({ airplane: true });
  await maria.create('holds', { clientId, kind: 'end', endsHoldId: away.id, startAt: startAt + DAY });
  maria.onRequest = (kind) => kind !== 'call' && maria.unsent().length === 0 && maria.set({ airplane: true });
  maria.set({ airplane: false });
  await world.time.pass(MINUTE);

  const holds = await maria.read('holds', LIVE);

  expect(maria.unsent()).toEqual([]);
  expect(holds).toContainEqual(away);
  expect(holdAt(holdPeriods(holds), { clientId }, world.time.now())).toBeNull();
});

test("following a client reads none of the agency's live records", async () => {
  await world.add([['shiftPlans', world.sample('shiftPlans', 'eleanor')]]);

  const dana = await world.phoneOf('dana');

  await dana.restart();
  await world.time.pass(MINUTE);
  dana.show('notes', { clientId: 'eleanor' });
  await world.time.pass(MINUTE);

  expect(dana.isComplete('shiftPlans', { clientId: 'eleanor' })).toBe(true);
  expect(Object.keys(dana.state().storage.buckets)).not.toContain('shiftPlans.current');
  expect(await eleanors(dana, 'shiftPlans', LIVE)).toHaveLength(1);
});
