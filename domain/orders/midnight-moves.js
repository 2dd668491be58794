import { addDays, dayOf } from '../calendar/days.js';
import { datedSteps } from './ordered-amounts.js';
import { intervalOf, NO_DAYS, NO_REPEAT } from './schedule-days.js';
import { dosesOf } from './time-keys.js';

// What a move of a dose's time across midnight does to an order that has a set number of days.

const doseWithKey = (version, key) => dosesOf(version).find((dose) => dose.key === key);

function stepShiftsOf(next, earlier, timezone) {
  const hasBegun = next.steps && next.startDate <= dayOf(next.effectiveFrom, timezone);
  const sameTaper = earlier.filter(({ steps, startDate }) => steps && startDate === next.startDate);

  const shifts = (hasBegun ? dosesOf(next) : []).flatMap(({ time, key, dayShift }) => {
    const last = sameTaper.findLast((version) => doseWithKey(version, key));
    const before = last && doseWithKey(last, key);
    const shift = before && (last.stepShifts?.[before.time] ?? 0) + dayShift - before.dayShift;

    return shift ? [[time, shift]] : [];
  });

  return shifts.length > 0 ? Object.fromEntries(shifts) : null;
}

/**
 * The new version `next`, with the steps of a running taper following each dose that has moved across midnight. Monday's 23:00
 * dose that becomes Tuesday's 01:00 keeps Monday's amount, and the taper ends a night later, so every step keeps its doses.
 */
export function withStepsKept(next, earlier, timezone) {
  const stepShifts = next.steps && earlier.length > 0 ? stepShiftsOf(next, earlier, timezone) : null;
  // A format 1 app that was shown no dose of the last version would list one that is over at its new time.
  const staysHidden = next.steps && [NO_DAYS, NO_REPEAT].includes(earlier.at(-1)?.everyDays);

  if (!stepShifts && !next.stepShifts && !staysHidden) return next;
  if (!next.steps) return { ...next, stepShifts };

  const { to } = datedSteps(next).at(-1);

  return {
    ...next,
    stepShifts,
    endDate: to && addDays(to, Math.max(0, ...Object.values(stepShifts ?? {}))),
    everyDays: (stepShifts || staysHidden) && intervalOf(next) === 1 ? NO_DAYS : next.everyDays,
  };
}

/**
 * Whether a change makes a course with a typed last day 'shorter' or 'longer' by a dose, because it moves a time across midnight
 * and leaves that day as it was. Otherwise null.
 */
export function courseChange(before, next, timezone) {
  const { steps, startDate, endDate, effectiveFrom } = next;

  if (steps || !endDate || endDate !== before.endDate || startDate > dayOf(effectiveFrom, timezone)) return null;

  const move = dosesOf(next)
    .map(({ key, dayShift }) => dayShift - doseWithKey(before, key)?.dayShift)
    .find(Boolean);

  if (!move) return null;

  return move > 0 ? 'shorter' : 'longer';
}
