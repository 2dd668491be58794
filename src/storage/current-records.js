import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';

import { liveFrom, OPEN_ENDED } from '#domain/records/matters-until.js';
import { clientsKept } from '#domain/records/phone-scope.js';
import { matches } from '#domain/records/query.js';
import { entities } from '#domain/records/registry.js';

function latestOf(records, { per, by, count, where }) {
  const groups = groupBy(
    records.filter((record) => matches(record, where)),
    per,
  );

  return Object.values(groups).flatMap((group) => orderBy(group, by, 'desc').slice(0, count));
}

/**
 * Picks an entity's current records: those that the phone keeps at hand whatever their age, by the row's `current`. A record
 * stops being live only by `serverTime`, and never without it, because the phone's own clock may be far ahead.
 */
export function currentOf(entity, all, serverTime) {
  const { current, latest } = entities[entity];
  const records = all.filter((record) => !record.deleted);

  if (current === 'open') return records.filter(({ status }) => status === 'open');
  if (current === 'latest') return latestOf(records, latest);

  return serverTime ? records.filter(({ mattersUntil = OPEN_ENDED }) => mattersUntil >= liveFrom(serverTime)) : records;
}

/**
 * Of a bucket's `newest` copies after a merge, those that may change the current records. Once a phone has all the agency's
 * live ones, a copy that the bucket had `before` cannot, nor can an ended record that is new to it. Following a client brings
 * only such copies, and so need not read the agency's.
 */
export function mayChangeCurrent(entity, newest, before, { coverage, serverTime }) {
  if (entities[entity].current !== 'live' || !coverage[`${entity}.current`]) return newest;

  const stored = new Map(before.records.map((record) => [record.id, record]));

  return newest.filter((record) =>
    stored.has(record.id) ? stored.get(record.id) !== record : currentOf(entity, [record], serverTime).length > 0,
  );
}

/**
 * Whether a record is a candidate for this phone's current records. A supervisor's phone may receive the whole agency's
 * records, and keeps the latest only for the clients that she follows, since each client's bucket costs a write.
 */
export function keepsCurrent(scope, entity, { clientId }) {
  const { current } = entities[entity];

  return Boolean(current === 'latest' ? scope && clientsKept(entity, scope).includes(clientId) : current);
}
