import { expect, test } from 'vitest';

import { sampleOrder } from '#tests/support/order-samples.js';

import { orderNews } from '../handover/handover-plan.js';
import { amountIn, versionWithDrug } from '../medications/dose-amounts.js';
import { doseFlags } from '../medications/dose-flags.js';
import { doseRecord, versionRecorded } from '../medications/dose-record.js';
import { orderSlotsOn } from '../medications/dose-slots.js';
import { gridSections } from '../medications/grid-sections.js';
import { monthGrid } from '../medications/month-grid.js';
import { withVersion } from './order-versions.js';

const timezone = 'UTC';
const at = (day, time) => Date.parse(`2026-06-0${day}T${time}Z`);
const step = (days, amount) => ({ days, doseByTime: { '23:30': amount } });
const TAPER = { dose: null, times: ['23:30'], steps: [step(2, 40), step(2, 20), step(null, 5)] };
const taper = sampleOrder(TAPER);
const records = { order: taper, orders: [taper], entries: [], omissions: [], holds: [], timezone };

function given(order, day, fields) {
  const [slot] = orderSlotsOn(order, `2026-06-0${day}`, timezone);

  return doseRecord({ order, slot, timezone }, { status: 'given', givenAt: slot.scheduledAt, ...fields });
}

test('a dose given after midnight has its own day’s amount, and the next day’s is flagged', () => {
  const late = given(taper, 2, { givenAt: at(3, '00:10') });

  expect(late).toMatchObject({ doseGiven: 40, ordered: { dose: 40 } });
  expect(doseFlags(late, records)).toEqual([]);
  expect(doseFlags({ ...late, doseGiven: 20 }, records)).toEqual(['doseDiffers']);
});

test('a dose from an app that keeps no order is judged by its day’s amount', () => {
  expect(versionRecorded({ ...given(taper, 3), ordered: null, doseGiven: 40 }, taper).dose).toBe(20);
});

test('a late dose from before a taper began does not take the taper’s amount', () => {
  const daily = sampleOrder({ times: ['23:30'] });
  const versions = withVersion(daily, { ...TAPER, startDate: '2026-06-03' }, at(3, '02:00'), timezone);

  expect(given({ ...daily, versions }, 2, { givenAt: at(3, '03:00') }).doseGiven).toBe(10);
});

test('an as-needed dose is flagged once its order has become a taper', () => {
  const asNeeded = sampleOrder({ prn: true });
  const order = { ...asNeeded, versions: withVersion(asNeeded, { ...TAPER, prn: false }, at(1, '06:00'), timezone) };
  const entry = doseRecord({ order: asNeeded, timezone }, { status: 'given', givenAt: at(1, '09:00') });

  expect(doseFlags(entry, { ...records, order, orders: [order] })).toContain('orderStopped');
});

test.for([
  ['by time', (doseByTime) => ({ doseByTime })],
  ['in a taper', (doseByTime) => ({ steps: [{ days: null, doseByTime }] })],
])('a large dose %s does not come twice on the day that all times move later', ([, fieldsOf]) => {
  const varied = (amounts) => ({ dose: null, times: Object.keys(amounts), ...fieldsOf(amounts) });
  const before = sampleOrder(varied({ '08:00': 80, '14:00': 20 }));
  const versions = withVersion(before, varied({ '12:00': 80, '18:00': 20 }), at(2, '10:00'), timezone);
  const dosesOn = (day) =>
    orderSlotsOn({ ...before, versions }, day, timezone).map(({ time, version }) => `${time} ${version.dose}`);

  expect(dosesOn('2026-06-02')).toEqual(['08:00 80', '18:00 20']);
  expect(dosesOn('2026-06-03')).toEqual(['12:00 80', '18:00 20']);
});

test('a morning dose that rises to the evening’s amount is still the morning dose', () => {
  const varied = (doseByTime) => ({ dose: null, times: Object.keys(doseByTime), doseByTime });
  const before = sampleOrder(varied({ '08:00': 10, '20:00': 20 }));
  const versions = withVersion(before, varied({ '09:00': 20, '21:00': 30 }), at(2, '08:30'), timezone);

  expect(versions[1].timeKeys).toEqual(['08:00', '20:00']);
});

test('milligrams entered for one tablet count at each step', () => {
  const tablets = sampleOrder({ ...TAPER, unit: 'tablet', steps: [step(2, 3), step(2, 1)], mgPerDose: { drug: 325 } });
  const inMilligrams = versionWithDrug(taper, sampleOrder().versions[0]);
  const milligrams = (entry) =>
    amountIn(entry, versionWithDrug(tablets, versionRecorded(entry, tablets)), inMilligrams);

  expect([1, 3].map((day) => milligrams(given(tablets, day)))).toEqual([975, 325]);
});

test('the month grid has a section for each step, open only on its days', () => {
  const sections = gridSections(monthGrid({ ...records, month: '2026-06', now: at(1, '00:00') }), records);

  expect(sections.map(({ version, rows }) => [version.dose, rows[0].cells.filter(Boolean).length])).toEqual([
    [40, 2],
    [20, 2],
    [5, 26],
  ]);
});

test('each new step is news on the hand-over card, once', () => {
  const news = (from, to) => orderNews(taper, { since: at(from, '12:00'), now: at(to, '12:00'), timezone });

  expect(news(1, 2)).toEqual([]);
  expect(news(2, 3)).toMatchObject([{ kind: 'orderChanged', at: at(3, '00:00') }]);
  expect(news(3, 4)).toEqual([]);
  expect(news(2, 5)[0].key).not.toBe(news(2, 3)[0].key);
});
