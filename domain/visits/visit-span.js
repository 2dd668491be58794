import { addDays, DAY, dayOf, HOUR, MINUTE } from '../calendar/days.js';

export const SHORT_VISIT = MINUTE;
export const LONG_VISIT = 16 * HOUR;
// How long a visit may run past the end of a long shift before its clock-out looks forgotten.
const LONG_OVERRUN = 2 * HOUR;

// Queries find a visit by its `day`, which never changes. These two limits bound how far from that day its times can
// lie.
export const LONGEST_VISIT = 3 * DAY;
export const MOST_DAYS_MOVED = 1;

// The times that count: a correction where there is one, and otherwise the punch. `end` is null until the visit has one.
export const visitSpan = (visit) => ({
  start: visit.correctedInAt ?? visit.inAt,
  end: visit.correctedOutAt ?? visit.outAt ?? null,
});

// The time that counts. Until it is corrected, a visit counts for nothing if it has no end, ends before it began or runs
// past the longest visit.
export function visitLength(visit) {
  const { start, end } = visitSpan(visit);

  return end === null || end < start || end - start > LONGEST_VISIT ? 0 : end - start;
}

export const isClockedIn = (visit) => visit.status === 'open';

/** Whether a visit was ended without a clock-out and has not been given a corrected end. */
export const lacksEnd = (visit) => !isClockedIn(visit) && visitSpan(visit).end === null;

/** Whether a visit has ended, but stays unpaid until a supervisor corrects its times. */
export function needsTimes(visit) {
  const { start, end } = visitSpan(visit);

  return !isClockedIn(visit) && visitLength(visit) === 0 && end !== start;
}

/** Whether either of a visit's times was corrected. The stored `status` is 'corrected' only when both were. */
export const isCorrected = (visit) => visit.correctedInAt != null || visit.correctedOutAt != null;

/** A visit's status as screens and reports show it. An ended visit reads 'corrected' if either of its times was. */
export const visitDisplayStatus = (visit) => (!isClockedIn(visit) && isCorrected(visit) ? 'corrected' : visit.status);

/**
 * The day on which a visit's paid time begins. After a correction this can differ from the visit's `day`, which never
 * changes.
 */
export const startDay = (visit, timezone) => dayOf(visitSpan(visit).start, timezone);

/** The instant after which a clock-out looks forgotten: 16 hours into the visit, or later in a shift that is planned to be long. */
export const latestUsualEnd = (visit) =>
  Math.max(visitSpan(visit).start + LONG_VISIT, (visit.shiftEndAt ?? -Infinity) + LONG_OVERRUN);

export const isOpenTooLong = (visit, now) => isClockedIn(visit) && now > latestUsualEnd(visit);

// The days to ask for in order to get every visit that has time in a period. The extra day is for the night on which
// the clocks go forward, when the longest visit reaches an hour further.
export const visitDaysFor = ({ from, to }) => ({
  from: addDays(from, -(LONGEST_VISIT / DAY + MOST_DAYS_MOVED + 1)),
  to: addDays(to, MOST_DAYS_MOVED),
});

// For overlaps, an open visit lasts for ever, and a visit that ended without a clock-out takes up only its start.
function occupiedSpan(visit) {
  const { start, end } = visitSpan(visit);

  return { start, end: isClockedIn(visit) ? Infinity : Math.max(start, end ?? start) };
}

export function visitsOverlap(one, other) {
  if (one.id === other.id || one.userId !== other.userId || one.deleted || other.deleted) return false;

  const [a, b] = [occupiedSpan(one), occupiedSpan(other)];
  // A corrected start has lost its seconds, which must not make it overlap a visit that ended in the same minute.
  const slack = isCorrected(one) || isCorrected(other) ? MINUTE - 1 : 0;

  return a.start + slack < b.end && b.start + slack < a.end;
}

/** The milliseconds that lie in both visits. */
export function sharedTime(one, other) {
  const starts = [one, other].map((visit) => visitSpan(visit).start);
  const firstEnd = Math.min(starts[0] + visitLength(one), starts[1] + visitLength(other));

  return Math.max(0, firstEnd - Math.max(...starts));
}
