import { expect, test } from 'vitest';

import { sampleOrder } from '#tests/support/order-samples.js';

import { HOUR } from '../calendar/days.js';
import { withStop, withVersion } from '../orders/order-versions.js';
import { MEDICATION_REMINDERS, reminderChanges } from '../reminders/reminder-changes.js';
import { monthGrid } from './month-grid.js';
import { plannedReminders } from './reminders.js';
import { clientIdsAt, doseFigures, roundSlots } from './round.js';
import { chartSlots, statusOf } from './slot-status.js';

const TODAY = '2026-06-02';
const at = (hours) => Date.parse(TODAY) + hours * HOUR;
const MARIA = { userId: 'maria', authorName: 'Maria Delgado' };
const onSlot = (fields) => ({
  orderId: 'o',
  clientId: 'c',
  slotId: `o_${TODAY}_08:00`,
  day: TODAY,
  scheduledAt: at(8),
  givenAt: at(8),
  ...MARIA,
  ...fields,
});
const records = (some) => ({
  orders: [sampleOrder()],
  entries: [],
  omissions: [],
  holds: [],
  timezone: 'UTC',
  ...some,
});
const chart = (some) => chartSlots({ from: TODAY, to: TODAY, ...records(some) });
const away = { id: 'h', kind: 'away', clientId: 'c', startAt: at(-5) };
const back = (hours) => ({ kind: 'end', clientId: 'c', endsHoldId: 'h', startAt: at(hours) });
const stopped = { ...sampleOrder(), versions: withStop(sampleOrder(), at(7)) };

test('an open slot is due from an hour before its time and overdue an hour after', () => {
  expect([at(7) - 1, at(7), at(9) - 1, at(9)].map((now) => statusOf(chart()[0], now))).toEqual([
    'pending',
    'due',
    'due',
    'overdue',
  ]);
});

test.each([
  [
    'given outranks refused',
    { entries: [onSlot({ status: 'given' }), onSlot({ status: 'refused', givenAt: at(9) })] },
    ['given'],
  ],
  ['voiding reopens it', { entries: [onSlot({ status: 'given', voided: true })] }, ['overdue']],
  ['an explanation', { omissions: [onSlot()] }, ['omitted']],
  ['given after an explanation', { omissions: [onSlot()], entries: [onSlot({ status: 'given' })] }, ['given']],
  ['away', { holds: [away] }, ['held']],
  ['back in time', { holds: [away, back(8)] }, ['overdue']],
  ['back afterwards', { holds: [away, back(10)] }, ['held']],
  ['another order is held', { holds: [{ ...away, kind: 'hold', orderId: 'p' }] }, ['overdue']],
  ['an entry outlives its slot', { orders: [stopped], entries: [onSlot({ status: 'given' })] }, ['given']],
  [
    'voiding it makes nothing due',
    { orders: [stopped], entries: [onSlot({ status: 'given', voided: true })] },
    ['cancelled'],
  ],
  ['an archived client', { client: { archived: true, updatedAt: at(0) } }, []],
])('a slot at noon: %s', (name, some, expected) => {
  expect(chart(some).map((slot) => statusOf(slot, at(12)))).toEqual(expected);
});

test('the round carries an open dose until the next day’s is due, and never offers the two together', () => {
  const slots = chart({ orders: [sampleOrder({ times: ['00:30', '08:00'] })], from: '2026-06-01', to: '2026-06-03' });
  const hoursAt = (hours) =>
    roundSlots(slots, { now: at(hours), today: TODAY, midnight: at(0) }).map(
      ({ scheduledAt }) => (scheduledAt - at(0)) / HOUR,
    );

  expect([6.9, 7, 23.4, 23.5].map(hoursAt)).toEqual([
    [-16, 0.5, 8],
    [0.5, 8],
    [0.5, 8],
    [8, 24.5],
  ]);
});

test('the round does not carry a dose that may have been recorded on the day before, whose records it lacks', () => {
  const late = sampleOrder({ times: ['23:30'] });
  const orders = [{ ...late, versions: withVersion(late, { times: ['05:00'] }, at(-1), 'UTC') }];
  const hoursAfter = (hours, from, today) =>
    roundSlots(chart({ orders, from, to: today }), { now: at(hours + 1), today, midnight: at(hours) }).map(
      ({ scheduledAt }) => (scheduledAt - at(0)) / HOUR,
    );

  expect(hoursAfter(24, TODAY, '2026-06-03')).toEqual([29]);
  expect(hoursAfter(48, '2026-06-03', '2026-06-04')).toEqual([29, 53]);
});

test('the figures count as-needed doses, and narrow to one worker', () => {
  const entries = [onSlot({ status: 'refused' }), onSlot({ status: 'given', slotId: null })];
  const slots = chart({ orders: [sampleOrder({ times: ['06:00', '08:00', '12:00', '20:00'] })], entries });
  const counts = (worker) =>
    Object.values(doseFigures({ slots, entries, now: at(12), today: TODAY, worker })).map(({ length }) => length);

  expect(counts()).toEqual([1, 1, 1, 1, 1]);
  expect(counts({ id: 'sam', clientIds: ['c'] })).toEqual([1, 1, 0, 0, 1]);
  expect(counts({ id: 'maria', clientIds: [] })).toEqual([0, 0, 1, 1, 0]);
});

test('people share an address by its words or by its pin', () => {
  const home = { clientId: 'a', address: '12 Elm St.', lat: 40, lng: -75 };
  const others = [
    { clientId: 'b', address: '12 elm st', lat: 40.002, lng: -75 },
    { clientId: 'c', lat: 40.0001, lng: -75 },
    { clientId: 'd', address: '80 Elm St', lat: 40.002, lng: -75 },
    { ...home, clientId: 'e', archived: true },
  ];

  expect(clientIdsAt(home, others)).toEqual(['a', 'b', 'c']);
});

test('reminders are one to a time, never ring twice and go when recorded', () => {
  const orders = [sampleOrder({ times: ['06:00', '07:00', '08:00', '20:00'] }), sampleOrder({ times: ['20:00'] }, 'p')];
  const plan = plannedReminders(chart({ orders, entries: [onSlot({ status: 'given' })] }), [{ givenAt: at(7) }]);
  const { cancel, schedule } = reminderChanges(MEDICATION_REMINDERS, plan, [`dose-${at(7)}`, `dose-${at(8)}`], at(7.5));

  expect(cancel).toEqual([`dose-${at(8)}`]);
  expect(schedule).toMatchObject([
    { kind: 'followUp', at: at(8) },
    { kind: 'dose', at: at(20) },
  ]);
});

test('the month grid starts a line for a new dose, and tells shared initials apart', () => {
  const orders = [
    { ...sampleOrder(), versions: withVersion(sampleOrder(), { dose: 5 }, at(12), 'UTC') },
    sampleOrder({ prn: true }, 'p'),
  ];
  const entries = [
    onSlot({ status: 'given' }),
    onSlot({ status: 'given', orderId: 'p', slotId: null, userId: 'mo', authorName: 'Mo Diallo' }),
  ];
  const { days, rows } = monthGrid({ month: '2026-06', now: at(12), ...records({ orders, entries }) });

  expect(days).toHaveLength(30);
  expect(
    rows.map(({ time, cells }) => [
      time,
      ...cells
        .slice(0, 3)
        .map((cell) => cell && [cell.status, ...cell.marks.map(({ initials }) => initials)].join(' ')),
    ]),
  ).toEqual([
    ['08:00', 'overdue', 'given MD', null],
    ['08:00', null, null, 'pending'],
    [null, null, 'given MD2', null],
  ]);
});
