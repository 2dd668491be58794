import { addDays, DAY, HOUR, MINUTE } from './days.js';

export const SHORT_VISIT = MINUTE;
export const LONG_VISIT = 16 * HOUR;

// Visits are found by their fixed day, so these bound how far from that day a visit's time can lie.
export const LONGEST_VISIT = 3 * DAY;
export const MOST_DAYS_MOVED = 1;

// The times that count: a correction where there is one, and otherwise the punch. `end` is null until the visit has one.
export const visitSpan = (visit) => ({
  start: visit.correctedInAt ?? visit.inAt,
  end: visit.correctedOutAt ?? visit.outAt ?? null,
});

// A visit without an end counts for nothing, and so does one that a clock set back made end before it began.
export function visitLength(visit) {
  const { start, end } = visitSpan(visit);

  return Math.max(0, (end ?? start) - start);
}

export const isOpen = (visit) => visit.status === 'open';

// Ended without a punch, and not yet corrected.
export const lacksEnd = (visit) => !isOpen(visit) && visitSpan(visit).end === null;

export const isOpenTooLong = (visit, now) => isOpen(visit) && now - visitSpan(visit).start > LONG_VISIT;

// The days to ask for in order to get every visit that has time in a period.
export const visitDaysFor = ({ from, to }) => ({
  from: addDays(from, -(LONGEST_VISIT / DAY + MOST_DAYS_MOVED)),
  to: addDays(to, MOST_DAYS_MOVED),
});

// An open visit runs on for ever, and one that ended without a time is only known at its start.
function reach(visit) {
  const { start, end } = visitSpan(visit);

  return { start, end: isOpen(visit) ? Infinity : Math.max(start, end ?? start) };
}

export function visitsOverlap(one, other) {
  if (one.id === other.id || one.userId !== other.userId || one.deleted || other.deleted) return false;

  const [a, b] = [reach(one), reach(other)];

  return a.start < b.end && b.start < a.end;
}
