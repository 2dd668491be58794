import { care } from '../records/rows.js';
import { incidentSchema } from './schemas.js';

export const behaviorEntities = {
  incidents: {
    ...care,
    schema: incidentSchema,
    datedBy: ['startAt'],
    movesDay: true,
    edits: 'latest',
    // An injury that is added to an incident which a supervisor has removed would otherwise reach nobody.
    merge: ({ current, changes }) =>
      current.deleted && changes.injury ? { status: 'conflict', cause: 'stale', changes } : null,
    history: true,
    period: 'week',
    agencyDays: 35,
  },
};
