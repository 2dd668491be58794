import { addDays, DAY, dayOf, HOUR, MINUTE } from '../calendar/days.js';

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

// The time that is paid. Until it is corrected, a visit counts for nothing if it has no end, ends before it began or runs
// past the longest visit.
export function visitLength(visit) {
  const { start, end } = visitSpan(visit);

  return end === null || end < start || end - start > LONGEST_VISIT ? 0 : end - start;
}

export const isClockedIn = (visit) => visit.status === 'open';

// Ended without a punch, and not yet corrected.
export const lacksEnd = (visit) => !isClockedIn(visit) && visitSpan(visit).end === null;

// Ended, but unpaid until a supervisor gives it times that can count.
export function needsTimes(visit) {
  const { start, end } = visitSpan(visit);

  return !isClockedIn(visit) && visitLength(visit) === 0 && end !== start;
}

// The status is 'corrected' only when both times are. A visit whose start alone was moved stays open or closed.
export const isCorrected = (visit) => visit.correctedInAt != null || visit.correctedOutAt != null;

export const shownStatus = (visit) => (!isClockedIn(visit) && isCorrected(visit) ? 'corrected' : visit.status);

// The day on which the counted time begins. A correction can move that off `day`, under which the visit stays filed.
export const startDay = (visit, timezone) => dayOf(visitSpan(visit).start, timezone);

export const isOpenTooLong = (visit, now) => isClockedIn(visit) && now - visitSpan(visit).start > LONG_VISIT;

// The days to ask for in order to get every visit that has time in a period. The extra day is for the night on which
// the clocks go forward, when the longest visit reaches an hour further.
export const visitDaysFor = ({ from, to }) => ({
  from: addDays(from, -(LONGEST_VISIT / DAY + MOST_DAYS_MOVED + 1)),
  to: addDays(to, MOST_DAYS_MOVED),
});

// An open visit runs on for ever, and one that ended without a time is only known at its start.
function reach(visit) {
  const { start, end } = visitSpan(visit);

  return { start, end: isClockedIn(visit) ? Infinity : Math.max(start, end ?? start) };
}

export function visitsOverlap(one, other) {
  if (one.id === other.id || one.userId !== other.userId || one.deleted || other.deleted) return false;

  const [a, b] = [reach(one), reach(other)];
  // A corrected start has lost its seconds, which must not make it overlap a visit that ended in the same minute.
  const slack = isCorrected(one) || isCorrected(other) ? MINUTE - 1 : 0;

  return a.start + slack < b.end && b.start + slack < a.end;
}

// The milliseconds that both visits count, and that are so paid twice.
export function sharedTime(one, other) {
  const starts = [one, other].map((visit) => visitSpan(visit).start);
  const firstEnd = Math.min(starts[0] + visitLength(one), starts[1] + visitLength(other));

  return Math.max(0, firstEnd - Math.max(...starts));
}
