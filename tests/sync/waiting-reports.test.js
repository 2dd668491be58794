import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { handover, isSerious } from '#domain/handover/handover.js';
import { waitingAllergies } from '#domain/handover/waiting-reports.js';
import { doseConcerns } from '#domain/medications/dose-checks.js';
import { withStop } from '#domain/orders/order-versions.js';

import { offlineWork } from './rig/offline-work.js';

// Adds what James, who serves the same client, is told from now on.
async function withColleague() {
  const stage = await offlineWork();
  const { world } = stage;
  const james = await world.phoneOf('james');
  const since = james.now();
  const { timezone } = world.server.agency;
  const read = (entity) => james.read(entity, { clientId: 'eleanor' });

  const records = async () => ({
    client: (await read('clients'))[0],
    orders: await read('medOrders'),
    holds: await read('holds'),
    entries: await read('medAdmins'),
    incidents: await read('incidents'),
    readings: await read('readings'),
    ...{
      goals: [],
      slots: [],
      addenda: [],
      taskResults: [],
      supplyEntries: [],
      seriousEvents: [],
      notes: [],
      waiverNotes: [],
      timezone,
    },
  });

  return {
    ...stage,

    async seriousNews() {
      const news = handover(await records(), { since, now: james.now(), userId: james.userId, timezone });

      return news.filter(isSerious);
    },

    async isWarnedOfStop() {
      const context = await records();
      const concerns = doseConcerns(world.sample('medAdmins', 'eleanor'), { ...context, order: context.orders[0] });

      return concerns.some(({ name }) => name === 'stopWaiting');
    },
  };
}

test.for([
  ['apply', [{ kind: 'reaction' }]],
  ['keep', []],
])('a reaction added to a locked dose reaches a colleague at once, and follows "%s"', async ([decision, after]) => {
  const { maria, sent, offline, inReview, decide, seriousNews } = await withColleague();
  const dose = await sent(maria, 'medAdmins');

  await offline(maria, () => maria.edit('medAdmins', dose, { reaction: 'Hives' }), 25 * HOUR);
  expect(await seriousNews()).toMatchObject([
    { kind: 'reactionWaiting', name: 'Lisinopril', at: dose.givenAt, record: { text: 'Hives', authorName: 'maria' } },
  ]);

  await decide((await inReview())[0], decision);
  expect(await seriousNews()).toMatchObject(after);
});

test("a deactivated worker's reaction and injury each reach a colleague once, and one that she took back does not", async () => {
  const { world, maria, record, offline, seriousNews } = await withColleague();

  await offline(maria, async () => {
    await record(maria, 'medAdmins', { reaction: 'Hives' });
    await record(maria, 'incidents', { injury: true });
    await maria.edit('incidents', await record(maria, 'incidents', { type: 'bump', injury: true }), { injury: false });
    await world.changeMember(world.staff.maria, { active: false });
  });

  expect(await seriousNews()).toMatchObject([{ kind: 'reaction' }, { kind: 'injuryWaiting', name: 'fall' }]);
});

test.for([
  ['apply', [{ kind: 'outsideLimits' }]],
  ['keep', []],
])('a reading outside limits that waits reaches a colleague, and follows "%s"', async ([decision, after]) => {
  const { world, maria, dana, record, settle, offline, inReview, decide, seriousNews } = await withColleague();

  await dana.edit('clients', await world.get('clients', 'eleanor'), { pulseHigh: 110 });
  await settle();
  await offline(maria, async () => {
    for (const pulse of [72, 140]) await record(maria, 'readings', { pulse });
    await world.changeMember(world.staff.maria, { active: false });
  });
  expect(await seriousNews()).toMatchObject([{ kind: 'readingWaiting', record: { reading: { pulse: 140 } } }]);

  await decide((await inReview())[0], decision);
  expect(await seriousNews()).toMatchObject(after);
});

test('an allergy in an edit that waits is urgent, and reaches a colleague', async () => {
  const { world, dana, offline, reviewFlags, seriousNews } = await withColleague();

  await offline(dana, async () => {
    await dana.edit('clients', await world.get('clients', 'eleanor'), { allergies: ['Latex'] });
    await world.changeMember(world.staff.dana, { active: false });
  });

  expect(await reviewFlags()).toEqual([['allergyWaiting', 'held']]);
  expect(await seriousNews()).toMatchObject([{ kind: 'allergyWaiting', name: 'Latex' }]);
  expect(waitingAllergies(await world.get('clients', 'eleanor'))).toEqual(['Latex']);
});

test.for([
  ['stop', 'Lisinopril', ({ dana }, order) => dana.edit('medOrders', order, { versions: withStop(order, dana.now()) })],
  ['hold', 'Lisinopril', ({ dana, record }, order) => record(dana, 'holds', { kind: 'hold', orderId: order.id })],
  ['hold of everything', null, ({ dana, record }) => record(dana, 'holds', { kind: 'hold' })],
])('a colleague is warned of a %s until it is turned down', async ([, name, make]) => {
  const stage = await withColleague();
  const { world, dana, offline, inReview, decide, seriousNews, isWarnedOfStop } = stage;

  await offline(dana, async () => {
    await make(stage, await world.get('medOrders', 'eleanor-order'));
    await world.changeMember(world.staff.dana, { active: false });
  });
  expect([await seriousNews(), await isWarnedOfStop()]).toMatchObject([[{ kind: 'stopWaiting', name }], true]);

  await decide((await inReview())[0], 'keep');
  expect([await seriousNews(), await isWarnedOfStop()]).toEqual([[], false]);
});
