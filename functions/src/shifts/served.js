import union from 'lodash/union.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import without from 'lodash/without.js';

import { archivedPeriodsOf } from '../../../domain/clients/clients.js';
import { placeIdOf } from '../../../domain/clients/places.js';
import { sameValue } from '../../../domain/records/revisions.js';
import { isResident } from '../../../domain/shifts/houses.js';
import { planMattersUntil } from '../../../domain/shifts/plan-ends.js';
import { findPlaceLocations } from '../clients/place-locations.js';
import { findLivePlans, findSeriesChanges } from './read-shifts.js';

// The location of a present resident of a pattern's house, the one that it already names if she is still there.
async function residentOf(unit, pattern) {
  const locations = await findPlaceLocations(unit, pattern.placeId);
  const clients = await Promise.all(locations.map(({ clientId }) => unit.get('clients', clientId)));
  const present = locations.filter((location, index) => isResident(pattern, location, clients[index]));

  return present.find(({ id }) => id === pattern.locationId) ?? present[0];
}

// Phones store plans by client, and `pastClientIds` tells them where one was.
const passTo = (plan, clientId) => ({
  clientId,
  pastClientIds: without(union(plan.pastClientIds, [plan.clientId]), clientId),
});

// Workers read a plan by its `clientId`, so a house's plans all pass to a resident who is still there.
async function passToResident(unit, pattern, { id: locationId, clientId }, annotate) {
  const changes = await Promise.all([
    findSeriesChanges(unit, pattern.id),
    findLivePlans(unit, ['patternId', '==', pattern.id], unit.now),
  ]);

  for (const change of uniqBy(changes.flat(), 'id'))
    await annotate(unit, 'shiftPlans', change, passTo(change, clientId));

  return annotate(unit, 'shiftPlans', pattern, { ...passTo(pattern, clientId), locationId });
}

// A pattern has no shifts while its client is archived or its house is empty.
async function followServed(unit, stored, annotate) {
  const resident = stored.placeId && (await residentOf(unit, stored));
  const archived = stored.placeId ? !resident : (await unit.get('clients', stored.clientId)).archived;
  const pattern =
    resident && resident.id !== stored.locationId ? await passToResident(unit, stored, resident, annotate) : stored;
  const archivedPeriods = archivedPeriodsOf({ ...pattern, archived }, unit.now);

  return archivedPeriods.length > 0 ? annotate(unit, 'shiftPlans', pattern, { archivedPeriods }) : pattern;
}

/** Brings a pattern in step with its client or house, and works out until when it and its changes for many days stay live. */
export async function updatePattern(unit, patternId, annotate) {
  const pattern = await followServed(unit, await unit.get('shiftPlans', patternId), annotate);
  const changes = await findSeriesChanges(unit, patternId);

  for (const plan of [pattern, ...changes]) {
    const mattersUntil = planMattersUntil(plan, { pattern, changes }, unit.agency.timezone);

    await annotate(unit, 'shiftPlans', plan, { mattersUntil });
  }
}

// A pattern that ended with its client can start again, so those are updated too.
async function updatePatterns(unit, filters, annotate) {
  const found = await Promise.all(filters.map((filter) => unit.find('shiftPlans', [filter])));
  const patterns = found
    .flat()
    .filter(
      ({ patternId, mattersUntil, archivedPeriods }) => !patternId && (mattersUntil >= unit.now || archivedPeriods),
    );

  for (const id of uniq(patterns.map((pattern) => pattern.id))) await updatePattern(unit, id, annotate);
}

const ofHouses = (locations) => uniq(locations.map(placeIdOf)).map((placeId) => ['placeId', '==', placeId]);

/** Updates the shifts of a client and of her house when she is archived or restored, or changes programs. */
export async function updateShiftsOfClient(unit, client, { before, annotate }) {
  if (!before || ['archived', 'programIds'].every((field) => sameValue(before[field], client[field]))) return;

  const hers = ['clientId', '==', client.id];

  await updatePatterns(unit, [hers, ...ofHouses(await unit.find('locations', [hers]))], annotate);
}

/** Updates a house's shifts when someone moves in or out. */
export async function updateShiftsOfLocation(unit, location, { before, annotate }) {
  const moves = before
    ? ['archived', 'deleted', 'placeId'].some((field) => !sameValue(before[field], location[field]))
    : location.placeId;

  if (moves) await updatePatterns(unit, ofHouses([location, before ?? location]), annotate);
}
