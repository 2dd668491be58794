import { addDays, dayOf } from '#domain/calendar/days.js';
import { isOwnRecord } from '#domain/records/access.js';
import { entities } from '#domain/records/registry.js';
import { bucketsFor } from '#src/storage/bucket-names.js';

import { narrowedTo } from './coverage.js';
import { isByClient } from './streams.js';

// How long a day stays after a new phone would no longer download it.
const DAYS_OF_GRACE = 5;

const PRUNED = Object.keys(entities).filter((entity) => {
  const { agencyDays, period } = entities[entity];

  return period && agencyDays > 0 && isByClient(entity, { supervisor: true });
});

/*
 * A supervisor's phone hears of every dose, visit and incident in the agency, and lets go of each day's once they are old,
 * sparing her own and those of the clients that she follows. Each day is thinned once, so a period that she opens later stays.
 */
export async function pruneOldDays({ records, account, userId }) {
  const { scope, serverTime, thinnedOn } = records.progress();
  const today = dayOf(serverTime, account.current().agency.timezone);

  if (!scope.supervisor || thinnedOn >= today) return;

  for (const entity of thinnedOn ? PRUNED : []) {
    const age = entities[entity].agencyDays + DAYS_OF_GRACE;
    const [from, to] = [addDays(thinnedOn, 1 - age), addDays(today, -age)];
    const stays = (_, record) =>
      record.day < from ||
      record.day > to ||
      isOwnRecord(entity, record, userId) ||
      records.progress().scope.clientIds.includes(record.clientId);

    // The days count as not downloaded before anything leaves them, in case the app is killed in between.
    await records.merge({}, (progress) => ({
      coverage: narrowedTo(progress.coverage, {
        entity,
        from,
        to,
        holders: [...progress.scope.clientIds, `@${userId}`],
      }),
      resume: {},
    }));
    await records.sweep(bucketsFor(entity, { from, to }, userId, await records.catalog()), stays);
  }

  await records.merge({}, () => ({ thinnedOn: today }));
}
