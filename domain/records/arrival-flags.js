import { CLOCK_TOLERANCE } from '../calendar/days.js';
import { entities } from './registry.js';

const CLIENT_TESTS = {
  archivedClient: (record, { client }) => client.archived || client.deleted,
  notAssigned: (record, { assigned }) => !assigned,
};

function testsOf(entity) {
  const { belongsTo, happenedAt, arrivalFlags: own } = entities[entity];

  return {
    futureTime: (record, { now }) => Math.max(record.createdAt, record[happenedAt] ?? 0) > now + CLOCK_TOLERANCE,
    ...(belongsTo === 'client' && CLIENT_TESTS),
    ...own,
  };
}

/** Whether a flag describes the moment at which a record arrived. It then stays when the other flags are worked out again. */
export const isArrivalFlag = (entity, flag) => Object.hasOwn(testsOf(entity), flag);

/**
 * The flags that a new record gets on reaching the server.
 *
 * @param {object} arrival Also has what the entity's server rule `gatherOnArrival` read for the row's own flags.
 * @param {object | null} arrival.client The client that the record names, if any.
 * @param {boolean} arrival.assigned Whether its sender serves that client now.
 * @param {number} arrival.now The server's time.
 */
export const arrivalFlags = (entity, record, arrival) =>
  Object.entries(testsOf(entity)).flatMap(([flag, isRaised]) => (isRaised(record, arrival) ? [flag] : []));
