import countBy from 'lodash/countBy.js';
import map from 'lodash/map.js';
import reject from 'lodash/reject.js';

import { addDays } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';
import { bucketsFor } from '#src/storage/bucket-names.js';
import { currentOf } from '#src/storage/current-records.js';

// Downloads a client's latest records for an entity whose row has `latest`. They may be of any age, so they are asked for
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

/**
 * Gives the client's latest records of each group. Call it only once the last two days and the group entity are
 * downloaded: a group with enough records in those days then needs no query.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function findLatest({ server, records }, entity, clientId, today) {
  async function storedForClient(name, days) {
    const buckets = await records.load(bucketsFor(name, { clientId, ...days }));

    return buckets.flatMap((bucket) => bucket.records.filter((record) => record.clientId === clientId));
  }

  const { latest } = entities[entity];
  const groups = latest.groups ?? map(reject(await storedForClient(groupEntityOf(entity)), 'archived'), 'id');
  const lastDays = await storedForClient(entity, { from: addDays(today, -1), to: addDays(today, 1) });
  const recent = currentOf(entity, reject(lastDays, 'movedAway'));
  const recentCounts = countBy(recent, latest.per);
  const otherGroups = groups.filter((group) => (recentCounts[group] ?? 0) < latest.count);
  const older = await Promise.all(otherGroups.map((group) => server.find(latestQuery(entity, clientId, group))));

  return [...recent, ...older.flat()];
}
