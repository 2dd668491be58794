import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { DAY, HOUR, MINUTE } from '../calendar/days.js';
import { placeIdOf } from '../clients/places.js';
import { isClockedIn, LONG_VISIT, visitSpan } from '../visits/visit-span.js';

// A clock-in up to this long before a shift can be for it.
export const EARLIEST_START = 2 * HOUR;

// A visit that runs on into the next shift for no longer than this has only ended late.
const OVERRUN = 15 * MINUTE;

/** Whether a visit falls in a shift's hours, or is still open and began in time for it. */
export function fitsInTime(shift, visit) {
  const { start, end } = visitSpan(visit);
  // A visit whose clock-out was forgotten must not pass for a later day's shift.
  const earliest = shift.startAt - (end === null ? EARLIEST_START : LONG_VISIT);

  return start >= earliest && start < shift.endAt && (end ?? Infinity) > shift.startAt;
}

/** The changes to a visit by which a supervisor says that it was this shift, whatever its hours, or with null takes that back. */
export const shiftLinkBySupervisor = (shift) => ({ shiftId: shift?.id ?? null, shiftLinked: shift ? true : null });

// The shift that a visit names, or else the one that fits best: her own before anybody else's, and then the nearest in time. A visit
// that was over before the named shift began, such as a clock-in by mistake, must not hide that nobody came.
function firstShiftOf(visit, shifts) {
  if (visit.shiftLinked) return shifts.find(({ id }) => id === visit.shiftId);

  return (
    shifts.find(({ id, startAt }) => id === visit.shiftId && (visitSpan(visit).end ?? Infinity) > startAt) ??
    sortBy(
      shifts.filter((shift) => fitsInTime(shift, visit)),
      ({ workerId }) => workerId !== visit.userId,
      ({ startAt }) => Math.abs(startAt - visitSpan(visit).start),
      'id',
    )[0]
  );
}

// A long visit can fit a later shift better once it has ended. It then still serves the one that its clock-in did.
function firstShiftsOf(visit, shifts) {
  const best = firstShiftOf(visit, shifts);

  if (!best || best.id === visit.shiftId) return compact([best]);

  const begun = shifts.filter(({ startAt }) => visitSpan(visit).start >= startAt - EARLIEST_START);

  return compact([firstShiftOf(visit, begun), best]);
}

// A worker who stays on for her next shift with the same client does not clock in again.
function withFollowing(shift, visit, shifts) {
  const { start, end } = visitSpan(visit);
  const stayed = start < shift.endAt && (end ?? Infinity) > shift.endAt + OVERRUN;
  const next = stayed && shifts.find(({ workerId, startAt }) => workerId === visit.userId && startAt === shift.endAt);

  return next ? [shift, ...withFollowing(next, visit, shifts)] : [shift];
}

const placeOf = ({ locationId }, locationsById) => placeIdOf(locationsById.get(locationId) ?? { id: locationId });

/**
 * Which visits serve which shifts, as a Map from a shift's id to its visits. A shift that nobody has come to is not in it, and a
 * cancelled one never is. Pass all of the clients' shifts and not one worker's, or a visit could be matched to the wrong one.
 *
 * @param {import('./shifts.js').Shift[]} shifts
 * @param {object[]} visits
 * @param {Map<string, object>} locationsById By which a visit to any resident serves her house's shift.
 * @returns {Map<string, object[]>}
 */
export function visitsByShift(shifts, visits, locationsById) {
  const byServed = groupBy(
    shifts.filter(({ cancelled }) => !cancelled),
    ({ placeId, clientId }) => (placeId ? `place ${placeId}` : `client ${clientId}`),
  );
  const served = new Map();

  for (const visit of visits.filter(({ deleted }) => !deleted)) {
    const placeId = placeOf(visit, locationsById);
    const possible = [...(byServed[`client ${visit.clientId}`] ?? []), ...(byServed[`place ${placeId}`] ?? [])];
    const matched = firstShiftsOf(visit, possible).flatMap((first) => withFollowing(first, visit, possible));

    for (const { id } of new Set(matched)) served.set(id, [...(served.get(id) ?? []), visit]);
  }

  return served;
}

/**
 * The visits that a supervisor could link to a shift, in time order: the ended ones of its client or house that began within a day
 * of it and serve no shift. `served` is from `visitsByShift`.
 */
export function linkableVisits(shift, visits, served, locationsById) {
  const serving = new Set([...served.values()].flat());
  const isThere = (visit) =>
    shift.placeId ? placeOf(visit, locationsById) === shift.placeId : visit.clientId === shift.clientId;
  const isNear = (visit) => Math.abs(visitSpan(visit).start - shift.startAt) < DAY;

  return sortBy(
    visits.filter(
      (visit) => isNear(visit) && isThere(visit) && !visit.deleted && !isClockedIn(visit) && !serving.has(visit),
    ),
    (visit) => visitSpan(visit).start,
  );
}
