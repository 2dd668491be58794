import { correctsLocation, hasSameAddressAndPin, locationPastAfter } from '../../../domain/clients/location-changes.js';
import { placeIdOf, SHARED_FIELDS, valuesOnSharing } from '../../../domain/clients/places.js';
import { changedFields, valuesOf } from '../../../domain/records/revisions.js';
import { randomId } from '../records/stored.js';
import { updateShiftsOfLocation } from '../shifts/served.js';
import { findPlaceLocations } from './place-locations.js';

// The other locations of a location's place.
const sharingPlace = async (unit, location) =>
  (await findPlaceLocations(unit, placeIdOf(location))).filter(({ id }) => id !== location.id);

const joinsPlace = (before, location) => !before || placeIdOf(before) !== placeIdOf(location);

export const locationRules = {
  // Nothing can share a place yet with a new location that names none, which spares an import a query for each.
  gather: (unit, location) =>
    unit.followsHousemate || (!location.placeId && !location.pastRevs) ? [] : sharingPlace(unit, location),

  // A location that joins a place takes the server's values, since the phone's may be days old.
  stamp(location, [other], { before, now }) {
    const shared = other && joinsPlace(before, location) && valuesOnSharing(location, other);

    return { ...shared, ...(before && locationPastAfter(before, { ...location, ...shared }, now)) };
  },

  async after(unit, location, { before, gathered: others, actor, reason, annotate, commit }) {
    const corrects = joinsPlace(before, location) || correctsLocation(before, location);
    const shared = valuesOf(location, SHARED_FIELDS);
    const changes = { ...shared, ...(corrects && { correctedAt: location.updatedAt }) };
    const { updatedAt } = location;

    await updateShiftsOfLocation(unit, location, { before, annotate });

    for (const other of others.filter((one) => changedFields(one, shared).length > 0)) {
      // Someone who no longer lives there stays behind at a move, so that her workers do not learn the new address.
      if (other.archived && !corrects && !hasSameAddressAndPin(other, location)) {
        await annotate({ ...unit, followsHousemate: true }, 'locations', other, { placeId: randomId() });
      } else {
        await commit(
          { ...unit, followsHousemate: true },
          { entity: 'locations', before: other, changes, actor, reason, updatedAt },
        );
      }
    }
  },
};
