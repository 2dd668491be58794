import sortBy from 'lodash/sortBy.js';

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

/** Whether she has come and has not been marked as leaving since. */
export const isStillPresent = (stays) => stays.length > 0 && stays.at(-1).to == null;
