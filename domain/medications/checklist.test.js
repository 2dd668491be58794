import { expect, test } from 'vitest';

import { sampleOrder } from '#tests/support/order-samples.js';

import { HOUR } from '../calendar/days.js';
import { checkOrder } from '../drugs/dictionary/index.js';
import { withStop, withVersion } from '../orders/order-versions.js';
import { checklistLine, checklistsAmong } from './checklist.js';
import { chartSlots } from './slot-status.js';

const DAY = '2026-06-01';
const at = (hours) => Date.parse(DAY) + hours * HOUR;
const order = sampleOrder({}, 'order');
const allergic = { ...order, ...checkOrder(order, ['ACE inhibitors'], 0) };

function lineAt(hours, records, ticks = []) {
  const context = {
    orders: [order],
    entries: [],
    omissions: [],
    holds: [],
    timezone: 'UTC',
    complete: true,
    ...records,
  };
  const listed = chartSlots({ ...context, from: DAY, to: DAY });

  return checklistLine(
    listed.find((slot) => slot.order.id === order.id),
    { context, listed, ticks, userId: 'maria', now: at(hours) },
  );
}

const shown = lineAt(8.5).record;
const tick = { id: 'hers', slotId: shown.slotId, givenAt: at(8.5), ordered: shown.ordered };
const entry = (fields) => ({ ...shown, id: 'other', userId: 'james', createdAt: at(8.6), ...fields });

test('a tick records the ordered dose at the time of the tick, also when it is saved after the hour has passed', () => {
  expect(lineAt(9.2, {}, [tick])).toMatchObject({
    canTick: true,
    record: { id: 'hers', status: 'given', doseGiven: 10, unit: 'mg', route: 'oral', givenAt: at(8.5), day: DAY },
  });
});

test.each([
  ['not due yet', 6.9, {}],
  ['overdue', 9, {}],
  ['perhaps among records that are not downloaded', 8, { complete: false }],
  ['on hold', 8, { holds: [{ id: 'hold', kind: 'hold', clientId: 'c', startAt: at(7) }] }],
  ['a match for an allergy', 8, { orders: [allergic] }],
  [
    'ordered despite an allergy',
    8,
    { orders: [{ ...allergic, allergyReasons: [{ allergy: 'ACE inhibitors', drugName: 'Lisinopril', at: 0 }] }] },
  ],
])('a dose that is %s cannot be ticked', (name, hours, records) => {
  expect(lineAt(hours, records).canTick).toBe(false);
});

test.each([
  ['a colleague records it', { entries: [entry()] }],
  ['its order is stopped', { orders: [{ ...order, versions: withStop(order, at(8.2)) }] }],
  ['its amount is changed', { orders: [{ ...order, versions: withVersion(order, { dose: 40 }, at(8.2), 'UTC') }] }],
])('a tick is neither saved nor forgotten when %s', (name, records) => {
  expect(lineAt(8.7, records, [tick])).toMatchObject({ canTick: false, tick });
});

test.each([
  ['saved it', { id: 'hers' }],
  ['recorded a refusal on its form', { userId: 'maria', status: 'refused' }],
])('a tick is done with once she has %s', (name, fields) => {
  expect(lineAt(8.7, { entries: [entry(fields)] }, [tick])).toMatchObject({ canTick: false, tick: undefined });
});

test('a brand and its generic at one time cannot both be ticked, and the second warns once the first is given', () => {
  const brand = sampleOrder({ drugName: 'Zestril' }, 'brand');
  const orders = [order, brand].map((one) => ({ ...one, ...checkOrder(one, [], 0) }));
  const ofBrand = (status) => [entry({ orderId: 'brand', slotId: `brand_${DAY}_08:00`, status })];

  expect(lineAt(8.7, { orders })).toMatchObject({ canTick: false, sharesIngredient: true });
  expect(lineAt(8.7, { orders, entries: ofBrand('given') }).concerns).toMatchObject([{ name: 'alreadyGiven' }]);
  expect(lineAt(8.7, { orders, entries: ofBrand('refused') }).canTick).toBe(true);
});

test('a dose that is alone at its time gets no checklist', () => {
  const slots = [8, 8, 8.5].map((hours) => ({ clientId: 'c', day: DAY, scheduledAt: at(hours) }));

  expect(checklistsAmong(slots)).toEqual([{ ...slots[0], count: 2 }]);
});
