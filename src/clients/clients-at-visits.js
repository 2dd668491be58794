import map from 'lodash/map.js';
import union from 'lodash/union.js';

import { clientIdsAt } from '#domain/medications/round.js';
import { readRecords } from '#src/store/queries.js';

/** The ids of the clients of some visits or shifts, and of their housemates. */
export const clientsAtVisits = (visits) => async (dispatch) => {
  const locationIds = new Set(map(visits, 'locationId'));
  const locations = visits.length > 0 ? await dispatch(readRecords('locations')) : [];
  const places = locations.filter(({ id }) => locationIds.has(id));

  return union(map(visits, 'clientId'), ...places.map((place) => clientIdsAt(place, locations)));
};
