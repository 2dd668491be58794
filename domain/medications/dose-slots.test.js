import { describe, expect, test } from 'vitest';

import { dayOf, instantOf, timeOf } from '../calendar/days.js';
import { orderState, withStop, withVersion } from '../orders/order-versions.js';
import { nextSlots, orderSlotsOn, slotsBetween, slotsOn } from './dose-slots.js';

const ZONE = 'America/Denver';
const FIELDS = { drugName: 'Lisinopril', dose: 10, times: ['08:00'], startDate: '2026-01-01', prn: false };

// June 2026 begins on a Monday.
const at = (date, time) => instantOf(`2026-06-0${date}`, time, ZONE);
const orderOf = (fields) => ({ id: 'o', versions: withVersion(null, { ...FIELDS, ...fields }, 0) });
const changed = (order, fields, from) => ({ ...order, versions: withVersion(order, fields, from, ZONE) });
const stopped = (order, from) => ({ ...order, versions: withStop(order, from) });
const spell = ({ scheduledAt }) => `${Number(dayOf(scheduledAt, ZONE).slice(8))} ${timeOf(scheduledAt, ZONE)}`;
const threeDays = (order) => slotsBetween(order, at(1, '00:00'), at(4, '00:00'), ZONE);

test.each([
  ['times come in order', { times: ['21:00', '07:00'] }, '2026-06-01', ['06-01T13:00', '06-02T03:00']],
  ['nothing before the start', { startDate: '2026-06-02' }, '2026-06-01', []],
  ['the last day counts', { endDate: '2026-06-01' }, '2026-06-01', ['06-01T14:00']],
  ['nothing after it', { endDate: '2026-06-01' }, '2026-06-02', []],
  ['as needed has none', { prn: true }, '2026-06-01', []],
  ['Sunday is day 7', { weekdays: [7] }, '2026-06-07', ['06-07T14:00']],
  ['a weekly drug is not daily', { weekdays: [7] }, '2026-06-08', []],
  ['every other day, across a clock change', { startDate: '2026-03-07', everyDays: 2 }, '2026-03-09', ['03-09T14:00']],
  ['and not between', { startDate: '2026-03-07', everyDays: 2 }, '2026-03-10', []],
  ['a skipped time moves with the clocks', { times: ['02:15'] }, '2026-03-08', ['03-08T09:15']],
  ['a repeated time is due once', { times: ['01:15'] }, '2026-11-01', ['11-01T07:15']],
])('one version: %s', (name, fields, day, utc) => {
  const slots = slotsOn({ id: 'o', ...FIELDS, ...fields }, day, ZONE);

  expect(slots.map(({ scheduledAt }) => new Date(scheduledAt).toISOString().slice(5, 16))).toEqual(utc);
});

describe('times changed at noon on the 2nd', () => {
  test.each([
    ['later, after the dose', ['08:00'], ['15:00'], '1 08:00, 2 08:00, 3 15:00'],
    ['morning to bedtime', ['08:00'], ['22:00'], '1 08:00, 2 08:00, 3 22:00'],
    ['later, before the dose', ['18:00'], ['20:00'], '1 18:00, 2 20:00, 3 20:00'],
    ['earlier, still ahead', ['18:00'], ['14:00'], '1 18:00, 2 14:00, 3 14:00'],
    ['earlier, to a time already past', ['14:00'], ['09:00'], '1 14:00, 2 14:00, 3 09:00'],
    ['forward across midnight', ['23:00'], ['01:00'], '1 23:00, 3 01:00'],
    ['back across midnight', ['01:00'], ['23:00'], '1 01:00, 2 01:00, 2 23:00, 3 23:00'],
    ['one added ahead', ['08:00'], ['08:00', '20:00'], '1 08:00, 2 08:00, 2 20:00, 3 08:00, 3 20:00'],
    ['one added behind', ['20:00'], ['08:00', '20:00'], '1 20:00, 2 20:00, 3 08:00, 3 20:00'],
    ['one removed', ['08:00', '20:00'], ['08:00'], '1 08:00, 1 20:00, 2 08:00, 3 08:00'],
  ])('%s', (name, before, times, expected) => {
    expect(
      threeDays(changed(orderOf({ times: before }), { times }, at(2, '12:00')))
        .map(spell)
        .join(', '),
    ).toBe(expected);
  });

  test.each([
    ['18:00', '20:00'],
    ['23:00', '01:00'],
    ['01:00', '23:00'],
  ])('phones with either version agree on ids from %s to %s', (before, after) => {
    const old = orderOf({ times: [before] });
    const idsOf = (order) => nextSlots(order, at(2, '12:00'), 3, ZONE).map(({ id }) => id);

    expect(idsOf(changed(old, { times: [after] }, at(2, '12:00')))).toEqual(idsOf(old));
  });
});

test.each([
  [['03:00', '15:00', '23:30'], '1 23:00, 2 23:30, 3 23:30'],
  [['13:00', '01:00'], '1 23:00, 2 13:00, 3 01:00'],
  [['11:00', '01:00'], '1 23:00, 3 01:00'],
])('a 23:00 dose corrected through %j is neither doubled nor dropped', (tries, expected) => {
  const order = tries.reduce(
    (last, time, index) => changed(last, { times: [time] }, at(2, `12:0${index}`)),
    orderOf({ times: ['23:00'] }),
  );

  expect(threeDays(order).map(spell).join(', ')).toBe(expected);
});

test('a new dose applies only from its moment', () => {
  expect(threeDays(changed(orderOf(), { dose: 5 }, at(2, '12:00'))).map(({ version }) => version.dose)).toEqual([
    10, 10, 5,
  ]);
});

test('a restart on the day of the stop does not repeat that day’s dose', () => {
  const order = changed(stopped(orderOf(), at(2, '09:00')), { times: ['11:00'] }, at(2, '10:00'));

  expect(threeDays(order).map(spell)).toEqual(['1 08:00', '2 08:00', '3 11:00']);
  expect(['08:30', '09:30', '10:30'].map((time) => orderState(order, at(2, time), ZONE))).toEqual([
    'active',
    'stopped',
    'active',
  ]);
});

test('a time added where a moved one used to be is a dose of its own', () => {
  const moved = changed(orderOf(), { times: ['20:00'] }, at(1, '12:00'));

  expect(orderSlotsOn(changed(moved, { times: ['08:00', '20:00'] }, at(2, '12:00')), '2026-06-03', ZONE)).toHaveLength(
    2,
  );
});

test('a stop cancels a change that was still waiting to begin', () => {
  const order = stopped(changed(orderOf(), { dose: 5 }, at(3, '00:00')), at(1, '12:00'));

  expect(threeDays(order).map(spell)).toEqual(['1 08:00']);
});

test('an archived order keeps its past, and a draft has no slots', () => {
  expect(threeDays({ ...orderOf(), archived: true, updatedAt: at(2, '07:00') }).map(spell)).toEqual(['1 08:00']);
  expect(nextSlots({ id: 'o', versions: [] }, at(1, '00:00'), 1, ZONE)).toEqual([]);
});

test('a weekly dose that keeps its weekday is not lost by crossing midnight', () => {
  const order = changed(orderOf({ weekdays: [1], times: ['23:00'] }), { times: ['01:00'] }, at(1, '12:00'));

  expect(nextSlots(order, at(1, '00:00'), 2, ZONE).map(spell)).toEqual(['1 23:00', '8 01:00']);
});
