import { placeIdOf } from '../clients/places.js';
import { isHers } from './my-week.js';

const isOnlyOffered = ({ state }) => state === 'offered' || state === 'notHers';

/**
 * Whether a worker's visits to this `location` go by her schedule, and no shift of hers there is under way. A guess from her
 * habits would then send her to a shift that is over or cancelled, or that she has given up.
 *
 * @param {import('./my-week.js').MyShift[]} shifts Her week, without open shifts.
 */
export function isOffSchedule(location, shifts, now) {
  const there = shifts
    .filter((shift) => !isOnlyOffered(shift))
    .filter(({ placeId, clientId }) => (placeId ? placeId === placeIdOf(location) : clientId === location.clientId));

  return there.length > 0 && !there.some((shift) => isHers(shift) && shift.startAt <= now && now < shift.endAt);
}
