import chunk from 'lodash/chunk.js';
import isEmpty from 'lodash/isEmpty.js';
import mergeWith from 'lodash/mergeWith.js';
import min from 'lodash/min.js';
import omit from 'lodash/omit.js';

import { addDays, FIRST_DAY } from '#domain/calendar/days.js';
import { isAlwaysAgencyWide, isOnDemand } from '#domain/records/phone-scope.js';
import { entities } from '#domain/records/registry.js';
import { bucketsFor } from '#src/storage/bucket-names.js';

import { isCovered, spanning, trimCoverage } from './coverage.js';
import { partiesOf, partiesOfRecord, partiesWithHistory, streamedParties } from './parties.js';

// Dated records leave a phone in two steps. Their days first stop counting as downloaded, and `prune` removes them later.

// How long a day stays after a new phone would no longer download it.
const DAYS_OF_GRACE = 5;
// A supervisor keeps the agency's days for this long, which covers a week's schedule. A client's screens read whole buckets,
// so every further day of the agency would slow them.
const AGENCY_DAYS_KEPT = 8;
// Screens read the disk between two purges.
const BUCKETS_A_PURGE = 10;

function trimmed({ scope, coverage: before, toPrune }, userId, firstDayOf) {
  const heirsOf = (entity) => partiesWithHistory(entity, scope, userId);
  const { coverage, lost } = trimCoverage(before, { firstDayOf, heirsOf });

  return { coverage, ...(!isEmpty(lost) && { resume: {}, toPrune: mergeWith({ ...toPrune }, lost, spanning) }) };
}

/** The fields of the progress once it has given up the days of the parties whose changes no stream brings. */
export const withoutUnstreamed = (progress, userId) =>
  trimmed(progress, userId, (entity, current) => {
    const isStreamed = streamedParties(entity, current, progress.scope, userId);

    return (party) => (isStreamed(party) ? FIRST_DAY : null);
  });

/**
 * The same for the old days of the agency and of clients who are not followed, which would otherwise fill the phone. The
 * days that `queries` ask for stay.
 */
export const withoutOldDays = (progress, { userId, today, queries }) =>
  trimmed(progress, userId, (entity, current) => {
    const { scope } = progress;
    const { assignedDays, keepDays } = entities[entity];
    const days = assignedDays ?? keepDays;

    if (current || days === Infinity || isAlwaysAgencyWide(entity, scope)) return () => FIRST_DAY;

    const usual = addDays(today, 1 - (isOnDemand(entity, scope) ? AGENCY_DAYS_KEPT : days + DAYS_OF_GRACE));
    const firstDays = new Map(partiesWithHistory(entity, scope, userId).map((party) => [party, FIRST_DAY]));

    for (const [, query] of queries.filter((pair) => pair[0] === entity && !pair[1].current))
      for (const party of partiesOf(entity, query, scope, userId))
        firstDays.set(party, min([firstDays.get(party), usual, query.from || FIRST_DAY]));

    return (party) => firstDays.get(party) ?? usual;
  });

/**
 * Removes the records of the days that were given up. Call it only while no download is under way, since the records of an
 * unfinished one do not count as downloaded yet.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function prune({ records, userId }) {
  for (const [entity, period] of Object.entries(records.progress().toPrune)) {
    const [from, to] = period;
    const withHistory = new Set(partiesWithHistory(entity, records.progress().scope, userId));

    function stays(_, record) {
      const parties = partiesOfRecord(entity, record);

      return (
        record.day < from ||
        record.day > to ||
        parties.some((party) => withHistory.has(party)) ||
        isCovered(records.progress().coverage, entity, parties, record.day)
      );
    }

    // A download that was given up halfway would go on from its position, past the records that are removed here.
    await records.updateProgress(() => ({ resume: {} }));

    for (const names of chunk(bucketsFor(entity, { from, to }, userId, await records.catalog()), BUCKETS_A_PURGE))
      await records.purge(names, stays);
    await records.updateProgress(({ toPrune }) =>
      toPrune[entity] === period ? { toPrune: omit(toPrune, entity) } : {},
    );
  }
}
