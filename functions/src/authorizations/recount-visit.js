import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';

import { isRoundedByDay } from '../../../domain/authorizations/units.js';
import { dayOf } from '../../../domain/calendar/days.js';
import { careOf } from '../../../domain/groups/care.js';
import { clientVisits } from '../../../domain/groups/client-visits.js';
import { isClockedIn, visitDaysFor, visitLength, visitSpan } from '../../../domain/visits/visit-span.js';
import { findClientRecordsByDay } from '../clients/client-records.js';
import { findAttendances } from '../groups/client-visits.js';
import { findAuthorizations, readVisits, recountUnits } from './recount-units.js';

const endOf = (visit) => visitSpan(visit).start + visitLength(visit);

function shareTime(...visits) {
  const ends = visits.map((visit) => (isClockedIn(visit) ? Infinity : endOf(visit)));

  return max(visits.map((visit) => visitSpan(visit).start)) < min(ends);
}

// Whether the client had another visit during one of these ClientVisits. To save reads, a lone clock-in waits for its clock-out.
async function meetsAnotherVisit(unit, versions, { clientId, ...period }) {
  const billed = versions.filter((visit) => visit.serviceCode && (visit.stays || !isClockedIn(visit)));

  if (billed.length === 0) return false;

  const summaries = await findClientRecordsByDay(unit, 'visitSummaries', { clientId, ...visitDaysFor(period) });

  return summaries.some((other) =>
    billed.some((visit) => visit.id !== (other.visitId ?? other.id) && shareTime(visit, other)),
  );
}

// The periods to count again, as [{ clientId, from, to }]. `versions` are the ClientVisits of one visit before and after a change.
// The count goes on to the day of their end, since a visit that begins before it loses the time that they share. A client with no
// authorization, whose visits are rounded one by one and do not overlap, has nothing to count.
async function periodsToCount(unit, versions) {
  async function periodOf([clientId, own]) {
    const days = own.flatMap((visit) => [careOf(visit, unit.agency).day, dayOf(endOf(visit), unit.agency.timezone)]);
    const period = { clientId, from: min(days), to: max(days) };
    const [authorizations, ...programs] = await Promise.all([
      findAuthorizations(unit, period),
      ...own.map(({ programId }) => unit.get('programs', programId)),
    ]);
    const isCounted =
      authorizations.length > 0 ||
      own.some((visit, index) => isRoundedByDay(visit, programs[index])) ||
      (await meetsAnotherVisit(unit, own, period));

    return isCounted ? [period] : [];
  }

  return (await Promise.all(Object.entries(groupBy(versions, 'clientId')).map(periodOf))).flat();
}

async function recountClients(unit, versions, annotate) {
  for (const period of await periodsToCount(unit, versions)) await recountUnits(unit, period, annotate);
}

/** Makes the reads that `recountAfterVisit` will repeat, and writes nothing. */
export async function readAheadOfRecount(unit, visit) {
  const periods = await periodsToCount(unit, clientVisits([visit], await findAttendances(unit, visit.id)));

  await Promise.all(periods.map((period) => readVisits(unit, period)));
}

/** Counts again the units of everyone at a visit that has arrived or changed. */
export async function recountAfterVisit(unit, visit, { before, annotate }) {
  const versions = clientVisits(before ? [before, visit] : [visit], await findAttendances(unit, visit.id));

  await recountClients(unit, versions, annotate);
}

/** The same after an attendance, which also changes the size of each housemate's group. */
export async function recountAfterAttendance(unit, { id, visitId }, { before, annotate }) {
  const [visit, attendances] = await Promise.all([unit.get('visits', visitId), findAttendances(unit, visitId)]);
  const earlier = attendances.flatMap((one) => (one.id === id ? (before ?? []) : one));

  await recountClients(
    unit,
    [earlier, attendances].flatMap((present) => clientVisits([visit], present)),
    annotate,
  );
}
