import groupBy from 'lodash/groupBy.js';

import { entities } from '#domain/entities.js';
import { limits } from '#domain/limits.js';

const MOST_CHARACTERS = 1_000_000;
// The rules may look up 20 documents for one batch, and one of them is the user's own.
const MOST_LOOKUPS = 19;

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
  const lengths = new Map(items.map((item) => [item, JSON.stringify(item).length]));
  const lengthOf = (batch) => batch.reduce((sum, item) => sum + lengths.get(item), 0);

  return pack(
    items,
    (batch, item) => batch.length < mostItems(attempts) && lengthOf([...batch, item]) < MOST_CHARACTERS,
  );
}

const lookupsOf = ([{ entity, record }]) =>
  ['clientId', ...Object.keys(entities[entity].parents ?? {})].map((field) => record[field]);

// Each batch is a list of records, and each record the list of its items: Firestore takes one write for a document.
export const writeBatches = (items, attempts) =>
  pack(
    Object.values(groupBy(items, ({ entity, record }) => `${entity}/${record.id}`)),
    (batch, next) =>
      batch.length < mostItems(attempts) && new Set([...batch, next].flatMap(lookupsOf)).size <= MOST_LOOKUPS,
  );
