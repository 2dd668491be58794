import { useMemo } from 'react';

import { clientVisits, wasPresent } from '#domain/groups/client-visits.js';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

import { useOldAttendances } from './use-old-attendances.js';

/**
 * A visit once for each of its clients, with the state of useRecords. `records` has the ClientVisits of those who were present,
 * and `all` also those who were ticked by mistake. Without a visit, the lists are empty.
 */
export function useClientVisits(visit) {
  // The phone follows the clients of its user's own visits, so a supervisor's needs the agency's day only for a colleague's.
  const followed = visit?.userId === useAccount().user.id;
  const found = useRecords('attendances', visit ? { from: visit.day, to: visit.day, followed } : null);
  const old = useOldAttendances(visit);

  return useMemo(() => {
    const attendances = found.records.filter(({ visitId }) => visitId === visit?.id);
    const all = visit ? clientVisits([visit], attendances) : [];

    return { ...jointState([found, old]), records: all.filter(wasPresent), all, attendances };
  }, [found, old, visit]);
}
