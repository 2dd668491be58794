import { expect, test } from 'vitest';

import { sampleOrder } from '#tests/support/order-samples.js';

import { withStop, withVersion } from '../orders/order-versions.js';
import { doseConcerns } from './dose-checks.js';
import { doseRecord } from './dose-record.js';
import { nextSlots, orderSlotsOn } from './dose-slots.js';
import { roundSlots } from './round.js';
import { chartSlots } from './slot-status.js';

const timezone = 'UTC';
const NO_RECORDS = { entries: [], omissions: [], holds: [], timezone };
const noon = (day) => Date.parse(`${day}T12:00Z`);
const onceOn = (day) => ({ startDate: day, endDate: day });
const monthly = sampleOrder({ monthDay: 15 });
const once = sampleOrder(onceOn('2026-06-15'));
const changed = (order, fields, day = '2026-06-16') => ({
  ...order,
  versions: withVersion(order, fields, noon(day), timezone),
});

function given(order, day) {
  const [slot] = orderSlotsOn(order, day, timezone);

  return doseRecord({ order, slot, timezone }, { id: day, status: 'given', givenAt: slot.scheduledAt });
}

test.for([
  [{ monthDay: 15 }, ['2026-06-15', '2026-07-15', '2026-08-15']],
  [{ monthDay: 31, startDate: '2027-01-01' }, ['2027-01-31', '2027-02-28', '2027-03-31']],
  [{ monthDay: 15, everyMonths: 3, startDate: '2026-11-01' }, ['2026-11-15', '2027-02-15', '2027-05-15']],
  [{ monthDay: 30, everyMonths: 12, startDate: '2027-02-01' }, ['2027-02-28', '2028-02-29', '2029-02-28']],
  [onceOn('2026-06-15'), ['2026-06-15']],
])('%j is due on %j', ([fields, days]) => {
  expect(nextSlots(sampleOrder(fields), noon('2026-06-01'), 3, timezone).map(({ day }) => day)).toEqual(days);
});

test.for([
  ['stays when it is monthly', [monthly], '2026-06-21', true],
  ['stays when it is once only', [once], '2026-06-18', true],
  ['stays beside an old order by another route', [monthly, sampleOrder({ route: 'topical' }, 'p')], '2026-06-18', true],
  ['stays while a change waits for next month', [changed(monthly, { monthDay: 20 }, '2026-07-01')], '2026-06-18', true],
  ['leaves after a week', [monthly], '2026-06-22', false],
  ['leaves when it is daily', [sampleOrder()], '2026-06-18', false],
  ['leaves once stopped', [{ ...monthly, versions: withStop(monthly, noon('2026-06-16')) }], '2026-06-18', false],
  ['leaves once moved to another day', [changed(once, onceOn('2026-06-19'))], '2026-06-18', false],
  ['leaves once another order makes it up', [monthly, sampleOrder(onceOn('2026-06-19'), 'p')], '2026-06-18', false],
])('a missed dose %s', ([, orders, today, stays]) => {
  const slots = chartSlots({ ...NO_RECORDS, orders: [orders[0]], from: '2026-06-15', to: '2026-06-15' });
  const round = roundSlots(slots, { now: noon(today), today, midnight: Date.parse(today), orders, timezone });

  expect(slots).toHaveLength(1);
  expect(round).toEqual(stays ? slots : []);
});

test.for([
  ['monthly', monthly, { monthDay: 19 }],
  ['once-only', once, onceOn('2026-06-19')],
])('a %s dose that is moved after it was given warns before it is given again', ([, before, fields]) => {
  const order = changed(before, fields);
  const concernsAfter = (entries) =>
    doseConcerns(given(order, '2026-06-19'), { ...NO_RECORDS, order, orders: [order], entries });

  expect(concernsAfter([given(before, '2026-06-15')])).toMatchObject([{ name: 'closeToAnother' }]);
  expect(concernsAfter([])).toEqual([]);
});
