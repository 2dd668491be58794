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
  const shifts = shiftsBetween(herPlans, { from: addDays(dayOf(now, timezone), -1), to }, timezone)
    .map((shift) => ({
      ...shift,
      clientId,
      placeId: null,
      present: clientIdsOf(shift, { locations: atPlace[shift.placeId], clientsById }),
    }))
    .filter(({ present, cancelled }) => !cancelled && present.includes(clientId));
  const served = visitsByShift(shifts, visits, new Map());
  const isWorked = ({ id }) => served.has(id) && !served.get(id).some(isClockedIn);

  return shifts
    .filter((shift) => shift.endAt > now && !isWorked(shift))
    .map(({ id, workerId, day, programId, serviceCode, startAt, endAt, present }) => ({
      ...{ clientId, visitId: id, userId: workerId, day, programId, serviceCode },
      segments: [{ from: startAt, to: endAt, groupSize: present.length }],
    }));
}
