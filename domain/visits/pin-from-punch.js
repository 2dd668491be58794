import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';

import { hasSameAddressAndPin } from '../clients/location-changes.js';
import { hasPin } from '../clients/places.js';
import { isOutsideRadius } from './geofence.js';
import { hasPunchOutside, punchesOf } from './punches.js';

// Whether a visit was made at the location's present address, and is checked against its present pin.
const isAt = ({ place }, location) => hasSameAddressAndPin(place ?? location, location);

/**
 * The punches of a visit whose position a supervisor may make the location's pin, the most accurate first. If the location has
 * a pin, these are only the punches outside its radius, which suggest that the pin is wrong.
 */
export function punchesForPin(visit, location) {
  if (!location || visit.deleted || !isAt(visit, location)) return [];

  const usable = ({ fix }) => fix && !fix.mocked && (!hasPin(location) || isOutsideRadius(fix, location));

  return sortBy(punchesOf(visit).filter(usable), ({ fix }) => fix.accM ?? Infinity);
}

/**
 * How `visits` would be judged if the `locations` of one place had their pin at `fix`: how many would be `onSite` and `outside`,
 * and how many of those outside are on site now (`newlyOutside`). Visits elsewhere or without GPS are not counted.
 */
export function pinOutcome(visits, locations, { lat, lng }) {
  const verdicts = locations.flatMap((location) =>
    visits
      .filter((visit) => visit.locationId === location.id && isAt(visit, location))
      .filter((visit) => punchesOf(visit).some(({ fix }) => fix))
      .flatMap((visit) => {
        if (!hasPunchOutside(visit, { ...location, lat, lng })) return 'onSite';

        return hasPin(location) && !visit.outsideRadius ? ['outside', 'newlyOutside'] : 'outside';
      }),
  );

  return { onSite: 0, outside: 0, newlyOutside: 0, ...countBy(verdicts) };
}
