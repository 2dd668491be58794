import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';

import { fromTables, toTables } from './tables.js';

// Android cannot read a value near 2 MB back. Parts of this many characters stay far below that, and a change to one
// record rewrites only its part.
const PART_LENGTH = 200_000;
// A phone decrypts on the thread that draws, so it can draw only between reads.
const PARTS_AT_ONCE = 8;

const partKey = (name, index) => (index === 0 ? name : `${name}#${index}`);

// Frozen, since the store and every screen share the list.
const bucketWith = (name, parts) => ({ name, parts, records: Object.freeze([].concat(...parts)) });

export const emptyBucket = (name) => bucketWith(name, [[]]);

async function readWhole(shelf, { name, head }) {
  if (head === null) return emptyBucket(name);

  const keys = Array.from({ length: head.parts ?? 1 }, (_, index) => partKey(name, index));
  const recordsOf = (part) => part?.tables && fromTables(part.tables);
  const parts = [recordsOf(head)];

  for (const some of chunk(keys.slice(1), PARTS_AT_ONCE)) parts.push(...(await shelf.read(some)).map(recordsOf));

  return parts.every(Boolean) ? bucketWith(name, parts) : { name, damagedKeys: keys };
}

// Hands buckets to `take` as they are read, the short ones first so that no screen waits for another's long one. One that
// cannot be read whole comes as { name, damagedKeys }.
export async function readBuckets(shelf, names, take) {
  const heads = (await shelf.read(names)).map((head, index) => ({ name: names[index], head }));
  const [long, short] = partition(heads, ({ head }) => head?.parts > 1);

  await take(await Promise.all(short.map((one) => readWhole(shelf, one))));
  for (const one of sortBy(long, 'head.parts')) await take([await readWhole(shelf, one)]);
}

// The records as parts that are short enough: [{ records, tables }].
function fitted(records) {
  const tables = toTables(records);
  const needed = Math.min(records.length, Math.ceil(JSON.stringify(tables).length / PART_LENGTH));

  return needed > 1 ? chunk(records, Math.ceil(records.length / needed)).flatMap(fitted) : [{ records, tables }];
}

// Gives the bucket with these parts, and the values to write for it. What outgrows its part goes to new ones at the end.
function withParts({ name, parts: before }, wanted) {
  const parts = [...wanted];
  const tables = [];

  wanted.forEach((part, index) => {
    if (part === before[index]) return;

    fitted(part).forEach((piece, number) => {
      const place = number === 0 ? index : parts.length;

      parts[place] = piece.records;
      tables[place] = piece.tables;
    });
  });

  // The count is written first, so a write that is cut short leaves a bucket that is seen to lack a part.
  const values = {};

  if (tables[0] || parts.length !== before.length)
    values[name] = { parts: parts.length, tables: tables[0] ?? toTables(parts[0]) };

  for (let index = 1; index < Math.max(parts.length, before.length); index += 1) {
    if (tables[index]) values[partKey(name, index)] = { tables: tables[index] };
    else if (index >= parts.length) values[partKey(name, index)] = null;
  }

  return { bucket: bucketWith(name, parts), values };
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
