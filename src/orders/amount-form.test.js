import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { nextSlots } from '#domain/medications/dose-slots.js';
import { courseChange } from '#domain/orders/midnight-moves.js';
import { formatOfOrder } from '#domain/orders/order-format.js';
import { lostFirstDose } from '#domain/orders/order-preview.js';
import { NO_DAYS, NO_REPEAT } from '#domain/orders/schedule-days.js';
import { orderSchema } from '#domain/orders/schemas.js';
import { formatOrder } from '#functions/medications/reports/format-doses.js';
import { formatFor } from '#src/i18n/format.js';
import { i18n } from '#src/i18n/i18n.js';

import { isStepOver } from './amount-form.js';
import { lostDoseIssues, orderChanges, orderFormSchema, orderValues } from './order-form.js';
import { presentScheduleWords, scheduleWords, versionWords } from './schedule-words.js';

// A Monday.
const NOW = Date.UTC(2026, 5, 1, 6);
const FILLED = { drugName: 'Prednisone', dose: 5, unit: 'mg', route: 'oral', times: [{ at: '08:00' }] };
const schema = orderFormSchema({ now: () => NOW });
const entered = (order, typed) => ({ ...orderValues(order, NOW, 'UTC'), ...typed });
const saved = (order, typed) => orderChanges(order, schema.parse(entered(order, typed)), NOW, 'UTC');
const step = (days, time0, time1) => ({ days, doses: { time0, time1 } });
const taper = (...taperSteps) => ({ frequency: 'taper', taperSteps });
const TWICE = [
  { at: '20:00', dose: 2 },
  { at: '08:00', dose: 1 },
];
const dosesOf = (order) =>
  nextSlots(order, NOW, 4, 'UTC')
    .map(({ day, version }) => `${day.slice(5)} ${version.dose}`)
    .join(', ');

test.for([
  {
    typed: taper(step(2, 40), step(1, 20)),
    doses: '06-01 40, 06-02 40, 06-03 20',
    words: 'Taper · oral. Jun 1 to Jun 2: 40 mg at 8:00 AM. Jun 3: 20 mg at 8:00 AM.',
    inFormat1: { dose: null, endDate: '2026-06-03' },
  },
  {
    typed: { ...taper(step(1, 10, 20), step(null, 0, 5)), times: TWICE, lastStepGoesOn: true },
    doses: '06-01 20, 06-01 10, 06-02 5, 06-03 5',
    words: 'Jun 1: 20 mg at 8:00 AM; 10 mg at 8:00 PM. From Jun 2 on: 5 mg at 8:00 AM.',
    inFormat1: { dose: null, everyDays: NO_DAYS },
  },
  {
    typed: { varies: true, times: TWICE },
    doses: '06-01 1, 06-01 2, 06-02 1, 06-02 2',
    words: '1 mg at 8:00 AM. 2 mg at 8:00 PM.',
    inFormat1: { dose: null },
  },
  {
    typed: {
      frequency: 'weekdays',
      weekdays: [1, 3, 7],
      varies: true,
      variesBy: 'weekday',
      weekdayDoses: { day1: 5, day2: 'x', day3: 2.5, day7: 5 },
    },
    doses: '06-01 5, 06-03 2.5, 06-07 5, 06-08 5',
    words: '5 mg on Mon, Sun. 2.5 mg on Wed.',
    inFormat1: { dose: null, weekdays: [1, 3, 7] },
  },
  {
    typed: { frequency: 'monthly', monthDay: 15, everyMonths: 3, startDate: '2026-06-20' },
    doses: '07-15 5, 10-15 5, 01-15 5, 04-15 5',
    words: 'Every 3 months, on day 15 at 8:00 AM. From Jul 15, 2026.',
    inFormat1: { dose: 5, startDate: '2026-07-15', everyDays: NO_REPEAT },
  },
])('an order that reads "$words" is charted so, and opens unchanged', ({ typed, doses, words, inFormat1 }) => {
  const order = { versions: orderSchema.shape.versions.parse(saved(null, { ...FILLED, ...typed }).versions) };

  expect(dosesOf(order)).toBe(doses);
  expect(versionWords(i18n.t, formatFor('en', 'UTC'), order.versions[0]).replaceAll('\n', ' ')).toContain(words);
  expect(saved(order, {}).versions).toMatchObject([inFormat1]);
  expect(formatOfOrder(order)).toBe(2);
});

test('a single dose has one time, whatever was typed before', () => {
  const order = saved(null, { ...FILLED, frequency: 'once', onceOn: '2026-06-09', times: TWICE, varies: true });

  expect(dosesOf(order)).toBe('06-09 5');
  expect(orderValues(order, NOW, 'UTC')).toMatchObject({ frequency: 'once', onceOn: '2026-06-09' });
});

