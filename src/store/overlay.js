import { isOwnRecord } from '#domain/records/access.js';
import { entities } from '#domain/records/registry.js';
import { includesOperation } from '#domain/records/revisions.js';
import { currentOf } from '#src/storage/current-records.js';
import { withChange } from '#src/sync/changes.js';

// Gives the test of whether a record fits a query's clients, worker and days.
export function matcherFor(entity, { clientId, clientIds, userId, from, to, withMoved }) {
  const { belongsTo, ownField, period, movesDay } = entities[entity];
  // A supervisor may write a record that belongs to a worker. It is then among the worker's records, and not among her own.
  const authorCounts = !(belongsTo === 'worker' && ownField);
  const dated = Boolean(period) && !(movesDay && withMoved);
  const named = clientIds && new Set(clientIds);

  return (record) =>
    (!clientId || record.clientId === clientId) &&
    (!named || named.has(record.clientId)) &&
    (!userId || (authorCounts && record.userId === userId) || isOwnRecord(entity, record, userId)) &&
    (!dated || ((!from || record.day >= from) && (!to || record.day <= to)));
}

// The outbox items that bear on a query. They include edits dated outside its days, which may move a record out of them.
export function itemsFor(entity, query, items) {
  const matches = matcherFor(entity, { ...query, withMoved: true });

  return items.filter((item) => item.entity === entity && matches(item.record));
}

function layOver(copy, item, refused) {
  // A refused edit did not happen, so the server's copy stands. A refused new record keeps all that was typed into it.
  if (refused) return { ...(copy && copy.receivedAt != null ? copy : withChange(copy, item)), sync: 'refused' };

  return copy && includesOperation(copy, item.opId) ? copy : withChange(copy, item);
}

const isRefusedNewRecord = (record) => record.sync === 'refused' && record.receivedAt == null;

/*
 * A query's answer: the server's copies in `buckets` with this phone's unsent `items` laid over them. Removed records are
 * left out unless the query has `withRemoved`. New records that the server refused are left out unless it has `withRefused`
 * or the row's `shownIfRefused` keeps them. With `withMoved` it also gives records that have since moved to another day.
 */
export function visibleRecords(entity, query, buckets, items, marks) {
  const matches = matcherFor(entity, query);
  const exists = (record) => !record.deleted || query.withRemoved;
  const counts = (record) =>
    query.withRefused || !isRefusedNewRecord(record) || entities[entity].shownIfRefused?.(record);
  const unsent = new Map(items.map(({ record }) => [record.id, null]));
  const records = [];

  for (const bucket of buckets) {
    for (const record of bucket) {
      if (items.length > 0 && unsent.has(record.id)) unsent.set(record.id, record);
      else if (exists(record) && matches(record) && (!record.movedAway || query.withMoved)) records.push(record);
    }
  }

  for (const item of items)
    unsent.set(item.record.id, layOver(unsent.get(item.record.id), item, marks[item.opId]?.refused));
  for (const record of unsent.values()) if (exists(record) && counts(record) && matches(record)) records.push(record);

  return query.current ? currentOf(entity, records) : records;
}
