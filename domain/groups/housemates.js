import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { fullName } from '../clients/clients.js';
import { isAtPlaceOf } from '../clients/places.js';
import { foldName } from '../typing/fold-text.js';
import { completeChoice } from '../visits/visit-choice.js';

/**
 * The other clients who could join a visit, because they have a location at its place. Each is a ClientVisit with no stays.
 * She has the visit's program and service if they are open to her, or else her only ones, or else null.
 *
 * @param {object} roster As `completeChoice` takes it.
 * @returns {(import('./client-visits.js').ClientVisit & { needsService: boolean })[]}
 */
export function housematesAt(visit, roster) {
  const place = roster.locations.get(visit.locationId);
  const isHousemates = ({ clientId, archived, ...location }) =>
    clientId !== visit.clientId && !archived && isAtPlaceOf(location, place);
  const locations = place ? uniqBy([...roster.locations.values()].filter(isHousemates), 'clientId') : [];

  const housemates = locations.flatMap(({ id: locationId, clientId }) => {
    const client = roster.clients.get(clientId);

    if (!client || client.archived) return [];

    const { choice, missing } = completeChoice({ ...visit, clientId, locationId }, roster);

    return { ...visit, ...choice, clientName: fullName(client), stays: [], needsService: Boolean(missing) };
  });

  return sortBy(housemates, ({ clientName }) => foldName(clientName));
}
