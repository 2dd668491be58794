/** The locations that share a place, without removed ones. */
export async function findPlaceLocations(unit, placeId) {
  const [first, later] = await Promise.all([
    unit.get('locations', placeId),
    unit.find('locations', [['placeId', '==', placeId]]),
  ]);

  return [...(first && !first.placeId ? [first] : []), ...later].filter(({ deleted }) => !deleted);
}
