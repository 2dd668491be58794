import { CLOCK_TOLERANCE } from '../calendar/days.js';

// These describe the moment at which a record arrived, so they stay when its other flags are worked out again.
export const ARRIVAL_FLAGS = ['futureTime', 'archivedClient', 'notAssigned', 'unlistedService'];

// When the care happened. A hold is missing because it may be planned ahead.
const EVENT_FIELD = {
  visits: 'inAt',
  timeRequests: 'outAt',
  medAdmins: 'givenAt',
  incidents: 'endAt',
  goalTrials: 'at',
};

const offersService = (client, program, { programId, serviceCode }) =>
  client.programIds.includes(programId) && (!serviceCode || Boolean(program?.serviceCodes.includes(serviceCode)));

// `program` is the one that a visit or a time request names.
export function arrivalFlags(entity, record, { client, program, assigned, now }) {
  const raised = {
    futureTime: Math.max(record.createdAt, record[EVENT_FIELD[entity]] ?? 0) > now + CLOCK_TOLERANCE,
    archivedClient: client.archived || client.deleted,
    notAssigned: !assigned,
    unlistedService: Boolean(record.programId) && !offersService(client, program, record),
  };

  return ARRIVAL_FLAGS.filter((flag) => raised[flag]);
}
