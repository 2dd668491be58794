const EARTH_RADIUS_M = 6_371_008.8;

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

export function distanceM(from, to) {
  const share =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);

  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, share)));
}

// The fix's own uncertainty counts in the worker's favour.
export const isOutsideRadius = (fix, location) => distanceM(fix, location) > location.radiusM + (fix.accM ?? 0);
