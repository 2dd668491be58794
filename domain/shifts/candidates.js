import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';

import { startOfWeek } from '../calendar/days.js';
import { isSupervisor } from '../records/access.js';
import { weekTime, workerWarnings } from './shift-warnings.js';

/**
 * @typedef {object} Candidate An active member, as she would be if she took a shift.
 * @property {string} id
 * @property {object} worker
 * @property {import('./shift-warnings.js').Warning[]} warnings
 * @property {boolean} isFree
 * @property {number} visitCount Her recent visits to the client, or to any resident of the house.
 * @property {number} weekMs Her time in the shift's work week, with the shift.
 */

const has = (kind) => (candidate) => candidate.warnings.some((warning) => warning.kind === kind);

/**
 * Everybody who could be given a shift, the best first: those who may serve the client and are free, then those without another
 * warning, those who know the client, and those with the fewest hours.
 *
 * @param {import('./shifts.js').Shift} shift
 * @param {import('./shift-warnings.js').Schedule} schedule
 * @param {object[]} recentVisits
 * @returns {Candidate[]}
 */
export function candidatesFor(shift, schedule, recentVisits) {
  const served = schedule.clientIdsOf(shift);
  const visitCounts = countBy(
    recentVisits.filter(({ clientId }) => served.includes(clientId)),
    'userId',
  );
  const week = startOfWeek(shift.day, schedule.agency.weekStart);
  const candidates = [...schedule.users.values()]
    .filter(({ active }) => active)
    .map((worker) => {
      const hers = { ...shift, workerId: worker.id };
      const warnings = workerWarnings(hers, schedule);

      return {
        ...{ id: worker.id, worker, warnings },
        isFree: !has('workerBooked')({ warnings }) && !has('calledOut')({ warnings }),
        visitCount: visitCounts[worker.id] ?? 0,
        weekMs: weekTime(hers, week, schedule),
      };
    });

  return sortBy(candidates, [
    has('outsidePrograms'),
    ({ isFree }) => !isFree,
    ({ warnings }) => warnings.length > 0,
    ({ visitCount }) => visitCount === 0,
    ({ worker }) => isSupervisor(worker),
    'weekMs',
    'worker.displayName',
  ]);
}
