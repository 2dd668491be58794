import { addDays, daysFrom, weekdayOf } from '../calendar/days.js';
import { carePlan } from '../records/rows.js';
import { isResident } from './houses.js';
import { shiftPlanSchema } from './schemas.js';
import { patternIdOf } from './shift-ids.js';

const firstDayOf = ({ startDate, weekdays }) =>
  weekdays ? daysFrom(startDate, addDays(startDate, 6)).find((day) => weekdays.includes(weekdayOf(day))) : startDate;

function namesFormerResident(plan, { clients, locations }) {
  const [client, location] = [clients[plan.clientId], locations[plan.locationId]];

  return Boolean(plan.placeId && !plan.patternId && client && location) && !isResident(plan, location, client);
}

export const shiftEntities = {
  shiftPlans: {
    ...carePlan,
    schema: shiftPlanSchema,
    sinceFormat: 2,
    // A supervisor's phone downloads the plans that have ended only when she opens a week that needs them.
    agencyDays: 0,
    workerField: 'workerId',
    passing: { reads: ['clients', 'locations'], mayHavePassed: namesFormerResident },
    describe: (plan) => ({
      patternId: patternIdOf(plan),
      shiftDay: firstDayOf(plan),
      houseId: plan.placeId,
    }),
  },
};
