import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';

import { DAY, dayOf, daysFrom, instantOf } from '../../../domain/calendar/days.js';
import { MOST_IN_VALUES } from '../../../domain/records/query.js';
import { LIVE_SHIFT_DAYS } from '../../../domain/shifts/plan-ends.js';
import { patternIdOf, shiftIdOf } from '../../../domain/shifts/shift-ids.js';
import { isPlanFor } from '../../../domain/shifts/shifts.js';
import { sweepPeriod, timesOfDayIn } from '../records/sweep-period.js';
import { checkShift, NO_CLOCK_IN_SWEEP } from './no-clock-ins.js';

// The ids of the shifts that may start in the period. A shift takes its time from its pattern or from a change, so one of its
// plans has that `start`.
async function candidateShiftIds({ database, agency }, { from, until }) {
  const { timezone } = agency;
  const startingAt = (times) => [
    ['start', 'in', times],
    ['mattersUntil', '>=', from + LIVE_SHIFT_DAYS * DAY],
  ];
  const found = await Promise.all(
    chunk(timesOfDayIn({ from, until }, timezone), MOST_IN_VALUES).map((times) =>
      database.find(agency.id, { collection: 'shiftPlans', where: startingAt(times) }),
    ),
  );
  const startsInPeriod = (plan, day) => {
    const startAt = instantOf(day, plan.start, timezone);

    return isPlanFor(plan, day) && startAt >= from && startAt < until;
  };

  return uniq(
    daysFrom(dayOf(from, timezone), dayOf(until, timezone)).flatMap((day) =>
      found.flat().flatMap((plan) => (startsInPeriod(plan, day) ? shiftIdOf(patternIdOf(plan), day) : [])),
    ),
  );
}

/** Raises an alert for each shift whose time for clocking in has run out since the last sweep. */
export const sweepNoClockIns = (call) =>
  sweepPeriod(call, NO_CLOCK_IN_SWEEP, async (period, transact) => {
    for (const shiftIds of chunk(await candidateShiftIds(call, period), MOST_IN_VALUES))
      await transact((unit) => Promise.all(shiftIds.map((shiftId) => checkShift(unit, shiftId))));
  });
