import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import times from 'lodash/times.js';

import { fromTables, toTables } from './tables.js';

/**
 * @typedef {object} Bucket Records that are stored and read together.
 * @property {string} name See bucket-names.js.
 * @property {object[][]} parts Its records, divided as they are among stored values.
 * @property {object[]} records All of them in one list.
 */

// Android cannot read a value near 2 MB back. Parts of this many characters stay far below that, and a change to one
// record rewrites only its part.
const PART_LENGTH = 200_000;
const PART_RECORDS = 400;
// Decrypting blocks the JavaScript thread, so a long bucket is read a few parts at a time to let screens update in between.
const PARTS_AT_ONCE = 8;

// A bucket of one part is stored under its name. A longer one has only its number of parts there.
const partKeys = (name, count) => (count > 1 ? times(count, (index) => `${name}#${index}`) : [name]);

// The list is frozen because the Redux store and every screen share it.
const bucketWith = (name, parts) => ({ name, parts, records: Object.freeze([].concat(...parts)) });

export const emptyBucket = (name) => bucketWith(name, [[]]);

const recordsOf = (part) => part?.tables && fromTables(part.tables);

// Gives each bucket, or { name, damagedKeys } for one that cannot be read whole. `onlyShort` leaves out those in several parts.
export async function readBuckets(database, names, { onlyShort = false } = {}) {
  const heads = await database.read(names);
  const buckets = [];

  for (const [index, name] of names.entries()) {
    const head = heads[index] ?? { tables: [] };
    const keys = partKeys(name, head.parts);
    const parts = head.parts ? [] : [recordsOf(head)];

    if (head.parts) {
      if (onlyShort) continue;
      for (const some of chunk(keys, PARTS_AT_ONCE)) parts.push(...(await database.read(some)).map(recordsOf));
    }

    buckets.push(parts.every(Boolean) ? bucketWith(name, parts) : { name, damagedKeys: keys });
  }

  return buckets;
}

// Divides records into parts that are within both limits: [{ records, tables }].
function toParts(records) {
  if (records.length > PART_RECORDS) return chunk(records, PART_RECORDS).flatMap(toParts);

  const tables = toTables(records);
  const needed = Math.min(records.length, Math.ceil(JSON.stringify(tables).length / PART_LENGTH));

  return needed > 1 ? chunk(records, Math.ceil(records.length / needed)).flatMap(toParts) : [{ records, tables }];
}

// Gives the bucket with these parts, and the values to write for it. What outgrows its part goes to new ones at the end.
function withParts({ name, parts: before }, wanted) {
  const pieces = wanted.map((records, index) => (records === before[index] ? [{ records }] : toParts(records)));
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

/**
 * Adds copies to a bucket. Where it already has the record, `replaces(copy, stored)` says whether the copy takes its place.
 * New records join the last part, so that a long download does not rewrite its earlier pages. Gives the new `bucket`, the
 * `values` to write, and as `newest` the copy that the bucket now has of each record in `copies`.
 */
export function upsert(before, copies, replaces) {
  const newest = new Map();

  for (const copy of copies) if (!newest.has(copy.id) || replaces(copy, newest.get(copy.id))) newest.set(copy.id, copy);

  const unknown = new Map(newest);
  const parts = [...before.parts];

  before.parts.forEach((part, index) =>
    part.forEach((record, place) => {
      if (!unknown.delete(record.id)) return;
      if (!replaces(newest.get(record.id), record)) return void newest.set(record.id, record);
      if (parts[index] === part) parts[index] = [...part];
      parts[index][place] = newest.get(record.id);
    }),
  );

  if (unknown.size > 0) parts.push([...parts.pop(), ...unknown.values()]);

  const changed = parts.some((part, index) => part !== before.parts[index]);

  return { ...(changed ? withParts(before, parts) : { bucket: before, values: {} }), newest: [...newest.values()] };
}
