import { useMemo } from 'react';

import { addDays, dayOf, MINUTE } from '#domain/calendar/days.js';
import { HABIT_DAYS, likelyVisit } from '#domain/visits/visit-choice.js';
import { useAccount } from '#src/hooks/use-account.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useNextShift } from '#src/shifts/use-next-shift.js';

/** The clients, programs and locations from which a visit is chosen, each as a Map by id. */
export function useRoster() {
  const clients = useRecordsById('clients');
  const programs = useRecordsById('programs');
  const locations = useRecordsById('locations');

  return useMemo(() => ({ clients, programs, locations }), [clients, programs, locations]);
}

/**
 * The visit that the user is most likely to start now, as { likely, shift, loading }. It is her next `shift`, or without one
 * is judged by her recent visits.
 */
export function useLikelyVisit(roster) {
  const { user, agency } = useAccount();
  const { timezone } = agency;
  const now = useNow(every(15 * MINUTE));
  const today = dayOf(now, timezone);
  const { records } = useRecords('visits', { userId: user.id, from: addDays(today, -HABIT_DAYS), to: today });
  const habit = useMemo(() => likelyVisit(records, roster, { now, timezone }), [records, roster, now, timezone]);
  const { shift, loading } = useNextShift();

  return { likely: shift ?? habit, shift, loading };
}
