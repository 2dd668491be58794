import { OPEN_ENDED } from '../records/matters-until.js';
import { care, carePlan } from '../records/rows.js';
import { goalSchema, trialSchema } from './schemas.js';

export const goalEntities = {
  goals: {
    ...carePlan,
    schema: goalSchema,
    endsAt: ({ active, updatedAt }) => (active ? OPEN_ENDED : updatedAt),
    describe: ({ title }) => ({ what: title }),
  },
  goalTrials: {
    ...care,
    schema: trialSchema,
    datedBy: ['at'],
    happenedAt: 'at',
    edits: 'latest',
    direct: true,
    parents: { goalId: 'goals' },
    describe: ({ goalId, at }) => ({ goalId, at }),
  },
  // Each goal's recent trials, counted, so that the totals need not read 30 days of them at each new one.
  goalCounts: { ...carePlan, writer: 'server', readers: 'supervisors', agencyDays: null, ofClient: true },
};
