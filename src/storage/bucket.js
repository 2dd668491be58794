import { DAMAGED } from './vault.js';

// Android cannot read a value near 2 MB back. Parts of this many characters stay far below that, and a change to one
// record rewrites only its part.
const PART_LENGTH = 200_000;
const MOST_PARTS = 4096;

const partKey = (name, index) => (index === 0 ? name : `${name}#${index}`);

function partIndex(id, count) {
  let hash = 0;

  for (let i = 0; count > 1 && i < id.length; i += 1) hash = Math.imul(hash ^ id.charCodeAt(i), 0x01000193);

  return (hash >>> 12) % count;
}

// Frozen, since the store and every screen share the list.
const bucketWith = (name, parts) => ({ name, parts, records: Object.freeze([].concat(...parts)) });

export const emptyBucket = (name) => bucketWith(name, [[]]);

// Gives each bucket, or { name, damagedKeys } for one that cannot be read whole.
export async function readBuckets(shelf, names) {
  const heads = await shelf.read(names);

  return Promise.all(
    heads.map(async (head, index) => {
      const name = names[index];

      if (head === null) return emptyBucket(name);
      if (head === DAMAGED) return { name, damagedKeys: [name] };

      const keys = Array.from({ length: head.parts }, (_, part) => partKey(name, part));
      const parts = [head, ...(await shelf.read(keys.slice(1)))].map((part) => part?.records);

      return parts.every(Boolean) ? bucketWith(name, parts) : { name, damagedKeys: keys };
    }),
  );
}

const valuesOf = ({ name, parts }, indexes) =>
  Object.fromEntries(indexes.map((index) => [partKey(name, index), { parts: parts.length, records: parts[index] }]));

const isTooLong = (part) => part.length > 1 && JSON.stringify(part).length > PART_LENGTH;

// Gives a bucket of just these records, and the values to write for it. Its parts never become fewer, so none is left behind.
export function refill({ name, parts: before }, records) {
  for (let count = before.length; ; count *= 2) {
    const parts = Array.from({ length: count }, () => []);

    for (const record of records) parts[partIndex(record.id, count)].push(record);

    if (count >= MOST_PARTS || !parts.some(isTooLong)) {
      const bucket = bucketWith(name, parts);

      return { bucket, values: valuesOf(bucket, [...parts.keys()]) };
    }
  }
}

// Puts in each copy that `replaces(copy, held)` the one held. Gives the bucket, the values to write, and the copy that it now
// holds of each record offered.
export function upsert(before, copies, replaces) {
  const opened = new Map();
  const changed = new Set();
  const kept = new Map();

  for (const copy of copies) {
    const index = partIndex(copy.id, before.parts.length);

    if (!opened.has(index)) opened.set(index, new Map(before.parts[index].map((record) => [record.id, record])));

    const part = opened.get(index);

    if (!part.has(copy.id) || replaces(copy, part.get(copy.id))) {
      part.set(copy.id, copy);
      changed.add(index);
    }

    kept.set(copy.id, part.get(copy.id));
  }

  const held = [...kept.values()];

  if (changed.size === 0) return { bucket: before, values: {}, held };

  const parts = before.parts.map((part, index) => (changed.has(index) ? [...opened.get(index).values()] : part));
  const bucket = bucketWith(before.name, parts);

  if ([...changed].some((index) => isTooLong(parts[index]))) return { ...refill(bucket, bucket.records), held };

  return { bucket, values: valuesOf(bucket, [...changed]), held };
}
