import { z } from 'zod';

import { clockTime, day, id, instant, record, shortText, wholeBetween } from '../records/fields.js';

export const MOST_WEEKS_APART = 4;

const terms = {
  // An end at or before the start is on the next day.
  start: clockTime.nullish(),
  end: clockTime.nullish(),
  // Null while the shift is open.
  workerId: id.nullish(),
  programId: id.nullish(),
  serviceCode: shortText.nullish(),
  locationId: id.nullish(),
  cancelled: z.boolean().nullish(),
  // Monday is 1.
  weekdays: z.array(wholeBetween(1, 7)).min(1).max(7).nullish(),
  everyWeeks: wholeBetween(1, MOST_WEEKS_APART).nullish(),
  endDate: day.nullish(),
};

/** What a pattern says of its shifts, and so what a change can set. */
export const TERMS = Object.keys(terms);

/** The terms that say on which days a pattern has a shift. A change to one day's shift sets none of them. */
const REPEAT_TERMS = ['weekdays', 'everyWeeks', 'endDate'];

const NEEDED_TERMS = ['start', 'end', 'programId', 'locationId', 'weekdays'];

function isWhole(plan) {
  const { patternId, placeId, changed, onlyThisDay, startDate, endDate } = plan;
  const set = patternId ? (changed ?? []) : TERMS;

  return (
    set.length > 0 &&
    NEEDED_TERMS.every((term) => !set.includes(term) || plan[term] != null) &&
    !(onlyThisDay && REPEAT_TERMS.some((term) => set.includes(term))) &&
    // The server chooses a house's location, by its residents in its program.
    !(patternId && placeId && (set.includes('locationId') || set.includes('programId'))) &&
    !(endDate && endDate < startDate)
  );
}

/**
 * A shift plan is a pattern or a change to one. A single shift is a pattern of one day. A plan is never edited, only voided, and
 * domain/shifts/shifts.js works the shifts out from a pattern and its changes.
 *
 * @typedef {import('zod').infer<typeof shiftPlanSchema>} ShiftPlan
 */
export const shiftPlanSchema = record({
  // For a house, one of its residents. The server names another when she leaves.
  clientId: id,
  // Set if the shifts are for a whole house: the `placeIdOf` its residents' locations.
  placeId: id.nullish(),
  // The first day of a pattern, or the first day that a change is for.
  startDate: day,
  ...terms,
  // For the audit trail.
  workerName: shortText.nullish(),

  // These four are set on a change. `seenUntil` is the arrival of the pattern's newest plan that its author had.
  patternId: id.nullish(),
  changed: z.array(z.enum(TERMS)).max(TERMS.length).nullish(),
  onlyThisDay: z.boolean().nullish(),
  seenUntil: instant.nullish(),
  // Set on the cancellation that a move to another day leaves: the id of the shift there.
  movedTo: id.nullish(),

  voided: z.boolean().nullish(),
}).refine(isWhole, { path: ['startDate'], error: 'validation:invalid' });
