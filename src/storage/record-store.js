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
import { bucketOf, currentBucketsOf, entityOfBucket, formerBucketsOf, isBucketName } from './bucket-names.js';
import { currentOf, keepsCurrent, mayChangeCurrent } from './current-records.js';
import { createProgressStorage } from './progress.js';
import { createQueue } from './task-queue.js';

const BUCKETS_PURGED_AT_ONCE = 50;

/**
 * @typedef {import('./progress.js').Progress} Progress
 *
 * @typedef {object} RecordStore The server's copies on this phone, and how far sync has come.
 * @property {() => Progress} progress
 * @property {(names: string[]) => Promise<import('./bucket.js').Bucket[]>} load Reads buckets into memory.
 * @property {(names: string[], only?: object) => () => void} retain Keeps buckets in memory; see bucket-cache.js.
 * @property {() => Promise<string[]>} catalog The names of all stored buckets.
 * @property {(copies: Record<string, object[]>, change?: (progress: Progress) => object) => Promise<void>} merge Stores
 *   copies, given by entity, in one write with the fields of the progress that `change` returns. Older copies are ignored.
 * @property {(change: (progress: Progress) => object) => Promise<void>} updateProgress The same, without copies.
 * @property {(names?: string[], stays?: (entity: string, record: object) => boolean) => Promise<void>} purge Removes from
 *   the named buckets each record for which `stays` is false. By default, from all buckets those that `mayKeep` rejects.
 */

/**
 * `mayKeep(entity, record)` says whether the user may have a record. `onChange` gets { buckets }, { progress } or { catalog }
 * after each change in memory, and `onDamage` is called once a bucket that did not decrypt has been replaced.
 *
 * @param {import('./vault.js').Database} database
 * @returns {Promise<RecordStore>}
 */
