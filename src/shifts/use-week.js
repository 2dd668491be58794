import { useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { lacksClockIn } from '#domain/shifts/no-clock-in.js';
import { patternIdOf } from '#domain/shifts/shift-ids.js';
import { visitsByShift } from '#domain/shifts/shift-visits.js';
import { warningsOf } from '#domain/shifts/shift-warnings.js';
import { isPlanFor } from '#domain/shifts/shifts.js';
import { groupShifts } from '#domain/shifts/week.js';
import { hasWords } from '#domain/typing/fold-text.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecords } from '#src/hooks/use-records.js';

import { useSchedule } from './use-schedule.js';
import { useShiftWords } from './use-shift-words.js';

/**
 * The week from the day `from`, as its `schedule` and the `groups` of `groupShifts`. `search` keeps the groups with those
 * words in their name, and `clientId` or `workerId` one person's shifts. `statusOf(shift)` gives its `warnings`,
 * whether it `lacksClockIn`, and whether a change to it is `unsent`.
 */
export function useWeek({ from, by, search, clientId, workerId }) {
  const to = addDays(from, 6);
  const now = useNow();
  const nameOf = useShiftWords()[by === 'worker' ? 'worker' : 'served'];
  const { shifts, visits, schedule, ...state } = useSchedule({ from, to });
  const { locations } = schedule;
  const isWhole = state.complete && !state.loading;
  const served = useMemo(
    () => (isWhole ? visitsByShift(shifts, visits, locations) : null),
    [isWhole, shifts, visits, locations],
  );
  const plans = useRecords('shiftPlans', { current: true }).records;
  const unsent = useMemo(() => plans.filter(({ sync }) => sync === 'pending'), [plans]);
  // The schedule changes with each punch, which need not group the whole agency's shifts again.
  const clientIdsOf = clientId ? schedule.clientIdsOf : null;
  const all = useMemo(() => {
    const isWanted = (shift) =>
      shift.day >= from &&
      shift.day <= to &&
      (!workerId || shift.workerId === workerId) &&
      (!clientId || clientIdsOf(shift).includes(clientId));

    return groupShifts(shifts.filter(isWanted), by, nameOf);
  }, [shifts, clientIdsOf, from, to, by, nameOf, clientId, workerId]);

  return {
    ...state,
    schedule,
    hasShifts: all.length > 0,
    groups: search ? all.filter(({ name }) => hasWords(name, search)) : all,
    statusOf: (shift) => ({
      warnings: shift.endAt > now ? warningsOf(shift, schedule) : [],
      lacksClockIn: isWhole && lacksClockIn(shift, served, now),
      unsent: unsent.find((plan) => patternIdOf(plan) === shift.patternId && isPlanFor(plan, shift.day)),
    }),
  };
}
