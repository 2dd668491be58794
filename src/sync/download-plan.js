import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';

import { addDays, FIRST_DAY, LAST_DAY } from '#domain/calendar/days.js';
import { liveFrom } from '#domain/records/matters-until.js';
import { MOST_IN_VALUES } from '#domain/records/query.js';
import { entities } from '#domain/records/registry.js';
import { LATEST_DOSES } from '#src/storage/current-records.js';

import { AGENCY, gapsOf } from './coverage.js';
import { isAgencyWide, isUnknownToServer, ownFilter } from './streams.js';

const FIRST_DAYS = 2;

// What is no longer live comes last, since nothing needs it until its client is opened.
const NO_LONGER_LIVE = Object.entries(entities).flatMap(([entity, { current, agencyDays }]) =>
  current === 'live' && agencyDays ? [[entity, {}]] : [],
);

const isClient = (holder) => holder !== AGENCY && !holder.startsWith('@');

// What a phone keeps without being asked, going back at most `mostDays`, as [entity, query] pairs in stages. The whole
// agency comes first, because what it covers need not be fetched again for each client.
function standingWants({ scope, userId, today }, mostDays) {
  const since = (days) =>
    Math.min(days, mostDays) === Infinity ? {} : { from: addDays(today, 1 - Math.min(days, mostDays)) };
  const rows = Object.entries(entities);

  return [
    rows.flatMap(([entity, { agencyDays, current }]) => {
      if (!isAgencyWide(entity, scope)) return [];
      if (current === 'live') return [[entity, { current: true }]];

      return agencyDays ? [[entity, since(agencyDays)]] : [];
    }),
    rows.flatMap(([entity, { keepDays, ownField, splitBy, current }]) => [
      [entity, { followed: true, ...since(keepDays) }],
      ...(ownField ? [[entity, { userId, ...since(splitBy === 'own' ? Infinity : keepDays) }]] : []),
      ...(current === 'open' ? [[entity, { current: true }]] : []),
    ]),
  ];
}

// Gives the jobs still to do in stages, most urgent first. `asked` is what the open screens are showing.
export function downloadStages(progress, { userId, today, asked }) {
  const { scope } = progress;
  const followed = new Set(scope.clientIds);
  const mayFetch = ({ entity, holder }) =>
    !isUnknownToServer(entity, scope) && (!isClient(holder) || followed.has(holder));

  function jobsFor(wants) {
    const gaps = wants.flatMap(([entity, query]) => gapsOf(progress, userId, entity, query)).filter(mayFetch);
    const alike = groupBy(gaps, (gap) => [
      gap.entity,
      gap.current,
      gap.from,
      gap.to,
      isClient(gap.holder) || gap.holder,
    ]);

    return Object.values(alike).flatMap((group) => {
      const { entity, current, from, to } = group[0];
      const size = current && entities[entity].current === 'latest' ? 1 : MOST_IN_VALUES;

      return chunk(uniq(group.map(({ holder }) => holder)), size).map((holders) => ({
        entity,
        current,
        holders,
        from,
        to,
      }));
    });
  }

  return [
    ...standingWants({ scope, userId, today }, FIRST_DAYS),
    asked,
    [['medAdmins', { current: true }]],
    ...standingWants({ scope, userId, today }, Infinity),
    NO_LONGER_LIVE,
  ].map(jobsFor);
}

// Pages come in the order of their buckets where they can, so that each bucket is written once.
function pageOrder({ entity, current, holders }) {
  const row = entities[entity];

  if (current) return row.current === 'live' ? 'mattersUntil' : undefined;
  if (row.period) return 'day';

  return row.splitBy && holders[0] === AGENCY ? 'clientId' : undefined;
}

export function jobQuery(job, serverTime) {
  const { entity, current, holders, from, to } = job;
  const isLive = entities[entity].current === 'live';
  const where = [
    isClient(holders[0]) && ['clientId', 'in', holders],
    holders[0].startsWith('@') && ownFilter(entity, holders[0].slice(1)),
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

export const latestDoseQuery = (order) => ({
  collection: 'medAdmins',
  where: [
    ['clientId', '==', order.clientId],
    ['orderId', '==', order.id],
    ['status', '==', 'given'],
    ['voided', '==', false],
  ],
  orderBy: 'givenAt',
  descending: true,
  limit: LATEST_DOSES,
});
