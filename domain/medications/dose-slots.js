import memoize from 'lodash/memoize.js';
import uniqBy from 'lodash/uniqBy.js';

import { addDays, dayOf, daysFrom, HOUR, instantOf } from '../calendar/days.js';
import { spansOf } from '../orders/order-spans.js';
import { amountOn, amountVaries, stepDayOf, withAmount } from '../orders/ordered-amounts.js';
import { runsOn } from '../orders/schedule-days.js';
import { dosesOf } from '../orders/time-keys.js';
import { slotIdOf } from './slot-ids.js';

/**
 * One scheduled dose of an order.
 *
 * @typedef {object} Slot
 * @property {string} id
 * @property {string} orderId
 * @property {string} clientId
 * @property {string} day
 * @property {string} key Names its time of day, and stays the same when that time is moved.
 * @property {string} time As `HH:mm`.
 * @property {number} scheduledAt
 * @property {object} version The order's version at its time, with this slot's amount as its `dose`.
 * @property {'family' | 'client'} [givenBy] Who gives it, where that is not a worker.
 * @property {number} [cancelledAt] When a stop or a change took the dose away, if within an hour of its time.
 */

// A dose is on time from an hour before its slot until an hour after it.
export const DOSE_WINDOW = HOUR;

// A search for the next dose gives up after the longest gap that an order can have.
const LONGEST_GAP_DAYS = 366;

// Memoized, because thousands of orders share a handful of times.
const instantsIn = memoize((timezone) => memoize((day) => memoize((time) => instantOf(day, time, timezone))));

export const byTime = (one, other) => one.scheduledAt - other.scheduledAt;

// A dose whose time was moved across midnight keeps its original day in its id, so that phones with the old and the new
// version of the order agree on the id. `dayShift` is the number of midnights crossed.
const slotOf = (order, version, { time, key, dayShift }, day, timezone) => ({
  id: slotIdOf(order.id, dayShift ? addDays(day, -dayShift) : day, key),
  orderId: order.id,
  clientId: order.clientId,
  day,
  key,
  dayShift,
  time,
  scheduledAt: instantsIn(timezone)(day)(time),
  version: amountVaries(version) ? withAmount(version, amountOn(version, day, time)) : version,
  givenBy: version.givenBy?.[time],
});

// A step of a taper may leave out some of the order's times.
const hasDoseAt = (version, day, { time }) =>
  runsOn(version, stepDayOf(version, day, time)) && (!version.steps || amountOn(version, day, time) !== null);

const versionSlots = (order, version, day, timezone) =>
  version.stepShifts || runsOn(version, day)
    ? dosesOf(version)
        .filter((dose) => hasDoseAt(version, day, dose))
        .map((dose) => slotOf(order, version, dose, day, timezone))
    : [];

/** A day's slots under a single version. `order` has the version's fields beside the order's `id` and `clientId`. */
export const slotsOn = (order, day, timezone) => uniqBy(versionSlots(order, order, day, timezone), 'id').sort(byTime);

/*
 * Follows one dose through the order's versions and returns its slot, or null. A dose can be moved until its time
 * comes, and cancelled until an hour after that. A dose moved to a time that has already passed keeps its old time for
 * that day, so that it is neither dropped nor overdue at once.
 */
function followDose(order, spans, { day, key, dayShift }, timezone) {
  let waiting = null;
  let cancelled = null;

  for (const { version, from } of spans) {
    if (waiting && from >= waiting.scheduledAt + DOSE_WINDOW) break;

    const dose = dosesOf(version).find((one) => one.key === key);
    const doseDay = dose && addDays(day, dose.dayShift - dayShift);
    const isOrdered = dose && hasDoseAt(version, doseDay, dose);
    const slot = isOrdered ? slotOf(order, version, dose, doseDay, timezone) : null;

    if (waiting && waiting.scheduledAt < from) {
      waiting = slot
        ? { ...waiting, givenBy: slot.givenBy, cancelledAt: undefined }
        : { ...waiting, cancelledAt: waiting.cancelledAt ?? from };
    } else {
      if (waiting && !slot && from > waiting.scheduledAt - DOSE_WINDOW) cancelled = { ...waiting, cancelledAt: from };
      waiting =
        slot && slot.scheduledAt < from
          ? waiting && { ...waiting, version: slot.version, givenBy: slot.givenBy }
          : slot;
    }
  }

  return waiting ?? cancelled;
}

/** An order's slots on a day, through all its versions, with those that were cancelled while they were due. */
export function slotsAndCancelledOn(order, day, timezone) {
  const spans = spansOf(order);
  const candidates = uniqBy(
    spans.flatMap(({ version }) => versionSlots(order, version, day, timezone)),
    'id',
  );
  const slots =
    spans.length === 1
      ? candidates.filter(({ scheduledAt }) => scheduledAt >= spans[0].from)
      : candidates.map((slot) => followDose(order, spans, slot, timezone)).filter((slot) => slot?.day === day);

  return slots.sort(byTime);
}

/** The slots on a day that an order still calls for when their time comes. */
export const orderSlotsOn = (order, day, timezone) =>
  slotsAndCancelledOn(order, day, timezone).filter(
    ({ cancelledAt = Infinity, scheduledAt }) => cancelledAt > scheduledAt,
  );

/** The slots from one instant up to, and not including, another. */
export const slotsBetween = (order, from, until, timezone) =>
  daysFrom(dayOf(from, timezone), dayOf(until, timezone))
    .flatMap((day) => orderSlotsOn(order, day, timezone))
    .filter(({ scheduledAt }) => scheduledAt >= from && scheduledAt < until);

function searchSlots(order, at, { step, count, wanted }, timezone) {
  const found = [];

  for (
    let day = dayOf(at, timezone), empty = 0;
    found.length < count && empty <= LONGEST_GAP_DAYS;
    day = addDays(day, step)
  ) {
    const slots = orderSlotsOn(order, day, timezone).filter(wanted);

    found.push(...(step > 0 ? slots : slots.reverse()));
    empty = slots.length > 0 ? 0 : empty + 1;
  }

  return found.slice(0, count);
}

/** Up to `count` slots at or after an instant. */
export const nextSlots = (order, at, count, timezone) =>
  searchSlots(order, at, { step: 1, count, wanted: ({ scheduledAt }) => scheduledAt >= at }, timezone);

/** Up to `count` slots before an instant, the latest first. */
export const lastSlots = (order, at, count, timezone) =>
  searchSlots(order, at, { step: -1, count, wanted: ({ scheduledAt }) => scheduledAt < at }, timezone);
