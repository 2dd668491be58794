import { describe, expect, test, vi } from 'vitest';

import { instantOf, MINUTE } from '#domain/calendar/days.js';
import { chartSlots } from '#domain/medications/slot-status.js';
import { withVersion } from '#domain/orders/order-versions.js';
import { voidedIn } from '#domain/review/review.js';
import { sweepAgency } from '#functions/medications/sweep.js';
import { commit } from '#functions/records/commit.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';

import { clockOut } from './rig/samples.js';
import { createWorld } from './rig/world.js';

// Eleanor has one dose a day, at 08:00. Days are those of June 2026.
async function agencyInJune() {
  const world = await createWorld();
  const { timezone } = world.server.agency;
  const june = (date) => `2026-06-${String(date).padStart(2, '0')}`;
  const at = (date, time) => instantOf(june(date), time, timezone);
  const change = (entity, id, changes, when = world.time.now()) =>
    world.transact(
      async (unit) => commit(unit, { entity, before: await unit.get(entity, id), changes, actor: world.staff.dana }),
      world.time.now() - when,
    );

  async function datesDue(from, to, unsent) {
    const client = { ...(await world.get('clients', 'eleanor')), ...unsent };
    const records = { orders: [await world.get('medOrders', 'eleanor-order')], entries: [], omissions: [], holds: [] };

    return chartSlots({ client, ...records, from: june(from), to: june(to), timezone }).map(({ day }) =>
      Number(day.slice(8)),
    );
  }

  return { world, timezone, june, at, change, datesDue };
}

describe('archiving', () => {
  test('no dose falls due while a client is archived, whether she is then edited or restored', async () => {
    const { at, change, datesDue } = await agencyInJune();

    await change('clients', 'eleanor', { archived: true }, at(2, '12:00'));
    await change('clients', 'eleanor', { lastName: 'Vance-Hill' }, at(4, '12:00'));
    expect(await datesDue(1, 8)).toEqual([1, 2]);
    expect(await datesDue(1, 8, { archived: false, updatedAt: at(5, '12:00') })).toEqual([1, 2, 6, 7, 8]);

    await change('clients', 'eleanor', { archived: false }, at(5, '12:00'));
    await change('clients', 'eleanor', { archived: true }, at(7, '12:00'));
    expect(await datesDue(1, 8)).toEqual([1, 2, 6, 7]);
  });

  test('a client archived by mistake for some minutes keeps the dose that is still on time', async () => {
    const { at, change, datesDue } = await agencyInJune();

    await change('clients', 'eleanor', { archived: true }, at(2, '07:55'));
    await change('clients', 'eleanor', { archived: false }, at(2, '08:10'));
    expect(await datesDue(1, 3)).toEqual([1, 2, 3]);
  });

  test('a restored order has no doses until it is restarted', async () => {
    const { at, change, datesDue, timezone } = await agencyInJune();

    await change('medOrders', 'eleanor-order', { archived: true }, at(2, '12:00'));

    const order = await change('medOrders', 'eleanor-order', { archived: false }, at(4, '12:00'));
    const restart = at(6, '12:00');

    expect(await datesDue(1, 8)).toEqual([1, 2]);
    await change('medOrders', order.id, { versions: withVersion(order, {}, restart, timezone) }, restart);
    expect(await datesDue(1, 8)).toEqual([1, 2, 7, 8]);
  });
});

describe('the missed-dose sweep', () => {
  async function sweepThrough(world, from, to) {
    const { agency, database } = world.server;

    await sweepAgency({ database, agency, now: from });

    const earlier = (await world.all('alerts')).map(({ id }) => id);
    const find = vi.spyOn(database, 'find');

    for (let now = from + 15 * MINUTE; now <= to; now += 15 * MINUTE) await sweepAgency({ database, agency, now });

    return {
      ordersRead: find.mock.settledResults.flatMap(({ value }) => value).filter(({ versions }) => versions).length,
      missedAt: (await world.all('alerts'))
        .filter(({ id }) => !earlier.includes(id))
        .map(({ slot }) => slot.scheduledAt),
    };
  }

  test('reads an order once for each of its times in a day, and finds a dose that has moved', async () => {
    const { world, at, change, timezone } = await agencyInJune();
    const order = await world.get('medOrders', 'eleanor-order');
    const noon = at(2, '12:00');

    await change('medOrders', order.id, { versions: withVersion(order, { times: ['09:07'] }, noon, timezone) }, noon);

    const { ordersRead, missedAt } = await sweepThrough(world, at(3, '00:04'), at(4, '00:04'));

    expect(missedAt.sort()).toEqual([at(3, '08:00'), at(3, '08:00'), at(3, '09:07')]);
    expect(ordersRead).toBe(4);
  });

  test.for([
    ['skip', '2027-03-14', '02:30', Date.UTC(2027, 2, 14, 7, 30)],
    ['repeat', '2026-11-01', '01:30', Date.UTC(2026, 10, 1, 5, 30)],
  ])('finds a dose at a time that the clocks %s', async ([, day, time, due]) => {
    const { world, timezone } = await agencyInJune();
    const [from, to] = ['00:04', '06:04'].map((clock) => instantOf(day, clock, timezone));

    await world.add([['medOrders', { clientId: 'ruth', versions: [{ ...FIRST_VERSION, times: [time] }] }]]);
    expect((await sweepThrough(world, from, to)).missedAt).toEqual([due]);
  });
});

