import { CLOCK_TOLERANCE, DAY } from '../calendar/days.js';
import { hasPin } from '../clients/places.js';
import { isWeakFix } from './gps-fix.js';
import { hasPunchOutside, punchesOf } from './punches.js';
import {
  isCorrected,
  isOpenTooLong,
  lacksEnd,
  latestUsualEnd,
  LONG_VISIT,
  LONGEST_VISIT,
  visitLength,
  visitsOverlap,
  visitSpan,
} from './visit-span.js';

// A punch may arrive late, from a phone that was offline, but never before it was made.
const showsWrongClock = ({ at, receivedAt, clockErrorMs }) =>
  Math.abs(clockErrorMs ?? 0) > CLOCK_TOLERANCE || at - (receivedAt ?? Infinity) > CLOCK_TOLERANCE;

// The server has only the phone's word for when a punch was made. Past this delay a supervisor is asked to confirm it.
const LATE_PUNCH = 7 * DAY;

const arrivedLate = ({ at, receivedAt }) => receivedAt !== null && receivedAt - at > LATE_PUNCH;

// The app never saves a clock-in more than LONG_VISIT after the tap, so a longer delay is suspect.
const savedLate = ({ inAt, createdAt }) => inAt != null && createdAt - inAt > LONG_VISIT + CLOCK_TOLERANCE;

/**
 * A visit's flags. `others` are the same worker's visits. Correcting the visit's times clears the flags about its
 * punches' times, but none about its place.
 */
export function visitFlags(visit, { location, others = [], now = -Infinity }) {
  const place = visit.place ?? location;
  const punches = punchesOf(visit);
  const fixes = punches.map(({ fix }) => fix).filter(Boolean);
  const { start, end } = visitSpan(visit);
  const corrected = visit.status === 'corrected';
  const ranBackwards = end !== null && end < start;
  const raised = {
    missingClockOut: lacksEnd(visit),
    tooLongToCount: end - start > LONGEST_VISIT,
    openTooLong: isOpenTooLong(visit, now) || (!corrected && start + visitLength(visit) > latestUsualEnd(visit)),
    overlap: others.some((other) => visitsOverlap(visit, other)),
    mockedPosition: fixes.some(({ mocked }) => mocked),
    selfCorrected: isCorrected(visit) && visit.correctedBy === visit.userId,
    wrongClock: !corrected && (ranBackwards || punches.some(showsWrongClock)),
    latePunch: !corrected && (savedLate(visit) || punches.some(arrivedLate)),
    outsideRadius: place ? hasPunchOutside(visit, place) : visit.outsideRadius,
    noPin: Boolean(place) && !hasPin(place) && fixes.length > 0,
    noGps: fixes.length < punches.length,
    weakFix: fixes.some(isWeakFix),
  };

  return Object.keys(raised).filter((flag) => raised[flag]);
}

/**
 * The flags that a phone shows on a visit: those that it can work out itself, also for unsent work, and the server's.
 */
export const shownVisitFlags = (visit, context) => [
  ...new Set([...visitFlags(visit, context), ...(visit.flags ?? [])]),
];
