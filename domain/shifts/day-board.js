import sortBy from 'lodash/sortBy.js';

import { isClockedIn, visitSpan } from '../visits/visit-span.js';
import { lacksClockIn } from './no-clock-in.js';
import { visitsByShift } from './shift-visits.js';

/** How a shift stands, with what most needs a supervisor first. */
export const SHIFT_STATES = ['late', 'open', 'underWay', 'later', 'done', 'missed', 'clientAway'];

/**
 * @typedef {object} BoardRow A shift of the day, or a visit that serves none.
 * @property {string} id
 * @property {string} state One of SHIFT_STATES.
 * @property {number} startAt
 * @property {import('./shifts.js').Shift} [shift]
 * @property {object} [visit] The one that is under way, or else the latest.
 * @property {object} [alert] The shift's "No clock-in received", open or closed.
 */

const stateOfVisit = (visit) => (isClockedIn(visit) ? 'underWay' : 'done');

function stateWithoutVisit(shift, alert, served, now) {
  if (alert?.missed) return 'missed';
  if (alert?.flags.includes('clientAway')) return 'clientAway';
  if (!shift.workerId && now < shift.endAt) return 'open';

  return lacksClockIn(shift, served, now) ? 'late' : 'later';
}

/**
 * The shifts and the unplanned visits of the day that began at `midnight`, with those that run on from the night before.
 *
 * @param {object} records `shifts`, `visits` and `alerts` since yesterday, and `locations` as a Map by id.
 * @returns {BoardRow[]} In the order of SHIFT_STATES, and then by time.
 */
export function dayBoard({ shifts, visits, alerts, locations }, { now, midnight }) {
  const served = visitsByShift(shifts, visits, locations);
  const planned = new Set([...served.values()].flat());
  const alertOf = new Map(alerts.filter(({ entity }) => entity === 'shiftPlans').map((one) => [one.record.id, one]));
  const isToday = (visit) => isClockedIn(visit) || (visitSpan(visit).end ?? visitSpan(visit).start) > midnight;

  function rowOf(shift) {
    const { id, startAt } = shift;
    const visit = sortBy(served.get(id), isClockedIn, (one) => visitSpan(one).start).at(-1);
    const alert = alertOf.get(id);

    return {
      id,
      startAt,
      shift,
      visit,
      alert,
      state: visit ? stateOfVisit(visit) : stateWithoutVisit(shift, alert, served, now),
    };
  }

  // A client who is waiting now comes before one whose shift is over.
  const isPastHelp = ({ state, shift }) => state === 'late' && shift.endAt <= now;

  const rows = [
    ...shifts
      .filter(({ cancelled }) => !cancelled)
      .map(rowOf)
      .filter(({ shift, visit }) => shift.endAt > midnight || (visit && isToday(visit))),
    ...visits
      .filter((visit) => !visit.deleted && !planned.has(visit) && isToday(visit))
      .map((visit) => ({ id: visit.id, startAt: visitSpan(visit).start, visit, state: stateOfVisit(visit) })),
  ];

  return sortBy(rows, ({ state }) => SHIFT_STATES.indexOf(state), isPastHelp, 'startAt');
}
