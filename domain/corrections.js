import { dayOf, daysBetween } from './days.js';
import { LONGEST_VISIT, MOST_DAYS_MOVED } from './visit-span.js';

// The changes that correct a visit. They stand beside its punches.
export const correction = ({ start, end }, { userId, reason }) => ({
  correctedInAt: start,
  correctedOutAt: end,
  correctedBy: userId,
  correctionReason: reason,
  status: 'corrected',
});

// Why typed times cannot be a visit's, or null. `day` is that of the visit that they would change, if there is one.
export function spanProblem({ start, end }, { day, timezone } = {}) {
  if (start == null || end == null || end <= start) return 'endBeforeStart';
  if (end - start > LONGEST_VISIT) return 'tooLong';

  return day && timezone && Math.abs(daysBetween(day, dayOf(start, timezone))) > MOST_DAYS_MOVED ? 'otherDay' : null;
}
