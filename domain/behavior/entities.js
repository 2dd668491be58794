import { care } from '../records/rows.js';
import { inConflict } from '../records/verdict-kinds.js';
import { incidentSchema } from './schemas.js';

export const behaviorEntities = {
  incidents: {
    ...care,
    schema: incidentSchema,
    datedBy: ['startAt'],
    happenedAt: 'endAt',
    movesDay: true,
    edits: 'latest',
    // An edit that reports an injury goes to Review if the incident was removed meanwhile. Merged, nobody would see it.
    merge: ({ current, changes }) => (current.deleted && changes.injury ? inConflict(changes) : null),
    history: true,
    period: 'week',
    agencyOnDemand: true,
    describe: ({ type, startAt }) => ({ what: type, at: startAt }),
  },
};
