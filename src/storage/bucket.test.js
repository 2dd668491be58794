import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';

import { emptyBucket, readBuckets, refill, upsert } from './bucket.js';
import { DAMAGED } from './vault.js';

const isLater = (copy, stored) => copy.version > stored.version;
const note = (number, version = 1, length = 10_000) => ({ id: number, version, text: `${number}`.padEnd(length, 'a') });
const LONG = times(100, (number) => note(number));
const split = upsert(emptyBucket('notes'), LONG, isLater);

const databaseOf = (values) => ({ read: async (keys) => keys.map((key) => values[key] ?? null) });
const readOne = async (values) => (await readBuckets(databaseOf(values), ['notes']))[0];

test('an older copy changes nothing, and a later one takes its place', () => {
  const { bucket } = upsert(emptyBucket('notes'), [{ id: 'a', version: 2 }], isLater);

  expect(upsert(bucket, [{ id: 'a', version: 1 }], isLater)).toEqual({ bucket, values: {}, newest: bucket.records });
  expect(upsert(bucket, [{ id: 'a', version: 3 }], isLater).bucket.records).toEqual([{ id: 'a', version: 3 }]);
});

test('a change to one record rewrites one part', () => {
  expect(Object.keys(split.values).length).toBeGreaterThan(4);
  expect(Object.keys(upsert(split.bucket, [note(50, 2)], isLater).values)).toHaveLength(1);
});

test('a page of new records rewrites only the count and the last part', () => {
  const page = times(100, (number) => note(100 + number));
  const [first, ...later] = Object.keys(split.values);
  const rewritten = Object.keys(upsert(split.bucket, page, isLater).values).filter((key) => key in split.values);

  expect(rewritten).toEqual([first, later.at(-1)]);
});

test('emptying a split bucket leaves none of its text on the disk', async () => {
  const disk = { ...split.values, ...refill(split.bucket, []).values };

  expect(JSON.stringify(disk)).not.toContain('aaa');
  expect(await readOne(disk)).toEqual(emptyBucket('notes'));
});

test('after any additions, growth and removals, the disk holds the latest copies in short parts', async () => {
  const copy = fc.tuple(fc.nat(30), fc.nat(5), fc.constantFrom(10, 60_000)).map((fields) => note(...fields));
  const step = fc.record({ copies: fc.array(copy, { maxLength: 12 }), removesBelow: fc.nat(20) });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
      const disk = {};
      const latest = new Map();

      for (const { copies, removesBelow } of steps) {
        const { bucket, values } = upsert(await readOne(disk), copies, isLater);
        const staying = bucket.records.filter(({ id }) => id >= removesBelow);

        for (const one of copies) if (!latest.has(one.id) || isLater(one, latest.get(one.id))) latest.set(one.id, one);
        for (const id of latest.keys()) if (id < removesBelow) latest.delete(id);
        Object.assign(disk, values, staying.length < bucket.records.length && refill(bucket, staying).values);
      }

      expect(sortBy((await readOne(disk)).records, 'id')).toEqual(sortBy([...latest.values()], 'id'));
      for (const part of Object.values(disk)) expect(JSON.stringify(part).length).toBeLessThan(201_000);
    }),
    { seed: 1 },
  );
});

test('short buckets can be read without the long ones', async () => {
  const disk = { ...split.values, ...upsert(emptyBucket('goals'), [note(1)], isLater).values };

  expect(await readBuckets(databaseOf(disk), ['notes', 'goals', 'holds'], { onlyShort: true })).toMatchObject([
    { name: 'goals', records: [note(1)] },
    { name: 'holds', records: [] },
  ]);
});

test.for([
  ['missing', null],
  ['unreadable', DAMAGED],
])('one part that is %s makes the whole bucket damaged', async ([, part]) => {
  expect(await readOne({ ...split.values, 'notes#2': part })).toEqual({
    name: 'notes',
    damagedKeys: Object.keys(split.values).slice(1),
  });
});
