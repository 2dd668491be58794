import { expect, test } from 'vitest';

import { DAY } from '#domain/calendar/days.js';
import { nextSlots } from '#domain/medications/dose-slots.js';

import { orderChanges, orderFormSchema, orderValues } from './order-form.js';

const NOW = Date.UTC(2026, 5, 1, 12);
const FILLED = { drugName: 'Warfarin', dose: 5, unit: 'mg', route: 'oral', times: [{ at: '18:00' }] };
const schema = orderFormSchema({ now: () => NOW });
const entered = (order, typed) => ({ ...orderValues(order, NOW, 'UTC'), ...typed });
const saved = (order, typed) => orderChanges(order, schema.parse(entered(order, typed)), NOW, 'UTC');
const nextDoses = (order) => nextSlots(order, NOW, 4, 'UTC').map(({ version }) => version.dose);

test('saving an order unchanged adds no version', () => {
  expect(saved(saved(null, FILLED), {}).versions).toHaveLength(1);
});

test('a waiting change can be put off or brought forward', () => {
  const planned = saved(saved(null, FILLED), { dose: 2, begins: 'later', effectiveFrom: NOW + DAY });

  expect(nextDoses(planned)).toEqual([5, 2, 2, 2]);
  expect(nextDoses(saved(planned, { effectiveFrom: NOW + 3 * DAY }))).toEqual([5, 5, 5, 2]);
  expect(nextDoses(saved(planned, { begins: 'now' }))).toEqual([2, 2, 2, 2]);
});

test('the fields of another frequency are dropped, whatever they hold', () => {
  const typed = { ...FILLED, frequency: 'prn', times: [{ at: 'soon' }], everyDays: 'x', weekdays: [1], maxPerDay: 10 };

  expect(saved(null, typed).versions).toMatchObject([
    { prn: true, times: [], everyDays: null, weekdays: null, maxPerDay: 10 },
  ]);
});

test.each([
  ['maxPerDay', { frequency: 'prn', maxPerDay: 4 }],
  ['everyDays', { frequency: 'interval' }],
  ['endDate', { endDate: '2026-05-01' }],
  ['effectiveFrom', { begins: 'later', effectiveFrom: NOW - 1 }],
  ['times.0.at', { times: [{ at: null }] }],
])('a wrong %s is explained at its field', (field, typed) => {
  const { error } = schema.safeParse(entered(null, { ...FILLED, ...typed }));

  expect(error.issues.map(({ path }) => path.join('.'))).toEqual([field]);
});

test('what is typed remembers the versions that it was typed on, and the order does not store that', () => {
  const changed = saved(saved(null, FILLED), { dose: 2 });

  expect(orderValues(changed, NOW, 'UTC').versionsSeen).toBe(2);
  expect(changed.versions.at(-1)).not.toHaveProperty('versionsSeen');
});

test('a time can be left to the family, and taken back', () => {
  const times = [
    { at: '20:00', giver: 'family' },
    { at: '08:00', giver: 'worker' },
  ];
  const shared = saved(null, { ...FILLED, times, othersGive: true });

  expect(shared.versions).toMatchObject([{ givenBy: { '20:00': 'family' } }]);
  expect(saved(shared, {}).versions).toHaveLength(1);
  expect(saved(shared, { othersGive: false }).versions.at(-1).givenBy).toBeNull();
});
