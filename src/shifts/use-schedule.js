import min from 'lodash/min.js';
import { useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { candidatesFor } from '#domain/shifts/candidates.js';
import { daysAround } from '#domain/shifts/plan-preview.js';
import { indexSchedule } from '#domain/shifts/shift-warnings.js';
import { HABIT_DAYS } from '#domain/visits/visit-choice.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { useRoster } from '#src/visits/use-visit-choice.js';

import { useShifts } from './use-shifts.js';

/** The Schedule (domain/shifts/shift-warnings.js) of these shifts and of the visits and time entries in `days`, with the state of its records. */
export function useScheduleOf(shifts, days) {
  const { agency } = useAccount();
  const today = useToday();
  // The time matters only when a shift ends, so the schedule is not arranged again each minute.
  const now = useNow((at) => min(shifts.map(({ endAt }) => endAt).filter((endAt) => endAt > at)));
  const roster = useRoster();
  const users = useRecordsById('users');
  const holds = useRecords('holds', { current: true });
  const untilToday = days?.from <= today ? { from: days.from, to: days.to < today ? days.to : today } : null;
  const visits = useRecords('visits', untilToday);
  const entries = useRecords('timeEntries', untilToday);
  const replies = useRecords('shiftReplies', days ? { from: days.from, to: days.to } : null);
  const schedule = useMemo(
    () =>
      indexSchedule(
        {
          shifts,
          visits: visits.records,
          entries: entries.records,
          holds: holds.records,
          replies: replies.records,
          users,
          ...roster,
        },
        agency,
        now,
      ),
    [shifts, visits.records, entries.records, holds.records, replies.records, users, roster, agency, now],
  );

  return { schedule, visits: visits.records, ...jointState([holds, visits, entries, replies]) };
}

/** The agency's `shifts`, `visits` and `schedule` for the work weeks of the days `from` to `to`. A null period reads nothing. */
export function useSchedule(period) {
  const { weekStart } = useAccount().agency;
  const days = period && daysAround(period, weekStart);
  const planned = useShifts(days);
  const indexed = useScheduleOf(planned.shifts, days);

  return { ...indexed, shifts: planned.shifts, ...jointState([planned, indexed]) };
}

/** The `candidates` for a shift, which need not be saved yet, the best first. */
export function useCandidates(shift) {
  const today = useToday();
  const known = useSchedule(shift && { from: shift.day, to: shift.day });
  const recent = { from: addDays(today, -HABIT_DAYS), to: today };
  const clientIds = shift ? [...known.schedule.clientIdsOf(shift)].sort() : [];
  const visits = useRecords('visits', clientIds.length > 0 ? { ...recent, clientIds } : null);
  const candidates = useMemo(
    () => (shift ? candidatesFor(shift, known.schedule, visits.records) : []),
    [shift, known.schedule, visits.records],
  );

  return { candidates, ...jointState([known, visits]) };
}
