import { beforeEach, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { mayRead } from '#domain/records/access.js';
import { correction } from '#domain/visits/corrections.js';

import { clockOut } from './rig/samples.js';
import { createWorld } from './rig/world.js';

const OFF_SITE = 12.345678;
const REASON = 'Left early without telling the office';
const PRIVATE = new RegExp(`${OFF_SITE}|${REASON}`);

let world, maria, james, visit;

async function correct(minutes) {
  const dana = await world.phoneOf('dana');
  const span = { start: visit.inAt, end: visit.inAt + minutes * MINUTE };

  await dana.edit(
    'visits',
    await world.get('visits', visit.id),
    correction(span, { userId: dana.userId, reason: REASON }),
    { reason: REASON },
  );
  await world.time.pass(MINUTE);
}

// All that this phone holds, and all that its user could ask the server for.
async function withinReach(phone) {
  const user = await world.get('users', phone.userId);
  const readable = Object.entries(await world.everything()).map(([entity, records]) =>
    records.filter((record) => mayRead(user, entity, record)),
  );

  return JSON.stringify([await phone.stored(), readable]);
}

beforeEach(async () => {
  world = await createWorld();
  [maria, james] = [await world.phoneOf('maria'), await world.phoneOf('james')];
  await world.time.pass(MINUTE - (world.time.now() % MINUTE));
  visit = await maria.create('visits', { ...world.sample('visits', 'eleanor'), inLat: OFF_SITE });
  await world.time.pass(HOUR);
});

test('a colleague learns who came and when, and nothing else', async () => {
  expect(await james.read('visitSummaries')).toMatchObject([{ inAt: visit.inAt, outAt: null, status: 'open' }]);

  await maria.edit('visits', visit, clockOut(maria.now()));
  await correct(40);

  expect(await james.read('visitSummaries')).toEqual([
    {
      ...{ id: visit.id, agencyId: visit.agencyId, clientId: 'eleanor', day: visit.day, deleted: false },
      ...{ userId: maria.userId, authorName: 'maria' },
      ...{ inAt: visit.inAt, outAt: visit.inAt + 40 * MINUTE, status: 'closed' },
      ...{ updatedAt: expect.any(Number), receivedAt: expect.any(Number) },
    },
  ]);
  expect(await withinReach(james)).not.toMatch(PRIVATE);
  expect(await withinReach(maria)).toContain(REASON);
});

test("a removed visit leaves a colleague's list", async () => {
  const dana = await world.phoneOf('dana');

  await dana.edit('visits', await world.get('visits', visit.id), { deleted: true }, { reason: REASON });
  await world.time.pass(MINUTE);

  expect(await james.read('visitSummaries')).toEqual([]);
});

test.for([true, false])("naming a colleague's visit in a push brings none of it back, active: %s", async (active) => {
  const guess = { ...visit, inLat: 1, rev: 'unknown' };

  await correct(40);
  james.set({ airplane: true });
  await james.edit('visits', guess, clockOut(james.now()), { reason: 'Mine' });
  await james.edit('visits', { ...guess, userId: james.userId }, clockOut(james.now()));
  await james.create('visits', { ...world.sample('visits', 'eleanor'), id: visit.id });
  for (const entity of ['timeRequests', 'waiverNotes'])
    await james.create(entity, { ...world.sample(entity, 'eleanor'), visitId: visit.id });
  await world.changeMember(world.staff.james, { active });
  james.set({ airplane: false });
  await world.time.pass(MINUTE);
  await world.changeMember(world.staff.james, { active: true });
  await world.time.pass(10 * MINUTE);

  expect(await withinReach(james)).not.toMatch(PRIVATE);
});

test("colleagues' visits leave a demoted supervisor's phone", async () => {
  await world.changeMember(world.staff.james, { role: 'supervisor' });
  await world.time.pass(MINUTE);
  expect(await withinReach(james)).toMatch(PRIVATE);

  await world.changeMember(world.staff.james, { role: 'caregiver' });
  await world.time.pass(MINUTE);
  expect(await withinReach(james)).not.toMatch(PRIVATE);
});

test("a supervisor who opens one client's old visits downloads only that client's", async () => {
  const [old] = await world.addOld('visits', 'ruth', 100 * DAY);
  const dana = await world.phoneOf('dana');
  const asked = [];

  dana.onRequest = (kind, agencyId, query) => query?.collection === 'visits' && asked.push(query.where[0]);
  dana.show('visits', { clientId: 'ruth', from: old.day, to: old.day });
  await world.time.pass(MINUTE);

  expect(new Set(asked.map(String))).toEqual(new Set(['clientId,in,ruth']));
  expect(await dana.read('visits')).toEqual([old]);
});
