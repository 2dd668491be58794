import { useMemo } from 'react';

import { clientIdsAt } from '#domain/medications/round.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';

/** The ids of the clients at the address of the user's open visit, as { visitId, clientIds, loading }. */
export function useClientsHere() {
  const { visit, loading: findingVisit } = useOpenVisit();
  const locations = useRecords('locations', visit ? {} : null);
  const { id: visitId, clientId, locationId } = visit ?? {};
  const loading = findingVisit || locations.loading;

  return useMemo(() => {
    const location = locations.records.find((one) => one.id === locationId);
    const clientIds = location ? clientIdsAt(location, locations.records) : [clientId].filter(Boolean);

    return { visitId, clientIds, loading };
  }, [loading, visitId, clientId, locationId, locations.records]);
}
