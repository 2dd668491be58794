import { DAY, instantOf } from '#domain/calendar/days.js';
import { CLOCK_IN_GRACE } from '#domain/shifts/no-clock-in.js';
import { shiftIdOf } from '#domain/shifts/shift-ids.js';
import { checkShift, NO_CLOCK_IN_SWEEP } from '#functions/shifts/no-clock-ins.js';

/**
 * Plans a single shift a day ahead, and sweeps it alone once its time for clocking in has run out. Gives its alert, unless a visit
 * serves it. The next real sweep begins at `now`, so it raises nothing for the agency's other past shifts.
 */
export async function addSweptShift(agency, { day, ...terms }, { author, timezone, now = Date.now() }) {
  const startAt = instantOf(day, terms.start, timezone);
  const single = { ...terms, startDate: day, endDate: day, weekdays: [1, 2, 3, 4, 5, 6, 7] };
  const shiftId = shiftIdOf((await agency.add('shiftPlans', single, { author, at: startAt - DAY })).id, day);
  const until = now - CLOCK_IN_GRACE;

  return agency.asOf(startAt + CLOCK_IN_GRACE, async (unit) => {
    unit.put('sweeps', { id: NO_CLOCK_IN_SWEEP.id, since: startAt, until, claimed: until });
    await checkShift(unit, shiftId);

    return unit.get('alerts', `noClockIn_${shiftId}`);
  });
}
