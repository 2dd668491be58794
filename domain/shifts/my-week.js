import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { dayOf, daysBetween, HOUR } from '../calendar/days.js';
import { reminderAt } from '../reminders/reminder-changes.js';
import { latestReplies } from './replies.js';
import { parseShiftId, patternIdOf } from './shift-ids.js';
import { EARLIEST_START, visitsByShift } from './shift-visits.js';
import { shiftLength, shiftsBetween, shiftWithPlans } from './shifts.js';

/** How many days My week shows, today included. */
export const MY_WEEK_DAYS = 14;

const REMIND_BEFORE = HOUR;

/**
 * A shift as one worker sees it.
 *
 * @typedef {import('./shifts.js').Shift & { state: MyState, reply?: object, movedFromHer?: boolean }} MyShift `reply` is her
 *   latest to it. `movedTo` is where its last move took it, and `movedFromHer` says that it is not hers there.
 * @typedef {'planned'|'worked'|'cancelled'|'calledOut'|'open'|'offered'|'notHers'} MyState 'offered' lasts until the server
 *   answers. 'notHers' is a shift that she replied to, and that is now cancelled or a colleague's.
 */

function stateOf(shift, reply, { userId, planIds, served }) {
  const calledOut = reply?.replyType === 'cannotCome';
  // A reply's answer can reach the phone before the change that it made does.
  const isAhead = Boolean(reply?.planId) && !planIds.has(reply.planId);
  const isUnanswered = Boolean(reply) && !reply.outcome;

  if (calledOut && (isAhead || isUnanswered)) return 'calledOut';
  if (served.has(shift.id) && shift.workerId === userId) return 'worked';
  if (shift.workerId === userId || isAhead) return shift.cancelled ? 'cancelled' : 'planned';
  if (calledOut && reply.outcome === 'opened') return 'calledOut';
  if (isUnanswered && reply.sync !== 'refused') return 'offered';
  if (!shift.workerId && !shift.cancelled) return 'open';

  return reply ? 'notHers' : null;
}

// Follows a moved shift to where it now stands. One that was then cancelled is simply cancelled.
function afterMoves(movedTo, plans, { userId, timezone }) {
  const { patternId, day } = parseShiftId(movedTo) ?? {};
  const ofPattern = plans.filter((plan) => patternIdOf(plan) === patternId);
  const there = day && shiftWithPlans(ofPattern, day, timezone)?.shift;
  const others = () => plans.filter((plan) => !ofPattern.includes(plan));

  if (there?.movedTo) return afterMoves(there.movedTo, others(), { userId, timezone });

  return !there || there.cancelled ? { movedTo: null } : { movedTo, movedFromHer: there.workerId !== userId };
}

const opensShifts = (plan) => !plan.workerId && (!plan.patternId || plan.changed.includes('workerId'));

/**
 * A worker's shifts on the days `from` to `to`, with those that she replied to and, `withOpen`, her clients' open ones.
 *
 * @param {{ plans: object[], replies: object[], visits: object[], locationsById: Map }} records The replies and visits are hers.
 * @returns {MyShift[]} In time order.
 */
export function myShifts({ plans, replies, visits, locationsById }, { userId, from, to, withOpen, timezone }) {
  const latest = latestReplies(replies);
  const repliedTo = new Set(replies.map(({ patternId }) => patternId));
  const isWanted = (plan) => plan.workerId === userId || repliedTo.has(plan.id) || (withOpen && opensShifts(plan));
  const isPast = ({ onlyThisDay, startDate }) => onlyThisDay && startDate < from;
  // A phone has the patterns of all her colleagues too, and working those out would be most of the cost.
  const patternIds = new Set(plans.filter((plan) => isWanted(plan) && !isPast(plan)).map(patternIdOf));
  const wanted = plans.filter((plan) => patternIds.has(patternIdOf(plan)));
  const shifts = shiftsBetween(wanted, { from, to }, timezone);
  const facts = {
    userId,
    planIds: new Set(wanted.map(({ id }) => id)),
    served: visitsByShift(shifts, visits, locationsById),
  };

  return shifts
    .map((shift) => ({ ...shift, reply: latest[shift.id], state: stateOf(shift, latest[shift.id], facts) }))
    .filter(({ state, reply }) => state && (withOpen || reply || state !== 'open'))
    .map((shift) => (shift.movedTo ? { ...shift, ...afterMoves(shift.movedTo, plans, { userId, timezone }) } : shift));
}

/** Whether she is to work this shift, or has. */
export const isHers = ({ state }) => state === 'planned' || state === 'worked';

const stillToWork = (shifts, now) => shifts.filter(({ state, endAt }) => state === 'planned' && endAt > now);

/** The first shift that she has yet to clock in for, or undefined. */
export const nextShift = (shifts, now) => stillToWork(shifts, now)[0];

/** Whether a clock-in now can be for this shift. An earlier one is an unscheduled visit. */
const isTimeToClockIn = ({ startAt }, now) => now >= startAt - EARLIEST_START;

/** Whether Home offers this shift as her next visit. */
export const isUpNext = (shift, now, timezone) => shift.day === dayOf(now, timezone) || isTimeToClockIn(shift, now);

/** One reminder for each time at which a shift of hers starts. */
export const shiftReminders = (shifts, now) =>
  uniq(stillToWork(shifts, now).map(({ startAt }) => startAt)).map((startAt) => ({
    ...reminderAt('shift', startAt - REMIND_BEFORE),
    startAt,
  }));

/**
 * What she can now say about a shift. 'takeBack' answers her own call-out and is sent as an offer. 'withdraw' answers her own
 * unanswered offer and is sent as a call-out.
 *
 * @returns {?('cannotCome'|'takeBack'|'offer'|'withdraw')}
 */
export function possibleReply({ state, reply, workerId, cancelled, endAt }, now) {
  if (endAt <= now || cancelled) return null;
  if (state === 'calledOut') return !workerId || workerId === reply.userId ? 'takeBack' : null;

  return { planned: 'cannotCome', open: 'offer', offered: 'withdraw' }[state] ?? null;
}

/** Whether she has said that she cannot come to a shift that has not ended, and the office has not had it. */
export const isUnheardCallOut = ({ state, reply, endAt }, now) =>
  state === 'calledOut' && !reply.outcome && endAt > now;

/** Shifts as [{ id, shifts, ms }] for the next seven days ('soon') and the rest ('later'). `ms` is the length of hers. */
export const byWeek = (shifts, today) =>
  Object.entries(groupBy(shifts, ({ day }) => (daysBetween(today, day) < 7 ? 'soon' : 'later'))).map(
    ([id, listed]) => ({
      id,
      shifts: listed,
      ms: sumBy(listed.filter(isHers), shiftLength),
    }),
  );

/** The fields by which a clock-in with this `choice` of visit names `shift`. There are none if it is for something else. */
export const shiftLink = (shift, choice, now) =>
  shift?.locationId === choice.locationId && isTimeToClockIn(shift, now)
    ? { shiftId: shift.id, shiftEndAt: shift.endAt }
    : {};
