import { addDays, dayOf } from '../../../domain/calendar/days.js';
import { isSupervisor } from '../../../domain/records/access.js';
import { latestReplies, replyFlags, shiftIdOfReply } from '../../../domain/shifts/replies.js';
import { patternIdOf } from '../../../domain/shifts/shift-ids.js';
import { coversDay } from '../../../domain/shifts/shifts.js';
import { reviseReviewItem } from '../records/review-items.js';
import { readShift } from './read-shifts.js';

/** The call-outs that opened a pattern's shifts, from last night's on. */
export async function findCallOuts(unit, patternId) {
  const replies = await unit.find('shiftReplies', [
    ['patternId', '==', patternId],
    ['day', '>=', addDays(dayOf(unit.now, unit.agency.timezone), -1)],
  ]);

  return replies.filter(({ outcome }) => outcome === 'opened');
}

function coverBy(actor, callOut, shift) {
  if (actor.id === callOut.userId && shift?.workerId === actor.id) return 'takenBack';

  return isSupervisor(actor) ? 'supervisor' : 'colleague';
}

// An urgent alert otherwise keeps its flag whatever happens to its record. This one closes when a supervisor settles the shift
// herself, and stays in Review as a routine item when a worker does.
async function settleAlert(unit, callOut) {
  const alert = await unit.get('alerts', `shiftReplies_${callOut.id}`);
  const flags = replyFlags(callOut);

  if (alert?.status === 'open')
    reviseReviewItem(unit, 'alerts', alert, { flags, raisedOn: null, status: flags.length > 0 ? 'open' : 'closed' });
}

/** After a plan is stored or voided: settles the call-outs whose shifts it covers or cancels, and reopens those that it undoes. */
export async function keepCallOutsInStep(unit, plan, { actor, annotate }) {
  const callOuts = Object.values(latestReplies(await findCallOuts(unit, patternIdOf(plan))));

  for (const callOut of callOuts.filter(({ day }) => coversDay(plan, day))) {
    const shift = await readShift(unit, shiftIdOfReply(callOut));
    const isOpen = Boolean(shift) && !shift.cancelled && !shift.workerId;
    const worker = shift?.workerId && !shift.cancelled ? await unit.get('users', shift.workerId) : null;
    const coverName = worker?.displayName ?? null;

    if (isOpen && callOut.cover && plan.voided) {
      await annotate(unit, 'shiftReplies', callOut, { cover: null, coverName });
    } else if (!isOpen && (!callOut.cover || callOut.coverName !== coverName)) {
      const cover = coverBy(actor, callOut, shift);

      await settleAlert(unit, await annotate(unit, 'shiftReplies', callOut, { cover, coverName }));
    }
  }
}
