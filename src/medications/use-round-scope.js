import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { clientIdsAt } from '#domain/medications/round.js';
import { useRecords } from '#src/hooks/use-records.js';
import { keepPreference, selectPreference } from '#src/store/preferences.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';

// The preference that stores the id of the visit during which the worker chose "All my clients".
const WIDENED_FOR = 'roundWidenedFor';

/**
 * Whose doses the round and the reminders cover. During a visit that is the clients at its address, unless the worker
 * widens it to all of hers.
 */
export function useRoundScope() {
  const { visit, loading: findingVisit } = useOpenVisit();
  const locations = useRecords('locations', visit ? {} : null);
  const dispatch = useDispatch();
  const widenedFor = useSelector((state) => selectPreference(state, WIDENED_FOR));
  const { id, clientId, locationId } = visit ?? {};
  const loading = findingVisit || locations.loading;

  return useMemo(() => {
    const location = locations.records.find((one) => one.id === locationId);
    const here = new Set(location ? clientIdsAt(location, locations.records) : [clientId]);
    const everyone = !id || widenedFor === id;

    return {
      loading,
      clockedIn: Boolean(id),
      everyone,
      setEveryone: (wanted) => dispatch(keepPreference(WIDENED_FOR, wanted && id ? id : null)),
      inScope: (record) => everyone || here.has(record.clientId),
    };
  }, [loading, id, clientId, locationId, locations.records, widenedFor, dispatch]);
}
