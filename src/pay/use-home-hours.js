import { useMemo } from 'react';

import { periods } from '#domain/calendar/periods.js';
import { HOME_PERIODS } from '#domain/pay/hour-totals.js';
import { hoursBetween, sumHours } from '#domain/pay/hours.js';
import { isClockedIn } from '#domain/visits/visit-span.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { useTotals } from '#src/totals/use-totals.js';
import { useOpenVisits } from '#src/visits/use-open-visits.js';
import { useTimeWorked } from '#src/visits/use-time-worked.js';

import { usePaidTime } from './use-paid-time.js';

/**
 * @typedef {object} HomeHours
 * @property {Record<string, import('#domain/pay/hours.js').Hours>} hours For each of HOME_PERIODS.
 * @property {boolean} isRunning Whether a visit is open, and so is not counted yet.
 * @property {{ loading: boolean, complete: boolean, downloading: boolean }} result
 */

const forEachPeriod = (hoursIn) => Object.fromEntries(HOME_PERIODS.map((name) => [name, hoursIn(name)]));

/** @returns {HomeHours} The user's, from her own records. */
export function useOwnHours() {
  const { user, agency } = useAccount();
  const today = useToday();
  const periodOf = (name) => periods[name](today, agency.weekStart);
  const week = { userId: user.id, ...periodOf('thisWeek') };
  const { result, visits, counted, requested } = useTimeWorked(week);
  const paid = usePaidTime(week).pay?.days;

  return {
    hours: forEachPeriod((name) => hoursBetween({ counted, requested, paid }, periodOf(name))),
    isRunning: visits.some(isClockedIn),
    result,
  };
}

/** @returns {HomeHours} The agency's or one worker's, from the totals. */
export function useTeamHours(userId) {
  const { parts, ...result } = useTotals('hours');
  const isRunning = useOpenVisits(userId).records.length > 0;
  const hours = useMemo(() => {
    const workers = userId ? [parts.get(userId)].filter(Boolean) : [...parts.values()];

    return forEachPeriod((name) => sumHours(workers.map((part) => part[name])));
  }, [parts, userId]);

  return { hours, isRunning, result };
}
