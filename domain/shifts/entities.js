import { carePlan } from '../records/rows.js';
import { shiftPlanSchema } from './schemas.js';

export const shiftEntities = {
  shiftPlans: {
    ...carePlan,
    schema: shiftPlanSchema,
    sinceFormat: 2,
    // A supervisor's phone downloads the plans that have ended only when she opens a week that needs them.
    agencyDays: 0,
    describe: ({ id, patternId, startDate }) => ({ patternId: patternId ?? id, shiftDay: startDate }),
  },
};
