import { describe, expect, test } from 'vitest';

import { instantOf } from '../calendar/days.js';
import { crowdedDoses, upcomingSlots } from '../orders/order-preview.js';
import { withStop, withVersion } from '../orders/order-versions.js';
import { doseConcerns } from './dose-checks.js';
import { doseFlags } from './dose-flags.js';
import { doseRecord, versionRecorded } from './dose-record.js';
import { awaitsEntry, chartSlots, dueAt, statusOf, versionShown } from './slot-status.js';

const timezone = 'America/Denver';
const FRIDAY = '2026-06-05';
const SATURDAY = '2026-06-06';
const FIELDS = { drugName: 'Warfarin', dose: 5, unit: 'mg', route: 'oral', times: ['12:30'], startDate: '2026-01-01' };

const at = (time, day = FRIDAY) => instantOf(day, time, timezone);
const orderOf = (fields) => ({ id: 'o', clientId: 'c', versions: withVersion(null, { ...FIELDS, ...fields }, 0) });
const changed = (order, fields, time) => ({ ...order, versions: withVersion(order, fields, at(time), timezone) });
const stopped = (order, time) => ({ ...order, versions: withStop(order, at(time)) });
const around = (order, some) => ({ order, orders: [order], entries: [], omissions: [], holds: [], timezone, ...some });
const chart = (order, some, day = FRIDAY) => chartSlots({ ...around(order, some), from: day, to: day });
const concerns = (entry, context) => doseConcerns(entry, context).map(({ name }) => name);
const withoutOrdered = ({ ordered, ...entry }) => entry;

function record(order, time, { day = FRIDAY, ...fields } = {}) {
  const [slot] = chart(order, {}, day);
  const givenAt = fields.givenAt ?? at(time, day);

  return {
    id: day + time,
    createdAt: givenAt,
    ...doseRecord({ order, slot, timezone }, { status: 'given', givenAt, ...fields }),
  };
}

describe.each([
  ['with its order', (entry) => entry],
  ['in format 1', withoutOrdered],
])('a dose recorded %s', (name, stored) => {
  const spell = (slot) => [slot.day, slot.time, versionShown(slot, at('19:00')).dose, statusOf(slot, at('19:00'))];

  test('keeps its time and amount when the order changes between giving it and its time', () => {
    const entries = [stored(record(orderOf(), '11:45'))];
    const order = changed(orderOf(), { dose: 2.5, times: ['18:00'] }, '12:00');

    expect([FRIDAY, SATURDAY].flatMap((day) => chart(order, { entries }, day)).map(spell)).toEqual([
      [FRIDAY, '12:30', 5, 'given'],
      [SATURDAY, '18:00', 2.5, 'pending'],
    ]);
  });

  test('does not differ from its order when it is edited after such a change', () => {
    const entry = stored(record(orderOf(), '11:45'));
    const order = changed(orderOf(), { dose: 2.5 }, '12:00');

    expect(doseConcerns(entry, around(order), versionRecorded(entry, order))).toEqual([]);
  });

  test('stays on its day when its time moves across midnight', () => {
    const late = orderOf({ times: ['23:30'] });
    const entries = [stored(record(late, '22:45'))];
    const order = changed(late, { times: ['00:15'] }, '23:00');

    expect([FRIDAY, SATURDAY].map((day) => chart(order, { entries }, day).map(spell))).toEqual([
      [[FRIDAY, '23:30', 5, 'given']],
      [],
    ]);
  });

  test('has the new amount if the order changed while it was due', () => {
    const order = changed(orderOf(), { dose: 40 }, '12:40');

    expect(chart(order, { entries: [stored(record(order, '12:50'))] }).map(spell)).toEqual([
      [FRIDAY, '12:30', 40, 'given'],
    ]);
  });

  test('has the old amount if its phone had not heard of a change', () => {
    const order = changed(orderOf(), { dose: 40 }, '09:00');

    expect(versionRecorded(stored(record(orderOf(), '12:30')), order).dose).toBe(5);
  });
});

