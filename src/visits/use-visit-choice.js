import { useMemo } from 'react';

import { addDays, MINUTE } from '#domain/calendar/days.js';
import { HABIT_DAYS, likelyVisit } from '#domain/visits/visit-choice.js';
import { useAccount } from '#src/hooks/use-account.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { byId } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { useNextShift } from '#src/shifts/use-next-shift.js';

/** The clients, programs and locations from which a visit is chosen, each as a Map by id. With `skip` they are empty. */
export function useRoster({ skip = false } = {}) {
  const query = skip ? null : {};
  const clients = byId(useRecords('clients', query).records);
  const programs = byId(useRecords('programs', query).records);
  const locations = byId(useRecords('locations', query).records);

  return useMemo(() => ({ clients, programs, locations }), [clients, programs, locations]);
}

/** The user's own visits from which her habits are judged. */
export function useRecentVisits() {
  const today = useToday();

  return useRecords('visits', { userId: useAccount().user.id, from: addDays(today, -HABIT_DAYS), to: today }).records;
}

/**
 * The visit that the user is most likely to start now, as { likely, shift, loading }. It is her next `shift`, or without one
 * is judged by her recent visits.
 */
export function useLikelyVisit(roster) {
  const { timezone } = useAccount().agency;
  const now = useNow(every(15 * MINUTE));
  const records = useRecentVisits();
  const habit = useMemo(() => likelyVisit(records, roster, { now, timezone }), [records, roster, now, timezone]);
  const { shift, loading } = useNextShift();

  return { likely: shift ?? habit, shift, loading };
}
