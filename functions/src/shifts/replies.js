import min from 'lodash/min.js';

import { dayOf } from '../../../domain/calendar/days.js';
import { mayRead } from '../../../domain/records/access.js';
import { daysAround } from '../../../domain/shifts/plan-preview.js';
import { callOutOutcome, offerOutcome, replyFlags, shiftIdOfReply } from '../../../domain/shifts/replies.js';
import { indexSchedule, workerWarnings } from '../../../domain/shifts/shift-warnings.js';
import { findByDay } from '../records/unit-of-work.js';
import { findCallOuts } from './call-outs.js';
import { readShift, readWorkerShifts } from './read-shifts.js';
import { reassignShift } from './reassign-shift.js';

// What stands against giving an open shift to the worker who offers to take it.
async function factsOfOffer(unit, worker, shift) {
  const { agency, now } = unit;
  const days = daysAround({ from: shift.day, to: shift.day }, agency.weekStart);
  const untilToday = { from: days.from, to: min([days.to, dayOf(now, agency.timezone)]) };
  const findHers = (entity) => findByDay(unit, entity, ['userId', '==', worker.id], untilToday);
  const [shifts, visits, entries, callOuts] = await Promise.all([
    readWorkerShifts(unit, { workerId: worker.id, ...days }),
    findHers('visits'),
    findHers('timeEntries'),
    findCallOuts(unit, shift.patternId),
  ]);
  const schedule = indexSchedule(
    { shifts, visits: visits.filter(({ deleted }) => !deleted), entries, users: new Map([[worker.id, worker]]) },
    agency,
    now,
  );
  const kinds = workerWarnings({ ...shift, workerId: worker.id }, schedule).map(({ kind }) => kind);
  // A supervisor has already weighed her hours and credentials for a shift that she only takes back.
  const isNewToHer = !callOuts.some(({ userId, day }) => userId === worker.id && day === shift.day);

  return {
    isBusy: kinds.includes('workerBooked'),
    hasExpiredCredential: isNewToHer && kinds.includes('expired'),
    overtime: isNewToHer && kinds.includes('overForty'),
  };
}

async function answerOffer(unit, offer, worker, shift) {
  const offered = shift && mayRead(worker, 'shiftPlans', shift) ? shift : null;
  const { overtime, ...facts } = offered && !offered.workerId ? await factsOfOffer(unit, worker, offered) : {};
  const outcome = offerOutcome(offer, offered, { ...facts, now: unit.now });

  return outcome === 'assigned' && overtime ? { outcome, overtime } : { outcome };
}

export const shiftReplyRules = {
  flags: replyFlags,

  // The shift is read and reassigned in one transaction, so of two offers the second finds it taken.
  async after(unit, reply, { before, annotate, commit }) {
    if (before) return;

    const [worker, shift] = await Promise.all([
      unit.get('users', reply.userId),
      readShift(unit, shiftIdOfReply(reply)),
    ]);
    const isOffer = reply.replyType === 'offer';
    const answer = isOffer
      ? await answerOffer(unit, reply, worker, shift)
      : { outcome: callOutOutcome(reply, shift, unit.now) };

    await annotate(unit, 'shiftReplies', reply, answer);
    if (isOffer ? answer.outcome !== 'assigned' || shift.workerId : answer.outcome !== 'opened') return;

    // Her colleagues read the change, so it leaves out her reason.
    const change = await reassignShift(unit, shift, { worker: isOffer ? worker : null, actor: worker, commit });

    await annotate(unit, 'shiftReplies', await unit.get('shiftReplies', reply.id), { planId: change.id });
  },
};
