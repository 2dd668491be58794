import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';

import { emptyBucket, readBuckets, refill, upsert } from './bucket.js';
import { DAMAGED } from './vault.js';

const isLater = (copy, held) => copy.version > held.version;
const shelfOf = (values) => ({ read: async (keys) => keys.map((key) => values[key] ?? null) });
const LONG = times(100, (index) => ({ id: `note-${index}`, version: 1, text: 'a'.repeat(10_000) }));
const split = upsert(emptyBucket('notes'), LONG, isLater);

test('an older copy changes nothing, and a later one takes its place', () => {
  const { bucket } = upsert(emptyBucket('notes'), [{ id: 'a', version: 2 }], isLater);

  expect(upsert(bucket, [{ id: 'a', version: 1 }], isLater)).toEqual({ bucket, values: {}, held: bucket.records });
  expect(upsert(bucket, [{ id: 'a', version: 3 }], isLater).bucket.records).toEqual([{ id: 'a', version: 3 }]);
});

test('a long bucket is split, and reads back whole', async () => {
  const [{ records }] = await readBuckets(shelfOf(split.values), ['notes']);

  expect(Object.keys(split.values).length).toBeGreaterThan(4);
  expect(sortBy(records, 'id')).toEqual(sortBy(LONG, 'id'));
});

test('a change to one record rewrites one part', () => {
  expect(Object.keys(upsert(split.bucket, [{ ...LONG[7], version: 2 }], isLater).values)).toHaveLength(1);
});

test('emptying a split bucket overwrites every part', () => {
  expect(Object.keys(refill(split.bucket, []).values)).toEqual(Object.keys(split.values));
});

test.for([
  ['missing', null],
  ['unreadable', DAMAGED],
])('one part that is %s makes the whole bucket damaged', async ([, part]) => {
  expect(await readBuckets(shelfOf({ ...split.values, 'notes#2': part }), ['notes'])).toEqual([
    { name: 'notes', damagedKeys: Object.keys(split.values) },
  ]);
});
