import pick from 'lodash/pick.js';

import { foldName } from '../typing/fold-text.js';
import { distanceM } from '../visits/geofence.js';

/*
 * A location's pin is its `lat` and `lng`. Housemates share a place, but each has a location record of her own, since a worker
 * may read only her own clients' records. The server keeps the SHARED_FIELDS of one place's locations equal.
 */
export const SHARED_FIELDS = ['address', 'lat', 'lng', 'radiusM'];

// Two pins for one address that are farther apart than this are taken for two homes, such as in different towns.
const SAME_HOME_M = 150;

// About 30 metres: two pins dropped on one house.
const SAME_PLACE_DEGREES = 0.0003;

/** The coordinates of a location that has only an address. They are numbers because a 1.0.0 app crashes without them. */
export const NO_PIN = { lat: 0, lng: 0 };

export const hasPin = (location) => Boolean(location?.lat || location?.lng);

export const hasSamePin = (one, other) => one.lat === other.lat && one.lng === other.lng;

/** An address as it is compared, without case, accents or punctuation. It is '' for none. */
export const addressKey = ({ address }) => foldName((address ?? '').replace(/[.,#]/g, ' '));

/** A location's name and address in one line. An import names a location after its street, which is then not repeated. */
export const nameAndAddress = ({ label, address }) =>
  address?.startsWith(label) ? address : [label, address].filter(Boolean).join(', ');

/** The id that the locations of one place have in common. It begins as the id of the first of them. */
export const placeIdOf = ({ id, placeId }) => placeId ?? id;

/** Whether two locations seem to be one home: they have the same address, and no pins that disagree. */
export const isSamePlace = (one, other) =>
  Boolean(addressKey(one)) &&
  addressKey(one) === addressKey(other) &&
  (!hasPin(one) || !hasPin(other) || distanceM(one, other) <= SAME_HOME_M);

/** Whether a worker at `location` is also at `other`, going by their pins or their addresses. */
export const isAtPlaceOf = (other, location) =>
  (hasPin(other) && Math.hypot(other.lat - location.lat, other.lng - location.lng) <= SAME_PLACE_DEGREES) ||
  (Boolean(addressKey(location)) && addressKey(other) === addressKey(location));

/** The SHARED_FIELDS of a location once it shares the place of `other`. A pin is not lost if only the newcomer has one. */
export const valuesOnSharing = (location, other) => ({
  ...pick(other, SHARED_FIELDS),
  address: other.address ?? null,
  ...(!hasPin(other) && isSamePlace(location, other) && pick(location, 'lat', 'lng')),
});
