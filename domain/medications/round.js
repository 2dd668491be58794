import { DAY } from '../calendar/days.js';
import { isAtPlaceOf } from '../clients/places.js';
import { orderState, versionAt } from '../orders/order-versions.js';
import { dosesOf } from '../orders/time-keys.js';
import { stillCounts } from '../records/voiding.js';
import { followUpAt, takesFollowUp } from './follow-ups.js';
import { isCarriedRareDose } from './rare-doses.js';
import { awaitsEntry, DOSE_WINDOW, statusOf } from './slot-status.js';

// An unrecorded dose leaves the round as the next day's comes due, so that the two are never offered together.
const CARRIED_FOR = DAY - DOSE_WINDOW;

const justMovedPastMidnight = (slot) =>
  dosesOf(versionAt(slot.order, slot.scheduledAt - DAY)).some(
    ({ key, dayShift }) => key === slot.key && dayShift < slot.dayShift,
  );

/**
 * The slots that the round shows: today's, yesterday's that are unrecorded or were recorded today, and tomorrow's that
 * are already due. An unrecorded dose that was just moved past midnight into yesterday is left out, because it may have
 * been recorded the day before, and the round reads no records that old. A missed monthly or once-only dose stays
 * for a week.
 */
export const roundSlots = (slots, { now, today, midnight, orders = [], timezone }) =>
  slots.filter((slot) => {
    if (slot.day > today) return now >= slot.scheduledAt - DOSE_WINDOW;
    if (awaitsEntry(slot) && isCarriedRareDose(slot, { orders, today, timezone })) return true;
    if (awaitsEntry(slot))
      return now < slot.scheduledAt + CARRIED_FOR && (slot.day === today || !justMovedPastMidnight(slot));

    return slot.day === today || (slot.entry ?? slot.omission)?.createdAt >= midnight;
  });

const turnsOf = (scheduledAt) => [scheduledAt - DOSE_WINDOW, scheduledAt + DOSE_WINDOW, scheduledAt + CARRIED_FOR];

/** Every instant at which a slot can change its status, or join or leave the round, by time alone. */
export const slotChangeTimes = ({ scheduledAt, cancelledAt = 0, holds }) => [
  ...turnsOf(scheduledAt),
  cancelledAt,
  ...holds.flatMap(({ startAt, until }) => [startAt, until]),
];

/** Every instant at which the round changes by time alone. */
export function roundChangeTimes({ slots, entries, orders, holds, patches = [] }) {
  const times = [...new Set(slots.map(({ scheduledAt }) => scheduledAt))];

  return [
    ...times.flatMap(turnsOf),
    ...patches.flatMap(({ removeAt }) => [removeAt - DOSE_WINDOW, removeAt + DOSE_WINDOW]),
    ...entries.filter(takesFollowUp).map(followUpAt),
    ...orders.map(({ versions }) => versions.at(-1)?.effectiveFrom ?? 0),
    ...holds.flatMap(({ startAt, endAt }) => [startAt, endAt ?? 0]),
  ];
}

/** The ids of the workers whose entries give a recorded slot its status. There are several if it was recorded twice. */
export const recordersOf = ({ entry, entries }) =>
  entries.filter((one) => stillCounts(one) && one.status === entry.status).map(({ userId }) => userId);

/** Whether an entry is an as-needed dose that counts on this day. */
export const isAsNeededOn = (day, entry) => !entry.slotId && entry.day === day && stillCounts(entry);

/**
 * The doses behind the day's figures, by status: { due, overdue, given, refused, pending }. The lists have slots and
 * today's as-needed entries. With a `worker`, only her own entries and her clients' unrecorded slots count.
 */
export function doseFigures({ slots, entries, now, today, worker }) {
  const figures = { due: [], overdue: [], given: [], refused: [], pending: [] };

  for (const slot of slots) {
    const counts =
      !worker || (slot.entry ? recordersOf(slot).includes(worker.id) : worker.clientIds.includes(slot.clientId));

    if (counts) figures[statusOf(slot, now)]?.push(slot);
  }

  for (const entry of entries) {
    if (isAsNeededOn(today, entry) && (!worker || entry.userId === worker.id)) figures[entry.status].push(entry);
  }

  return figures;
}

/** The orders that may be given as needed at an instant. */
export const asNeededOrders = (orders, now, timezone) =>
  orders.filter((order) => versionAt(order, now)?.prn && orderState(order, now, timezone) === 'active');

/**
 * The ids of all clients who are served at the same place as `location`. A group home has a location record for each
 * resident, so the records are matched by pin or address.
 */
export function clientIdsAt(location, locations) {
  const shared = locations.filter((one) => !one.archived && isAtPlaceOf(one, location));

  return [...new Set([location, ...shared].map(({ clientId }) => clientId))];
}
