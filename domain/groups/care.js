import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { isWrittenOff, settlementOf } from '../billing/settlements.js';
import { dayOf } from '../calendar/days.js';
import { isClockedIn, isOpenTooLong, visitLength, visitSpan } from '../visits/visit-span.js';
import { clientVisits, wasPresent } from './client-visits.js';
import { staysWithin, WHOLE_VISIT } from './stays.js';

/**
 * A stretch of one client's care in which the number of clients present did not change.
 *
 * @typedef {object} Segment
 * @property {number} from
 * @property {number} to
 * @property {number} groupSize Counts her too, so it is 1 while she is alone with the worker.
 */

/**
 * What one client received in one visit.
 *
 * @typedef {object} Care
 * @property {string} clientId
 * @property {string} visitId
 * @property {string} [attendanceId]
 * @property {string} userId The visit's worker.
 * @property {string} day The day on which her care began.
 * @property {string} programId
 * @property {?string} serviceCode
 * @property {Segment[]} segments In time order. They can run past midnight, and are none if no time counts.
 * @property {number} [mostUnits] Set if it is settled to be billed in part.
 */

// An open visit counts up to `now`, unless it looks forgotten.
function countedLength(visit, now) {
  if (visit.deleted || isOpenTooLong(visit, now)) return 0;

  return isClockedIn(visit) ? Math.max(0, (now ?? 0) - visitSpan(visit).start) : visitLength(visit);
}

function joinAlike(segments) {
  const joined = [];

  for (const segment of segments) {
    const last = joined.at(-1);

    if (last?.to === segment.from && last.groupSize === segment.groupSize) last.to = segment.to;
    else joined.push(segment);
  }

  return joined;
}

/**
 * @param {import('./client-visits.js').ClientVisit} visit
 * @param {number} [now] Without it, an open visit has no segments.
 * @returns {Segment[]}
 */
export function segmentsOf(visit, now) {
  const { start } = visitSpan(visit);
  const span = { start, end: start + countedLength(visit, now) };

  // Most visits have one client, who is there throughout.
  if (!visit.stays && !visit.othersStays) return span.end > start ? [{ from: start, to: span.end, groupSize: 1 }] : [];

  const own = staysWithin(visit.stays ?? WHOLE_VISIT, span);
  const all = [...own, ...staysWithin(visit.othersStays ?? [], span)];
  const edges = sortBy(uniq(all.flatMap(({ from, to }) => [from, to])));
  const countAt = (stays, at) => stays.filter(({ from, to }) => from <= at && at < to).length;

  return joinAlike(
    edges.flatMap((from, index) =>
      countAt(own, from) > 0 ? [{ from, to: edges[index + 1], groupSize: countAt(all, from) }] : [],
    ),
  );
}

/** The milliseconds in these segments. */
export const segmentsLength = (segments) => sumBy(segments, ({ from, to }) => to - from);

/** @returns {Care} */
export function careOf(visit, { timezone, now }) {
  const { id, clientId, attendanceId, userId, programId, serviceCode = null } = visit;
  const segments = segmentsOf(visit, now);
  const day = dayOf(segments[0]?.from ?? visitSpan(visit).start, timezone);
  const mostUnits = settlementOf(visit)?.units;

  return {
    clientId,
    visitId: id,
    ...(attendanceId && { attendanceId }),
    userId,
    day,
    programId,
    serviceCode,
    segments,
    ...(mostUnits !== undefined && { mostUnits }),
  };
}

/** False for a ClientVisit that was removed or written off, or whose client was ticked by mistake. */
export const usesUnits = (visit) => !visit.deleted && wasPresent(visit) && !isWrittenOff(visit);

/**
 * Each client's care in these visits that `usesUnits`.
 *
 * @param {{ visits: object[], attendances: object[] }} records With every attendance of these visits.
 * @returns {Care[]}
 */
export const careGiven = ({ visits, attendances }, moment) =>
  clientVisits(visits, attendances)
    .filter(usesUnits)
    .map((visit) => careOf(visit, moment));
