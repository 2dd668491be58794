import { addDays, DAY } from '#domain/calendar/days.js';
import { LONGEST_VISIT, MOST_DAYS_MOVED, visitDaysFor } from '#domain/visits/visit-span.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

/** A worker's visits, removed ones included, and time requests that could overlap a visit filed under `day`. */
export function useTimeAround({ userId, day }) {
  const reach = day && {
    from: addDays(day, -MOST_DAYS_MOVED),
    to: addDays(day, MOST_DAYS_MOVED + LONGEST_VISIT / DAY),
  };
  const query = reach ? { userId, ...visitDaysFor(reach) } : null;
  const visits = useRecords('visits', query && { ...query, withRemoved: true });
  const requests = useRecords('timeRequests', query);

  return { visits: visits.records, requests: requests.records, ...jointState([visits, requests]) };
}
