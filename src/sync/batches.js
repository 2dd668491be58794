import partition from 'lodash/partition.js';

import { limits } from '#domain/records/limits.js';
import { entities } from '#domain/records/registry.js';

const MOST_CHARACTERS = 1_000_000;
// The rules may look up 20 documents for one batch, and one of them is the user's own.
const MOST_LOOKUPS = 19;
// The rules judge a batch one write at a time, so a longer backlog arrives sooner through the function.
const MOST_DIRECT_ITEMS = 20;

/**
 * Gives the new records to write straight to Firestore, and the items for the function. The function takes every edit, with
 * the creation that it follows, and any item that it may already have judged, since a write would bypass that verdict.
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

// Each failed attempt halves the batch, so that a thin connection still gets something through.
const mostItems = (attempts) => Math.max(10, limits.itemsPerPush >> Math.min(attempts, 8));

export function callBatches(items, attempts) {
  let total = 0;
  const spans = new Map(items.map((item) => [item, { start: total, end: (total += JSON.stringify(item).length) }]));

  return pack(
    items,
    (batch, item) =>
      batch.length < mostItems(attempts) && spans.get(item).end - spans.get(batch[0]).start < MOST_CHARACTERS,
  );
}

const lookupsOf = ({ entity, record }) =>
  ['clientId', ...Object.keys(entities[entity].parents ?? {})].map((field) => record[field]);

export const writeBatches = (items, attempts) =>
  pack(
    items,
    (batch, next) =>
      batch.length < mostItems(attempts) && new Set([...batch, next].flatMap(lookupsOf)).size <= MOST_LOOKUPS,
  );
