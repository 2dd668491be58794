import uniqBy from 'lodash/uniqBy.js';
import { useMemo } from 'react';

import { addDays, instantOf } from '#domain/calendar/days.js';
import { dayBoard } from '#domain/shifts/day-board.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { useShifts } from '#src/shifts/use-shifts.js';

/** Today's BoardRows, as { rows, loading, complete, downloading }. There are none until every visit is known. */
export function useDayBoard() {
  const { timezone } = useAccount().agency;
  const [now, today] = [useNow(), useToday()];
  const days = { from: addDays(today, -1), to: today };
  const planned = useShifts(days);
  const recent = useRecords('visits', days);
  const clockedIn = useRecords('visits', { current: true });
  const alerts = useRecords('alerts', days).records;
  const locations = useRecordsById('locations');
  const state = jointState([planned, recent, clockedIn]);
  const isKnown = state.complete && !state.loading;

  const rows = useMemo(() => {
    const visits = uniqBy([...recent.records, ...clockedIn.records], 'id');
    const midnight = instantOf(today, '00:00', timezone);

    return isKnown ? dayBoard({ shifts: planned.shifts, visits, alerts, locations }, { now, midnight }) : [];
  }, [isKnown, planned.shifts, recent.records, clockedIn.records, alerts, locations, now, today, timezone]);

  return { rows, ...state };
}
