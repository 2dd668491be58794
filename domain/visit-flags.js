import { CLOCK_TOLERANCE } from './arrival-flags.js';
import { isWeakFix } from './gps-fix.js';
import { hasPunchOutside, punchesOf } from './punches.js';
import { isOpenTooLong, lacksEnd, LONG_VISIT, visitLength, visitsOverlap } from './visit-span.js';

// A punch may arrive late, from a phone that was offline, but never before it was made.
const showsWrongClock = ({ at, receivedAt, clockErrorMs }) =>
  Math.abs(clockErrorMs ?? 0) > CLOCK_TOLERANCE || at - (receivedAt ?? Infinity) > CLOCK_TOLERANCE;

// `others` are the same worker's visits. A correction settles the doubts about time, and none of those about place.
export function visitFlags(visit, { location, others = [], now = -Infinity }) {
  const place = visit.place ?? location;
  const punches = punchesOf(visit);
  const fixes = punches.map(({ fix }) => fix).filter(Boolean);
  const corrected = visit.status === 'corrected';
  const ranBackwards = visit.outAt != null && visit.outAt < visit.inAt;
  const raised = {
    missingClockOut: lacksEnd(visit),
    openTooLong: isOpenTooLong(visit, now) || (!corrected && visitLength(visit) > LONG_VISIT),
    overlap: others.some((other) => visitsOverlap(visit, other)),
    mockedPosition: fixes.some(({ mocked }) => mocked),
    selfCorrected: corrected && visit.correctedBy === visit.userId,
    wrongClock: !corrected && (ranBackwards || punches.some(showsWrongClock)),
    outsideRadius: place ? hasPunchOutside(visit, place) : visit.outsideRadius,
    noGps: fixes.length < punches.length,
    weakFix: fixes.some(isWeakFix),
  };

  return Object.keys(raised).filter((flag) => raised[flag]);
}

// What a phone shows: the flags it can work out itself, also for unsent work, and those that only the server can know.
export const shownVisitFlags = (visit, context) => [
  ...new Set([...visitFlags(visit, context), ...(visit.flags ?? [])]),
];
