import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import uniqBy from 'lodash/uniqBy.js';
import without from 'lodash/without.js';

import { visitSpan } from '../visits/visit-span.js';
import { staysWithin, WHOLE_VISIT } from './stays.js';

/**
 * A visit as one of its clients had it. It has the visit's id, worker, punches and corrections, with this client's own
 * `clientId`, `clientName`, `programId`, `serviceCode` and `locationId`, and it names no housemate. A visit that has no
 * attendance is its own client visit, without the fields below.
 *
 * @typedef {object} ClientVisit
 * @property {string} [attendanceId] Absent for the client whom the punch names, until she has an attendance.
 * @property {import('./stays.js').Stay[]} [stays] When she was present.
 * @property {import('./stays.js').Stay[]} [othersStays] The stays of all the others, in one list.
 */

const SERVICE_FIELDS = ['clientId', 'clientName', 'programId', 'locationId'];

// A visit's flags that are about the client whom it names, and say nothing of her housemates.
const CLIENT_FLAGS = ['archivedClient', 'notAssigned', 'unlistedService'];

// Two phones can each add the same client. The attendance that was changed last then counts.
const oneForEachClient = (attendances) =>
  sortBy(uniqBy(sortBy(attendances, 'updatedAt', 'id').reverse(), 'clientId'), 'clientName', 'clientId');

function asAttended(visit, attendance) {
  const isNamedByPunch = attendance.clientId === visit.clientId;

  return {
    ...visit,
    ...(!isNamedByPunch && {
      ...pick(attendance, SERVICE_FIELDS),
      serviceCode: attendance.serviceCode ?? null,
      minutesBefore: attendance.minutesBefore,
      billedElsewhere: attendance.billedElsewhere,
      // A location's label can be a name, such as "Eleanor's room".
      place: visit.place && { ...visit.place, label: attendance.placeLabel ?? null },
    }),
    flags: union(isNamedByPunch ? visit.flags : without(visit.flags, ...CLIENT_FLAGS), attendance.flags),
    attendanceId: attendance.id,
    stays: attendance.stays,
  };
}

function membersOf(visit, attendances) {
  const attended = oneForEachClient(attendances).map((attendance) => asAttended(visit, attendance));
  const first = attended.find(({ clientId }) => clientId === visit.clientId) ?? { ...visit, stays: WHOLE_VISIT };
  const members = [first, ...without(attended, first)];

  return members.map((member) => ({ ...member, othersStays: without(members, member).flatMap(({ stays }) => stays) }));
}

/**
 * Each visit once for each of its clients, beginning with the one whom the punch names. Pass every attendance of these
 * visits, whoever its client is, or the group will seem smaller than it was.
 *
 * @returns {ClientVisit[]}
 */
export function clientVisits(visits, attendances) {
  const byVisit = groupBy(
    attendances.filter(({ deleted }) => !deleted),
    'visitId',
  );

  return visits.flatMap((visit) => (byVisit[visit.id] ? membersOf(visit, byVisit[visit.id]) : [visit]));
}

/** One client's ClientVisit of a visit, or undefined if she has no part in it. */
export const clientVisitOf = (visit, attendances, clientId) =>
  clientVisits([visit], attendances).find((one) => one.clientId === clientId);

/** Whether a note or another record that names a visit belongs to this ClientVisit. */
export const isOfVisit = (record, { id, clientId }) => record.visitId === id && record.clientId === clientId;

/** The fields by which a new record names its ClientVisit. The server takes a housemate's record only with all three. */
export const visitLink = ({ id, clientId, attendanceId }) => ({ clientId, visitId: id, attendanceId });

/** False for a ClientVisit whose client was ticked by mistake. */
export const wasPresent = ({ stays }) => stays?.length !== 0;

/** A ClientVisit's span from when she first came to when she last left. `end` is null until there is one. */
export function presentSpan(visit) {
  const { start, end } = visitSpan(visit);
  const stays = staysWithin(visit.stays ?? [], { start, end: end ?? Infinity });

  if (stays.length === 0) return { start, end };

  return { start: stays[0].from, end: Number.isFinite(stays.at(-1).to) ? stays.at(-1).to : null };
}
