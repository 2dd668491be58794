import uniq from 'lodash/uniq.js';

import { daysBetween, daysFrom, FIRST_DAY, LAST_DAY, monthOf } from '#domain/days.js';
import { entities } from '#domain/entities.js';

// Up to this many days, a query's buckets are named outright. Beyond it, or without ends, they are looked up.
const MOST_NAMED_DAYS = 400;

export function bucketOf(entity, record, userId) {
  const { period, splitBy } = entities[entity];

  if (!period) return entity;
  if (splitBy === 'own' && record.userId === userId) return `${entity}/own/${monthOf(record.day)}`;

  return `${entity}/${splitBy === 'client' ? record.clientId : 'all'}/${period === 'day' ? record.day : monthOf(record.day)}`;
}

// A second copy of the records that must be found without knowing their day.
export const currentBucketOf = (entity, clientId) =>
  entities[entity].current === 'latest' ? `${entity}.current/${clientId}` : `${entity}.current`;

export const entityOfBucket = (name) => name.split(/[./]/)[0];

export const isBucketName = (key) => !key.includes('#') && Object.hasOwn(entities, entityOfBucket(key));

function lookUp(catalog, entity, { clientId, from = FIRST_DAY, to = LAST_DAY }, onlyOwn) {
  const split = onlyOwn ? 'own' : entities[entity].splitBy === 'client' && clientId;
  const prefix = split ? `${entity}/${split}/` : `${entity}/`;

  return catalog.filter((name) => {
    const period = name.startsWith(prefix) && name.split('/')[2];

    return period && period >= from.slice(0, period.length) && period <= to;
  });
}

// The buckets that can hold a query's records, or null if that takes the catalog and there is none yet.
export function bucketsFor(entity, query, userId, catalog) {
  const { period, splitBy } = entities[entity];
  const { clientId, from, to } = query;

  if (query.current) return [currentBucketOf(entity, clientId)];
  if (!period) return [entity];

  const named = from && to && daysBetween(from, to) <= MOST_NAMED_DAYS && (splitBy !== 'client' || clientId);

  if (!named) return catalog && lookUp(catalog, entity, query, splitBy === 'own' && query.userId === userId);

  const authors = query.userId ? [query.userId] : [userId, null];
  const days = daysFrom(from, to);

  return uniq(
    authors.flatMap((author) => days.map((day) => bucketOf(entity, { clientId, day, userId: author }, userId))),
  );
}
