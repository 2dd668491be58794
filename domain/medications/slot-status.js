import clamp from 'lodash/clamp.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { daysFrom, timeOf } from '../calendar/days.js';
import { archivedPeriodsOf } from '../clients/clients.js';
import { holdAt, holdPeriods } from '../orders/holds.js';
import { versionAt } from '../orders/order-versions.js';
import { versionForSlot } from '../orders/ordered-amounts.js';
import { stillCounts } from '../records/voiding.js';
import { versionRecorded } from './dose-record.js';
import { byTime, DOSE_WINDOW, slotsAndCancelledOn } from './dose-slots.js';
import { parseSlotId } from './slot-ids.js';

export { DOSE_WINDOW };

/**
 * A slot with all that is known of it. The round, the forms, the order editor's preview, the month grid, the reports and
 * the missed-dose sweep all get theirs from `chartSlots`.
 *
 * @typedef {import('./dose-slots.js').Slot & Charted} ChartedSlot
 *
 * @typedef {object} Charted
 * @property {object} order
 * @property {object[]} entries Its `medAdmins` records, oldest first, voided ones too.
 * @property {?object} entry The entry that decides the slot's status.
 * @property {object[]} omissions Its "not given" records, oldest first, voided ones too.
 * @property {?object} omission The latest "not given" record that is not voided.
 * @property {object[]} holds The holds and absences that cover any of the hour after its time.
 * @property {?object} hold The hold or absence that covers the dose when that hour ends. Such a dose is never missed.
 * @property {boolean} [unscheduled] The order no longer has this slot, which stays for its records.
 */

const NONE = Object.freeze([]);
const STATUS_BY_GIVER = { family: 'byFamily', client: 'byClient' };

export const wasGiven = (entry) => entry.status === 'given' && stillCounts(entry);

/** The entry that decides a slot's status. A given dose outranks a refusal, and voided entries do not count. */
export const leadingEntry = (entries) => entries.find(wasGiven) ?? entries.findLast(stillCounts) ?? null;

// Clamps `at` to the hour after a dose's time, since a hold or a change to the order affects the dose until that hour
// ends.
const withinHourOf = ({ scheduledAt }, at) => clamp(at, scheduledAt, scheduledAt + DOSE_WINDOW - 1);

/**
 * The hold or absence that keeps a scheduled dose from being given at an instant, or null. A client who left only after
 * the dose's time should have had it, so that absence does not count. A supervisor's hold does.
 */
export function holdOnDose(periods, dose, at) {
  const hold = holdAt(periods, dose, withinHourOf(dose, at));

  if (hold?.kind !== 'away' || holdAt(periods, dose, dose.scheduledAt)) return hold;

  return holdOnDose(
    periods.filter(({ kind }) => kind !== 'away'),
    dose,
    at,
  );
}

// The day, time and version that a dose had when it was recorded, whatever has happened to its order since.
const asRecorded = (record, order, timezone) => ({
  day: record.day,
  time: timeOf(record.scheduledAt, timezone),
  scheduledAt: record.scheduledAt,
  version: versionRecorded(record, order),
});

function unscheduledSlot(record, order, timezone) {
  const { slotId, orderId, clientId } = record;
  const { key } = parseSlotId(slotId);

  return { id: slotId, orderId, clientId, key, order, unscheduled: true, ...asRecorded(record, order, timezone) };
}

function addRecords(slot, { entries = NONE, omissions = NONE }, timezone) {
  slot.entries = entries.length > 1 ? sortBy(entries, 'givenAt') : entries;
  slot.entry = leadingEntry(slot.entries);
  slot.omissions = omissions.length > 1 ? sortBy(omissions, 'createdAt') : omissions;
  slot.omission = slot.omissions.findLast(stillCounts) ?? null;

  const record = slot.entry ?? slot.omission;

  if (record?.scheduledAt === slot.scheduledAt) slot.version = versionRecorded(record, slot.order);
  else if (record) Object.assign(slot, asRecorded(record, slot.order, timezone));
}

