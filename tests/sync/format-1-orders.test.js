import { expect, test } from 'vitest';

import { addDays, daysFrom, HOUR } from '#domain/calendar/days.js';
import { orderSlotsOn } from '#domain/medications/dose-slots.js';
import { instructionsOf } from '#domain/orders/instructions.js';
import { versionsOnArrival } from '#domain/orders/order-arrival.js';
import { formatOfOrder } from '#domain/orders/order-format.js';
import { orderSchema } from '#domain/orders/schemas.js';
import { orderChanges, orderFormSchema, orderValues } from '#src/orders/order-form.js';
import { ruleValues } from '#src/orders/rule-form.js';
import { LISPRO, METOPROLOL, NITROGLYCERIN_PATCH } from '#tests/support/reading-orders.js';

import * as format1 from './formats/1.dose-slots.js';

const TODAY = '2026-06-01';
const START = Date.UTC(2026, 5, 1, 6);
const DAYS = daysFrom(addDays(TODAY, -1), addDays(TODAY, 45));

const at = (...times) => times.map((time, row) => ({ row, at: time, giver: 'worker', dose: row + 1 }));
const taper = (times, ...amounts) => ({
  frequency: 'taper',
  times: at(...times),
  taperSteps: amounts.map(([time0, time1]) => ({ days: 2, doses: { time0, time1 } })),
});
const PLAIN = {
  ...{ drugName: 'Prednisone', dose: 5, unit: 'mg', route: 'oral', instructions: 'With food.' },
  ...{ frequency: 'daily', times: at('08:00', '20:00'), varies: false, othersGive: false, ...ruleValues({}) },
};

// What a supervisor types for each kind of order, and whether release 1.0.0 must tell its worker to stop.
const KINDS = {
  daily: [{}, false],
  once: [{ frequency: 'once', onceOn: '2026-06-04' }, false],
  patch: [ruleValues(NITROGLYCERIN_PATCH), false],
  range: [{ frequency: 'prn', ...ruleValues({ doseUpTo: 10 }) }, false],
  taper: [taper(['08:00', '20:00'], [40, 20], [10, 5]), true],
  'taper whose first step skips a time': [taper(['08:00', '20:00'], [40, 0], [10, 5]), true],
  'taper whose last step skips a time': [taper(['08:00', '20:00'], [40, 20], [0, 5]), true],
  'taper before midnight': [taper(['23:00'], [40], [10]), true],
  'taper after midnight': [taper(['01:00'], [40], [10]), true],
  'monthly from today': [{ frequency: 'monthly', monthDay: 1 }, true],
  'monthly from a past day': [{ frequency: 'monthly', monthDay: 3, startDate: '2026-05-31' }, true],
  quarterly: [{ frequency: 'monthly', monthDay: 31, everyMonths: 3 }, true],
  'amount by time': [{ varies: true, variesBy: 'time' }, true],
  'amount by weekday': [
    { frequency: 'weekdays', weekdays: [1, 3], varies: true, variesBy: 'weekday', weekdayDoses: { day1: 5, day3: 2 } },
    true,
  ],
  'sliding scale': [ruleValues(LISPRO), true],
  'hold limit': [ruleValues(METOPROLOL), true],
  'given by the family': [{ othersGive: true, times: [{ at: '20:00', giver: 'family' }] }, true],
};

// An order as the editor sends it and the server stores it.
function stored(before, [typed], now) {
  const values = orderFormSchema({ now: () => now }).parse({ ...orderValues(before, now, 'UTC'), ...PLAIN, ...typed });
  const versions = orderSchema.shape.versions.parse(orderChanges(before, values, now, 'UTC').versions);

  return { id: 'o', versions: versionsOnArrival({ id: 'o', versions }, before, { now, timezone: 'UTC' }) };
}

// The doses that release 1.0.0 lists at a time, or with an amount, that is not ordered.
const wrongDoses = (order) =>
  DAYS.flatMap((day) =>
    format1.orderSlotsOn(order, day, 'UTC').flatMap(({ id, scheduledAt, version }) => {
      const ordered = orderSlotsOn(order, day, 'UTC').find((slot) => slot.id === id);
      const amounts = [version, format1.versionToGive(order, { scheduledAt, givenAt: scheduledAt })];
      const isRight = ({ dose }) => dose === null || dose === ordered.version.dose;

      return ordered?.scheduledAt === scheduledAt && amounts.every(isRight) ? [] : [id];
    }),
  );

test.for(Object.keys(KINDS))('release 1.0.0 shows nothing wrong for a new order: %s', (name) => {
  const order = stored(null, KINDS[name], START);
  const [version] = order.versions;
  const [, mustStop] = KINDS[name];

  expect(wrongDoses(order)).toEqual([]);
  expect(version.instructions.startsWith('STOP')).toBe(mustStop);
  expect(instructionsOf(version)).toBe('With food.');
  expect(formatOfOrder(order)).toBe(['daily', 'once'].includes(name) ? 1 : 2);
});

test.for(Object.keys(KINDS))('release 1.0.0 shows nothing wrong when this becomes any other kind: %s', (name) => {
  const order = stored(null, KINDS[name], START);

  for (const [next, kind] of Object.entries(KINDS))
    for (const hours of [1, 6, 16.5, 18.5, 30, 42.5])
      expect(wrongDoses(stored(order, kind, START + hours * HOUR)), `${next}, ${hours} hours later`).toEqual([]);
});

test('release 1.0.0 still lists every dose of a taper that skips no time', () => {
  const order = stored(null, KINDS.taper, START);

  expect(DAYS.flatMap((day) => format1.orderSlotsOn(order, day, 'UTC'))).toHaveLength(8);
});

test('a monthly order cannot be stored as the 1.0.0 editor would make it daily', () => {
  const [version] = stored(null, KINDS.quarterly, START).versions;

  expect(orderSchema.shape.versions.safeParse([{ ...version, everyDays: null }]).success).toBe(false);
});
