import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import uniq from 'lodash/uniq.js';

import { addDays, DAY, dayOf } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';
import { currentBucketOf, entityOfBucket } from '#src/storage/bucket-names.js';

import { movedCursors, streamsOf } from './streams.js';

/** After this long without a sync, a phone downloads dated care afresh, newest first, and does not read every change since. */
export const LONG_ABSENCE = 7 * DAY;

/** The entities that have a stream whose cursor is older than `age`, among the streams that `counts`. */
export function entitiesBehind({ scope, cursors, serverTime }, userId, age, counts = () => true) {
  const old = streamsOf(scope, userId).filter((stream) => counts(stream) && serverTime - cursors[stream.key] > age);

  return uniq(old.map(({ entity }) => entity));
}

// By then every day that a phone keeps has passed since its last sync.
const OUT_OF_TOUCH = entities.medAdmins.keepDays * DAY;

/** For each entity, whether the last sync is too old for figures to be shown, with or without a signal. */
export const outOfTouch = ({ lastSyncAt }, now) =>
  mapValues(entities, ({ period, current }) =>
    Boolean((period || current) && lastSyncAt && now - lastSyncAt > OUT_OF_TOUCH),
  );

// A new phone takes all set-up records, notes and her own visits, so reading just their changes is always less.
const hasWindow = ({ entity, key }) => entities[entity].keepDays < Infinity && !key.endsWith(':own');

/**
 * Gives up the changes that a long-absent phone has missed, for the entities of which a new phone takes only recent days.
 * All their days then count as not downloaded. The records stay on the phone, and each download brings its days up to date.
 */
export async function skipLongAbsence({ records, listeners, account, userId }) {
  const { scope, serverTime } = records.progress();
  const skipped = entitiesBehind(records.progress(), userId, LONG_ABSENCE, hasWindow);

  if (skipped.length === 0) return;

  const today = dayOf(serverTime, account.current().agency.timezone);
  const currentBuckets = skipped
    .filter((entity) => entities[entity].current)
    .flatMap((entity) =>
      entities[entity].current === 'latest'
        ? scope.clientIds.map((clientId) => currentBucketOf(entity, clientId))
        : currentBucketOf(entity),
    );
  // No download would say that an old Review item has been closed, or an old latest dose voided.
  const comesAgain = (entity, record) =>
    entities[entity].current === 'latest'
      ? record.day > addDays(today, -entities[entity].keepDays)
      : entities[entity].splitBy === 'own' && record.userId === userId;
  // A new epoch voids the downloads under way, whose pages may be older than the new cursors.
  const uncovered = (progress) => ({
    scope: { ...progress.scope, epoch: progress.scope.epoch + 1 },
    coverage: omitBy(progress.coverage, (_, kind) => skipped.includes(entityOfBucket(kind))),
    resume: {},
  });

  // The cursors move last, so that the next pull starts this again if the app is killed in between.
  await listeners.stop();
  await records.merge({}, uncovered);
  await records.sweep(currentBuckets, comesAgain);
  await records.merge({}, (progress) => {
    const streams = streamsOf(progress.scope, userId).filter(({ entity }) => skipped.includes(entity));

    return {
      ...uncovered(progress),
      ...movedCursors(
        progress,
        streams.map(({ key }) => key),
        serverTime,
      ),
    };
  });
}