test('a dose given without hearing of a new strength is flagged, although its amount is as ordered', () => {
  const old = orderOf({ strength: '5 mg', dose: 1, unit: 'tablet' });
  const flagsAfter = (time) => doseFlags(record(old, '12:30'), around(changed(old, { strength: '2 mg' }, time)));

  expect(['09:00', '13:00'].map(flagsAfter)).toEqual([['doseDiffers'], []]);
});

test('a dose that is due when its client is archived is not missed', () => {
  const slotsAfter = (time) => chart(orderOf(), { client: { archived: true, updatedAt: at(time) } }).length;

  expect(['12:50', '13:30'].map(slotsAfter)).toEqual([0, 1]);
});

test('an unrecorded dose follows a change until it is overdue', () => {
  const shown = (time, now) => versionShown(chart(changed(orderOf(), { dose: 40 }, time))[0], at(now)).dose;

  expect([shown('12:40', '12:35'), shown('12:40', '12:45'), shown('13:30', '15:00')]).toEqual([5, 40, 5]);
});

test.each([
  ['11:30', []],
  ['11:31', ['cancelled']],
  ['12:50', ['cancelled']],
  ['13:30', ['overdue']],
])('a stop at %s leaves the 12:30 dose %j', (time, expected) => {
  expect(chart(stopped(orderOf(), time)).map((slot) => statusOf(slot, at('14:00')))).toEqual(expected);
});

test('giving a dose whose time was removed while it was due needs a reason', () => {
  const order = changed(orderOf({ times: ['12:30', '20:00'] }), { times: ['20:00'] }, '12:40');

  expect(['12:35', '12:45'].map((time) => concerns(record(order, time), around(order)))).toEqual([
    [],
    ['orderStopped'],
  ]);
});

test('a weekly dose moved to the day after it was given early is asked about and flagged', () => {
  const weekly = orderOf({ weekdays: [5] });
  const order = changed(weekly, { weekdays: [6] }, '12:00');
  const context = around(order, { entries: [record(weekly, '11:54')] });
  const next = record(order, '12:30', { day: SATURDAY });

  expect([concerns(next, context), doseFlags(next, context)]).toEqual([['closeToAnother'], ['tooSoon']]);
  expect(concerns(record(order, '12:30', { day: '2026-06-13' }), context)).toEqual([]);
});

describe('an order that replaces a stopped one for the same drug', () => {
  test.each([
    ['weekly, a day later', { weekdays: [5] }, { weekdays: [6] }, SATURDAY, '12:30', true],
    ['weekly, a week later', { weekdays: [5] }, { weekdays: [5] }, '2026-06-12', '12:30', false],
    ['daily, that evening', {}, { times: ['18:00'] }, FRIDAY, '18:00', true],
    ['daily, the next day', {}, { dose: 2.5 }, SATURDAY, '12:30', false],
    ['weekly after daily', {}, { weekdays: [6] }, SATURDAY, '12:30', false],
    ['another drug', { weekdays: [5] }, { drugName: 'Digoxin', weekdays: [6] }, SATURDAY, '12:30', false],
  ])('%s', (name, oldFields, newFields, day, time, isTooClose) => {
    const old = stopped(orderOf(oldFields), '14:00');
    const order = { id: 'p', clientId: 'c', versions: withVersion(null, { ...FIELDS, ...newFields }, at('14:05')) };
    const context = around(order, { orders: [old, order], entries: [record(old, '12:20')] });
    const first = record(order, time, { day });

    expect([crowdedDoses({ after: order }, context), concerns(first, context), doseFlags(first, context)]).toEqual(
      isTooClose ? [{ last: at('12:20'), next: at(time, day) }, ['closeToAnother'], ['tooSoon']] : [null, [], []],
    );
  });
});

test('hourly doses that are each on time are not too close', () => {
  const order = orderOf({ times: ['08:00', '09:00'] });
  const [first, second] = chart(order).map((slot, index) => ({
    id: slot.id,
    ...doseRecord({ order, slot, timezone }, { status: 'given', givenAt: at(['08:45', '09:05'][index]) }),
  }));

  expect(concerns(second, around(order, { entries: [first] }))).toEqual([]);
});

test('refusing a dose that is not due yet needs a reason', () => {
  const refusal = (time) => record(orderOf(), time, { status: 'refused' });

  expect(['11:29', '11:30'].map((time) => concerns(refusal(time), around(orderOf())))).toEqual([['notDueYet'], []]);
});