test('an old order that becomes a taper starts its first step today', () => {
  const old = saved(null, { ...FILLED, startDate: '2025-01-01' });

  expect(dosesOf(saved(old, taper(step(1, 4), step(1, 2))))).toBe('06-01 4, 06-02 2');
});

test.for([taper(step(1, 4), step(1, 2)), { frequency: 'once' }])(
  'a $frequency order that becomes daily does not keep its end',
  (typed) => {
    const daily = saved(saved(null, { ...FILLED, ...typed }), { frequency: 'daily', dose: 5 });

    expect(dosesOf(daily)).toBe('06-01 5, 06-02 5, 06-03 5, 06-04 5');
  },
);

test.for([
  ['2026-06-01', '06-10 5, 07-10 5, 08-10 5, 09-10 5'],
  ['2026-08-01', '08-10 5, 09-10 5, 10-10 5, 11-10 5'],
])('a monthly order from %s keeps its first month when its day is corrected', ([startDate, doses]) => {
  const monthly = saved(null, { ...FILLED, frequency: 'monthly', monthDay: 15, startDate });

  expect(dosesOf(saved(monthly, { monthDay: 10 }))).toBe(doses);
});

test('a single dose cannot be moved to a time that has passed, but one that was due can be edited', () => {
  const early = { ...FILLED, frequency: 'once', times: [{ at: '05:00' }] };
  const issues = (order, typed) => lostDoseIssues(order, entered(order, typed), { now: () => NOW }, 'UTC');

  expect(issues(saved(null, { ...early, onceOn: '2026-06-02' }), { onceOn: '2026-06-01' })).toHaveLength(1);
  expect(issues(null, { ...early, onceOn: '2026-05-31' })).toHaveLength(1);
  expect(issues(null, { ...early, begins: 'now' })).toHaveLength(1);
  expect(issues(null, early)).toEqual([]);
  expect(issues(saved(null, early), { dose: 10 })).toEqual([]);
});

test('a taper that replaces an order after the day’s dose loses its first dose, unless it starts a day later', () => {
  const daily = saved(null, { ...FILLED, times: [{ at: '05:00' }] });
  const lostFrom = (taperStart) =>
    lostFirstDose(saved(daily, { ...taper(step(2, 40), step(2, 20)), taperStart }), 'UTC');

  expect(['2026-06-01', '2026-06-02'].map(lostFrom)).toEqual([Date.UTC(2026, 5, 1, 5), null]);
});

test.for([
  ['2026-05-29', [true, false, false]],
  ['2026-05-30', [false, false, false]],
  ['2026-01-01', [true, true, false]],
  ['5/', [false, false, false]],
])('the steps of a taper from %s that are over are %j', ([taperStart, over]) => {
  const values = { ...taper(step(3, 40), step(3, 20), step(null, 5)), taperStart };

  expect([0, 1, 2].map((index) => isStepOver(values, index, '2026-06-01'))).toEqual(over);
});

test.each([
  ['dose', { dose: null }],
  ['dose', { dose: 0 }],
  ['monthDay', { frequency: 'monthly', monthDay: 32 }],
  ['everyMonths', { frequency: 'monthly', monthDay: 1, everyMonths: 13 }],
  ['onceOn', { frequency: 'once', onceOn: null, startDate: 'x' }],
  ['times.0.dose', { varies: true }],
  ['weekdayDoses.day3', { frequency: 'weekdays', weekdays: [3], varies: true, variesBy: 'weekday' }],
  ['taperSteps.0.doses.time0', taper(step(1, 0), step(1, 0))],
  ['taperSteps.1.doses.time0', taper(step(1, 4), step(1, null))],
  ['taperSteps.1.days', taper(step(1, 4), step(null, 2))],
])('a wrong %s is explained at its field', (field, typed) => {
  const { error } = schema.safeParse(entered(null, { ...FILLED, ...typed }));

  expect(error.issues.map(({ path }) => path.join('.'))).toEqual([field]);
});

test.for([
  { dose: null },
  { doseByTime: { '08:00': 1 } },
  { dose: null, doseByTime: { '09:00': 1 } },
  { dose: null, doseByWeekday: { 1: 5 } },
])('an order with %j, which lacks an amount or has two, cannot be stored', (fields) => {
  const [version] = saved(null, FILLED).versions;

  expect(orderSchema.shape.versions.safeParse([{ ...version, ...fields }]).success).toBe(false);
});

