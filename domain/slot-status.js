import sortBy from 'lodash/sortBy.js';

import { archivedPeriodsOf } from './clients.js';
import { daysFrom, HOUR, timeOf } from './days.js';
import { byTime, orderSlotsOn } from './dose-slots.js';
import { holdAt, holdPeriods } from './holds.js';
import { versionAt } from './order-versions.js';

// A dose is on time from an hour before its slot until an hour after it.
export const DOSE_WINDOW = HOUR;

const NONE = Object.freeze([]);

export const stands = (entry) => !entry.voided && !entry.deleted;

export const wasGiven = (entry) => entry.status === 'given' && stands(entry);

/** The entry that speaks for a slot: given outranks refused. */
export const leadingEntry = (entries) => entries.find(wasGiven) ?? entries.findLast(stands) ?? null;

// What was recorded stays in view even if the order no longer has that slot.
const slotOfRecord = ({ slotId, orderId, clientId, day, scheduledAt }, order, timezone) => ({
  id: slotId,
  orderId,
  clientId,
  day,
  key: slotId.split('_').at(-1),
  time: timeOf(scheduledAt, timezone),
  scheduledAt,
  version: versionAt(order, scheduledAt),
  unscheduled: true,
});

const fallsIn = (periods, { scheduledAt }) =>
  periods.some(({ from, until }) => scheduledAt >= from && scheduledAt + DOSE_WINDOW <= (until ?? Infinity));

/*
 * The slots of the days `from` to `to` in time order, each with what is known of it: `entries` (oldest first, voided ones
 * too), the leading `entry`, an `omission` and a `hold`. Pass the records of a day more on each side where they are at
 * hand, since a dose that moved across midnight may have been recorded on its other day. `client` is optional: nothing is
 * due while she is archived, but a dose that is still on time when she is restored is.
 */
export function chartSlots({ client, orders, entries, omissions, holds, from, to, timezone }) {
  const days = daysFrom(from, to);
  const slots = new Map();
  const periods = holdPeriods(holds);
  const archived = client ? archivedPeriodsOf(client) : [];

  function add(slot) {
    slot.entries = NONE;
    slot.entry = null;
    slot.omission = null;
    slot.hold = holdAt(periods, slot, slot.scheduledAt);
    slots.set(slot.id, slot);
  }

  for (const order of orders) {
    for (const day of days)
      for (const slot of orderSlotsOn(order, day, timezone)) if (!fallsIn(archived, slot)) add(slot);
  }

  for (const record of [...entries, ...omissions]) {
    if (!record.slotId || slots.has(record.slotId) || record.day < from || record.day > to) continue;

    const order = orders.find(({ id }) => id === record.orderId);

    if (order?.versions.length) add(slotOfRecord(record, order, timezone));
  }

  for (const entry of entries) {
    const slot = slots.get(entry.slotId);

    if (!slot) continue;

    slot.entries = slot.entries.length > 0 ? sortBy([...slot.entries, entry], 'givenAt') : [entry];
    slot.entry = leadingEntry(slot.entries);
  }

  for (const omission of sortBy(omissions.filter(stands), 'createdAt'))
    if (slots.has(omission.slotId)) slots.get(omission.slotId).omission = omission;

  return [...slots.values()].sort(byTime);
}

/** Whether a charted slot still waits for someone to record it. */
export const isOpen = (slot) => !slot.entry && !slot.omission && !slot.hold && !slot.unscheduled;

/** 'given', 'refused', 'omitted', 'held' or 'cancelled', and for an open slot 'pending', 'due' or 'overdue'. */
export function statusOf(slot, now) {
  if (slot.entry) return slot.entry.status;
  if (slot.omission) return 'omitted';
  if (slot.unscheduled) return 'cancelled';
  if (slot.hold) return 'held';
  if (now >= slot.scheduledAt + DOSE_WINDOW) return 'overdue';

  return now >= slot.scheduledAt - DOSE_WINDOW ? 'due' : 'pending';
}
