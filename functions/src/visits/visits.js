import { HttpsError } from 'firebase-functions/https';
import unionBy from 'lodash/unionBy.js';

import { dayOf, daysBetween, LAST_DAY } from '../../../domain/calendar/days.js';
import { placeAt } from '../../../domain/clients/location-changes.js';
import { MOST_IN_VALUES } from '../../../domain/records/query.js';
import { sameValue } from '../../../domain/records/revisions.js';
import { hasPunchOutside, punchesOf } from '../../../domain/visits/punches.js';
import { changesOnApplying } from '../../../domain/visits/time-outcome.js';
import { visitFlags } from '../../../domain/visits/visit-flags.js';
import { isClockedIn, visitDaysFor, visitLength, visitsOverlap, visitSpan } from '../../../domain/visits/visit-span.js';
import { changesAnswer, isFirstAnswer } from '../../../domain/visits/whereabouts.js';
import { readAheadOfRecount, recountAfterVisit } from '../authorizations/recount-visit.js';
import { recheckTimeEntries } from '../pay/recheck-entries.js';
import { findByDay } from '../records/unit-of-work.js';
import { checkShiftEnd } from '../shifts/long-shifts.js';
import { checkVisitedShifts, findAlertsAwaiting } from '../shifts/no-clock-ins.js';
import { findVisitNotes, recheckWaiverNotes } from '../waiver/waiver-notes.js';
import { keepSummaryInStep } from './visit-summaries.js';

// The same worker's visits that could overlap `visit`.
async function neighboursOf(unit, visit) {
  const { start } = visitSpan(visit);
  const [first, last] = [start, start + visitLength(visit)].map((at) => dayOf(at, unit.agency.timezone));
  const { from, to } = visitDaysFor({ from: first, to: last });
  const own = ['userId', '==', visit.userId];
  const until = isClockedIn(visit) ? LAST_DAY : to;
  const found = await Promise.all([
    daysBetween(from, until) < MOST_IN_VALUES
      ? findByDay(unit, 'visits', own, { from, to })
      : unit.find('visits', [own, ['day', '>=', from], ['day', '<=', until]]),
    unit.find('visits', [own, ['status', '==', 'open']]),
  ]);

  return unionBy(...found, 'id');
}

async function reflagOverlaps(unit, versions, annotate) {
  const touched = await Promise.all(
    versions.map(async (visit) => (await neighboursOf(unit, visit)).filter((other) => visitsOverlap(visit, other))),
  );

  for (const other of unionBy(...touched, 'id')) await annotate(unit, 'visits', other);
}

const receiptOf = (side, { now, clockErrorMs }) => ({
  [`${side}ReceivedAt`]: now,
  [`${side}ClockErrorMs`]: clockErrorMs,
});

export const impossibleTimes = () =>
  new HttpsError('failed-precondition', 'These times do not fit the visit.', { cause: 'impossibleTimes' });

export const visitRules = {
  async gather(unit, visit) {
    const [location, others, shiftEnd] = await Promise.all([
      unit.get('locations', visit.locationId),
      neighboursOf(unit, visit),
      checkShiftEnd(unit, visit),
    ]);

    return { location, others, shiftEnd };
  },

  readAhead: (unit, visit) =>
    Promise.all([
      readAheadOfRecount(unit, visit),
      findAlertsAwaiting(unit, visit),
      !isClockedIn(visit) && findVisitNotes(unit, visit.id),
    ]),

  // The visit keeps the place as it then was, so that moving a location later does not rewrite its history.
  stamp(visit, { location, shiftEnd }, arrival) {
    const place = visit.place ?? (location && placeAt(location, visitSpan(visit).start));
    const receipts = punchesOf(visit)
      .filter(({ receivedAt }) => receivedAt === null)
      .map(({ side }) => receiptOf(side, arrival));

    return Object.assign({ place, outsideRadius: hasPunchOutside(visit, place) }, shiftEnd, ...receipts);
  },

  // No `now` is passed, so a visit that is still open is not flagged as too long. Phones add that item to Review as
  // time passes.
  flags: (visit, gathered) => visitFlags(visit, gathered),

  // Two edits go to Review even if the flag was acknowledged: a supervisor's new correction of her own visit, and a worker's
  // change of her answer about a punch away from the location.
  raisesAgain: (flag, before, after) =>
    (flag === 'selfCorrected' && !sameValue(visitSpan(before), visitSpan(after))) ||
    (flag === 'outsideRadius' && changesAnswer(before, after)),

  async after(unit, visit, { actor, before, annotate }) {
    await reflagOverlaps(unit, before ? [before, visit] : [visit], annotate);
    await recountAfterVisit(unit, visit, { before, annotate });
    await recheckTimeEntries(unit, visit, { before, annotate });
    await recheckWaiverNotes(unit, visit, { before, annotate });
    await checkVisitedShifts(unit, visit, { before, actor });
  },

  onWrite: keepSummaryInStep,

  isRoutine: (before, after) => (isClockedIn(before) && after.status === 'closed') || isFirstAnswer(before, after),

  // A clock-out that is set aside as a conflict still ends the visit, or the worker could not clock in to her next
  // visit. The time of its arrival is stored now, in case a supervisor applies the clock-out later.
  onConflict: (current, changes, arrival) => ({
    ...(isClockedIn(current) && changes.status === 'closed' && { status: 'closed' }),
    ...(changes.outAt != null && current.outReceivedAt == null && receiptOf('out', arrival)),
  }),

  adopt(current, changes, { agency, actor, reason }) {
    const adopted = changesOnApplying(current, changes, { userId: actor.id, reason, timezone: agency.timezone });

    if (!adopted) throw impossibleTimes();

    return adopted;
  },
};
