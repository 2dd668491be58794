import { HOUR, MINUTE } from '../calendar/days.js';
import { spanProblem, wholeMinute } from './corrections.js';
import { visitSpan } from './visit-span.js';

/**
 * A tap on Clock in or Clock out that recorded nothing. The phone keeps it until its time is requested or dismissed.
 *
 * @typedef {object} MissedPunch
 * @property {'in' | 'out'} side
 * @property {number} at
 * @property {object} [service] What a clock-in was for.
 * @property {{ id: string, day: string }} [visit] The visit of a clock-out, or the one that a later clock-in began.
 * @property {boolean} [requested] Whether the phone has sent a time request for this punch.
 */

// A clock-in for the same client within this time is another try at the same visit.
const RETRY_WINDOW = 2 * HOUR;
// A clock-in that works this soon after the first try is not worth a request.
const PROMPT_RETRY = 5 * MINUTE;

/** The missed punch that was an earlier try at the same clock-in or clock-out, if there is one. */
export const earlierTry = (missed, { side, at, service, visitId }) =>
  missed.find((one) => {
    if (one.side !== side) return false;

    return side === 'out'
      ? one.visit.id === visitId
      : !one.visit && one.service.clientId === service.clientId && at >= one.at && at - one.at <= RETRY_WINDOW;
  });

/**
 * The missed punches after `punch` has failed. The list keeps the first try at clocking in and the last try at clocking
 * out, because the worker was there for all of that time.
 */
export function withFailure(missed, punch) {
  const { side, at, service, visit } = punch;
  const earlier = earlierTry(missed, punch);

  if (side === 'in') return earlier ? missed : [...missed, { side, at, service }];

  return visit
    ? [...missed.filter((one) => one !== earlier), { side, at, visit: { id: visit.id, day: visit.day } }]
    : missed;
}

/**
 * The missed punches after `punch` has been saved. If a clock-in worked only well after the first try, that try stays
 * in the list, to be offered as the visit's start.
 */
export function withSuccess(missed, punch, { id, day }) {
  const earlier = earlierTry(missed, punch);
  const others = missed.filter((one) => one !== earlier);

  if (!earlier) return missed;

  return punch.side === 'in' && punch.at - earlier.at >= PROMPT_RETRY
    ? [...others, { ...earlier, visit: { id, day } }]
    : others;
}

/** Whether a visit's time already includes a missed punch, as after a supervisor's correction. */
export function isCovered({ side, at }, visit) {
  const { start, end } = visitSpan(visit);

  return !visit.deleted && (side === 'in' ? start <= at : end >= wholeMinute(at));
}

/**
 * The times to request for a failed clock-out that a supervisor has overtaken, by ending the visit earlier or removing it.
 * Gives null for any other missed punch. `waiting` is the worker's waiting request for that visit, if she has one.
 */
export function overtakenTimes(missed, visit, waiting) {
  const overtaken = visit.deleted || (visit.status === 'corrected' && visit.correctedBy !== visit.userId);
  const times = { inAt: waiting?.inAt ?? visitSpan(visit).start, outAt: missed.at };

  if (missed.side !== 'out' || !overtaken || isCovered(missed, visit) || waiting?.outAt != null) return null;

  return spanProblem({ start: wholeMinute(times.inAt), end: wholeMinute(times.outAt) }) ? null : times;
}
