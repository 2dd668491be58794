import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { addDays, daysFrom, monthRange, timeOf } from '../calendar/days.js';
import { drugLabel } from '../drugs/drug-label.js';
import { stillCounts } from '../records/voiding.js';
import { foldName } from '../typing/fold-text.js';
import { differsFrom, nurseHoldOn } from './dose-checks.js';
import { versionRecorded } from './dose-record.js';
import { isDoubled } from './double-doses.js';
import { chartSlots, leadingEntry, statusOf, versionShown, wasGiven } from './slot-status.js';

/**
 * @typedef {object} GridRow One dose of one order at one time of day. As on paper, a new dose or time starts a new row.
 * @property {string} id
 * @property {string} orderId
 * @property {object} version
 * @property {?string} time Null for doses taken as needed.
 * @property {(?GridCell)[]} cells One for each day.
 *
 * @typedef {object} GridCell
 * @property {string} status As `statusOf` gives it.
 * @property {?('doubleDose' | 'givenAgainstNurse')} clash
 * @property {GridMark[]} marks One for each record that is not voided, in the order in which they happened.
 * @property {object[]} entries The doses among those records.
 * @property {?import('./slot-status.js').ChartedSlot} slot
 *
 * @typedef {object} GridMark
 * @property {'given' | 'differs' | 'refused' | 'omitted' | 'heldByRule' | 'notNeeded'} kind A dose 'differs' if it was given,
 *   but not as its row says.
 * @property {number} [amount] What was given, where the row has a sliding scale or a range.
 * @property {string} initials
 * @property {object} record
 */

// Two people who share initials are told apart by a number.
function legendOf(records) {
  const seen = {};

  return sortBy(uniqBy(records, 'userId'), 'authorName', 'userId').map(({ userId, authorName }) => {
    const letters = authorName.split(/\s+/).map((word) => [...word][0].toUpperCase());
    const initials = letters[0] + (letters.length > 1 ? letters.at(-1) : '');

    seen[initials] = (seen[initials] ?? 0) + 1;

    return { userId, name: authorName, initials: seen[initials] > 1 ? initials + seen[initials] : initials };
  });
}

/** Rows with the same key are for one dose of one order, and go under one heading. */
export const doseKeyOf = ({ orderId, version }) =>
  JSON.stringify([orderId, drugLabel(version), version.dose, version.doseUpTo, version.unit, version.route]);

const rowIdOf = (item) => `${doseKeyOf(item)} ${item.slot?.key} ${item.time}`;

// A record goes in the row of the version that it was made under, even if another record on its slot was made under a
// different version.
const recordItem = (record, order, slot, timezone) => ({
  orderId: order.id,
  day: record.day,
  time: slot ? timeOf(record.scheduledAt, timezone) : null,
  version: versionRecorded(record, order),
  record,
  slot,
});

function slotItems(slot, now, timezone) {
  const { orderId, day, scheduledAt, order, omission, entries } = slot;
  const records = [...(omission ? [omission] : []), ...entries.filter(stillCounts)];

  return records.length > 0
    ? records.map((record) => recordItem(record, order, slot, timezone))
    : { orderId, day, time: timeOf(scheduledAt, timezone), version: versionShown(slot, now), slot };
}

const asNeededItems = ({ entries, orders, timezone }) =>
  entries.flatMap((entry) => {
    const order = !entry.slotId && stillCounts(entry) && orders.find(({ id }) => id === entry.orderId);

    return order?.versions?.length ? recordItem(entry, order, null, timezone) : [];
  });

function kindOf({ record, version }) {
  if (!record.status) return ['heldByRule', 'notNeeded'].includes(record.reason) ? record.reason : 'omitted';

  return wasGiven(record) && differsFrom(version, record) ? 'differs' : record.status;
}

const amountToShow = ({ record, version }) =>
  ((version.slidingScale || version.doseUpTo) && record.doseGiven) || undefined;

function clashOf(entries, slot, records) {
  const order = entries.length > 0 && records.orders.find(({ id }) => id === entries[0].orderId);

  if (entries.some((entry) => isDoubled(entry, order, slot?.entries ?? records.entries))) return 'doubleDose';

  return slot && entries.some(wasGiven) && nurseHoldOn(entries[0], slot.omissions) ? 'givenAgainstNurse' : null;
}

/**
 * One client's month of doses, for the screen and the PDF alike. `records` are the arguments of `chartSlots` without
 * the days.
 *
 * @returns {{ days: string[], rows: GridRow[], legend: { userId: string, name: string, initials: string }[] }}
 */
export function monthGrid({ month, now, ...records }) {
  const { from, to } = monthRange(month);
  const days = daysFrom(from, to);
  const slots = chartSlots({ ...records, from: addDays(from, -1), to: addDays(to, 1) });
  const items = [...slots.flatMap((slot) => slotItems(slot, now, records.timezone)), ...asNeededItems(records)].filter(
    ({ day }) => day >= from && day <= to,
  );
  const legend = legendOf(items.flatMap(({ record }) => record ?? []));
  const initialsOf = new Map(legend.map(({ userId, initials }) => [userId, initials]));
  const markOf = (item) => ({
    kind: kindOf(item),
    amount: amountToShow(item),
    initials: initialsOf.get(item.record.userId),
    record: item.record,
  });

  function cellOf(own) {
    const [{ slot }] = own;
    const recorded = sortBy(
      own.filter(({ record }) => record),
      ({ record }) => record.givenAt ?? record.createdAt,
    );
    const entries = recorded.flatMap(({ record }) => (record.status ? record : []));
    const status = recorded.length > 0 ? (leadingEntry(entries)?.status ?? 'omitted') : statusOf(slot, now);

    return { status, clash: clashOf(entries, slot, records), marks: recorded.map(markOf), entries, slot };
  }

  const rows = Object.entries(groupBy(items, rowIdOf)).map(([id, own]) => {
    const { orderId, version, time } = own.at(-1);
    const byDay = groupBy(own, 'day');

    return { id, orderId, version, time, cells: days.map((day) => (byDay[day] ? cellOf(byDay[day]) : null)) };
  });

  return {
    days,
    legend,
    rows: sortBy(
      rows,
      ({ time }) => !time,
      ({ version }) => foldName(version.drugName),
      'orderId',
      'time',
    ),
  };
}
