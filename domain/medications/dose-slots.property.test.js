import fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import { expect, test } from 'vitest';

import { anyAmounts, anyDays, changedVersion, expectedAmount } from '#tests/support/order-arbitraries.js';

import { addDays, DAY, dayOf, daysFrom, HOUR, MINUTE } from '../calendar/days.js';
import { versionsOnArrival } from '../orders/order-arrival.js';
import { versionAt, withStop, withVersion } from '../orders/order-versions.js';
import { dosesOf } from '../orders/time-keys.js';
import { versionToGive } from './dose-record.js';
import { slotsBetween } from './dose-slots.js';

const RUNS = { seed: 4127, numRuns: 200 };
const HALF_HOUR = 30 * MINUTE;

// Each starts two days before the clocks change there: by an hour either way, at midnight, and by half an hour.
const place = fc.constantFrom(
  ['America/New_York', Date.UTC(2026, 2, 6)],
  ['America/New_York', Date.UTC(2026, 9, 30)],
  ['America/Santiago', Date.UTC(2026, 8, 4)],
  ['America/Santiago', Date.UTC(2026, 3, 3)],
  ['Australia/Lord_Howe', Date.UTC(2026, 9, 2)],
);
const time = fc.nat(47).map((step) => new Date(step * HALF_HOUR).toISOString().slice(11, 16));
const times = (minLength, maxLength = minLength) => fc.uniqueArray(time, { minLength, maxLength });
const wait = fc.nat(60).map((steps) => steps * HALF_HOUR);
const anyChange = fc.record({
  wait,
  // Stated ahead of its arrival, or before it by a supervisor who was offline.
  lead: fc.integer({ min: -40, max: 40 }).map((steps) => steps * HALF_HOUR),
  fields: fc.option(
    fc.record(
      {
        times: times(1, 4),
        amounts: anyAmounts,
        days: anyDays,
        weekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })),
        prn: fc.boolean(),
      },
      { requiredKeys: ['times'] },
    ),
  ),
});

const orderOf = (first) => ({
  id: 'o',
  versions: withVersion(null, { dose: 1, times: first, startDate: '2026-01-01' }, 0),
});
const facts = (slots) => slots.map(({ id, scheduledAt, version }) => [id, scheduledAt, version.dose]).sort();

test('no change alters the past, repeats a slot, gives one a wrong amount or leaves one due while stopped', () => {
  fc.assert(
    fc.property(place, times(1, 4), fc.array(anyChange, { maxLength: 6 }), ([timezone, start], first, changes) => {
      let order = orderOf(first);
      let now = start;

      for (const { wait: waited, lead, fields } of changes) {
        now += waited;

        const past = facts(slotsBetween(order, start - DAY, now, timezone));
        const versions = fields
          ? withVersion(order, changedVersion(order, fields, dayOf(now, timezone)), now + lead, timezone)
          : withStop(order, now + lead);

        order = { id: 'o', versions: versionsOnArrival({ id: 'o', versions }, order, { now, timezone }) };
        expect(facts(slotsBetween(order, start - DAY, now, timezone))).toEqual(past);
      }

      const slots = slotsBetween(order, start - DAY, now + 4 * DAY, timezone);

      expect(new Set(slots.map(({ id }) => id)).size).toBe(slots.length);

      for (const slot of slots) {
        const stored = versionAt(order, slot.scheduledAt);
        const { time, dayShift } = dosesOf(stored).find(({ key }) => key === slot.key);
        const dose = expectedAmount(stored, addDays(slot.day, dayShift - slot.dayShift), time);

        expect(dose).toBeGreaterThan(0);
        expect(slot.version).toEqual({ ...stored, dose });
        expect(versionToGive(order, { ...slot, slotId: slot.id, givenAt: slot.scheduledAt })).toBe(slot.version);
      }

      expect(slots.filter(({ version }) => version.stopped || version.prn)).toEqual([]);
    }),
    RUNS,
  );
});

test('however a daily order’s times move, each of its doses comes exactly once for each day', () => {
  const moves = fc
    .integer({ min: 1, max: 4 })
    .chain((count) => fc.array(fc.tuple(wait, times(count)), { minLength: 2, maxLength: 7 }));

  fc.assert(
    fc.property(place, moves, ([timezone, start], [[, first], ...later]) => {
      let order = orderOf(first);
      let now = start;

      for (const [waited, moved] of later) {
        now += waited;
        order = { id: 'o', versions: withVersion(order, { times: moved }, now, timezone) };
      }

      const doses = Object.values(groupBy(slotsBetween(order, start - 2 * DAY, now + 6 * DAY, timezone), 'key'));

      expect(doses).toHaveLength(first.length);
      for (const slots of doses) {
        const days = slots.map(({ id }) => id.split('_')[1]);
        const gaps = slots.slice(1).map((slot, index) => (slot.scheduledAt - slots[index].scheduledAt) / HOUR);

        expect(days).toEqual(daysFrom(days[0], days.at(-1)));
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(7);
      }
    }),
    RUNS,
  );
});
