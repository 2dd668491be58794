import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';

import { DOSE_WINDOW, isOpen, stands, wasGiven } from './slot-status.js';
import { visitSpan } from './visit-span.js';

// When this worker last left the client before `visit`, given her visits to that client.
export function lastLeftAt(visit, ownVisits) {
  const earlier = ownVisits.map(visitSpan).filter(({ start }) => start < visitSpan(visit).start);
  const last = maxBy(earlier, 'start');

  return last ? (last.end ?? last.start) : null;
}

function orderNews(order, since) {
  const version = order.versions.at(-1);
  const isNew = order.versions.length === 1;
  // A first version may be dated back to the morning, and a draft is completed long after it was made.
  const at = isNew ? order.updatedAt : version?.effectiveFrom;

  if (!version || at <= since) return [];

  return [
    { kind: version.stopped ? 'orderStopped' : isNew ? 'orderAdded' : 'orderChanged', at, record: order, version },
  ];
}

// What happened to a client after `since`, as [{ kind, at, record }]: what bears on safety first, and then the newest.
export function handover({ since, now, userId, orders, slots, entries, incidents, notes }) {
  const others = (records) => records.filter((record) => record.userId !== userId);
  // An entry written late is news from when it was written.
  const news = (kind, records, field) =>
    records
      .filter((record) => Math.max(record[field], record.createdAt) > since)
      .map((record) => ({ kind, at: record[field], record }));
  const unGiven = slots.filter((slot) => !slot.entry && slot.scheduledAt + DOSE_WINDOW > since);

  return [
    orders.flatMap((order) => orderNews(order, since)),
    unGiven
      .filter((slot) => slot.omission || (isOpen(slot) && slot.scheduledAt + DOSE_WINDOW <= now))
      .map((slot) => ({
        kind: slot.omission ? 'omitted' : 'missed',
        at: slot.scheduledAt,
        record: slot,
        version: slot.version,
      })),
    news(
      'refused',
      others(entries).filter((entry) => stands(entry) && entry.status === 'refused'),
      'givenAt',
    ),
    news(
      'asNeeded',
      others(entries).filter((entry) => wasGiven(entry) && !entry.slotId),
      'givenAt',
    ),
    news('incident', others(incidents), 'startAt'),
    news('note', others(notes), 'createdAt'),
  ].flatMap((group) => sortBy(group, ({ at }) => -at));
}
