import sumBy from 'lodash/sumBy.js';

import { addDays, HOUR, startOfWeek } from '../../../domain/calendar/days.js';
import { FULL_WEEK_HOURS } from '../../../domain/pay/overtime.js';
import { mayRead } from '../../../domain/records/access.js';
import { callOutOutcome, offerOutcome, replyFlags, shiftIdOfReply } from '../../../domain/shifts/replies.js';
import { shiftLength, shiftsOverlap } from '../../../domain/shifts/shifts.js';
import { credentialsOf } from '../../../domain/team/credentials.js';
import { findCallOuts } from './call-outs.js';
import { readShift, readWorkerShifts } from './read-shifts.js';
import { reassignShift } from './reassign-shift.js';

// What stands against giving an open shift to the worker who offers to take it.
async function factsOfOffer(unit, worker, shift) {
  const from = startOfWeek(shift.day, unit.agency.weekStart);
  const to = addDays(from, 6);
  const [around, callOuts] = await Promise.all([
    // A night shift of the week before or after can overlap it.
    readWorkerShifts(unit, { workerId: worker.id, from: addDays(from, -1), to: addDays(to, 1) }),
    findCallOuts(unit, shift.patternId),
  ]);
  const others = around.filter(({ id, cancelled }) => !cancelled && id !== shift.id);
  const isBusy = others.some((other) => shiftsOverlap(other, shift));

  // A supervisor has already weighed her hours and credentials for a shift that she only takes back.
  if (callOuts.some(({ userId, day }) => userId === worker.id && day === shift.day)) return { isBusy };

  return {
    isBusy,
    hasExpiredCredential: credentialsOf(worker, shift.day).some(({ status }) => status === 'expired'),
    overtime:
      sumBy([shift, ...others.filter(({ day }) => day >= from && day <= to)], shiftLength) > FULL_WEEK_HOURS * HOUR,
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
