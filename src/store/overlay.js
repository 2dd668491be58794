import { isOwnRecord } from '#domain/access.js';
import { entities } from '#domain/entities.js';
import { includesOperation } from '#domain/revisions.js';
import { currentOf } from '#src/storage/current-records.js';
import { withChange } from '#src/sync/changes.js';

export function matcherFor(entity, { clientId, userId, from, to }) {
  const dated = Boolean(entities[entity].period);

  return (record) =>
    (!clientId || record.clientId === clientId) &&
    (!userId || record.userId === userId || isOwnRecord(entity, record, userId)) &&
    (!dated || ((!from || record.day >= from) && (!to || record.day <= to)));
}

export const itemsFor = (entity, query, items) =>
  items.filter((item) => item.entity === entity && matcherFor(entity, query)(item.record));

function layOver(copy, item, refused) {
  // A refused edit did not happen, so the server's copy stands. A refused new record stays readable.
  if (refused) return { ...(copy && copy.receivedAt != null ? copy : withChange(copy, item)), sync: 'refused' };

  return copy && includesOperation(copy, item.opId) ? copy : withChange(copy, item);
}

// A query's answer: the server's copies in `buckets` with this phone's unsent `items` laid over them.
export function visibleRecords(entity, query, buckets, items, marks) {
  const matches = matcherFor(entity, query);
  const unsent = new Map(items.map(({ record }) => [record.id, null]));
  const records = [];

  for (const bucket of buckets) {
    for (const record of bucket) {
      if (items.length > 0 && unsent.has(record.id)) unsent.set(record.id, record);
      else if (!record.deleted && matches(record)) records.push(record);
    }
  }

  for (const item of items)
    unsent.set(item.record.id, layOver(unsent.get(item.record.id), item, marks[item.opId]?.refused));
  for (const record of unsent.values()) if (!record.deleted) records.push(record);

  return query.current ? currentOf(entity, records) : records;
}
