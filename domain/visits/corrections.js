import { dayOf, daysBetween, MINUTE } from '../calendar/days.js';
import { LONGEST_VISIT, MOST_DAYS_MOVED } from './visit-span.js';

// Screens show a time without its seconds, so 9:00:02 to a typed 1:00 PM must count as the four hours that it reads as.
export const wholeMinute = (at) => (at == null ? null : Math.floor(at / MINUTE) * MINUTE);

// The changes that move only a visit's start. The visit goes on, or keeps the end that it has.
export const startCorrection = (start, { userId, reason }) => ({
  correctedInAt: wholeMinute(start),
  correctedBy: userId,
  correctionReason: reason,
});

// The changes that correct both of a visit's times. They stand beside its punches.
export const correction = ({ start, end }, author) => ({
  ...startCorrection(start, author),
  correctedOutAt: wholeMinute(end),
  status: 'corrected',
});

export const NO_CORRECTION = { correctedInAt: null, correctedOutAt: null, correctedBy: null, correctionReason: null };

// Why typed times cannot be a visit's, or null. `day` is that of the visit that they would change, if there is one.
export function spanProblem({ start, end }, { day, timezone, endOptional = false } = {}) {
  if (start == null || (end == null ? !endOptional : end <= start)) return 'endBeforeStart';
  if (end - start > LONGEST_VISIT) return 'tooLong';

  return day && timezone && Math.abs(daysBetween(day, dayOf(start, timezone))) > MOST_DAYS_MOVED ? 'otherDay' : null;
}
