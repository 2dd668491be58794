import { isOwnRecord } from '#domain/records/access.js';
import { entities } from '#domain/records/registry.js';
import { includesOperation } from '#domain/records/revisions.js';
import { currentOf } from '#src/storage/current-records.js';
import { withChange } from '#src/sync/changes.js';

export function matcherFor(entity, { clientId, userId, from, to, withMoved }) {
  const { period, movesDay } = entities[entity];
  const dated = Boolean(period) && !(movesDay && withMoved);

  return (record) =>
    (!clientId || record.clientId === clientId) &&
    (!userId || record.userId === userId || isOwnRecord(entity, record, userId)) &&
    (!dated || ((!from || record.day >= from) && (!to || record.day <= to)));
}

// An unsent edit may take a record out of the query's days, so it is needed whatever its own day.
export function itemsFor(entity, query, items) {
  const matches = matcherFor(entity, { ...query, withMoved: true });

  return items.filter((item) => item.entity === entity && matches(item.record));
}

function layOver(copy, item, refused) {
  // A refused edit did not happen, so the server's copy stands. A refused new record keeps all that was typed into it.
  if (refused) return { ...(copy && copy.receivedAt != null ? copy : withChange(copy, item)), sync: 'refused' };

  return copy && includesOperation(copy, item.opId) ? copy : withChange(copy, item);
}

// The client has had a given dose whatever the server says, so hiding the entry would show that dose as due again.
const isGivenDose = (entity, record) => entity === 'medAdmins' && record.status === 'given';

const isRefusedNewRecord = (record) => record.sync === 'refused' && record.receivedAt == null;

/*
 * A query's answer: the server's copies in `buckets` with this phone's unsent `items` laid over them. Removed records are
 * left out unless the query has `withRemoved`. So are new records that the server refused, unless it has `withRefused`,
 * which keeps them out of every round, total and list. `withMoved` also gives records that have since moved to another day.
 */
export function visibleRecords(entity, query, buckets, items, marks) {
  const matches = matcherFor(entity, query);
  const exists = (record) => !record.deleted || query.withRemoved;
  const counts = (record) => query.withRefused || !isRefusedNewRecord(record) || isGivenDose(entity, record);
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