function addHolds(slot, periods) {
  const covers = ({ orderId, startAt, until }) =>
    (!orderId || orderId === slot.orderId) && startAt < slot.scheduledAt + DOSE_WINDOW && until > slot.scheduledAt;

  slot.holds = periods.length > 0 ? periods.filter(covers) : NONE;
  slot.hold = slot.holds.length > 0 ? holdOnDose(slot.holds, slot, Infinity) : null;
}

const fallsIn = (periods, { scheduledAt }) =>
  periods.some(
    ({ from, until }) => scheduledAt + DOSE_WINDOW > from && scheduledAt + DOSE_WINDOW <= (until ?? Infinity),
  );

/**
 * The slots of the days `from` to `to` in time order. A slot that has a record keeps the day, time and order that it was
 * recorded with. Pass the records of a day more on each side where they are at hand, since a dose that has moved across
 * midnight may have been recorded on its other day. `client` is optional: nothing is due while she is archived, but a dose
 * that is still on time when she is restored is.
 *
 * @returns {ChartedSlot[]}
 */
export function chartSlots({ client, orders, entries, omissions, holds, from, to, timezone }) {
  const days = daysFrom(from, to);
  const slots = new Map();
  const periods = holdPeriods(holds);
  const archived = client ? archivedPeriodsOf(client) : [];
  const inPeriod = ({ day }) => day >= from && day <= to;
  const [entriesOn, omissionsOn] = [entries, omissions].map((records) => groupBy(records, 'slotId'));

  for (const order of orders) {
    for (const slot of days.flatMap((day) => slotsAndCancelledOn(order, day, timezone))) {
      slot.order = order;
      if (!fallsIn(archived, slot)) slots.set(slot.id, slot);
    }
  }

  for (const record of [...entries, ...omissions]) {
    if (!record.slotId || slots.has(record.slotId) || !inPeriod(record)) continue;

    const order = orders.find(({ id }) => id === record.orderId);

    if (order?.versions.length) slots.set(record.slotId, unscheduledSlot(record, order, timezone));
  }

  for (const slot of slots.values()) {
    addRecords(slot, { entries: entriesOn[slot.id], omissions: omissionsOn[slot.id] }, timezone);
    addHolds(slot, periods);
  }

  return [...slots.values()].filter(inPeriod).sort(byTime);
}

/** Whether a charted slot still needs a worker's record, and so becomes a missed dose if nobody records it. */
export const awaitsEntry = (slot) =>
  !slot.entry && !slot.omission && !slot.hold && !slot.unscheduled && !slot.cancelledAt && !slot.givenBy;

/**
 * A slot's status. A recorded slot is 'given', 'refused' or 'omitted'. A slot that no worker need give is 'cancelled',
 * 'held', 'byFamily' or 'byClient'. Any other is 'pending', 'due' or 'overdue'.
 */
export function statusOf(slot, now) {
  if (slot.entry) return slot.entry.status;
  if (slot.omission) return 'omitted';
  if (slot.unscheduled || slot.cancelledAt <= Math.max(now, slot.scheduledAt)) return 'cancelled';
  if (holdOnDose(slot.holds, slot, now)) return 'held';
  if (slot.givenBy) return STATUS_BY_GIVER[slot.givenBy] ?? 'unknown';
  if (now >= slot.scheduledAt + DOSE_WINDOW) return 'overdue';

  return now >= slot.scheduledAt - DOSE_WINDOW ? 'due' : 'pending';
}

/** The version to show for a slot. An unrecorded dose follows changes to its order until it is overdue. */
export const versionShown = (slot, now) =>
  slot.entry || slot.omission || statusOf(slot, now) === 'cancelled'
    ? slot.version
    : versionForSlot(slot.order, versionAt(slot.order, withinHourOf(slot, now)), slot.id);

/** When a slot calls for a worker: at its time, or when a hold that covers its time ends. Undefined if it never does. */
export const dueAt = (slot) =>
  [slot.scheduledAt, ...sortBy(slot.holds.map(({ until }) => until))].find((at) => statusOf(slot, at) === 'due');
