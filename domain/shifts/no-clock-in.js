import { MINUTE } from '../calendar/days.js';

/** How long after a shift's start Review hears that nobody has clocked in. */
export const CLOCK_IN_GRACE = 15 * MINUTE;

/** Whether a shift's time for clocking in has run out without a visit. `served` is from `visitsByShift`. */
export const lacksClockIn = ({ id, startAt, cancelled }, served, now) =>
  !cancelled && now >= startAt + CLOCK_IN_GRACE && !served.has(id);

/**
 * The `record` of the alert for a shift without a clock-in. It is the Shift, with the names that Review and the reports show.
 *
 * @typedef {import('./shifts.js').Shift & AwaitedNames} AwaitedShift
 *
 * @typedef {object} AwaitedNames
 * @property {?string} clientId Null for a house.
 * @property {string} clientName The client's name, or the house's.
 * @property {string[]} clientIds The client, or the house's residents.
 * @property {?string} userId The worker's, or null for an open shift.
 * @property {?string} authorName The worker's name.
 * @property {string} startDate The shift's day, by which a shift plan's Subject opens it.
 */

/** Whether a Review item is about a shift to which nobody has clocked in. */
export const isNoClockIn = ({ flags }) => Boolean(flags?.some((flag) => flag === 'noClockIn' || flag === 'clientAway'));
