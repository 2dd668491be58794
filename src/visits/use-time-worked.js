import { useMemo } from 'react';

import { timeWithClient } from '#domain/groups/time-with-client.js';
import { requestedTotals } from '#domain/visits/requested-time.js';
import { dailyTotals } from '#domain/visits/time-totals.js';
import { visitDaysFor } from '#domain/visits/visit-span.js';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

// The `visits` and `requests` of some days. A group visit's punch may name a housemate, so for a client who is in groups
// everyone's are read and then sifted.
function useVisitsAndRequests({ userId, clientId, ...days }) {
  const { user, isSupervisor } = useAccount();
  // A caregiver can filter by a client whom she no longer serves, and whose attendances she cannot ask for.
  const mayAsk = clientId && (isSupervisor || user.clientIds.includes(clientId));
  const attendances = useRecords('attendances', mayAsk ? { clientId, ...days } : null);
  const isInGroups = attendances.records.some((attendance) => attendance.clientId === clientId);
  const query = { userId, ...days, ...(!isInGroups && { clientId }) };
  const visits = useRecords('visits', query);
  const requests = useRecords('timeRequests', query).records;

  return useMemo(() => {
    const all = { visits: visits.records, requests };
    const found = isInGroups ? timeWithClient(clientId, { ...all, attendances: attendances.records }) : all;

    return { ...found, result: { ...jointState([visits, attendances]), records: found.visits } };
  }, [visits, requests, attendances, isInGroups, clientId]);
}

// The visits and requests that can have time in a period, with `counted` and `requested` milliseconds by day. Nothing
// is counted until the period is complete.
export function useTimeWorked({ userId, clientId, from, to }) {
  const { timezone } = useAccount().agency;
  const { result, visits, requests } = useVisitsAndRequests({ userId, clientId, ...visitDaysFor({ from, to }) });
  const counted = useMemo(
    () => (result.complete ? dailyTotals(visits, timezone) : {}),
    [result.complete, visits, timezone],
  );
  const requested = useMemo(() => requestedTotals(requests, visits, timezone), [requests, visits, timezone]);

  return { result, visits, requests, counted, requested };
}