export async function openRecordStore(database, { userId, progressEntries, mayKeep, onChange, onDamage }) {
  const inTurn = createQueue();
  const cache = createBucketCache((buckets) => onChange({ buckets }));
  const progressStorage = createProgressStorage(database, progressEntries);
  let progress = await progressStorage.read();
  let catalog = null;
  let nextRead = null;

  // Writes bucket updates and fields of the progress. Memory changes only once the write has succeeded.
  async function commit(updates, progressFields) {
    const changes = omitBy(progressFields, (value, field) => isEqual(value, progress[field]));
    // A phone stores a very large write in steps. The progress comes last, so it never counts records that a kill cut off.
    const values = Object.assign(
      {},
      ...updates.map((update) => update.values),
      progressStorage.valuesFor(progress, changes),
    );

    if (Object.keys(values).length === 0) return;

    await database.write(values);

    const added = catalog ? difference(map(updates, 'bucket.name'), catalog) : [];

    cache.put(updates.map(({ bucket }) => bucket));
    if (added.length > 0) onChange({ catalog: (catalog = [...catalog, ...added]) });
    if (Object.keys(changes).length > 0) onChange({ progress: (progress = { ...progress, ...changes }) });
  }

  // Empties a damaged bucket and forgets its entity's coverage, so that sync downloads that entity again.
  async function replaceDamaged({ name, damagedKeys }) {
    const fresh = refill(emptyBucket(name), []);
    const coverage = omitBy(progress.coverage, (_, key) => entityOfBucket(key) === entityOfBucket(name));

    await database.quarantine(damagedKeys);
    await commit([fresh], { coverage, resume: {} });
    await database.remove((await database.keys()).filter((key) => key.startsWith(`${name}#`)));
    onDamage();

    return fresh.bucket;
  }

  async function load(names, options) {
    const found = new Map(names.map((name) => [name, cache.get(name)]));
    const missing = names.filter((name) => !found.get(name));
    const read = await readBuckets(database, missing, options);

    for (const bucket of read) found.set(bucket.name, bucket.damagedKeys ? await replaceDamaged(bucket) : bucket);
    cache.put(read.filter((bucket) => !bucket.damagedKeys));

    return [...found.values()];
  }

  // A screen's queries each ask for buckets as it opens. All their short buckets are read together, in one trip to the disk
  // and one render, and the long ones after that. Reading query by query made a large agency's dashboard about a quarter slower.
  async function loadShortOnesFirst(names) {
    if (!nextRead) {
      const all = new Set();
      const loaded = inTurn(async () => {
        nextRead = null;

        return new Map(zip([...all], await load([...all], { onlyShort: true })));
      });

      nextRead = { all, loaded };
    }

    for (const name of names) nextRead.all.add(name);

    const short = await nextRead.loaded;
    const buckets = [];

    for (const name of names) buckets.push(short.get(name) ?? (await inTurn(() => load([name])))[0]);

    return buckets;
  }

  // Brings the entity's buckets of current records up to date with copies that have just been stored.
  async function mergeCurrent(entity, copies) {
    const wanted = copies.filter((record) => !record.movedAway && keepsCurrent(progress.scope, entity, record));
    const groups = {};

    for (const record of wanted)
      for (const name of currentBucketsOf(entity, record, userId)) (groups[name] ??= []).push(record);

    return (await load(Object.keys(groups))).map((bucket) => {
      const before = new Set(bucket.records);
      const records = currentOf(entity, unionBy(groups[bucket.name], bucket.records, 'id'), progress.serverTime);
      const staying = new Set(records.map(({ id }) => id));
      const arriving = records.filter((record) => !before.has(record));

      // upsert rewrites only the parts that change, but cannot take a record out.
      return bucket.records.every(({ id }) => staying.has(id))
        ? upsert(bucket, arriving, isNewerCopy)
        : refill(bucket, records);
    });
  }

  async function mergeEntity(entity, copies) {
    const kept = copies.filter((copy) => mayKeep(entity, copy));
    const groups = groupBy(kept, (copy) => bucketOf(entity, copy, userId));

    // A record that has moved to another day or client leaves a copy marked `movedAway` in its former buckets. If it were only
    // removed from them, an old copy that arrived late would be stored there again.
    for (const copy of kept.filter(({ pastDays, pastClientIds }) => pastDays || pastClientIds))
      for (const name of formerBucketsOf(entity, copy, userId))
        (groups[name] ??= []).push({ ...copy, movedAway: true });

    const buckets = await load(Object.keys(groups));
    const results = buckets.map((bucket) => upsert(bucket, groups[bucket.name], isNewerCopy));
    const newest = results.flatMap((result, index) =>
      mayChangeCurrent(entity, result.newest, buckets[index], progress),
    );

    // The current records are written first, so that a copy which a cut-off write left in its bucket is among them too.
    return [...(await mergeCurrent(entity, newest)), ...results].filter(({ values }) => !isEmpty(values));
  }

  async function listBuckets() {
    if (!catalog) onChange({ catalog: (catalog = (await database.keys()).filter(isBucketName)) });

    return catalog;
  }

  return {
    progress: () => progress,
    retain: cache.retain,
    catalog: async () => catalog ?? inTurn(listBuckets),
    load: async (names) => (names.every(cache.get) ? names.map(cache.get) : loadShortOnesFirst(names)),

    merge: (copies, change) =>
      inTurn(async () => {
        const updates = [];

        for (const [entity, records] of Object.entries(copies)) updates.push(...(await mergeEntity(entity, records)));

        await commit(updates, change?.(progress));
      }),

    updateProgress: (change) => inTurn(() => commit([], change(progress))),

    purge: (names, stays = mayKeep) =>
      inTurn(async () => {
        for (const some of chunk(names ?? (await listBuckets()), BUCKETS_PURGED_AT_ONCE)) {
          const updates = (await load(some)).flatMap((bucket) => {
            const records = bucket.records.filter((record) => stays(entityOfBucket(bucket.name), record));

            return records.length < bucket.records.length ? [refill(bucket, records)] : [];
          });

          await commit(updates);
        }
      }),
  };
}
