import { addDays, daysFrom, weekdayOf } from '../calendar/days.js';
import { carePlan } from '../records/rows.js';
import { isResident } from './houses.js';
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
    mayHavePassed: (plan, { client, location }) =>
      Boolean(plan.placeId) && !plan.patternId && !isResident(plan, location, client),
    describe: (plan) => ({
      patternId: patternIdOf(plan),
      shiftDay: firstDayOf(plan),
      houseId: plan.placeId,
    }),
  },
};
