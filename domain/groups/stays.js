import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';

import { MINUTE } from '../calendar/days.js';

/**
 * A stretch of a group visit for which one client was present. An end that is null is the visit's own, so it follows any
 * later correction of the visit's times.
 *
 * @typedef {object} Stay
 * @property {?number} from When she arrived or returned, or null if she was there at the start.
 * @property {?number} to When she left, or null if she has not.
 */

/** @type {Stay[]} */
export const WHOLE_VISIT = [{ from: null, to: null }];

export const MOST_STAYS = 20;

const startOf = ({ from }) => from ?? -Infinity;
const endOf = ({ to }) => to ?? Infinity;

/** Whether each stay ends after it begins, and begins no sooner than the one before it ends. */
export const areInOrder = (stays) =>
  stays.every((stay, index) => startOf(stay) < endOf(stay) && (!index || endOf(stays[index - 1]) <= startOf(stay)));

/** The parts of these stays that lie between two instants, in time order, each as { from, to } with no null. */
export const staysWithin = (stays, { start, end }) =>
  sortBy(stays, startOf)
    .map((stay) => ({ from: Math.max(start, startOf(stay)), to: Math.min(end, endOf(stay)) }))
    .filter(({ from, to }) => from < to);

/** Whether she was there for any part of a span. A client with no attendance has no `stays`, and was there throughout. */
export const wasPresentFor = (stays, span) => staysWithin(stays ?? WHOLE_VISIT, span).length > 0;

/** Whether she has come and has not been marked as leaving since. */
export const isStillPresent = (stays) => stays.length > 0 && stays.at(-1).to == null;

/** Her stays once she has left at `at`. A clock that was set back to before her return leaves no time in that stay. */
export const afterLeaving = (stays, at) =>
  at > startOf(stays.at(-1)) ? [...stays.slice(0, -1), { ...stays.at(-1), to: at }] : stays.slice(0, -1);

/** Her stays once she has come at `at`. Coming back within a minute takes back a mistaken "left". */
export function afterReturning(stays, at) {
  const last = stays.at(-1);

  return last && at < last.to + MINUTE
    ? [...stays.slice(0, -1), { ...last, to: null }]
    : [...stays, { from: at, to: null }];
}

/** Whether a change of stays only marks her as leaving or returning at the instant `at`, give or take a minute. */
export function isMarkedAt(before, after, at) {
  const last = after.at(-1);
  const time = last?.to ?? last?.from;
  const mark = isStillPresent(before) ? afterLeaving : afterReturning;

  return time != null && Math.abs(time - at) <= MINUTE && isEqual(after, mark(before, time));
}

/**
 * Stays in words, such as "the start – 9:00 PM; 10:30 PM – the end".
 *
 * @param {{ time: (at: number) => string, start: string, end: string }} words
 */
export const staysText = (stays, { time, start, end }) =>
  stays.map(({ from, to }) => `${from == null ? start : time(from)} – ${to == null ? end : time(to)}`).join('; ');