test('new waiver dates flag the notes that they leave out, and a renewal clears those that it covers', async () => {
  const { world, at, june, change } = await agencyInJune();

  async function flaggedAfter(dates) {
    await change('clients', 'eleanor', dates);

    return (await world.all('alerts'))
      .filter(({ status, flags }) => status === 'open' && flags.includes('outsideWaiver'))
      .map(({ day }) => day);
  }

  for (const date of [2, 5]) {
    const [visitId, day] = [`visit-${date}`, june(date)];
    const visit = { ...world.sample('visits', 'eleanor', at(date, '09:00')), ...clockOut(at(date, '10:00')) };

    await world.add([
      ['visits', { ...visit, id: visitId, day }],
      ['waiverNotes', { ...world.sample('waiverNotes', 'eleanor'), visitId, day }],
    ]);
  }

  expect(await flaggedAfter({ waiverStart: '2025-06-04', waiverEnd: june(3) })).toEqual([june(5)]);
  expect(await flaggedAfter({ waiverStart: june(4), waiverEnd: '2027-06-03' })).toEqual([]);
});

test.for([0, 1])('a double dose stays open and shows the void of entry %i', async (index) => {
  const { world, change } = await agencyInJune();
  const { id } = (await world.addOld('medAdmins', 'eleanor', 0, 2))[index];

  await change('medAdmins', id, { voided: true, voidReason: 'Wrong client' });

  const [conflict] = await world.all('conflicts');

  expect(conflict.status).toBe('open');
  expect(voidedIn(conflict)).toMatchObject([{ id, voidReason: 'Wrong client' }]);
});

test.for([
  [30, []],
  [180, [['awayDatedBack']]],
])('an absence dated back %i minutes puts %j in Review', async ([minutes, flags]) => {
  const { world } = await agencyInJune();

  await world.add([['holds', { clientId: 'eleanor', kind: 'away', startAt: world.time.now() - minutes * MINUTE }]]);
  expect((await world.all('alerts')).map((alert) => alert.flags)).toEqual(flags);
});

describe('orders for one drug', () => {
  const asNeeded = (id, drugName, version, linkedOrderIds) => [
    'medOrders',
    {
      ...{ id, clientId: 'eleanor', linkedOrderIds },
      versions: [{ ...FIRST_VERSION, drugName, prn: true, times: [], minIntervalHours: 6, ...version }],
    },
  ];

  test.for([
    ['brand', ['tooSoon']],
    ['old', ['tooSoon']],
    ['unrelated', undefined],
  ])('a dose just after one on the %s order has the flags %j', async ([earlierOrderId, flags]) => {
    const { world } = await agencyInJune();
    const dose = (orderId) => ({ ...world.sample('medAdmins', 'eleanor'), orderId, slotId: null, scheduledAt: null });
    const give = (orderId) => world.add([['medAdmins', { ...dose(orderId), prnReason: 'Headache' }]]);

    // The brand is linked only to an order that ended long ago, whose name the new one has.
    await world.add([asNeeded('old', 'Acetaminophen', { endDate: '2021-01-01' })]);
    await world.add([asNeeded('brand', 'Tylenol', {}, ['old']), asNeeded('unrelated', 'Ibuprofen')]);
    await world.add([asNeeded('new', 'Acetaminophen')]);
    await give(earlierOrderId);

    expect((await give('new'))[0].flags).toEqual(flags);
  });
});
