import { addDays, dayOf } from '#domain/days.js';
import { entities } from '#domain/entities.js';
import { bucketsFor } from '#src/storage/bucket-names.js';

import { narrowedToClients } from './coverage.js';

const KEPT_DAYS = 7;

const THINNED = Object.keys(entities).filter((entity) => {
  const { agencyDays, keepDays } = entities[entity];

  return agencyDays > 0 && agencyDays < keepDays;
});

/*
 * A supervisor's phone hears of every dose in the agency, and lets go of a day's after a week, sparing the clients that she
 * follows. Each day is thinned once, so a period that she opens later stays.
 */
export async function thinOut({ records, account, userId }) {
  const { scope, serverTime, thinnedTo } = records.progress();
  const to = addDays(dayOf(serverTime, account.current().agency.timezone), -KEPT_DAYS);

  if (!scope.supervisor || thinnedTo >= to) return;

  for (const entity of thinnedTo ? THINNED : []) {
    const from = addDays(thinnedTo, 1);
    const stays = ({ day, clientId }) =>
      day < from || day > to || records.progress().scope.clientIds.includes(clientId);

    // The days count as not downloaded before anything leaves them, in case the app is killed in between.
    await records.merge({}, (progress) => ({
      coverage: narrowedToClients(progress.coverage, { entity, from, to, holders: progress.scope.clientIds }),
      resume: {},
    }));
    await records.sweep(bucketsFor(entity, { from, to }, userId, await records.catalog()), (_, record) =>
      stays(record),
    );
  }

  await records.merge({}, () => ({ thinnedTo: to }));
}
