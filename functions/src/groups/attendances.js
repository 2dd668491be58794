import pick from 'lodash/pick.js';

import { DAY } from '../../../domain/calendar/days.js';
import { setUpAsOf } from '../../../domain/clients/past-set-up.js';
import { isMarkedAt } from '../../../domain/groups/stays.js';
import { isSupervisor } from '../../../domain/records/access.js';
import { sameValue } from '../../../domain/records/revisions.js';
import { visitSpan } from '../../../domain/visits/visit-span.js';
import { recountAfterAttendance } from '../authorizations/recount-visit.js';
import { auditAddition } from '../visits/audit-addition.js';
import { keepGroupSummariesInStep } from '../visits/visit-summaries.js';
import { findVisitNotes, reflagNotes } from '../waiver/waiver-notes.js';
import { findAttendances } from './client-visits.js';

// For this long after a visit's end, its worker may say who was there without a supervisor's look.
const TIME_TO_SETTLE = DAY;

/** @type {import('../records/rules.js').ServerRules} */
export const attendanceRules = {
  // Only the visit's worker and supervisors say who was there.
  async refusal(unit, { after, user }) {
    const visit = await unit.get('visits', after.visitId);

    return visit.userId === user.id || isSupervisor(user) ? null : 'notAllowed';
  },

  async gatherOnArrival(unit, { programId, locationId, visitId }) {
    const visit = await unit.get('visits', visitId);
    const [program, location, visitLocation] = await Promise.all([
      unit.get('programs', programId),
      unit.get('locations', locationId),
      unit.get('locations', visit.locationId),
    ]);
    const asItWas = (place) => setUpAsOf(place, visitSpan(visit).start);

    return { program, location: asItWas(location), visitLocation: asItWas(visitLocation) };
  },

  async gather(unit, { visitId, locationId }) {
    const [visit, location] = await Promise.all([
      unit.get('visits', visitId),
      unit.get('locations', locationId),
      // `after` needs these two. Reading them ahead lets all the attendances of a push share the queries.
      findAttendances(unit, visitId),
      findVisitNotes(unit, visitId),
    ]);

    return { visit, location };
  },

  stamp(attendance, { visit, location }, { actor }) {
    const { start, end } = visitSpan(visit);

    return {
      placeLabel: attendance.placeLabel ?? setUpAsOf(location, start).label,
      changedLate: actor.id === visit.userId && end !== null && attendance.updatedAt > end + TIME_TO_SETTLE,
    };
  },

  flags: ({ changedLate }) => (changedLate ? ['lateAttendance'] : []),
  raisesAgain: (flag) => flag === 'lateAttendance',

  isRoutine: (before, after) =>
    ['programId', 'serviceCode'].every((field) => sameValue(before[field], after[field])) &&
    isMarkedAt(before.stays, after.stays, after.updatedAt),

  async after(unit, attendance, { before, gathered: { visit }, actor, annotate }) {
    if (!before && actor.id === attendance.userId && actor.id !== visit.userId)
      auditAddition(unit, 'attendances', attendance, {
        actor,
        subjectId: visit.userId,
        reason: attendance.reason ?? null,
        after: pick(attendance, 'stays', 'serviceCode'),
      });
    await keepGroupSummariesInStep(unit, visit, await findAttendances(unit, visit.id));
    await recountAfterAttendance(unit, attendance, { before, annotate });
    await reflagNotes(unit, visit.id, annotate);
  },
};
