import { weakMapMemoize } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy.js';

import { placeIdOf } from '#domain/clients/places.js';
import { houseName } from '#domain/shifts/houses.js';
import { useRecords } from '#src/hooks/use-records.js';

const byPlace = weakMapMemoize((locations) => keyBy(locations, placeIdOf));

/** Gives the function that names the house with a `placeId`, or gives null if the phone has none of its locations. */
export function useHouseName() {
  const { records } = useRecords('locations');

  return (placeId) => {
    const location = placeId && byPlace(records)[placeId];

    return location ? houseName(location) : null;
  };
}
