import without from 'lodash/without.js';

import { instantOf } from '../../../domain/calendar/days.js';
import { changedFields } from '../../../domain/records/revisions.js';
import { crossedChange, daysMissed, firstDayAtRisk } from '../../../domain/shifts/plan-arrival.js';
import { planMattersUntil } from '../../../domain/shifts/plan-ends.js';
import { patternIdOf } from '../../../domain/shifts/shift-ids.js';
import { keepCallOutsInStep } from './call-outs.js';
import { checkPlannedShifts } from './no-clock-ins.js';
import { findLivePlans } from './read-shifts.js';
import { updatePattern } from './served.js';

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

const momentOf = (unit) => ({ now: unit.now, timezone: unit.agency.timezone });

// The plans of the same pattern that can still bear on this one's shifts.
async function findOtherPlans(unit, plan) {
  const moment = momentOf(unit);
  const since = instantOf(firstDayAtRisk(plan, moment), '00:00', moment.timezone);
  const [pattern, changes] = await Promise.all([
    unit.get('shiftPlans', patternIdOf(plan)),
    findLivePlans(unit, ['patternId', '==', patternIdOf(plan)], since),
  ]);

  return [pattern, ...changes].filter(({ id }) => id !== plan.id);
}

// A change that crossed one that is now voided leaves Review, unless it crossed another as well.
async function uncross(unit, voided, others, annotate) {
  const crossedIt = (change) => change.crossedName && crossedChange(change, [{ ...voided, voided: false }]);

  for (const change of others.filter(crossedIt)) {
    const earlier = (await findOtherPlans(unit, change)).filter((one) => one.firstReceivedAt <= change.firstReceivedAt);

    await annotate(unit, 'shiftPlans', change, { crossedName: crossedChange(change, earlier)?.authorName ?? null });
  }
}

// Notes on a plan that has just arrived or been voided what its author could not know, which brings it to Review.
async function noteArrival(unit, plan, annotate) {
  const others = await findOtherPlans(unit, plan);
  const missed = daysMissed(plan, others, momentOf(unit));
  const crossed = plan.patternId && !plan.voided && crossedChange(plan, others);

  await annotate(unit, 'shiftPlans', plan, {
    tooLateFor: missed.length > 0 ? missed : null,
    crossedName: crossed ? crossed.authorName : null,
  });
  if (plan.voided && missed.length === 0) await uncross(unit, plan, others, annotate);
}

export const shiftPlanRules = {
  refusal: (unit, { before, after }) => (before ? editRefusal(before, after) : newPlanRefusal(unit, after)),

  gather: (unit, { patternId }) => patternId && unit.get('shiftPlans', patternId),

  // A house may have passed to another resident since the phone made its change.
  stamp: (plan, pattern, { agency, now }) => ({
    ...(pattern && { clientId: pattern.clientId, onlyThisDay: Boolean(plan.onlyThisDay) }),
    ...(plan.voided && { voidedAt: plan.voidedAt ?? now }),
    ...(plan.onlyThisDay && { mattersUntil: planMattersUntil(plan, {}, agency.timezone) }),
  }),

  flags: ({ tooLateFor, crossedName }) => [tooLateFor && 'shiftPassed', crossedName && 'shiftCrossed'].filter(Boolean),

  async after(unit, plan, { actor, annotate }) {
    await noteArrival(unit, plan, annotate);
    if (!plan.onlyThisDay) await updatePattern(unit, patternIdOf(plan), annotate);
    await keepCallOutsInStep(unit, plan, { actor, annotate });
    await checkPlannedShifts(unit, plan, actor);
  },
};
