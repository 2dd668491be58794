import max from 'lodash/max.js';
import uniq from 'lodash/uniq.js';

import { dayOf } from '../calendar/days.js';
import { leastSafeGap, safeGapsByOrder } from '../medications/dose-gaps.js';
import { DOSE_WINDOW, lastSlots, nextSlots, orderSlotsOn, slotsOn } from '../medications/dose-slots.js';
import { awaitsEntry, chartSlots, wasGiven } from '../medications/slot-status.js';
import { orderMattersUntil } from './order-spans.js';
import { isOnceOnly } from './schedule-days.js';

// Enough to get past the doses that were recorded ahead of their time, refused or held.
const SLOTS_SEARCHED = 8;

// An order's doses can be a year apart, so only the days that have one are charted.
const chartDays = (order, days, records) =>
  uniq(days)
    .sort()
    .flatMap((day) => chartSlots({ ...records, orders: [order], from: day, to: day }));

/**
 * The next slots of an order as the round would show them, from the first that is still on time at `at`. `records` are
 * the arguments of `chartSlots` without the orders and the days.
 */
export function upcomingSlots(order, at, records) {
  const { timezone } = records;
  const from = at - DOSE_WINDOW;
  const days = nextSlots(order, from, SLOTS_SEARCHED, timezone).map(({ day }) => day);

  return chartDays(order, [dayOf(from, timezone), dayOf(at, timezone), ...days], records).filter(
    ({ scheduledAt }) => scheduledAt > from,
  );
}

/**
 * The time of a once-only dose, or of the first dose of a taper that starts on the day it takes effect, if the order's last
 * version takes effect too late for that dose ever to be due. Otherwise null.
 */
export function lostFirstDose(order, timezone) {
  const version = order.versions.at(-1);
  const { steps, startDate, effectiveFrom } = version;
  const applies = steps ? startDate === dayOf(effectiveFrom, timezone) : isOnceOnly(version);
  const [first] = applies ? slotsOn({ ...version, id: order.id }, startDate, timezone) : [];
  const isFirst = (slot) => slot.id === first.id && (!steps || slot.version.dose === first.version.dose);

  return first?.scheduledAt < effectiveFrom && !orderSlotsOn(order, startDate, timezone).some(isFirst)
    ? first.scheduledAt
    : null;
}

// Whether a slot is unrecorded, and neither held nor cancelled. Such a slot in the past may have been given and
// recorded on a phone without signal.
const mayBeGiven = (slot) => awaitsEntry({ ...slot, givenBy: null });

// The time of an order's latest dose. An unrecorded slot before `at` counts as a dose, since it may have been given.
function lastDoseOf(order, at, records) {
  const pastDays = lastSlots(order, at, SLOTS_SEARCHED, records.timezone).map(({ day }) => day);

  return max([
    ...records.entries.filter((entry) => entry.orderId === order.id && wasGiven(entry)).map(({ givenAt }) => givenAt),
    ...chartDays(order, pastDays, records)
      .filter((slot) => slot.scheduledAt < at && mayBeGiven(slot))
      .map(({ scheduledAt }) => scheduledAt),
  ]);
}

/**
 * The last dose before a change and the first after it, as the instants { last, next }, if the change brings them too close:
 * a weekly drug moved from Friday to Saturday after Friday's dose was given. Otherwise null. `before` is absent for a new
 * order, whose last dose is one of the order that it replaces.
 */
export function crowdedDoses({ before, after }, records) {
  const version = after.versions.at(-1);
  const at = version.effectiveFrom;
  const nextOf = (order) =>
    upcomingSlots(order, at, records).find((slot) => slot.scheduledAt >= at && mayBeGiven(slot))?.scheduledAt;
  const next = !version.prn && nextOf(after);

  if (!next) return null;

  const last = max(
    [...safeGapsByOrder(version, next, { ...records, order: after })].flatMap(([id, gap]) => {
      const order = id === after.id ? before && after : records.orders.find((one) => one.id === id);
      const lastDoseAt = order && orderMattersUntil(order.versions) > next - gap && lastDoseOf(order, at, records);

      return lastDoseAt && next - lastDoseAt < gap ? lastDoseAt : [];
    }),
  );
  const wasSoAlready = before && nextOf(before) === next && next - last < leastSafeGap(before.versions.at(-1));

  return last && !wasSoAlready ? { last, next } : null;
}
