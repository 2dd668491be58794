import { care, carePlan } from '../records/rows.js';
import { goalSchema, trialSchema } from './schemas.js';

export const goalEntities = {
  goals: { ...carePlan, schema: goalSchema },
  goalTrials: {
    ...care,
    schema: trialSchema,
    datedBy: ['at'],
    edits: 'latest',
    direct: true,
    parents: { goalId: 'goals' },
  },
  goalCounts: { ...carePlan, writer: 'server', readers: 'supervisors', agencyDays: 0 },
};
