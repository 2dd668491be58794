import groupBy from 'lodash/groupBy.js';
import isMatch from 'lodash/isMatch.js';

import { addDays, dayOf } from '../calendar/days.js';
import { WEEKS_CHECKED } from './plan-preview.js';
import { patternIdOf } from './shift-ids.js';
import { shiftsBetween } from './shifts.js';

/** Whether a shift with these `terms`, such as { workerId }, is under way or comes in the weeks that are checked for warnings. */
export function hasComingShift(plans, terms, { now, timezone }) {
  const today = dayOf(now, timezone);
  const period = { from: addDays(today, -1), to: addDays(today, WEEKS_CHECKED * 7) };
  const setsATerm = (plan) => Object.entries(terms).some(([term, value]) => value && plan[term] === value);
  const isComing = (shift) => !shift.cancelled && shift.endAt > now && isMatch(shift, terms);

  return Object.values(groupBy(plans, patternIdOf)).some(
    (ofPattern) => ofPattern.some(setsATerm) && shiftsBetween(ofPattern, period, timezone).some(isComing),
  );
}
