import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import times from 'lodash/times.js';

import { fromTables, toTables } from './tables.js';

// Android cannot read a value near 2 MB back. Parts of this many characters stay far below that, and a change to one
// record rewrites only its part.
const PART_LENGTH = 200_000;
const PART_RECORDS = 400;
// A phone decrypts on the thread that draws, so it can draw only between reads.
const PARTS_AT_ONCE = 8;

// A bucket of one part is stored under its name. A longer one has only its number of parts there.
const partKeys = (name, count) => (count > 1 ? times(count, (index) => `${name}#${index}`) : [name]);

// Frozen, since the store and every screen share the list.
const bucketWith = (name, parts) => ({ name, parts, records: Object.freeze([].concat(...parts)) });

export const emptyBucket = (name) => bucketWith(name, [[]]);

const recordsOf = (part) => part?.tables && fromTables(part.tables);

// Gives each bucket, or { name, damagedKeys } for one that cannot be read whole. `onlyShort` leaves out those in several parts.
export async function readBuckets(shelf, names, { onlyShort = false } = {}) {
  const heads = await shelf.read(names);
  const buckets = [];

  for (const [index, name] of names.entries()) {
    const head = heads[index] ?? { tables: [] };
    const keys = partKeys(name, head.parts);
    const parts = head.parts ? [] : [recordsOf(head)];

    if (head.parts) {
      if (onlyShort) continue;
      for (const some of chunk(keys, PARTS_AT_ONCE)) parts.push(...(await shelf.read(some)).map(recordsOf));
    }

    buckets.push(parts.every(Boolean) ? bucketWith(name, parts) : { name, damagedKeys: keys });
  }

  return buckets;
}

// The records as parts that are short enough: [{ records, tables }].
function fitted(records) {
  if (records.length > PART_RECORDS) return chunk(records, PART_RECORDS).flatMap(fitted);

  const tables = toTables(records);
  const needed = Math.min(records.length, Math.ceil(JSON.stringify(tables).length / PART_LENGTH));

  return needed > 1 ? chunk(records, Math.ceil(records.length / needed)).flatMap(fitted) : [{ records, tables }];
}

// Gives the bucket with these parts, and the values to write for it. What outgrows its part goes to new ones at the end.
function withParts({ name, parts: before }, wanted) {
  const pieces = wanted.map((records, index) => (records === before[index] ? [{ records }] : fitted(records)));
  const parts = [...pieces.map(([first]) => first), ...pieces.flatMap(([, ...overflow]) => overflow)];
  const keys = partKeys(name, parts.length);
  // The count is written first, so a write that is cut short leaves a bucket that is seen to lack a part.
  const values = parts.length === before.length ? {} : { [name]: { parts: parts.length } };

  parts.forEach(({ tables }, index) => tables && (values[keys[index]] = { tables }));
  for (const unused of difference(partKeys(name, before.length), keys, [name])) values[unused] = null;

  return { bucket: bucketWith(name, map(parts, 'records')), values };
}

// Gives a bucket of just these records, and the values to write for it.
export const refill = (bucket, records) => withParts(bucket, [[...records]]);

// Puts in each copy that `replaces(copy, held)` the one held. New records join the last part, so that a long download does
// not rewrite its earlier pages. Gives the bucket, the values to write, and the copy that it now holds of each record offered.
export function upsert(before, copies, replaces) {
  const kept = new Map();

  for (const copy of copies) if (!kept.has(copy.id) || replaces(copy, kept.get(copy.id))) kept.set(copy.id, copy);

  const unknown = new Map(kept);
  const parts = [...before.parts];

  before.parts.forEach((part, index) =>
    part.forEach((record, place) => {
      if (!unknown.delete(record.id)) return;
      if (!replaces(kept.get(record.id), record)) return void kept.set(record.id, record);
      if (parts[index] === part) parts[index] = [...part];
      parts[index][place] = kept.get(record.id);
    }),
  );

  if (unknown.size > 0) parts.push([...parts.pop(), ...unknown.values()]);

  const changed = parts.some((part, index) => part !== before.parts[index]);

  return { ...(changed ? withParts(before, parts) : { bucket: before, values: {} }), held: [...kept.values()] };
}
