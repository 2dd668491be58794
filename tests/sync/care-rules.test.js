import { describe, expect, test } from 'vitest';

import { instantOf } from '#domain/days.js';
import { withVersion } from '#domain/order-versions.js';
import { chartSlots } from '#domain/slot-status.js';
import { commit } from '#functions/records/commit.js';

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
