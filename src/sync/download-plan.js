import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';

import { addDays, FIRST_DAY, LAST_DAY } from '#domain/calendar/days.js';
import { liveFrom } from '#domain/records/matters-until.js';
import { clientsKept, isAlwaysAgencyWide, isForAllAssigned } from '#domain/records/phone-scope.js';
import { MOST_IN_VALUES } from '#domain/records/query.js';
import { entities } from '#domain/records/registry.js';

import { gapsOf } from './coverage.js';
import { firstRecentDay } from './latest-records.js';
import { AGENCY, isClientParty, isForLatest, streamedParties, userIdOfParty } from './parties.js';
import { MOST_AT_ONCE } from './requests.js';
import { isUnknownToServer, ownFilter } from './streams.js';

/**
 * One download: a gap in the coverage, for one party or for several clients who have the same gap.
 *
 * @typedef {Omit<import('./coverage.js').Gap, 'party'> & { parties: string[] }} Job
 */

// Today and yesterday are downloaded first, since the app can be used once it has them.
const FIRST_DAYS = 2;

export const isLatestJob = ({ entity, current }) => isForLatest(entity, current);

// The key of a job's position in `progress.resume`. It is stored, so its fields keep these names and this order.
export const resumeKey = ({ entity, current, parties, from, to }) =>
  JSON.stringify({ entity, current, holders: parties, from, to });

// [entity, query] pairs from every row. `queriesOf(row, entity)` gives a list, in which it may leave false values.
const fromRows = (queriesOf) =>
  Object.entries(entities).flatMap(([entity, row]) =>
    queriesOf(row, entity)
      .filter(Boolean)
      .map((query) => [entity, query]),
  );

// What a phone downloads without a screen asking, going back at most `mostDays`, in two stages. The whole agency's records
// come first, because the days that they cover need not be fetched again for each client.
function defaultQueries({ scope, userId, today }, mostDays) {
  const since = (days) =>
    Math.min(days, mostDays) === Infinity ? {} : { from: addDays(today, 1 - Math.min(days, mostDays)) };

  return [
    fromRows(({ agencyDays, keepDays, current }, entity) => {
      if (!isAlwaysAgencyWide(entity, scope)) return [];

      return [current === 'live' ? { current: true } : agencyDays !== 0 && since(agencyDays ?? keepDays)];
    }),
    [
      // Open records lead, because "Clock in" waits for the user's open visits.
      ...fromRows(({ current }, entity) => [
        current === 'open' && { current: true, ...(!isAlwaysAgencyWide(entity, scope) && { userId }) },
      ]),
      ...fromRows(({ assignedDays, keepDays, ownField, splitBy }, entity) => [
        isForAllAssigned(entity, scope) && since(assignedDays),
        { followed: true, ...since(keepDays) },
        ownField && { userId, ...since(splitBy === 'own' ? Infinity : keepDays) },
      ]),
    ],
  ];
}

/**
 * The jobs that are still to do, in stages, the most urgent first. `openQueries` has an [entity, query] pair for each query
 * that a screen is showing or a feature needs.
 *
 * @returns {Job[][]}
 */
export function downloadStages(progress, { userId, today, openQueries }) {
  const { scope } = progress;

  // Downloaded days count as whole from then on, so only those are fetched whose later changes a stream will bring.
  function streamedGapsOf([entity, query]) {
    const gaps = isUnknownToServer(entity, scope) ? [] : gapsOf(progress, userId, entity, query);
    const isStreamed = gaps.length > 0 && streamedParties(entity, query.current, scope, userId);

    return gaps.filter(({ party }) => isStreamed(party));
  }

  function jobsFor(queries) {
    const gaps = queries.flatMap(streamedGapsOf);
    // Clients with the same gap share a job. A worker and the agency each take one of their own.
    const alike = groupBy(gaps, (gap) => [
      gap.entity,
      gap.current,
      gap.from,
      gap.to,
      isClientParty(gap.party) || gap.party,
    ]);

    return Object.values(alike).flatMap((group) => {
      const { entity, current, from, to } = group[0];
      const parties = uniq(map(group, 'party'));
      // A job for the latest records asks for one client after another, so those are spread over as many jobs as run at once.
      const size = Math.min(
        MOST_IN_VALUES,
        isLatestJob(group[0]) ? Math.ceil(parties.length / MOST_AT_ONCE) : Infinity,
      );

      return chunk(parties, size).map((some) => ({ entity, current, parties: some, from, to }));
    });
  }

  return [
    ...defaultQueries({ scope, userId, today }, FIRST_DAYS),
    openQueries,
    // A few days hold the latest records of most groups, which then need no query of their own.
    fromRows(({ current }, entity) => [
      current === 'latest' && { clientIds: clientsKept(entity, scope), from: firstRecentDay(today) },
    ]),
    fromRows(({ current }) => [current === 'latest' && { current: true }]),
    ...defaultQueries({ scope, userId, today }, Infinity),
    // The agency's records that are no longer live come last, since no screen needs them until their client is opened.
    fromRows(({ current, agencyDays }) => [current === 'live' && agencyDays > 0 && {}]),
  ].map(jobsFor);
}

// Pages come in the order of their buckets where they can, so that each bucket is written once.
function pageOrder({ entity, current, parties }) {
  const row = entities[entity];

  if (current) return row.current === 'live' ? 'mattersUntil' : undefined;
  if (row.period) return 'day';

  return row.splitBy === 'client' && parties[0] === AGENCY ? 'clientId' : undefined;
}

// The server query for a job. A job for the latest records has several, which latest-records.js makes.
export function jobQuery(job, serverTime) {
  const { entity, current, parties, from, to } = job;
  const isLive = entities[entity].current === 'live';
  const workerId = userIdOfParty(parties[0]);
  const where = [
    isClientParty(parties[0]) && ['clientId', 'in', parties],
    workerId && ownFilter(entity, workerId),
    current && (isLive ? ['mattersUntil', '>=', liveFrom(serverTime)] : ['status', '==', 'open']),
    from > FIRST_DAY && ['day', '>=', from],
    to < LAST_DAY && ['day', '<=', to],
  ];

  return {
    collection: entity,
    where: where.filter(Boolean),
    orderBy: pageOrder(job),
  };
}
