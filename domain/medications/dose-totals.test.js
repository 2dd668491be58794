import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import { expect, test } from 'vitest';

import { sampleOrder } from '#tests/support/order-samples.js';

import { addDays, dayOf, HOUR, instantOf, MINUTE } from '../calendar/days.js';
import { withStop } from '../orders/order-versions.js';
import { countDoses, doseChangeTimes, doseTotals, listDoses, orderCode } from './dose-totals.js';
import { followUpAt, openFollowUps } from './follow-ups.js';
import { doseFigures, roundSlots } from './round.js';
import { chartSlots } from './slot-status.js';

const timezone = 'America/New_York';
const client = { id: 'c', archived: false };
const NO_RECORDS = { clients: [client], orders: [], holds: [], entries: [], omissions: [], addenda: [] };
const HAS_PLAN = { clients: true, orders: true, holds: true };
const WORKERS = [undefined, { id: 'maria', clientIds: [] }, { id: 'sam', clientIds: ['c'] }];

function partsOf(records, day) {
  const part = doseTotals.count({ ...NO_RECORDS, ...records }, { day, timezone });

  return new Map(part ? [['c', JSON.parse(JSON.stringify(part))]] : []);
}

const time = fc.nat(47).map((step) => new Date(step * 30 * MINUTE).toISOString().slice(11, 16));
// From the start of yesterday to the end of today, and not on a whole minute.
const offset = fc.integer({ min: -96, max: 95 }).map((step) => step * 15 * MINUTE + 1234);
const outcome = fc.record({
  status: fc.constantFrom('given', 'refused'),
  userId: fc.constantFrom('maria', 'sam'),
  voided: fc.constantFrom(false, false, true),
  offset,
});
const anyDay = fc.record({
  // The clocks change on the last two.
  day: fc.constantFrom('2026-06-02', '2026-03-08', '2026-11-01'),
  orders: fc.array(
    fc.record({ times: fc.uniqueArray(time, { minLength: 1, maxLength: 3 }), stop: fc.option(offset) }),
    {
      minLength: 1,
      maxLength: 3,
    },
  ),
  holds: fc.array(fc.tuple(fc.constantFrom('hold', 'away'), offset, fc.nat(12)), { maxLength: 2 }),
  onSlots: fc.array(fc.tuple(fc.nat(), fc.nat(3), outcome), { maxLength: 10 }),
  asNeeded: fc.array(outcome, { maxLength: 3 }),
});

function recordsOf({ day, ...drawn }) {
  const midnight = instantOf(day, '00:00', timezone);
  const period = { from: addDays(day, -1), to: addDays(day, 1), timezone };
  const orders = drawn.orders.map(({ times, stop }, index) => {
    const order = {
      ...sampleOrder({ times: times.toSorted(), startDate: '2026-01-01' }),
      id: `o${index}`,
    };

    return stop === null ? order : { ...order, versions: withStop(order, midnight + stop) };
  });
  const slots = chartSlots({ ...NO_RECORDS, orders, ...period });
  const recorded = ({ offset: at, ...fields }, id) => ({
    id,
    clientId: 'c',
    givenAt: midnight + at,
    createdAt: midnight + at,
    ...fields,
  });
  const onSlots = (slots.length > 0 ? drawn.onSlots : []).map(([which, kind, fields], index) => {
    const { id, orderId, scheduledAt, day: slotDay } = slots[which % slots.length];

    return { ...recorded(fields, `s${index}`), slotId: id, orderId, scheduledAt, day: slotDay, isOmission: kind === 0 };
  });
  const asNeeded = drawn.asNeeded.map((fields, index) => ({
    ...recorded(fields, `n${index}`),
    orderId: 'o0',
    day: dayOf(midnight + fields.offset, timezone),
  }));
  const holds = drawn.holds.map(([kind, at, hours], index) => ({
    ...{ id: `h${index}`, clientId: 'c', kind, startAt: midnight + at, endAt: midnight + at + hours * 45 * MINUTE },
  }));
  const entries = [...onSlots.filter(({ isOmission }) => !isOmission), ...asNeeded];

  return {
    midnight,
    period,
    records: { orders, holds, entries, omissions: onSlots.filter(({ isOmission }) => isOmission) },
  };
}

