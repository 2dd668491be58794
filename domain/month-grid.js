import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { daysFrom, monthRange } from './days.js';
import { foldName } from './fold-text.js';
import { versionAt } from './order-versions.js';
import { chartSlots, leadingEntry, stands, statusOf } from './slot-status.js';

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

// As on a paper record, a new dose or time starts a new line.
const lineOf = ({ orderId, key, time, version: { drugName, strength, dose, unit, route } }) =>
  JSON.stringify([orderId, key, time, drugName, strength ?? '', dose, unit, route]);

/*
 * One client's month: { days, rows, legend }. A row is { id, orderId, version, time, cells }, with a null time for doses
 * taken as needed. It has a cell for each day: null, or { status, initials, entries, slot }, whose entries are unvoided.
 */
export function monthGrid({ month, now, ...records }) {
  const { from, to } = monthRange(month);
  const days = daysFrom(from, to);
  const slots = chartSlots({ ...records, from, to });
  const asNeeded = sortBy(records.entries, 'givenAt').flatMap((entry) => {
    const wanted = !entry.slotId && stands(entry) && entry.day >= from && entry.day <= to;
    const order = wanted && records.orders.find(({ id }) => id === entry.orderId);
    const version = order && versionAt(order, entry.givenAt);

    return version ? [{ orderId: order.id, day: entry.day, time: null, version, entries: [entry] }] : [];
  });
  const signed = (entries, slot) => (entries.length === 0 && slot?.omission ? [slot.omission] : entries);
  const legend = legendOf([...slots, ...asNeeded].flatMap((one) => signed(one.entries.filter(stands), one)));
  const initialsOf = new Map(legend.map(({ userId, initials }) => [userId, initials]));

  function cellOf(marks) {
    const slot = marks[0].time ? marks[0] : null;
    const entries = marks.flatMap((mark) => mark.entries).filter(stands);
    const initials = signed(entries, slot).map(({ userId }) => initialsOf.get(userId));

    return { status: slot ? statusOf(slot, now) : leadingEntry(entries).status, initials, entries, slot };
  }

  const rows = Object.entries(groupBy([...slots, ...asNeeded], lineOf)).map(([id, marks]) => {
    const { orderId, version, time } = marks.at(-1);
    const byDay = groupBy(marks, 'day');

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
