import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import unionBy from 'lodash/unionBy.js';
import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';

import { dayOf } from '../../../../domain/calendar/days.js';
import { WAIVER_FIELDS, waiverOn } from '../../../../domain/clients/past-set-up.js';
import { segmentsLength, segmentsOf } from '../../../../domain/groups/care.js';
import { clientVisits, isOfVisit, presentSpan, wasPresent } from '../../../../domain/groups/client-visits.js';
import { punchOf } from '../../../../domain/visits/punches.js';
import { visitDaysFor, visitDisplayStatus, visitLength, visitSpan } from '../../../../domain/visits/visit-span.js';
import { unitsIn, visitUnits } from '../../../../domain/waiver/waiver-units.js';
import { choiceTitle, joinNonEmpty } from '../../reports/format.js';
import { timeQueries, unresolvedIn } from './unresolved.js';

export const verificationQueries = (period) => ({
  ...timeQueries(period),
  clients: { entity: 'clients', fields: ['id', 'firstName', 'lastName', 'recordNo', 'pastWaivers', ...WAIVER_FIELDS] },
  programs: { entity: 'programs' },
  waiverNotes: { entity: 'waiverNotes', days: visitDaysFor(period) },
});

// A stand-in for a visit that is only requested or still needs approval. A time request, known by its lack of `status`,
// loses its typed times here so that they cannot pass for punches.
const awaitedVisit = (id, proposed) => ({
  ...proposed,
  ...(!proposed.status && { inAt: null, outAt: null }),
  id,
  awaited: true,
  listedAt: visitSpan(proposed).start,
});

const startOf = (visit) => visit.listedAt ?? presentSpan(visit).start;

function statusOf(visit) {
  if (visit.awaited) return 'Not approved yet';
  if (visit.deleted) return 'Removed';

  return wasPresent(visit) ? choiceTitle(visitDisplayStatus(visit)) : 'Not present';
}

/**
 * The visits that began in a period, oldest first, each with what verifies it. No visit is in two adjoining periods. A
 * visit that was removed, is only requested or still needs approval is listed too, with no paid time. A group visit has a
 * row for each client, whose `visit` is her ClientVisit.
 *
 * @param {object} found The answer to `verificationQueries`, once `withGroups` has added to them.
 * @param {string} [clientId] Keeps only this client's rows.
 */
export function verifiedVisits(found, period, timezone, clientId) {
  const [users, clients, programs] = [found.users, found.clients, found.programs].map((list) => keyBy(list, 'id'));
  const unresolved = unresolvedIn(found, period, timezone);
  const unresolvedOf = groupBy(unresolved, 'visitId');
  const notesOf = groupBy(
    sortBy(
      found.waiverNotes.filter(({ deleted }) => !deleted),
      'createdAt',
    ),
    'visitId',
  );
  const attendances = keyBy(found.attendances, 'id');
  const waitingAttendances = found.conflicts.filter(({ entity }) => entity === 'attendances');
  const awaited = unresolved.flatMap(({ visit, proposed, visitId }) => (visit ? [] : awaitedVisit(visitId, proposed)));

  function verify({ visit, day }) {
    const counts = !visit.awaited && !visit.deleted && wasPresent(visit);
    const segments = counts ? segmentsOf(visit) : [];
    const ms = segmentsLength(segments);
    const notes = (notesOf[visit.id] ?? []).filter((note) => isOfVisit(note, visit));
    const program = programs[visit.programId];

    return {
      visit,
      day,
      ms,
      segments,
      attendance: attendances[visit.attendanceId],
      notes,
      program,
      punches: { in: punchOf(visit, 'in'), out: punchOf(visit, 'out') },
      ...(counts && presentSpan(visit)),
      status: statusOf(visit),
      client: clients[visit.clientId],
      waiver: waiverOn(clients[visit.clientId] ?? {}, day),
      worker: users[visit.userId] ?? { displayName: visit.authorName },
      correctedBy: users[visit.correctedBy]?.displayName,
      correctedAt:
        visit.history?.findLast(({ after }) => 'correctedInAt' in after || 'correctedOutAt' in after)?.at ??
        (visit.correctedBy ? visit.firstReceivedAt : null),
      serviceCode:
        visit.serviceCode ||
        joinNonEmpty(uniq(notes.filter(({ voided }) => !voided).map(({ serviceCode }) => serviceCode)), '; '),
      unitsAllowed: ms > 0 ? visitUnits(visit, program) : 0,
      units: visit.deleted || !wasPresent(visit) ? 0 : unitsIn(notes),
      // The status already says that a visit was removed.
      flags: without(uniq([visit, ...notes].flatMap(({ flags }) => flags ?? [])), 'visitRemoved'),
      unresolved: [
        ...(unresolvedOf[visit.id] ?? []),
        ...waitingAttendances.filter(({ record }) => isOfVisit(record, visit)).map(({ kind }) => ({ cause: kind })),
      ],
    };
  }

  return sortBy(clientVisits(unionBy(found.visits, awaited, 'id'), found.attendances), startOf, 'id')
    .filter((visit) => !clientId || visit.clientId === clientId)
    .map((visit) => ({ visit, day: dayOf(startOf(visit), timezone) }))
    .filter(({ day }) => day >= period.from && day <= period.to)
    .map(verify);
}

// The rows of one group visit share their worker's time, which counts once.
const workedIn = (rows) => (rows.length > 1 && rows.some(({ ms }) => ms > 0) ? visitLength(rows[0].visit) : rows[0].ms);

export const visitTotals = (rows) => ({
  visits: rows.length,
  workedMs: sumBy(Object.values(groupBy(rows, 'visit.id')), workedIn),
  units: sumBy(rows, 'units'),
  unresolved: rows.filter(({ unresolved }) => unresolved.length > 0).length,
});
