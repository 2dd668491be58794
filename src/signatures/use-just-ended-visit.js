import maxBy from 'lodash/maxBy.js';

import { HOUR } from '#domain/calendar/days.js';
import { isClockedIn, visitDaysFor, visitSpan } from '#domain/visits/visit-span.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

// After this long the worker has left the client's home.
const STILL_THERE = HOUR;

/** The visit that the worker has just ended, unless she has begun another. */
export function useJustEndedVisit() {
  const now = useNow();
  const today = useToday();
  const { records } = useRecords('visits', {
    userId: useAccount().user.id,
    ...visitDaysFor({ from: today, to: today }),
  });
  const visit = maxBy(records, (one) => visitSpan(one).start);

  return visit && !isClockedIn(visit) && now - (visitSpan(visit).end ?? visit.updatedAt) < STILL_THERE ? visit : null;
}
