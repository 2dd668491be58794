import keyBy from 'lodash/keyBy.js';
import unionBy from 'lodash/unionBy.js';
import uniq from 'lodash/uniq.js';

import { addDays, dayOf } from '../calendar/days.js';
import { parseShiftId, patternIdOf } from './shift-ids.js';
import { visitsByShift } from './shift-visits.js';
import { shiftsBetween } from './shifts.js';

/** A plan as it would be if it were undone now, with the pattern on the new day if it is a move. */
export function asUndone(plan, plans, now) {
  const movedToId = parseShiftId(plan.movedTo)?.patternId;

  return [plan, ...plans.filter(({ id }) => id === movedToId)].map((one) => ({ ...one, voided: true, updatedAt: now }));
}

/**
 * The visits that serve a shift which `changes` would cancel, move away from them or take from their worker.
 *
 * @param {object[]} changes Plans as they would be once saved: new ones, or those of `asUndone`.
 * @param {{ plans: object[], visits: object[], locations: Map<string, object> }} records The visits are those since yesterday.
 */
export function visitsLeftBehind(changes, { plans, visits, locations }, { now, timezone }) {
  const today = dayOf(now, timezone);
  const shiftsOf = (some) => shiftsBetween(some, { from: addDays(today, -1), to: addDays(today, 1) }, timezone);
  const patternIds = new Set(changes.map(patternIdOf));
  const touched = plans.filter((plan) => patternIds.has(patternIdOf(plan)));
  const shifts = shiftsOf(touched);
  const possible = uniq([...visitsByShift(shifts, visits, locations).values()].flat());

  if (possible.length === 0) return [];

  // Another shift of the client or of her house may be the one that a visit serves.
  const clientIds = new Set(possible.map(({ clientId }) => clientId));
  const bearing = plans.filter(({ placeId, clientId }) => placeId || clientIds.has(clientId));
  const shiftsAfter = shiftsOf(unionBy(changes, bearing, 'id'));
  const [before, after] = [shiftsOf(bearing), shiftsAfter].map((some) => visitsByShift(some, possible, locations));
  const afterById = keyBy(shiftsAfter, 'id');
  const staysWith = ({ id, workerId }, visit) =>
    after.get(id)?.includes(visit) && [workerId, visit.userId].includes(afterById[id].workerId);

  return uniq(shifts.flatMap((shift) => (before.get(shift.id) ?? []).filter((visit) => !staysWith(shift, visit))));
}
