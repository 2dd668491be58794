import { addDays, dayOf } from '../../../domain/calendar/days.js';
import { isSupervisor } from '../../../domain/records/access.js';
import { latestReplies, replyFlags, shiftIdOfReply } from '../../../domain/shifts/replies.js';
import { patternIdOf } from '../../../domain/shifts/shift-ids.js';
import { isPlanFor } from '../../../domain/shifts/shifts.js';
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

// The `cover` and `coverName` that a shift's latest call-out should now have.
async function coverOf(unit, callOut, { plan, actor }) {
  const shift = await readShift(unit, shiftIdOfReply(callOut));
  const isLive = Boolean(shift) && !shift.cancelled;
  const coverName = isLive && shift.workerId ? (await unit.get('users', shift.workerId)).displayName : null;

  if (isLive && !shift.workerId && (plan.voided || !callOut.cover)) return { cover: null, coverName };
  if (callOut.cover && callOut.coverName === coverName) return { cover: callOut.cover, coverName };

  return { cover: coverBy(actor, callOut, shift), coverName };
}

/** After a plan is stored or voided: settles the call-outs whose shifts it covers or cancels, and reopens those that it undoes. */
export async function keepCallOutsInStep(unit, plan, { actor, annotate }) {
  const callOuts = (await findCallOuts(unit, patternIdOf(plan))).filter(({ day }) => isPlanFor(plan, day));
  const latest = Object.values(latestReplies(callOuts));

  for (const callOut of callOuts) {
    const fields = latest.includes(callOut) ? await coverOf(unit, callOut, { plan, actor }) : { cover: 'laterCallOut' };
    const noted = await annotate(unit, 'shiftReplies', callOut, fields);

    if (noted.cover && noted !== callOut) await settleAlert(unit, noted);
  }
}
