import findLast from 'lodash/findLast.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';

import { addDays, DAY, instantOf } from '../calendar/days.js';
import { OPEN_ENDED } from '../records/matters-until.js';
import { CANCELLED_DAYS_SHOWN } from './shifts.js';

/** The live plans give every shift of this many days back. Earlier days need the ended plans too. */
export const LIVE_SHIFT_DAYS = 35;

// A night shift ends on the day after its own.
const endOfShiftsOn = (day, timezone) => instantOf(addDays(day, 2), '00:00', timezone);

// No shift of the pattern ends after this instant.
function patternEnd(pattern, changes, timezone) {
  const series = sortBy(
    changes.filter(({ voided, onlyThisDay }) => !voided && !onlyThisDay),
    'firstReceivedAt',
    'createdAt',
  );
  const ending = findLast(series, ({ changed }) => changed.includes('endDate')) ?? pattern;
  const lastDay = min([
    ending.endDate ?? undefined,
    ...series.filter(({ cancelled }) => cancelled).map(({ startDate }) => addDays(startDate, CANCELLED_DAYS_SHOWN)),
  ]);
  const archived = pattern.archivedPeriods?.find(({ until }) => until === null);
  const end = min([lastDay ? endOfShiftsOn(lastDay, timezone) : OPEN_ENDED, pattern.voidedAt, archived?.from]);

  // A plan that arrived late, or was voided since, left the shifts before then as they were.
  return max([end, ...changes.flatMap((plan) => (plan.onlyThisDay ? [] : [plan.firstReceivedAt, plan.voidedAt]))]);
}

/** The `mattersUntil` of a plan, given its pattern and that pattern's changes. */
export function planMattersUntil(plan, { pattern, changes }, timezone) {
  const end = plan.onlyThisDay ? endOfShiftsOn(plan.startDate, timezone) : patternEnd(pattern, changes, timezone);

  return Math.min(OPEN_ENDED, end + LIVE_SHIFT_DAYS * DAY);
}
