import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';

import { lacksClockIn } from '#domain/shifts/no-clock-in.js';
import { isSingle } from '#domain/shifts/shift-changes.js';
import { parseShiftId } from '#domain/shifts/shift-ids.js';
import { linkableVisits, visitsByShift } from '#domain/shifts/shift-visits.js';
import { warningsOf } from '#domain/shifts/shift-warnings.js';
import { useScheduleUnitWarnings } from '#src/authorizations/use-schedule-warnings.js';
import { useNow } from '#src/hooks/use-now.js';

import { useSchedule } from './use-schedule.js';
import { useShift } from './use-shifts.js';
import { useWarningWords } from './use-warning-words.js';

/**
 * What `useShift` gives, and for a supervisor's screen: whether it `isAhead` and so can change, its `warnings` in words, the
 * `visits` that serve it or that it `lacksClockIn` and which visits are then `linkable`, its `clientIds`, and its `history` as [{ plan, canUndo }], newest first.
 * `checks` is the state of the records that its warnings and visits come from.
 */
export function useShiftDetails(shiftId) {
  const found = useShift(shiftId);
  const { shift, allPlans } = found;
  const { sentence } = useWarningWords();
  const now = useNow();
  const isAhead = now < shift?.endAt;
  const { shifts, visits, schedule, ...checks } = useSchedule(shift && { from: shift.day, to: shift.day });
  const served = useMemo(() => visitsByShift(shifts, visits, schedule.locations), [shifts, visits, schedule]);
  const ofUnits = useScheduleUnitWarnings(
    useMemo(() => (isAhead ? [shift] : []), [isAhead, shift]),
    schedule,
  );
  const bearing = allPlans.filter(
    ({ onlyThisDay, startDate }) => !onlyThisDay || startDate === parseShiftId(shiftId).day,
  );
  const isUndone = allPlans.some(({ patternId, voided }) => !patternId && voided);
  const isUnserved = Boolean(shift) && checks.complete && !checks.loading && lacksClockIn(shift, served, now);

  return {
    ...found,
    isAhead,
    checks,
    warnings: isAhead ? [...warningsOf(shift, schedule).map(sentence), ...ofUnits] : [],
    lacksClockIn: isUnserved,
    linkable: isUnserved ? linkableVisits(shift, visits, served, schedule.locations) : [],
    visits: served.get(shiftId) ?? [],
    clientIds: shift ? schedule.clientIdsOf(shift) : [],
    history: sortBy(bearing, [({ firstReceivedAt }) => firstReceivedAt ?? Infinity, 'createdAt'])
      .reverse()
      .map((plan) => ({
        plan,
        canUndo: !isUndone && !plan.voided && (isAhead || !(plan.onlyThisDay || isSingle(allPlans))),
      })),
  };
}
