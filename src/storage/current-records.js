import groupBy from 'lodash/groupBy.js';

import { entities } from '#domain/entities.js';

// Two of each order, so that the last dose is still known when the newest entry is voided.
export const LATEST_DOSES = 2;

const latestDoses = (doses) =>
  Object.values(
    groupBy(
      doses.filter((dose) => dose.status === 'given' && !dose.voided),
      'orderId',
    ),
  ).flatMap((given) => given.sort((a, b) => b.givenAt - a.givenAt).slice(0, LATEST_DOSES));

// The records that stay at hand whatever their age.
export function currentOf(entity, records) {
  const present = records.filter((record) => !record.deleted);

  return entities[entity].current === 'latest'
    ? latestDoses(present)
    : present.filter(({ status }) => status === 'open');
}

// A supervisor's phone hears of every dose in the agency, and needs the latest only of the clients that she follows.
export function keepsCurrent(scope, entity, { clientId }) {
  const { current } = entities[entity];

  return current === 'open' || (current === 'latest' && Boolean(scope?.clientIds.includes(clientId)));
}
