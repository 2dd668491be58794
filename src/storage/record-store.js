import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import omitBy from 'lodash/omitBy.js';
import unionBy from 'lodash/unionBy.js';
import zip from 'lodash/zip.js';

import { isNewerCopy } from '#domain/records/revisions.js';

import { emptyBucket, readBuckets, refill, upsert } from './bucket.js';
import { createBucketCache } from './bucket-cache.js';
import { bucketOf, currentBucketOf, entityOfBucket, formerBucketsOf, isBucketName } from './bucket-names.js';
import { currentOf, keepsCurrent } from './current-records.js';
import { progressValues, readProgress } from './progress.js';
import { createQueue } from './task-queue.js';

// The server's copies on this phone. `onChange` gets { buckets }, { progress } or { catalog }.
export async function openRecordStore(shelf, { userId, mayKeep, onChange, onDamage }) {
  const inTurn = createQueue();
  const cache = createBucketCache((buckets) => onChange({ buckets }));
  let progress = await readProgress(shelf);
  let catalog = null;
  let waiting = null;

  // Memory changes only once the write has succeeded.
  async function commit(updates, wanted) {
    const advance = omitBy(wanted, (value, part) => isEqual(value, progress[part]));
    // Progress goes last, since a phone stores a very large write in steps.
    const values = Object.assign({}, ...updates.map((update) => update.values), progressValues(progress, advance));

    if (Object.keys(values).length === 0) return;

    await shelf.write(values);

    const added = catalog ? difference(map(updates, 'bucket.name'), catalog) : [];

    cache.put(updates.map(({ bucket }) => bucket));
    if (added.length > 0) onChange({ catalog: (catalog = [...catalog, ...added]) });
    if (Object.keys(advance).length > 0) onChange({ progress: (progress = { ...progress, ...advance }) });
  }

  // The kind's records then count as not downloaded, which is what makes sync fetch them again.
  async function replaceDamaged({ name, damagedKeys }) {
    const fresh = refill(emptyBucket(name), []);
    const coverage = omitBy(progress.coverage, (_, key) => entityOfBucket(key) === entityOfBucket(name));

    await shelf.setAside(damagedKeys);
    await commit([fresh], { coverage, resume: {} });
    await shelf.remove((await shelf.keys()).filter((key) => key.startsWith(`${name}#`)));
    onDamage();

    return fresh.bucket;
  }

  async function load(names, options) {
    const found = new Map(names.map((name) => [name, cache.get(name)]));
    const missing = names.filter((name) => !found.get(name));
    const read = await readBuckets(shelf, missing, options);

    for (const bucket of read) found.set(bucket.name, bucket.damagedKeys ? await replaceDamaged(bucket) : bucket);
    cache.put(read.filter((bucket) => !bucket.damagedKeys));

    return [...found.values()];
  }

  // A screen asks for many buckets at once. The short ones then take one trip to the disk, and one redraw. Each long one
  // takes a turn of its own, so that the rest of the screen does not wait for a whole agency's week.
  async function loadWithOthers(names) {
    if (!waiting) {
      const all = new Set();
      const loaded = inTurn(async () => {
        waiting = null;

        return new Map(zip([...all], await load([...all], { onlyShort: true })));
      });

      waiting = { all, loaded };
    }

    for (const name of names) waiting.all.add(name);

    const short = await waiting.loaded;
    const buckets = [];

    for (const name of names) buckets.push(short.get(name) ?? (await inTurn(() => load([name])))[0]);

    return buckets;
  }

  async function mergeCurrent(entity, held) {
    const wanted = held.filter((record) => keepsCurrent(progress.scope, entity, record));
    const groups = groupBy(wanted, (record) => currentBucketOf(entity, record.clientId));

    return (await load(Object.keys(groups))).map((bucket) => {
      const before = new Set(bucket.records);
      const records = currentOf(entity, unionBy(groups[bucket.name], bucket.records, 'id'), progress.serverTime);
      const staying = new Set(records.map(({ id }) => id));
      const arriving = records.filter((record) => !before.has(record));

      return bucket.records.every(({ id }) => staying.has(id))
        ? upsert(bucket, arriving, isNewerCopy)
        : refill(bucket, records);
    });
  }

  async function mergeKind(entity, copies) {
    const kept = copies.filter((copy) => mayKeep(entity, copy));
    const groups = groupBy(kept, (copy) => bucketOf(entity, copy, userId));

    // A marked copy replaces the old one in each bucket that a record has left, and keeps out an old one that arrives late.
    for (const copy of kept.filter(({ pastDays }) => pastDays))
      for (const name of formerBucketsOf(entity, copy, userId))
        (groups[name] ??= []).push({ ...copy, movedAway: true });

    const buckets = await load(Object.keys(groups));
    const results = buckets.map((bucket) => upsert(bucket, groups[bucket.name], isNewerCopy));
    const held = results.flatMap((result) => result.held);

    return [...results, ...(await mergeCurrent(entity, held))].filter(({ values }) => !isEmpty(values));
  }

  async function listBuckets() {
    if (!catalog) onChange({ catalog: (catalog = (await shelf.keys()).filter(isBucketName)) });

    return catalog;
  }

  return {
    progress: () => progress,
    retain: cache.retain,
    catalog: async () => catalog ?? inTurn(listBuckets),
    load: async (names) => (names.every(cache.get) ? names.map(cache.get) : loadWithOthers(names)),

    // Stores copies, given by entity, together with the progress that `advance(progress)` returns. Older copies are ignored.
    merge: (copies, advance) =>
      inTurn(async () => {
        const updates = [];

        for (const [entity, records] of Object.entries(copies)) updates.push(...(await mergeKind(entity, records)));

        await commit(updates, advance?.(progress));
      }),

    // Removes every record that the user may no longer keep or, from the buckets named, those that `stays` turns down.
    sweep: (only, stays = mayKeep) =>
      inTurn(async () => {
        for (const names of chunk(only ?? (await listBuckets()), 50)) {
          const updates = (await load(names)).flatMap((bucket) => {
            const records = bucket.records.filter((record) => stays(entityOfBucket(bucket.name), record));

            return records.length < bucket.records.length ? [refill(bucket, records)] : [];
          });

          await commit(updates);
        }
      }),
  };
}
