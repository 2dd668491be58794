import { expect, test } from 'vitest';

import { instantOf } from './days.js';
import { doseRecord } from './dose-record.js';
import { orderSlotsOn } from './dose-slots.js';
import { crowdedDoses, upcomingSlots } from './order-preview.js';
import { withVersion } from './order-versions.js';
import { statusOf, versionShown } from './slot-status.js';

const timezone = 'America/Denver';
const FRIDAY = '2026-06-05';
const SATURDAY = '2026-06-06';
const FIELDS = { drugName: 'Warfarin', dose: 5, unit: 'mg', route: 'oral', times: ['12:30'], startDate: '2026-01-01' };

const at = (time, day = FRIDAY) => instantOf(day, time, timezone);
const orderOf = (fields) => ({ id: 'o', clientId: 'c', versions: withVersion(null, { ...FIELDS, ...fields }, 0) });
const changed = (order, fields, time) => ({ ...order, versions: withVersion(order, fields, at(time), timezone) });

function recordsOf(order, status) {
  const [slot] = orderSlotsOn(order, FRIDAY, timezone);
  const entries = status ? [doseRecord({ order, slot, timezone }, { status, givenAt: at('11:54') })] : [];

  return { entries, omissions: [], holds: [], timezone };
}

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
