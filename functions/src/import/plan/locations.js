import { fullName } from '../../../../domain/clients/clients.js';
import { addressKey, hasPin, isSamePlace, placeIdOf } from '../../../../domain/clients/places.js';
import { DEFAULT_RADIUS_M } from '../../../../domain/clients/schemas.js';
import { distanceM } from '../../../../domain/visits/geofence.js';
import { ImportProblem, problemAt } from '../problems.js';
import { stableId } from '../stable-id.js';
import { indexBy } from './index-by.js';

const MAX_LOCATIONS = 50;
const SHORT_FORMS = new Map(
  Object.entries({
    ...{ street: 'st', avenue: 'ave', road: 'rd', drive: 'dr', lane: 'ln', court: 'ct', boulevard: 'blvd' },
    ...{ place: 'pl', apartment: 'apt', north: 'n', south: 's', east: 'e', west: 'w' },
  }),
);

const wordsOf = (location) =>
  (addressKey(location).match(/[\p{L}\d]+/gu) ?? []).map((word) => SHORT_FORMS.get(word) ?? word);

// Of one client's addresses, "12 Elm St" and "12 Elm Street, Columbus" are the same.
function hasAddressOf(one, other) {
  const [shorter, longer] = [wordsOf(one), wordsOf(other)].sort((a, b) => a.length - b.length);

  return shorter.length > 0 && shorter.every((word, index) => word === longer[index]);
}

const isNear = (one, location) =>
  hasPin(one) && hasPin(location) && distanceM(one, location) <= (one.radiusM ?? DEFAULT_RADIUS_M);

const idOf = (clientId, location) =>
  hasPin(location)
    ? stableId(clientId, location.lat.toFixed(4), location.lng.toFixed(4))
    : stableId(clientId, addressKey(location));

/**
 * Gives a function that makes the steps for a person's locations. An import adds locations and gives a first pin, but
 * never moves one, because visits were verified against that pin and a supervisor may have set it at the door. A new
 * location shares the place of a housemate at its address.
 */
export function locationPlanner({ stored = [], problems }) {
  const storedFor = indexBy(stored, ({ clientId }) => [clientId]);
  const inUse = stored.filter(({ archived, deleted }) => !archived && !deleted);
  const places = new Map(inUse.map((location) => [addressKey(location), location]));

  function sharedPlace(location) {
    const other = places.get(addressKey(location));

    if (!other) places.set(addressKey(location), location);

    return other && isSamePlace(location, other) ? { placeId: placeIdOf(other) } : {};
  }

  return ({ id: clientId, fields: client, entries }) => {
    const known = [...storedFor(clientId)];
    const steps = new Map();

    for (const { at, location } of entries.filter((entry) => entry.location)) {
      const newId = idOf(clientId, location);
      const here = known.find((one) => one.id === newId || isNear(one, location));
      const addressed = here ?? known.find((one) => hasAddressOf(one, location));
      // A file may still have an address that a supervisor has changed.
      const hasMoved = known.some(({ pastValues }) => pastValues?.some((past) => hasAddressOf(past, location)));
      const id = addressed?.id ?? newId;
      const label = location.address?.split(',')[0].trim() || `${location.lat}, ${location.lng}`;

      if (!here && hasPin(addressed) && hasPin(location)) {
        problems.push(problemAt(at, 'value', { code: 'pinKept' }));
      } else if (addressed ? !steps.has(id) : !hasMoved) {
        const shared = addressed ? {} : sharedPlace({ id, ...location });

        steps.set(id, { entity: 'locations', id, fields: { clientId, label, ...location, ...shared } });
        known.push({ id, ...location });
      } else if (addressed && hasPin(location) && !hasPin(steps.get(id).fields)) {
        Object.assign(steps.get(id).fields, location);
      }

      if (steps.size > MAX_LOCATIONS)
        throw new ImportProblem('listTooLong', { field: 'locations', name: fullName(client), limit: MAX_LOCATIONS });
    }

    return [...steps.values()];
  };
}
