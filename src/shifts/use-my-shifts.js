import { createContext, useContext, useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { MY_WEEK_DAYS, myShifts } from '#domain/shifts/my-week.js';
import { useAccount } from '#src/hooks/use-account.js';
import { byId } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

import { useShiftPlans } from './use-shifts.js';

// Most supervisors work no shifts, so the agency's plans are read only for one whom a plan names or who has replied to one.
function usePlansIfAny(from, replies) {
  const { user, isSupervisor } = useAccount();
  const mine = useRecords('shiftPlans', isSupervisor ? { current: true, mine: true } : null);
  const mayHaveShifts =
    !isSupervisor || replies.records.length > 0 || mine.records.some(({ workerId }) => workerId === user.id);
  const plans = useShiftPlans(mayHaveShifts ? from : undefined);

  return mayHaveShifts ? plans : mine;
}

/**
 * The user's shifts on the days `from` to `to`, as { shifts, replies, to, loading, complete, downloading }; see `myShifts`.
 * A supervisor fills open shifts from the schedule, so `withOpen` gives her none.
 */
export function useMyShifts({ from, to, withOpen: wantsOpen }) {
  const { user, agency, isSupervisor } = useAccount();
  const { id: userId } = user;
  const { timezone } = agency;
  const withOpen = Boolean(wantsOpen) && !isSupervisor;
  const replies = useRecords('shiftReplies', { userId, from, to, withRefused: true });
  const plans = usePlansIfAny(from, replies);
  // A clock-in can fall on the day before or after its shift's.
  const visits = useRecords('visits', { userId, from: addDays(from, -1), to: addDays(to, 1) });
  const locations = useRecords('locations', plans.records.length > 0 ? {} : null);

  return useMemo(() => {
    const records = {
      plans: plans.records,
      replies: replies.records,
      visits: visits.records,
      locationsById: byId(locations.records),
    };

    return {
      shifts: myShifts(records, { userId, from, to, withOpen, timezone }),
      replies: replies.records,
      to,
      ...jointState([plans, replies, visits, locations]),
    };
  }, [plans, replies, visits, locations, userId, from, to, withOpen, timezone]);
}

/** `useMyShifts` for the days of My week, and for yesterday, whose night shift may still be running. */
export function useWeekOfShifts({ withOpen } = {}) {
  const today = useToday();

  return useMyShifts({ from: addDays(today, -1), to: addDays(today, MY_WEEK_DAYS - 1), withOpen });
}

export const MyWeekContext = createContext(null);

/** The user's own week, without the open shifts, as `MyWeekProvider` has worked it out. */
export const useMyWeek = () => useContext(MyWeekContext);
