import groupBy from 'lodash/groupBy.js';

import { liveFrom, OPEN_ENDED } from '#domain/records/matters-until.js';
import { entities } from '#domain/records/registry.js';

// Two of each order, so that the last dose is still known when the newest entry is voided.
export const LATEST_DOSES = 2;

const latestDoses = (doses) =>
  Object.values(
    groupBy(
      doses.filter((dose) => dose.status === 'given' && !dose.voided),
      'orderId',
    ),
  ).flatMap((given) => given.sort((a, b) => b.givenAt - a.givenAt).slice(0, LATEST_DOSES));

const CHOICES = {
  open: (records) => records.filter(({ status }) => status === 'open'),
  latest: latestDoses,
  live: (records, now) =>
    now ? records.filter(({ mattersUntil = OPEN_ENDED }) => mattersUntil >= liveFrom(now)) : records,
};

// The records that stay at hand whatever their age. Only the server's time takes one out of the live ones.
export const currentOf = (entity, records, serverTime) =>
  CHOICES[entities[entity].current](
    records.filter((record) => !record.deleted),
    serverTime,
  );

// A supervisor's phone hears of every dose in the agency, and needs the latest only of the clients that she follows.
export function keepsCurrent(scope, entity, { clientId }) {
  const { current } = entities[entity];

  return Boolean(current === 'latest' ? scope?.clientIds.includes(clientId) : current);
}
