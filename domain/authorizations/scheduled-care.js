import groupBy from 'lodash/groupBy.js';

import { addDays, dayOf } from '../calendar/days.js';
import { placeIdOf } from '../clients/places.js';
import { clientIdsOf } from '../shifts/houses.js';
import { visitsByShift } from '../shifts/shift-visits.js';
import { shiftsBetween } from '../shifts/shifts.js';
import { isClockedIn } from '../visits/visit-span.js';

/**
 * The care that a client's shifts will give from now to the day `to`, with each shift's id as its `visitId`. A house's shift
 * counts all its residents as present. A shift that has ended, or whose visit has, is no longer scheduled.
 *
 * @param {object} records
 * @param {object[]} records.plans Shift plans, which may include other clients'.
 * @param {object[]} records.locations With her housemates'.
 * @param {Map<string, object>} records.clientsById
 * @param {object[]} records.visits Her visits, or their summaries, since yesterday.
 * @returns {import('../groups/care.js').Care[]}
 */
export function scheduledCare({ clientId, to }, { plans, locations, clientsById, visits }, { now, timezone }) {
  const herPlaces = locations.filter((location) => location.clientId === clientId).map(placeIdOf);
  const atPlace = groupBy(
    locations.filter((location) => herPlaces.includes(placeIdOf(location))),
    placeIdOf,
  );
  const herPlans = plans.filter((plan) => (plan.placeId ? plan.placeId in atPlace : plan.clientId === clientId));
  const presentAt = (shift) => clientIdsOf(shift, { locations: atPlace[shift.placeId], clientsById });
  const shifts = shiftsBetween(herPlans, { from: addDays(dayOf(now, timezone), -1), to }, timezone).filter(
    (shift) => !shift.cancelled && presentAt(shift).includes(clientId),
  );
  const asHerOwn = (shift) => (shift.placeId ? { ...shift, clientId, placeId: null } : shift);
  const served = visitsByShift(shifts.map(asHerOwn), visits, new Map());
  const isWorked = ({ id }) => served.has(id) && !served.get(id).some(isClockedIn);

  return shifts
    .filter((shift) => shift.endAt > now && !isWorked(shift))
    .map((shift) => ({
      clientId,
      visitId: shift.id,
      userId: shift.workerId,
      day: shift.day,
      programId: shift.programId,
      serviceCode: shift.serviceCode,
      segments: [{ from: shift.startAt, to: shift.endAt, groupSize: presentAt(shift).length }],
    }));
}
