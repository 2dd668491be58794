import partition from 'lodash/partition.js';

import { limits } from '#domain/records/limits.js';
import { entities } from '#domain/records/registry.js';

// The most JSON in one call of pushChanges.
const MOST_CHARACTERS = 1_000_000;
// Firestore lets its rules read 20 documents for one batch, and one of them is the user's own.
const MOST_LOOKUPS = 19;
// Firestore checks its rules one write at a time, so a longer backlog arrives sooner through pushChanges.
const MOST_DIRECT_ITEMS = 20;

/**
 * Gives [the new records to write straight to Firestore, the items for pushChanges]. A new record goes to pushChanges too if
 * an edit of it is waiting, or if pushChanges may already have given it a verdict, which a direct write would bypass.
 */
export function splitByRoute(items, wasSubmitted) {
  const edited = new Set(items.filter(({ before }) => before).map(({ record }) => record.id));
  const [direct, called] = partition(
    items,
    (item) => entities[item.entity].direct && !edited.has(item.record.id) && !wasSubmitted(item),
  );

  return direct.length > MOST_DIRECT_ITEMS ? [[], [...called, ...direct]] : [direct, called];
}

// Cuts a list wherever `fits(batch, next)` says no, keeping its order.
function pack(list, fits) {
  const batches = [];

  for (const next of list) {
    if (batches.length > 0 && fits(batches.at(-1), next)) batches.at(-1).push(next);
    else batches.push([next]);
  }

  return batches;
}

// Each failed attempt halves the batch, so that a weak connection still gets something through.
const mostItems = (attempts) => Math.max(10, limits.itemsPerPush >> Math.min(attempts, 8));

// Divides items into calls of pushChanges. `attempts` is how often sending them has failed.
export function callBatches(items, attempts) {
  let total = 0;
  const spans = new Map(items.map((item) => [item, { start: total, end: (total += JSON.stringify(item).length) }]));

  return pack(
    items,
    (batch, item) =>
      batch.length < mostItems(attempts) && spans.get(item).end - spans.get(batch[0]).start < MOST_CHARACTERS,
  );
}

// The ids of the documents that the rules read for a direct write: the record's client, if it has one, and its parents.
const lookupsOf = ({ entity, record }) =>
  ['clientId', ...Object.keys(entities[entity].parents ?? {})].map((field) => record[field]).filter(Boolean);

// Divides new records into batches of direct writes.
export const writeBatches = (items, attempts) =>
  pack(
    items,
    (batch, next) =>
      batch.length < mostItems(attempts) && new Set([...batch, next].flatMap(lookupsOf)).size <= MOST_LOOKUPS,
  );
