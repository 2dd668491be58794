import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { useMemo } from 'react';

import { fullName } from '#domain/clients/clients.js';
import { addressKey, isSamePlace, placeIdOf } from '#domain/clients/places.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';

/**
 * The places of the locations in use, leaving out the location `exceptId`. Each is { id, locations, addressKey, names },
 * where `names` lists its clients in one line.
 */
export function useOtherPlaces(exceptId) {
  const { records } = useRecords('locations');
  const clients = useRecordsById('clients');

  return useMemo(() => {
    const others = records.filter(
      ({ id, archived, clientId }) => id !== exceptId && !archived && clients.has(clientId),
    );

    return Object.entries(groupBy(others, placeIdOf)).map(([id, locations]) => ({
      id,
      locations,
      addressKey: addressKey(locations[0]),
      names: uniq(locations.map(({ clientId }) => fullName(clients.get(clientId))))
        .sort()
        .join(', '),
    }));
  }, [records, clients, exceptId]);
}

/** The one of these `places` at which another client seems to live with the client of `location`, if any. */
export function placeAtAddress(places, location) {
  const key = addressKey(location);

  return places
    .filter((place) => place.addressKey === key)
    .find(({ locations: [other] }) => other.clientId !== location.clientId && isSamePlace(location, other));
}
