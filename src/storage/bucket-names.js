import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';

import { daysBetween, daysFrom, FIRST_DAY, LAST_DAY, startOfWeek } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';

// Up to this many days, a query's buckets are named outright. Beyond it, or without ends, they are looked up.
const MOST_NAMED_DAYS = 400;

// Clients whose ids begin alike share an undated bucket, which spares a large agency thousands of small writes.
const SHARED_ID_LENGTH = 2;

// A bucket is named after its first day. A worker's own visits are few, so they go by the week whatever the others' do.
const firstDayOf = (entity, holder, day) =>
  holder === 'own' || entities[entity].period === 'week' ? startOfWeek(day, 1) : day;

export function bucketOf(entity, record, userId) {
  const { period, splitBy } = entities[entity];

  if (!period) return splitBy ? `${entity}/${record.clientId.slice(0, SHARED_ID_LENGTH)}` : entity;

  const others = splitBy === 'client' ? record.clientId : 'all';
  const holder = splitBy === 'own' && record.userId === userId ? 'own' : others;

  return `${entity}/${holder}/${firstDayOf(entity, holder, record.day)}`;
}

// The buckets that a record has left by moving to another day.
export const formerBucketsOf = (entity, record, userId) =>
  without(
    record.pastDays.map((day) => bucketOf(entity, { ...record, day }, userId)),
    bucketOf(entity, record, userId),
  );

// A second copy of the records that must be found without knowing their day.
export const currentBucketOf = (entity, clientId) =>
  entities[entity].current === 'latest' ? `${entity}.current/${clientId}` : `${entity}.current`;

export const entityOfBucket = (name) => name.split(/[./]/)[0];

export const isBucketName = (key) => !key.includes('#') && Object.hasOwn(entities, entityOfBucket(key));

function lookUp(catalog, entity, { clientId, from = FIRST_DAY, to = LAST_DAY }, onlyOwn) {
  if (!entities[entity].period) return catalog.filter((name) => name.startsWith(`${entity}/`));

  const split = onlyOwn ? 'own' : entities[entity].splitBy === 'client' && clientId;
  const prefix = split ? `${entity}/${split}/` : `${entity}/`;

  return catalog.filter((name) => {
    const [, holder, day] = name.startsWith(prefix) ? name.split('/') : [];

    return day && day >= firstDayOf(entity, holder, from) && day <= to;
  });
}

// The buckets that can hold a query's records, or null if that takes the catalog and there is none yet.
export function bucketsFor(entity, query, userId, catalog) {
  const { period, splitBy } = entities[entity];
  const { clientId, from, to } = query;

  if (query.current) return [currentBucketOf(entity, clientId)];
  if (!period && (!splitBy || clientId)) return [bucketOf(entity, query)];

  const named = from && to && daysBetween(from, to) <= MOST_NAMED_DAYS && (splitBy !== 'client' || clientId);

  if (!named) return catalog && lookUp(catalog, entity, query, splitBy === 'own' && query.userId === userId);

  const authors = query.userId ? [query.userId] : [userId, null];
  const days = daysFrom(from, to);

  return uniq(
    authors.flatMap((author) => days.map((day) => bucketOf(entity, { clientId, day, userId: author }, userId))),
  );
}
