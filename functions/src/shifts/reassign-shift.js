import max from 'lodash/max.js';

import { newRecord } from '../../../domain/records/new-record.js';
import { changeTo, workerTerms } from '../../../domain/shifts/shift-changes.js';
import { randomId } from '../records/stored.js';
import { findPlansFor } from './read-shifts.js';

/**
 * Gives one shift to `worker`, or with null opens it, by a change in the name of `actor`. It has no effect on a shift that has
 * ended. `commit` is the one that server rules are handed. Gives the stored change.
 */
export async function reassignShift(unit, shift, { worker, actor, reason, commit }) {
  const plans = await findPlansFor(unit, shift);
  // This change must count after every plan that it has read. A slow request began before some of them arrived, and plans that
  // arrive together count in the order in which they were made.
  const arrivalsOf = (plan) => [plan.firstReceivedAt, plan.voidedAt].filter((time) => time && time < shift.endAt);
  const now = max([unit.now, ...plans.flatMap(arrivalsOf)]);
  const at = max([now, ...plans.map((plan) => (arrivalsOf(plan).includes(now) ? plan.updatedAt + 1 : 0))]);
  const changes = newRecord('shiftPlans', changeTo(shift, workerTerms(worker), { plans }), {
    id: randomId(),
    author: actor,
    at,
    timezone: unit.agency.timezone,
  });

  return commit({ ...unit, now }, { entity: 'shiftPlans', before: null, changes, actor, reason });
}
