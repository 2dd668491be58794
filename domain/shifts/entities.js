import { addDays, daysFrom, weekdayOf } from '../calendar/days.js';
import { carePlan } from '../records/rows.js';
import { shiftPlanSchema } from './schemas.js';
import { patternIdOf } from './shift-ids.js';

const firstDayOf = ({ startDate, weekdays }) =>
  weekdays ? daysFrom(startDate, addDays(startDate, 6)).find((day) => weekdays.includes(weekdayOf(day))) : startDate;

export const shiftEntities = {
  shiftPlans: {
    ...carePlan,
    schema: shiftPlanSchema,
    sinceFormat: 2,
    // A supervisor's phone downloads the plans that have ended only when she opens a week that needs them.
    agencyDays: 0,
    workerField: 'workerId',
    describe: (plan) => ({
      patternId: patternIdOf(plan),
      shiftDay: firstDayOf(plan),
      houseId: plan.placeId,
    }),
  },
};