function moved(order, at, now) {
  const values = { ...orderValues(order, now, 'UTC'), times: [{ row: 0, at, giver: 'worker' }] };

  return { id: 'o', ...orderChanges(order, schema.parse(values), now, 'UTC') };
}

test.for([
  ['23:00', '01:00'],
  ['01:00', '23:00'],
  ['23:00', '01:00', '23:00'],
  ['01:00', '23:00', '02:00'],
  ['23:00', '01:00', '03:00'],
  ['08:00', '21:00'],
])('a taper keeps each dose and its amount, at whatever hour its time moves from %s to %s', ([first, ...later]) => {
  const order = saved(null, { ...FILLED, ...taper(step(2, 40), step(2, 20), step(1, 10)), times: [{ at: first }] });

  for (let hours = -5.5; hours < 110; hours += 1) {
    const now = NOW + hours * HOUR;
    const changed = later.reduce((one, at, index) => moved(one, at, now + index * 3 * HOUR), order);
    const amounts = nextSlots(changed, NOW - 48 * HOUR, 9, 'UTC').map(({ version }) => version.dose);

    expect(amounts, `${hours} hours in`).toEqual([40, 40, 20, 20, 10]);
  }
});

test('a taper that was moved past midnight names its doses’ own days, ends a night later and opens unchanged', () => {
  const order = saved(null, { ...FILLED, ...taper(step(1, 40), step(1, 20)), times: [{ at: '23:00' }] });
  const changed = moved(order, '01:00', NOW);
  const version = orderSchema.shape.versions.parse(changed.versions).at(-1);

  expect(version.endDate).toBe('2026-06-03');
  expect(versionWords(i18n.t, formatFor('en', 'UTC'), version)).toContain(
    'Jun 2: 40 mg at 1:00 AM.\nJun 3: 20 mg at 1:00 AM.',
  );
  expect(saved(changed, {}).versions).toBe(changed.versions);
});

test.for([
  [
    '23:00',
    '01:00',
    'Jun 4 to Jun 5: 20 mg at 1:00 AM.\nJun 6: 10 mg at 1:00 AM.\nFrom Jun 4, 2026 through Jun 6, 2026.',
  ],
  ['01:00', '23:00', 'Jun 3: 20 mg at 11:00 PM.\nJun 4: 10 mg at 11:00 PM.\nFrom Jun 3, 2026 through Jun 4, 2026.'],
])(
  'a taper that moves from %s to %s on its third day gives no new dates to the doses that are over',
  ([from, to, words]) => {
    const order = saved(null, { ...FILLED, ...taper(step(2, 40), step(2, 20), step(1, 10)), times: [{ at: from }] });
    const version = moved(order, to, NOW + 54 * HOUR).versions.at(-1);

    expect(scheduleWords(i18n.t, formatFor('en', 'UTC'), version)).toBe(words);
    expect(formatOrder(version, 'UTC')).not.toContain('40 mg');
  },
);

test('a running taper whose first day is moved keeps its past doses, and counts the rest from that day', () => {
  const now = NOW + 54 * HOUR;
  const order = saved(null, { ...FILLED, ...taper(step(2, 40), step(2, 20)) });
  const values = schema.parse({ ...orderValues(order, now, 'UTC'), taperStart: '2026-06-02' });
  const slots = nextSlots(orderChanges(order, values, now, 'UTC'), NOW, 9, 'UTC');

  expect(slots.map(({ day, version }) => `${day.slice(8)} ${version.dose}`).join()).toBe(
    '01 40,02 40,03 20,04 20,05 20',
  );
});

test('a day of a taper has the amount of each time, although only one time was moved past midnight', () => {
  const times = [{ at: '08:00' }, { at: '23:00' }];
  const order = saved(null, { ...FILLED, ...taper(step(1, 40, 30), step(1, 20, 10)), times });
  const rows = ['08:00', '01:00'].map((at, row) => ({ row, at, giver: 'worker' }));
  const version = saved(order, { times: rows }).versions.at(-1);

  expect(presentScheduleWords(i18n.t, formatFor('en', 'UTC'), version, '2026-06-02')).toBe(
    'Jun 2: 30 mg at 1:00 AM. Jun 2: 20 mg at 8:00 AM.',
  );
});

test.for([
  ['23:00', '01:00', 'shorter'],
  ['01:00', '23:00', 'longer'],
  ['08:00', '21:00', null],
])('a course with a typed last day that moves from %s to %s gets %s', ([from, to, change]) => {
  const order = saved(null, { ...FILLED, endDate: '2026-06-07', times: [{ at: from }] });

  expect(courseChange(...moved(order, to, NOW).versions, 'UTC')).toBe(change);
});
