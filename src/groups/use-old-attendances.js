import { useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { sortedClientIds } from '#domain/clients/client-ids.js';
import { isAtPlaceOf } from '#domain/clients/places.js';
import { entities } from '#domain/records/registry.js';
import { useRegularClientIds } from '#src/clients/use-regular-client-ids.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

/**
 * Asks for the attendances of an old visit to a shared home, and gives the state of useRecords. In a large program a caregiver's
 * phone follows the residents of her recent visits only.
 */
export function useOldAttendances(visit) {
  const { day, locationId } = visit ?? {};
  const lastOldDay = addDays(useToday(), -entities.visits.keepDays);
  const isOld = Boolean(useRegularClientIds()) && day <= lastOldDay;
  const locations = useRecords('locations', isOld ? {} : null).records;
  const clientIds = useMemo(() => {
    const place = locations.find(({ id }) => id === locationId);

    return sortedClientIds(locations.filter((one) => place && isAtPlaceOf(one, place)));
  }, [locations, locationId]);

  return useRecords('attendances', clientIds.length > 1 ? { clientIds, from: day, to: day } : null);
}
