import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { addDays, daysBetween, daysFrom, instantOf, weekdayOf } from '../calendar/days.js';
import { patternIdOf, shiftIdOf } from './shift-ids.js';

/**
 * One day's occurrence of a pattern. It is worked out from the pattern and its changes, and never stored.
 *
 * @typedef {object} Shift
 * @property {string} id
 * @property {string} patternId
 * @property {string} day The day on which it starts.
 * @property {number} startAt
 * @property {number} endAt
 * @property {?string} workerId Null while it is open.
 * @property {string} clientId For a house, one of its present residents.
 * @property {?string} placeId Set if it is for a whole house.
 * @property {string} programId
 * @property {?string} serviceCode
 * @property {string} locationId One of the locations of `clientId`.
 * @property {boolean} cancelled
 * @property {string} [movedTo] If it was cancelled by a move, the id of the shift on the new day.
 */

/** When a shift and all later ones are cancelled, those of this many days are still listed, so that people notice. */
export const CANCELLED_DAYS_SHOWN = 14;

/** @returns {?Shift} A pattern's shift on a day, before any change. */
export function shiftOn(pattern, day, timezone) {
  const { id, startDate, endDate, weekdays, everyWeeks, start, end } = pattern;

  if (day < startDate || (endDate && day > endDate) || !weekdays.includes(weekdayOf(day))) return null;
  if (Math.floor(daysBetween(startDate, day) / 7) % (everyWeeks ?? 1) !== 0) return null;

  const startAt = instantOf(day, start, timezone);

  return {
    id: shiftIdOf(id, day),
    patternId: id,
    day,
    startAt,
    // A start that daylight saving skips falls an hour later, which can be after a short shift's end.
    endAt: Math.max(startAt, instantOf(end > start ? day : addDays(day, 1), end, timezone)),
    workerId: pattern.workerId ?? null,
    clientId: pattern.clientId,
    placeId: pattern.placeId ?? null,
    programId: pattern.programId,
    serviceCode: pattern.serviceCode ?? null,
    locationId: pattern.locationId,
    cancelled: Boolean(pattern.cancelled),
    ...(pattern.cancelled && pattern.movedTo && { movedTo: pattern.movedTo }),
  };
}

/** Whether a plan is for this day, among others or alone. */
export const isPlanFor = ({ startDate, onlyThisDay }, day) => (onlyThisDay ? day === startDate : day >= startDate);

/**
 * A pattern with its changes laid over it in order. What was set for this day alone, such as a stand-in, outlasts a later change
 * that began on an earlier day.
 */
export function termsOn(day, [pattern, ...changes]) {
  const terms = { ...pattern };
  const setForThisDay = new Set();

  for (const change of changes) {
    if (change.cancelled && daysBetween(change.startDate, day) >= CANCELLED_DAYS_SHOWN) return null;

    for (const term of change.changed) {
      if (change.startDate === day || !setForThisDay.has(term)) terms[term] = change[term];
      if (change.onlyThisDay) setForThisDay.add(term);
    }

    if (change.movedTo) terms.movedTo = change.movedTo;
    if (change.changed.includes('everyWeeks')) terms.startDate = change.startDate;
  }

  return terms;
}

// Each plan's arrival at the server and its voiding, in order. A phone's own unsent ones come last, at the time when they were made.
function stepsOf(plans) {
  const steps = plans.flatMap((plan) => [
    { plan, at: plan.firstReceivedAt, madeAt: plan.createdAt },
    ...(plan.voided ? [{ plan, at: plan.voidedAt, madeAt: plan.updatedAt, voids: true }] : []),
  ]);
  const isChange = ({ plan, voids }) => Boolean(plan.patternId || voids);

  return sortBy(steps, isChange, ({ at }) => at ?? Infinity, 'madeAt', 'plan.id');
}

// A step leaves a shift alone once it has ended, and also once it has begun unless the step was made for that very day.
const isTooLate = (shift, plan, at) =>
  Boolean(shift) && at >= (plan.startDate === shift.day ? shift.endAt : shift.startAt);

const hasNobodyToServe = ({ archivedPeriods = [] }, { startAt }) =>
  archivedPeriods.some(({ from, until }) => startAt >= from && (until === null || startAt < until));

// Replays the steps for one day. Each counts from its arrival, since no worker could know of it earlier. This is why the past
// never changes, however late a phone sends its plans and in whichever order two supervisors' plans arrive.
function replay(steps, day, timezone) {
  let state = { shift: null, terms: null, plans: [] };

  for (const { plan, voids, madeAt, at = madeAt } of steps) {
    if (!isPlanFor(plan, day)) continue;

    const plans = voids ? state.plans.filter((one) => one !== plan) : [...state.plans, plan];
    const terms = plans[0] && !plans[0].patternId ? termsOn(day, plans) : null;
    const shift = terms && shiftOn(terms, day, timezone);

    if (!isTooLate(state.shift, plan, at) && !isTooLate(shift, plan, at)) state = { shift, terms, plans };
  }

  return state.shift && !hasNobodyToServe(state.terms, state.shift) ? state : null;
}

/**
 * One pattern's shift on a day, with the `terms` that it then has and the `plans` that made it so, oldest first. Null if there is
 * no shift that day. `plans` are the pattern and its changes.
 */
export const shiftWithPlans = (plans, day, timezone) => replay(stepsOf(plans), day, timezone);

/**
 * The shifts that start on the days `from` to `to`, in time order. Cancelled ones are among them.
 *
 * @param {import('./schemas.js').ShiftPlan[]} plans Patterns and their changes, in any order.
 * @param {{ from: string, to: string, workerId?: string }} wanted
 * @returns {Shift[]}
 */
export function shiftsBetween(plans, { from, to, workerId }, timezone) {
  const days = daysFrom(from, to);
  const bearing = plans.filter(({ startDate, onlyThisDay }) => startDate <= to && !(onlyThisDay && startDate < from));
  const shifts = Object.values(groupBy(bearing, patternIdOf))
    .filter((ofPattern) => !workerId || ofPattern.some((plan) => plan.workerId === workerId))
    .map(stepsOf)
    .flatMap((steps) => days.map((day) => replay(steps, day, timezone)?.shift))
    .filter((shift) => shift && (!workerId || shift.workerId === workerId));

  // A large agency's week has over ten thousand, which lodash sorts several times more slowly.
  return shifts.sort((one, other) => one.startAt - other.startAt || (one.id < other.id ? -1 : 1));
}

export const shiftLength = ({ startAt, endAt }) => endAt - startAt;

export const shiftsOverlap = (one, other) => one.startAt < other.endAt && other.startAt < one.endAt;
