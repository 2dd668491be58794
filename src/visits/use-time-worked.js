import { useMemo } from 'react';

import { requestedTotals } from '#domain/visits/requested-time.js';
import { dailyTotals } from '#domain/visits/time-totals.js';
import { visitDaysFor } from '#domain/visits/visit-span.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';

// The visits and requests that can have time in a period, with `counted` and `requested` milliseconds by day.
export function useTimeWorked({ userId, clientId, from, to }) {
  const { timezone } = useAccount().agency;
  const query = { userId, clientId, ...visitDaysFor({ from, to }) };
  const result = useRecords('visits', query);
  const visits = result.records;
  const requests = useRecords('timeRequests', query).records;
  const counted = useMemo(() => dailyTotals(visits, timezone), [visits, timezone]);
  const requested = useMemo(() => requestedTotals(requests, visits, timezone), [requests, visits, timezone]);

  return { result, visits, requests, counted, requested };
}
