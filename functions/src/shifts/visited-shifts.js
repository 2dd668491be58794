import union from 'lodash/union.js';
import unionBy from 'lodash/unionBy.js';

import { addDays, DAY, instantOf } from '../../../domain/calendar/days.js';
import { placeIdOf } from '../../../domain/clients/places.js';
import { LIVE_SHIFT_DAYS } from '../../../domain/shifts/plan-ends.js';
import { visitsByShift } from '../../../domain/shifts/shift-visits.js';
import { shiftsBetween } from '../../../domain/shifts/shifts.js';
import { visitDaysFor } from '../../../domain/visits/visit-span.js';
import { findClientRecordsByDay, findClientRecordsSince } from '../clients/client-records.js';
import { findPlaceLocations } from '../clients/place-locations.js';

const byId = (records) => new Map(records.filter(Boolean).map((record) => [record.id, record]));

/** A location, followed by those of the other clients at its place. */
export async function readPlace(unit, locationId) {
  const location = await unit.get('locations', locationId);

  return location ? unionBy([location], await findPlaceLocations(unit, placeIdOf(location)), 'id') : [];
}

// The shifts of a client and her housemates that a visit near this day could be for, and whose they are.
async function readNearby(unit, { clientId, locationId, day }) {
  const { timezone } = unit.agency;
  const days = visitDaysFor({ from: day, to: addDays(day, 1) });
  const place = await readPlace(unit, locationId);
  const clientIds = union(
    [clientId],
    place.map((location) => location.clientId),
  );
  const liveUntil = instantOf(days.from, '00:00', timezone) + LIVE_SHIFT_DAYS * DAY;
  const plans = await Promise.all(clientIds.map((id) => findClientRecordsSince(unit, 'shiftPlans', id, liveUntil)));

  return { clientIds, shifts: shiftsBetween(plans.flat(), days, timezone) };
}

async function match(unit, shifts, visits) {
  const locations = await Promise.all(visits.map(({ locationId }) => unit.get('locations', locationId)));

  return visitsByShift(shifts, visits, byId(locations));
}

/** Whether any visit serves this shift. Most visits name their shift, which spares reading the others. */
export async function isServed(unit, shift) {
  const naming = await unit.find('visits', [['shiftId', '==', shift.id]]);

  if ((await match(unit, [shift], naming)).has(shift.id)) return true;

  const { clientIds, shifts } = await readNearby(unit, shift);
  const days = visitDaysFor({ from: shift.day, to: addDays(shift.day, 1) });
  const visits = await Promise.all(
    clientIds.map((clientId) => findClientRecordsByDay(unit, 'visits', { clientId, ...days })),
  );

  return (await match(unit, unionBy([shift], shifts, 'id'), visits.flat())).has(shift.id);
}

/** The ids of the shifts of a client and her housemates that have begun since the day before `day`. */
export async function shiftIdsBegun(unit, { clientId, locationId, day }) {
  const { shifts } = await readNearby(unit, { clientId, locationId, day });

  return shifts.filter((shift) => shift.day >= addDays(day, -1) && shift.startAt < unit.now).map(({ id }) => id);
}

/** The ids of the shifts that this copy of a visit serves. */
export async function shiftIdsServedBy(unit, visit) {
  const { shifts } = await readNearby(unit, visit);

  // A linked shift may be on any day.
  return union([...(await match(unit, shifts, [visit])).keys()], visit.shiftLinked ? [visit.shiftId] : []);
}
