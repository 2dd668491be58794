import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import mapValues from 'lodash/mapValues.js';
import min from 'lodash/min.js';
import reject from 'lodash/reject.js';
import uniq from 'lodash/uniq.js';

import { addDays } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';
import { FIRST_FORMAT } from '#domain/versions/format.js';
import { bucketsFor } from '#src/storage/bucket-names.js';
import { currentOf } from '#src/storage/current-records.js';

import { gapsOf } from './coverage.js';

// Downloads clients' latest records for an entity whose row has `latest`. They may be of any age, so they are asked for
// group by group and not by day.

/** The entity whose records the groups are named after, if the row does not list the groups itself. */
export const groupEntityOf = (entity) => entities[entity].parents?.[entities[entity].latest.per];

export function latestQuery(entity, clientId, group) {
  const { per, by, count, where = [] } = entities[entity].latest;

  return {
    collection: entity,
    where: [['clientId', '==', clientId], [per, '==', group], ...where],
    orderBy: by,
    descending: true,
    limit: count,
  };
}

/** The first of the days that are searched before the server is asked. Three days have two doses of a once-daily order. */
export const firstRecentDay = (today) => addDays(today, -2);

/** The records that belong to a day before `from` and happened at `since` or later, as a dose does that is given days late. */
export function lateQuery(entity, clientIds, { from, since }) {
  const { by } = entities[entity].latest;

  return {
    collection: entity,
    where: [
      ['clientId', 'in', clientIds],
      [by, '>=', since],
      ['day', '<=', addDays(from, -1)],
    ],
    orderBy: by,
    thenBy: 'day',
  };
}

/**
 * Gives these clients' latest records of each group. Call it only once the last two days and the group entity are
 * downloaded: a group with enough records in the recent days then needs no query of its own.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function findLatest({ server, records, userId }, { entity, parties: clientIds }, today) {
  async function stored(name, days) {
    const wanted = new Set(clientIds);
    const buckets = await records.load(uniq(clientIds.flatMap((clientId) => bucketsFor(name, { clientId, ...days }))));

    return buckets.flatMap((bucket) => bucket.records.filter(({ clientId }) => wanted.has(clientId)));
  }

  const { latest } = entities[entity];
  const progress = records.progress();
  const isDownloaded = gapsOf(progress, userId, entity, { clientIds, from: firstRecentDay(today) }).length === 0;
  const from = isDownloaded ? firstRecentDay(today) : addDays(today, -1);
  const inDays = (await stored(entity, { from, to: addDays(today, 1) })).filter(
    ({ day, movedAway }) => day >= from && !movedAway,
  );
  const parents = latest.groups ? {} : groupBy(reject(await stored(groupEntityOf(entity)), 'archived'), 'clientId');
  const recentOf = mapValues(groupBy(inDays, 'clientId'), (own) => currentOf(entity, own));
  const recent = Object.values(recentOf).flat();
  const found = [...recent];

  for (const clientId of clientIds) {
    const counts = countBy(recentOf[clientId], latest.per);
    const groups = (latest.groups ?? map(parents[clientId], 'id')).filter((group) => !(counts[group] >= latest.count));

    found.push(...(await Promise.all(groups.map((group) => server.find(latestQuery(entity, clientId, group))))).flat());
  }

  // A server of the first format has no index for this query.
  if (recent.length > 0 && progress.serverFormat > FIRST_FORMAT)
    found.push(...(await server.find(lateQuery(entity, clientIds, { from, since: min(map(recent, latest.by)) }))));

  return found;
}
