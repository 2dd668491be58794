import { care, hiddenFromColleagues } from '../records/rows.js';
import { timeEntrySchema } from './schemas.js';

export const payEntities = {
  timeEntries: {
    ...care,
    ...hiddenFromColleagues,
    agencyOnDemand: true,
    belongsTo: 'worker',
    schema: timeEntrySchema,
    sinceFormat: 2,
    datedBy: ['visitId', 'startAt'],
    happenedAt: 'endAt',
    movesDay: true,
    parents: { visitId: 'visits' },
    edits: 'kept',
    history: true,
    refusal: ({ before, after }) => (before && before.timeType !== after.timeType ? 'malformed' : null),
    period: 'week',
    describe: ({ timeType, startAt, endAt }) => ({ timeType, at: startAt, until: endAt }),
  },
};