describe('a hold', () => {
  const hold = (kind, from, until, fields) => ({
    id: from,
    clientId: 'c',
    kind,
    createdAt: at('06:00'),
    startAt: at(from),
    endAt: until && at(until),
    ...fields,
  });

  test.each([
    ['back within its hour', [hold('away', '09:00', '12:50')], ['held', 'due', 'overdue'], '12:50'],
    ['back after its hour', [hold('away', '09:00', '13:30')], ['held', 'held', 'held']],
    ['one absence after another', [hold('away', '09:00', '12:50'), hold('away', '12:50')], ['held', 'held', 'held']],
    ['held while it is due', [hold('hold', '12:50')], ['due', 'held', 'held'], '12:30'],
    ['away only after its time', [hold('away', '12:50')], ['due', 'due', 'overdue'], '12:30'],
    ['voided', [hold('away', '09:00', null, { voided: true })], ['due', 'due', 'overdue'], '12:30'],
  ])('on the 12:30 dose: %s', (name, holds, statuses, reminder) => {
    const [slot] = chart(orderOf(), { holds });

    expect(['12:40', '13:00', '14:00'].map((time) => statusOf(slot, at(time)))).toEqual(statuses);
    expect(awaitsEntry(slot)).toBe(statuses.includes('overdue'));
    expect(dueAt(slot)).toBe(reminder && at(reminder));
  });

  test.each([
    ['before the dose was given early', '06:00', ['givenOnHold']],
    ['after the dose was given early', '12:00', []],
  ])('from a dose’s time, placed %s', (name, placedAt, expected) => {
    const context = around(orderOf(), { holds: [hold('hold', '12:30', null, { createdAt: at(placedAt) })] });
    const entry = record(orderOf(), '11:46');

    expect([concerns(entry, context), doseFlags(entry, context)]).toEqual([expected, expected]);
  });
});

test('a time that family or the client gives is never due or missed, and can be recorded', () => {
  const order = orderOf({ times: ['08:00', '12:30', '20:00'], givenBy: { '08:00': 'family', '20:00': 'client' } });
  const statuses = (some) => chart(order, some).map((slot) => statusOf(slot, at('23:00')));

  expect(statuses()).toEqual(['byFamily', 'overdue', 'byClient']);
  expect(chart(order).map(awaitsEntry)).toEqual([false, true, false]);
  expect(chart(order).map(dueAt)).toEqual([undefined, at('12:30'), undefined]);
  expect(statuses({ entries: [record(order, '08:00')] })).toEqual(['given', 'overdue', 'byClient']);
});

describe('the order editor’s preview', () => {
  const recordsOf = (order, status) => around(order, { entries: status ? [record(order, '11:54', { status })] : [] });

  test('a dose that was given early is not promised again at its new time', () => {
    const order = changed(orderOf(), { dose: 2.5, times: ['18:00'] }, '12:00');
    const slots = upcomingSlots(order, at('12:00'), recordsOf(orderOf(), 'given')).slice(0, 2);

    expect(
      slots.map((slot) => [slot.scheduledAt, versionShown(slot, at('12:00')).dose, statusOf(slot, at('12:00'))]),
    ).toEqual([
      [at('12:30'), 5, 'given'],
      [at('18:00', SATURDAY), 2.5, 'pending'],
    ]);
  });

  test.each([
    ['to Saturdays after it was given early', { weekdays: [6] }, '12:00', 'given', '11:54'],
    ['to Saturdays before anyone gave it', { weekdays: [6] }, '12:00', null, null],
    ['to Saturdays when it may have been given offline', { weekdays: [6] }, '15:00', null, '12:30'],
    ['to Saturdays after it was refused', { weekdays: [6] }, '15:00', 'refused', null],
    ['to another time after it was given', { times: ['18:00'] }, '12:00', 'given', null],
  ])('moving Friday’s weekly dose %s', (name, fields, time, status, last) => {
    const before = orderOf({ weekdays: [5] });

    expect(crowdedDoses({ before, after: changed(before, fields, time) }, recordsOf(before, status))).toEqual(
      last && { last: at(last), next: at('12:30', SATURDAY) },
    );
  });
});