test("the totals equal a caregiver's round at every time of day, for everyone and for one worker", () => {
  fc.assert(
    fc.property(anyDay, (drawn) => {
      const { day: today } = drawn;
      const { midnight, period, records } = recordsOf(drawn);
      const { entries, orders } = records;
      const parts = partsOf(records, today);
      const charted = chartSlots({ client, ...records, ...period });
      const end = instantOf(addDays(today, 1), '00:00', timezone);

      for (let step = midnight; step < end; step += 15 * MINUTE) {
        const worker = WORKERS[(step / (15 * MINUTE)) % WORKERS.length];
        const now = step + (worker ? 1234 : 0);
        const slots = roundSlots(charted, { now, today, midnight, orders, timezone });
        const followUps = openFollowUps(entries, [], now).filter(
          (entry) => followUpAt(entry) <= now && (!worker || entry.userId === worker.id),
        );

        expect(countDoses(parts, { now, midnight, worker })).toMatchObject({
          ...mapValues(doseFigures({ slots, entries, now, today, worker }), 'length'),
          followUp: followUps.length,
        });
      }
    }),
    { seed: 2311, numRuns: 120 },
  );
});

test('the order of the records does not change a part', () => {
  fc.assert(
    fc.property(anyDay, (drawn) => {
      const { records } = recordsOf(drawn);
      // Of two records made at the very same instant, either may lead a slot.
      const instants = [...records.entries, ...records.omissions].map(({ createdAt }) => createdAt);

      fc.pre(new Set(instants).size === instants.length && records.holds.length < 2);
      expect(
        partsOf(
          mapValues(records, (list) => list.toReversed()),
          drawn.day,
        ),
      ).toEqual(partsOf(records, drawn.day));
    }),
    { seed: 2312, numRuns: 100 },
  );
});

test("a phone that has only its own entry, laid over the server's part, leaves the right doses to give", () => {
  fc.assert(
    fc.property(anyDay, ({ day, ...drawn }) => {
      const { midnight, records } = recordsOf({ day, ...drawn });
      const own = records.entries.filter(({ voided }) => !voided).slice(-1);
      const partOf = (changes) => partsOf({ ...records, ...changes }, day).get('c') ?? null;
      const stored = partOf({ entries: records.entries.filter((entry) => !own.includes(entry)) });
      const laidOver = doseTotals.layOver(stored, partOf({ entries: own, omissions: [] }), HAS_PLAN);
      const waiting = (part) => {
        const counts = countDoses(new Map(part ? [['c', part]] : []), { now: midnight + 20 * HOUR, midnight });

        return [counts.due, counts.overdue, counts.pending];
      };

      expect(waiting(laidOver)).toEqual(waiting(partOf({})));
      expect(doseTotals.layOver(partOf({}), partOf({}), HAS_PLAN)).toEqual(partOf({}));
    }),
    { seed: 2313, numRuns: 300 },
  );
});

test('a phone that has yet to download the orders takes no dose off the round', () => {
  const stored = partsOf({ orders: [sampleOrder({ startDate: '2026-06-02' })] }, '2026-06-02').get('c');

  expect(stored).not.toBeUndefined();
  expect(doseTotals.layOver(stored, null, { ...HAS_PLAN, orders: false })).toEqual(stored);
});

test('a listed dose names its client, order, time and worker, and the times at which it comes due and overdue', () => {
  const day = '2026-06-02';
  const at = (hour) => instantOf(day, hour, timezone);
  const view = { now: at('09:30'), midnight: at('00:00') };
  const refusal = {
    id: 'r',
    orderId: 'o',
    clientId: 'c',
    day,
    slotId: `o_${day}_08:00`,
    status: 'refused',
    userId: 'maria',
  };
  const parts = partsOf(
    {
      orders: [sampleOrder({ times: ['08:00', '12:00'], startDate: day })],
      entries: [{ ...refusal, scheduledAt: at('08:00'), givenAt: at('08:05'), createdAt: at('08:05') }],
    },
    day,
  );

  expect(listDoses(parts, view, () => true)).toMatchObject([
    {
      clientId: 'c',
      orderCode: orderCode('o'),
      scheduledAt: at('08:00'),
      workerIds: ['maria'],
      entry: { id: 'r', day },
    },
    { status: 'pending', scheduledAt: at('12:00') },
  ]);
  expect(doseChangeTimes(parts, view.midnight)).toEqual([view.midnight, at('12:00') - HOUR, at('12:00') + HOUR]);
});

test('a client who is removed, or has no doses, has no part', () => {
  expect(partsOf({ clients: [], orders: [sampleOrder()] }, '2026-06-02').size).toBe(0);
  expect(partsOf({}, '2026-06-02').size).toBe(0);
});
