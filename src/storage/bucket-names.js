import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';

import { daysBetween, daysFrom, FIRST_DAY, LAST_DAY, startOfWeek } from '#domain/calendar/days.js';
import { isOwnRecord } from '#domain/records/access.js';
import { entities } from '#domain/records/registry.js';

/*
 * A bucket's name is its storage key, and follows from the `period` and `splitBy` of the entity's row:
 *
 * {entity}                       undated records
 * {entity}/{start of clientId}   undated records, split by client
 * {entity}/{split}/{first day}   a day's or a week's records. The split is a client's id, "own" or "all"
 * {entity}.current               a second copy of the current records
 * {entity}.current/{clientId}    the same, where those are a client's latest
 * {entity}.current/mine          a third copy of those whose `workerField` names the user
 */

// A query of up to this many days names its buckets by counting days. A longer or open-ended one looks in the catalog.
const MOST_NAMED_DAYS = 400;

// Clients whose ids begin alike share an undated bucket, which spares a large agency thousands of small writes.
const SHARED_ID_LENGTH = 2;

// One person's own records are few, so they go by the week even where everyone else's go by the day.
const firstDayOf = (entity, split, day) =>
  split === 'own' || entities[entity].period === 'week' ? startOfWeek(day, 1) : day;

function nameOf(entity, { clientId, day }, isOwn) {
  const { period, splitBy } = entities[entity];

  if (!period) return splitBy === 'client' ? `${entity}/${clientId.slice(0, SHARED_ID_LENGTH)}` : entity;

  const others = splitBy === 'client' ? clientId : 'all';
  const split = splitBy === 'own' && isOwn ? 'own' : others;

  return `${entity}/${split}/${firstDayOf(entity, split, day)}`;
}

// The bucket for a record on the phone of the user with this id.
export const bucketOf = (entity, record, userId) =>
  nameOf(entity, record, entities[entity].splitBy === 'own' && isOwnRecord(entity, record, userId));

// The buckets that a record has left by moving to another day or passing to another client.
export function formerBucketsOf(entity, record, userId) {
  const { pastDays = [], pastClientIds = [] } = record;
  const former = [...pastDays.map((day) => ({ day })), ...pastClientIds.map((clientId) => ({ clientId }))];

  return without(
    former.map((fields) => bucketOf(entity, { ...record, ...fields }, userId)),
    bucketOf(entity, record, userId),
  );
}

// Current records must be found without knowing their day, so they have a second copy in this bucket.
export const currentBucketOf = (entity, clientId) =>
  entities[entity].current === 'latest' ? `${entity}.current/${clientId}` : `${entity}.current`;

const myBucketOf = (entity) => `${entity}.current/mine`;

// The buckets that have a copy of a current record, on the phone of the user with this id.
export function currentBucketsOf(entity, record, userId) {
  const { workerField } = entities[entity];
  const isMine = workerField && record[workerField] === userId;

  return [currentBucketOf(entity, record.clientId), ...(isMine ? [myBucketOf(entity)] : [])];
}

export const entityOfBucket = (name) => name.split(/[./]/)[0];

// A key with "#" is one part of a long bucket.
export const isBucketName = (key) => !key.includes('#') && Object.hasOwn(entities, entityOfBucket(key));

function findInCatalog(catalog, entity, { clientId, clientIds, from = FIRST_DAY, to = LAST_DAY }, onlyOwn) {
  const { period, splitBy } = entities[entity];
  const named = splitBy === 'client' && (clientId ? [clientId] : clientIds);
  const splits = onlyOwn ? ['own'] : named && named.map((id) => (period ? id : id.slice(0, SHARED_ID_LENGTH)));

  return catalog.filter((name) => {
    const [, split, day] = name.startsWith(`${entity}/`) ? name.split('/') : [];

    if (!split || (splits && !splits.includes(split))) return false;

    return !period || (day >= firstDayOf(entity, split, from) && day <= to);
  });
}

/**
 * The buckets in which a query's records can be. `catalog` lists every stored bucket, and is null until it has been read.
 * Gives null for a query that needs the catalog while it is null.
 */
export function bucketsFor(entity, query, userId, catalog) {
  const { period, splitBy } = entities[entity];
  const { clientId, from, to } = query;
  const spansClients = splitBy === 'client' && !clientId;
  const spansManyDays = period && !(from && to && daysBetween(from, to) <= MOST_NAMED_DAYS);

  if (query.current) return [query.mine ? myBucketOf(entity) : currentBucketOf(entity, clientId)];
  if (spansClients && !period && query.clientIds)
    return uniq(query.clientIds.map((id) => nameOf(entity, { clientId: id })));
  if (spansClients || spansManyDays)
    return catalog && findInCatalog(catalog, entity, query, splitBy === 'own' && query.userId === userId);
  if (!period) return [nameOf(entity, query)];

  const ownOrNot = query.userId ? [query.userId === userId] : [true, false];
  const days = daysFrom(from, to);

  return uniq(ownOrNot.flatMap((isOwn) => days.map((day) => nameOf(entity, { clientId, day }, isOwn))));
}
