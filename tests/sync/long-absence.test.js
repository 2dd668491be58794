import { beforeEach, expect, test } from 'vitest';

import { addDays, DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { commit } from '#functions/records/commit.js';

import { createWorld } from './rig/world.js';
import { checkPhone } from './simulation/check-phone.js';

let world;

const today = () => ({ from: addDays(world.today(), -1), to: addDays(world.today(), 1) });
const ids = (records) => records.map(({ id }) => id).sort();
const storedIds = async (phone) => new Set((await phone.stored()).map(([entity, { id }]) => `${entity}/${id}`));

const change = (entity, { id }, changes) =>
  world.transact(async (unit) =>
    commit(unit, { entity, before: await unit.get(entity, id), changes, actor: world.staff.owner, reason: 'Mistake' }),
  );

// The agency goes on working, a day at a time, while the phone is off.
async function leaveOff(phone, days) {
  phone.kill();

  for (let day = 0; day < days; day += 1) {
    await world.time.pass(DAY);
    for (const entity of ['medAdmins', 'goalTrials', 'incidents', 'notes']) await world.addOld(entity, 'eleanor', HOUR);
  }
}

// The requests that a phone makes from its restart until it calls today's doses whole.
async function requestsUntilToday(phone) {
  const queries = [];

  phone.onRequest = (kind, agencyId, query) => kind === 'find' && queries.push(query);
  await phone.restart();
  await world.time.passUntil(() => queries.length > 0, MINUTE);
  await world.time.passUntil(() => phone.isComplete('medAdmins', { ...today(), followed: true }), 5 * MINUTE);

  return [...queries];
}

beforeEach(async () => {
  world = await createWorld();
});

test.for(['maria', 'dana'])(
  "after six months %s's phone gets today first, and only what a new one gets",
  async (name) => {
    await world.changeMember(world.staff[name], { programIds: ['north'] });

    const phone = await world.phoneOf(name);

    await leaveOff(phone, 180);

    const asked = (await requestsUntilToday(phone)).filter(({ collection }) =>
      ['medAdmins', 'notes'].includes(collection),
    );
    const isRecent = ([field, , value]) =>
      (field === 'day' && value >= today().from) || (field === 'receivedAt' && value > world.time.now() - HOUR);

    expect(await phone.read('medAdmins', today())).toHaveLength(2);
    expect(asked.filter(({ where }) => !where.some(isRecent))).toEqual([]);

    const fresh = await world.phoneOf(name);

    expect(await storedIds(phone)).toEqual(await storedIds(fresh));
    expect(await checkPhone(world, phone)).toEqual([]);
  },
);

test('the same holds when the first call of its return gets no answer', async () => {
  const phone = await world.phoneOf('maria');
  let calls = 0;

  await leaveOff(phone, 60);
  phone.onRequest = (kind) => (phone.faults.lostAnswers = Number(kind === 'call' && (calls += 1) === 1));
  await phone.restart();
  await world.time.pass(2 * MINUTE);

  expect(await phone.read('medAdmins')).toHaveLength(35);
});

test("after three days today's doses count as not downloaded until the missed ones are read", async () => {
  const phone = await world.phoneOf('maria');

  await leaveOff(phone, 3);
  await requestsUntilToday(phone);
  phone.set({ airplane: true });

  expect(await phone.read('medAdmins')).toHaveLength(3);
});

test.for([
  [10, true],
  [180, false],
])('after %i days and still without a signal, today counts as downloaded: %s', async ([days, complete]) => {
  const phone = await world.phoneOf('maria');

  phone.set({ airplane: true });
  await world.time.pass(days * DAY);
  await phone.restart();
  await world.time.pass(MINUTE);

  for (const entity of ['medAdmins', 'visits', 'incidents']) expect(phone.isComplete(entity, today())).toBe(complete);
});

test('what was closed, voided or edited during a long absence does not stay as it was', async () => {
  const [dose] = await world.addOld('medAdmins', 'ruth', 0);
  const [incident] = await world.add([
    ['incidents', { ...world.sample('incidents', 'ruth'), injury: true, notes: 'Cut' }],
  ]);
  const phone = await world.phoneOf('priya');
  const thatDay = { clientId: 'ruth', from: incident.day, to: incident.day };
  const [alert] = (await phone.read('alerts', { current: true })).filter(({ entity }) => entity === 'incidents');

  phone.kill();
  await change('medAdmins', dose, { voided: true, voidReason: 'Wrong client' });
  await change('incidents', incident, { intensity: 5 });
  await world.transact((unit) => unit.put('alerts', { ...alert, status: 'closed', updatedAt: unit.now }));
  await world.time.pass(90 * DAY);
  await phone.restart();
  await world.time.pass(MINUTE);

  expect(ids(await phone.read('alerts', { current: true }))).not.toContain(alert.id);
  expect(await phone.read('medAdmins', { clientId: 'ruth', current: true })).toEqual([]);
  expect(phone.isComplete('incidents', thatDay)).toBe(false);

  phone.show('incidents', thatDay);
  await world.time.pass(MINUTE);

  expect(await phone.read('incidents', thatDay)).toMatchObject([{ intensity: 5 }]);
});

test('a phone that worked through weeks offline keeps its open visit and its doses if the signal goes again', async () => {
  const phone = await world.phoneOf('priya');

  phone.set({ airplane: true });
  await world.time.pass(20 * DAY);

  const visit = await phone.create('visits', world.sample('visits', 'ruth'));
  const dose = await phone.create('medAdmins', world.sample('medAdmins', 'ruth'));

  phone.onRequest = (kind) => kind === 'find' && phone.set({ airplane: true });
  phone.set({ airplane: false });
  await world.time.pass(MINUTE);

  expect(phone.unsent()).toEqual([]);
  expect(ids(await phone.read('visits', { current: true }))).toEqual([visit.id]);
  expect(ids(await phone.read('medAdmins', { clientId: 'ruth', current: true }))).toEqual([dose.id]);
});
