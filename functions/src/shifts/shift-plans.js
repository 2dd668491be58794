import without from 'lodash/without.js';

import { changedFields } from '../../../domain/records/revisions.js';
import { planMattersUntil } from '../../../domain/shifts/plan-ends.js';
import { patternIdOf } from '../../../domain/shifts/shift-ids.js';
import { keepCallOutsInStep } from './call-outs.js';
import { findSeriesChanges } from './read-shifts.js';

/** Works out again until when a pattern and its changes for more than one day stay live. */
export async function updatePlanEnds(unit, patternId, annotate) {
  const [pattern, changes] = await Promise.all([unit.get('shiftPlans', patternId), findSeriesChanges(unit, patternId)]);

  for (const plan of [pattern, ...changes]) {
    const mattersUntil = planMattersUntil(plan, { pattern, changes }, unit.agency.timezone);

    await annotate(unit, 'shiftPlans', plan, { mattersUntil });
  }
}

async function newPlanRefusal(unit, plan) {
  const named = (entity, id) => id && unit.get(entity, id);
  const [pattern, location, program, worker] = await Promise.all([
    named('shiftPlans', plan.patternId),
    named('locations', plan.locationId),
    named('programs', plan.programId),
    named('users', plan.workerId),
  ]);
  const fitsPattern = (placeId, clientId) => (placeId ? placeId === plan.placeId : clientId === plan.clientId);
  const agrees = [
    !plan.patternId || (pattern && !pattern.patternId && fitsPattern(pattern.placeId, pattern.clientId)),
    !plan.locationId || location?.clientId === plan.clientId,
    !plan.programId || program,
    !plan.workerId || worker,
  ];

  return agrees.every(Boolean) ? null : 'unknownParent';
}

// Any edit but a void would rewrite the shifts that have already happened.
const editRefusal = (before, after) =>
  without(changedFields(before, after), 'updatedAt', after.voided && 'voided').length > 0 ? 'notAllowed' : null;

export const shiftPlanRules = {
  refusal: (unit, { before, after }) => (before ? editRefusal(before, after) : newPlanRefusal(unit, after)),

  stamp: (plan, gathered, { agency, now }) => ({
    ...(plan.patternId && { onlyThisDay: Boolean(plan.onlyThisDay) }),
    ...(plan.voided && { voidedAt: plan.voidedAt ?? now }),
    ...(plan.onlyThisDay && { mattersUntil: planMattersUntil(plan, {}, agency.timezone) }),
  }),

  async after(unit, plan, { actor, annotate }) {
    if (!plan.onlyThisDay) await updatePlanEnds(unit, patternIdOf(plan), annotate);
    await keepCallOutsInStep(unit, plan, { actor, annotate });
  },
};
