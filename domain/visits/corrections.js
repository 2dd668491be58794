import { dayOf, daysBetween, MINUTE } from '../calendar/days.js';
import { LONGEST_VISIT, MOST_DAYS_MOVED } from './visit-span.js';

/** Drops an instant's seconds. Screens show no seconds, so 9:00:02 to a typed 1:00 PM must count as four hours. */
export const wholeMinute = (at) => (at == null ? null : Math.floor(at / MINUTE) * MINUTE);

/** The changes that correct only a visit's start. An open visit stays open, and an ended visit keeps its end. */
export const startCorrection = (start, { userId, reason, reasonCode = null }) => ({
  correctedInAt: wholeMinute(start),
  correctedBy: userId,
  correctionReason: reason,
  correctionCode: reasonCode,
});

/** The changes that correct both of a visit's times. The original punches are kept in their own fields. */
export const correction = ({ start, end }, author) => ({
  ...startCorrection(start, author),
  correctedOutAt: wholeMinute(end),
  status: 'corrected',
});

export const NO_CORRECTION = {
  correctedInAt: null,
  correctedOutAt: null,
  correctedBy: null,
  correctionReason: null,
  correctionCode: null,
};

/**
 * Why typed times are not valid for a visit, or null if they are. `day` is that of the visit being changed, if there is
 * one.
 */
export function spanProblem({ start, end }, { day, timezone, endOptional = false } = {}) {
  if (start == null || (end == null ? !endOptional : end <= start)) return 'endBeforeStart';
  if (end - start > LONGEST_VISIT) return 'tooLong';

  return day && timezone && Math.abs(daysBetween(day, dayOf(start, timezone))) > MOST_DAYS_MOVED ? 'otherDay' : null;
}
