import { addDays, dayOf } from '#domain/calendar/days.js';
import { isOwnRecord } from '#domain/records/access.js';
import { entities } from '#domain/records/registry.js';
import { bucketsFor } from '#src/storage/bucket-names.js';

import { narrowedTo, workerParty } from './coverage.js';
import { isByClient } from './streams.js';

// How long a day stays after a new phone would no longer download it.
const DAYS_OF_GRACE = 5;

// Pruning is for the clients' records of which a supervisor's phone downloads the whole agency's recent days.
function isPruned(entity) {
  const { agencyDays, period } = entities[entity];

  return period && agencyDays > 0 && agencyDays < Infinity && isByClient(entity, { supervisor: true });
}

/**
 * Removes old days of the whole agency's records from a supervisor's phone, which would otherwise grow without end. Her own
 * records stay, and those of the clients that she follows. Only the days that have become old since the last pruning, on the
 * day `progress.thinnedOn`, are removed, so an old period that she has opened since is not downloaded twice.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function pruneOldDays({ records, account, userId }) {
  const { scope, serverTime, thinnedOn: prunedOn } = records.progress();
  const today = dayOf(serverTime, account.current().agency.timezone);

  if (!scope.supervisor || prunedOn >= today) return;

  for (const entity of prunedOn ? Object.keys(entities).filter(isPruned) : []) {
    const age = entities[entity].agencyDays + DAYS_OF_GRACE;
    const [from, to] = [addDays(prunedOn, 1 - age), addDays(today, -age)];
    const stays = (_, record) =>
      record.day < from ||
      record.day > to ||
      isOwnRecord(entity, record, userId) ||
      records.progress().scope.clientIds.includes(record.clientId);

    // The coverage changes first, so that a kill in between never leaves a pruned day that still counts as downloaded.
    await records.updateProgress((progress) => ({
      coverage: narrowedTo(progress.coverage, {
        entity,
        from,
        to,
        parties: [...progress.scope.clientIds, workerParty(userId)],
      }),
      resume: {},
    }));
    await records.purge(bucketsFor(entity, { from, to }, userId, await records.catalog()), stays);
  }

  await records.updateProgress(() => ({ thinnedOn: today }));
}
