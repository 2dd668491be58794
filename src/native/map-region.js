const METRES_PER_DEGREE = 111_320;
const PIN_RADIUS_M = 60;
const MARGIN = 1.4;

function span(values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];

  return [(low + high) / 2, (high - low) * MARGIN];
}

/** The map region that shows every place, each `{ lat, lng, radiusM? }`, with room around it. */
export function regionAround(places) {
  const corners = places.flatMap(({ lat, lng, radiusM = PIN_RADIUS_M }) =>
    [-radiusM / METRES_PER_DEGREE, radiusM / METRES_PER_DEGREE].map((reach) => ({
      lat: lat + reach,
      lng: lng + reach / Math.cos((lat * Math.PI) / 180),
    })),
  );

  const [latitude, height] = span(corners.map(({ lat }) => lat));
  const [longitude, width] = span(corners.map(({ lng }) => lng));

  // MapKit throws on a region larger than the world, which a faked position could ask for.
  return { latitude, longitude, latitudeDelta: Math.min(height, 170), longitudeDelta: Math.min(width, 350) };
}
