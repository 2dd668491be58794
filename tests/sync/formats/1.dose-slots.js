// How release 1.0.0 works out an order's doses, word for word. Phones in use run this, so never edit it.
import memoize from 'lodash/memoize.js';
import uniqBy from 'lodash/uniqBy.js';

import { addDays, daysBetween, instantOf, weekdayOf } from '#domain/calendar/days.js';

const stopAt = (version, effectiveFrom) => ({ ...version, effectiveFrom, statedFrom: null, stopped: true });

/** When each version rules, in time order: [{ version, from, until }]. A later one replaces any still waiting to begin. */
function spansOf({ versions, archived, updatedAt }) {
  const last = versions.at(-1);
  const all = archived && last && !last.stopped ? [...versions, stopAt(last, updatedAt)] : versions;

  return all.reduceRight((spans, version) => {
    const until = spans[0]?.from ?? Infinity;

    return version.effectiveFrom < until ? [{ version, from: version.effectiveFrom, until }, ...spans] : spans;
  }, []);
}

/** A version's daily doses. `shift` counts the midnights that a dose has been moved across, forward or back. */
const dosesOf = ({ times, timeKeys, dayShifts }) =>
  times.map((time, index) => ({ time, key: timeKeys?.[index] ?? time, shift: dayShifts?.[index] ?? 0 }));

// Thousands of orders share a handful of times.
const instantsIn = memoize((timezone) => memoize((day) => memoize((time) => instantOf(day, time, timezone))));

const byTime = (one, other) => one.scheduledAt - other.scheduledAt;

const runsOn = ({ prn, stopped, startDate, endDate, weekdays, everyDays }, day) =>
  !prn &&
  !stopped &&
  day >= startDate &&
  (!endDate || day <= endDate) &&
  (!weekdays?.length || weekdays.includes(weekdayOf(day))) &&
  (!everyDays || daysBetween(startDate, day) % everyDays === 0);

// The id names the day that the dose had before it crossed midnight, so phones with either version agree on it.
const slotOf = (order, version, { time, key, shift }, day, timezone) => ({
  id: `${order.id}_${shift ? addDays(day, -shift) : day}_${key}`,
  orderId: order.id,
  clientId: order.clientId,
  day,
  key,
  shift,
  time,
  scheduledAt: instantsIn(timezone)(day)(time),
  version,
});

const versionSlots = (order, version, day, timezone) =>
  runsOn(version, day) ? dosesOf(version).map((dose) => slotOf(order, version, dose, day, timezone)) : [];

/*
 * Follows one dose through the versions until its time comes, after which no version touches it. A dose moved to a time
 * that has already passed keeps its old time for that day, so it is neither dropped nor overdue at once.
 */
function settle(order, spans, { day, key, shift }, timezone) {
  let waiting = null;

  for (const { version, from, until } of spans) {
    const dose = dosesOf(version).find((one) => one.key === key);
    const itsDay = dose && addDays(day, dose.shift - shift);
    const slot = dose && runsOn(version, itsDay) ? slotOf(order, version, dose, itsDay, timezone) : null;

    waiting = slot && slot.scheduledAt < from ? waiting && { ...waiting, version } : slot;
    if (waiting && waiting.scheduledAt < until) break;
  }

  return waiting;
}

/** An order's slots on a day, through all its versions: [{ id, orderId, clientId, day, key, time, scheduledAt, version }]. */
export function orderSlotsOn(order, day, timezone) {
  const spans = spansOf(order);
  const candidates = uniqBy(
    spans.flatMap(({ version }) => versionSlots(order, version, day, timezone)),
    'id',
  );
  const slots =
    spans.length === 1
      ? candidates.filter(({ scheduledAt }) => scheduledAt >= spans[0].from)
      : candidates.map((slot) => settle(order, spans, slot, timezone)).filter((slot) => slot?.day === day);

  return slots.sort(byTime);
}

/** The version in force at an instant. Before the order begins that is its first, and a draft has none. */
const versionAt = (order, at) => spansOf(order).find(({ until }) => at < until)?.version ?? null;

export const versionToGive = (order, { scheduledAt, givenAt }) => versionAt(order, Math.max(scheduledAt ?? 0, givenAt));
