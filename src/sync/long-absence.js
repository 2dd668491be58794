import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import uniq from 'lodash/uniq.js';

import { addDays, DAY, dayOf } from '#domain/calendar/days.js';
import { isOwnRecord } from '#domain/records/access.js';
import { clientsKept, isCaregiverOfMany } from '#domain/records/phone-scope.js';
import { entities } from '#domain/records/registry.js';
import { care } from '#domain/records/rows.js';
import { currentBucketOf, entityOfBucket } from '#src/storage/bucket-names.js';

import { movedCursors, streamsOf } from './streams.js';

/** After this long without a sync, a phone downloads recent days again, today first, instead of reading every change since. */
export const LONG_ABSENCE = 7 * DAY;

/** The entities that have a stream whose cursor is older than `age`. */
export function entitiesBehind({ scope, cursors, serverTime }, userId, age) {
  const old = streamsOf(scope, userId).filter((stream) => serverTime - cursors[stream.key] > age);

  return uniq(old.map(({ entity }) => entity));
}

// After this long without a sync, a phone has seen none of the days of care that it should have.
const OUT_OF_TOUCH = care.keepDays * DAY;

/** For each entity, whether the last sync is too old for figures to be shown, with or without a signal. */
export const outOfTouch = ({ lastSyncAt }, now) =>
  mapValues(entities, ({ period, current }) =>
    Boolean((period || current) && lastSyncAt && now - lastSyncAt > OUT_OF_TOUCH),
  );

/**
 * Skips the changes that a long-absent phone has missed, for the dated entities. All their days then count as not
 * downloaded. The records stay on the phone, and each download brings its days up to date. The other entities' changes are
 * read as usual, since they are no more than a new phone downloads.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function skipLongAbsence({ records, listeners, account, userId }) {
  const { scope, serverTime } = records.progress();
  const skipped = entitiesBehind(records.progress(), userId, LONG_ABSENCE).filter((entity) => entities[entity].period);

  if (skipped.length === 0) return;

  const today = dayOf(serverTime, account.current().agency.timezone);
  const currentBuckets = skipped
    .filter((entity) => entities[entity].current)
    .flatMap((entity) =>
      entities[entity].current === 'latest'
        ? clientsKept(entity, scope).map((clientId) => currentBucketOf(entity, clientId))
        : currentBucketOf(entity),
    );
  const daysForAll = (entity) => entities[entity][isCaregiverOfMany(scope) ? 'assignedDays' : 'keepDays'];
  // A current record may have stopped being current in a skipped change. It stays only if its day will be downloaded again,
  // which would bring that change. The others are purged, and come back if they are still current.
  const isDownloadedAgain = (entity, record) =>
    entities[entity].current === 'latest'
      ? record.day > addDays(today, -daysForAll(entity))
      : entities[entity].splitBy === 'own' && isOwnRecord(entity, record, userId);
  // A new epoch makes the downloads under way start again, since their pages may be older than the new cursors.
  const withoutCoverage = (progress) => ({
    scope: { ...progress.scope, epoch: progress.scope.epoch + 1 },
    coverage: omitBy(progress.coverage, (_, key) => skipped.includes(entityOfBucket(key))),
    resume: {},
  });

  // The cursors move last, so that the next pull starts this again if the app is killed in between.
  await listeners.stop();
  await records.updateProgress(withoutCoverage);
  await records.purge(currentBuckets, isDownloadedAgain);
  await records.updateProgress((progress) => {
    const streams = streamsOf(progress.scope, userId).filter(({ entity }) => skipped.includes(entity));

    return {
      ...withoutCoverage(progress),
      ...movedCursors(
        progress,
        streams.map(({ key }) => key),
        serverTime,
      ),
    };
  });
}
