import { useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { suggestedTravel, unconfirmedTrips } from '#domain/pay/trips.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

import { usePayRecords } from './use-paid-time.js';

const HABIT_DAYS = 28;

/**
 * A worker's trips to visits of a period that she has not confirmed, newest first. There are none while her entries are
 * not downloaded, since she may have answered on another phone.
 */
export function useUnconfirmedTrips({ userId, from, to }) {
  const { agency } = useAccount();
  const records = usePayRecords({ userId, from, to });

  return useMemo(
    () =>
      records.complete && !records.loading
        ? unconfirmedTrips(records, agency.timezone).filter((trip) => trip.to.day >= from && trip.to.day <= to)
        : [],
    [records, from, to, agency.timezone],
  );
}

/** The travel entry to offer for a trip, or null while her earlier entries load. */
export function useSuggestedTravel(trip) {
  const today = useToday();
  const earlier = useRecords('timeEntries', { userId: trip.to.userId, from: addDays(today, -HABIT_DAYS), to: today });

  return earlier.loading ? null : suggestedTravel(trip, earlier.records);
}
