import union from 'lodash/union.js';
import { useMemo } from 'react';

import { sortedClientIds } from '#domain/clients/client-ids.js';
import { clientIdsAt } from '#domain/medications/round.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';

/** The ids of the clients at the address of the user's open visit, as { visitId, clientIds, loading }. */
export function useClientsHere() {
  const { visit, loading: findingVisit } = useOpenVisit();
  const locations = useRecords('locations', visit ? {} : null);
  const { id: visitId, clientId, locationId } = visit ?? {};
  const location = useMemo(
    () => locations.records.find(({ id }) => id === locationId),
    [locations.records, locationId],
  );
  // The location leaves the phone if its client leaves the worker's program. The housemates in her care are still here.
  const inHerCare = useClientVisits(location || locations.loading ? null : visit).records;
  const loading = findingVisit || locations.loading;

  return useMemo(() => {
    const clientIds = location
      ? clientIdsAt(location, locations.records)
      : union([clientId].filter(Boolean), sortedClientIds(inHerCare));

    return { visitId, clientIds, loading };
  }, [loading, visitId, clientId, location, locations.records, inHerCare]);
}
