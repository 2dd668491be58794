import keyBy from 'lodash/keyBy.js';
import pickBy from 'lodash/pickBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

import { coversDay, haveDayInCommon } from '../../../domain/authorizations/authorizations.js';
import { timeBilledElsewhere } from '../../../domain/authorizations/billed-once.js';
import { billingLines, minutesBeforeVisit, unitsByDay } from '../../../domain/authorizations/billing-lines.js';
import { isRoundedByDay } from '../../../domain/authorizations/units.js';
import { daysBetween, monthOf } from '../../../domain/calendar/days.js';
import { careGiven, careOf } from '../../../domain/groups/care.js';
import { clientVisits } from '../../../domain/groups/client-visits.js';
import { MOST_IN_VALUES } from '../../../domain/records/query.js';
import { changedFields } from '../../../domain/records/revisions.js';
import { visitDaysFor } from '../../../domain/visits/visit-span.js';
import { findClientRecordsByDay } from '../clients/client-records.js';
import { findAttendances } from '../groups/client-visits.js';
import { reflagNotes } from '../waiver/waiver-notes.js';

/** A client's authorizations that cover any day of a period. It asks from the month's start, so that a push's visits share a query. */
export async function findAuthorizations(unit, { clientId, from, to }) {
  const found = await unit.find('authorizations', [
    ['lastDay', '>=', `${monthOf(from)}-01`],
    ['clientId', '==', clientId],
  ]);

  return found.filter((one) => haveDayInCommon(one, { firstDay: from, lastDay: to }));
}

/** The visits in which a client can have had care in a period, with the attendances of everyone who was at them. */
export async function readVisits(unit, { clientId, ...period }) {
  const { from, to } = visitDaysFor(period);
  const find = (entity) =>
    daysBetween(from, to) < MOST_IN_VALUES
      ? findClientRecordsByDay(unit, entity, { clientId, from, to })
      : unit.find(entity, [
          ['clientId', '==', clientId],
          ['day', '>=', from],
          ['day', '<=', to],
        ]);
  const [named, attended] = await Promise.all([find('visits'), find('attendances')]);
  const shared = await Promise.all(attended.map(({ visitId }) => unit.get('visits', visitId)));
  const visits = uniqBy([...named, ...shared], 'id');

  return { visits, attendances: (await Promise.all(visits.map(({ id }) => findAttendances(unit, id)))).flat() };
}

// A visit's units depend on colleagues' visits, which its worker cannot read. So the record that names the client, a visit or an
// attendance, keeps these `fields` about them.
async function keepOnRecord(unit, { id, clientId, attendanceId }, fields, annotate) {
  const visit = await unit.get('visits', id);
  const [entity, record] =
    visit.clientId === clientId ? ['visits', visit] : ['attendances', await unit.get('attendances', attendanceId)];

  await annotate(unit, entity, record, fields);
  await reflagNotes(unit, id, annotate);
}

/**
 * Counts a client's units of the days `from` to `to` afresh, and stores them in her authorizations' `usedByDay`. Nothing is
 * added to a running total, so it may be repeated. It gives the period's `visits`, and the `care` and `programs` that it read.
 */
export async function recountAuthorizations(unit, wanted, annotate) {
  const { clientId, from, to } = wanted;
  const { timezone } = unit.agency;
  const isInPeriod = (day) => day >= from && day <= to;
  const isWanted = (care) => care.clientId === clientId && isInPeriod(care.day);
  const [authorizations, records] = await Promise.all([findAuthorizations(unit, wanted), readVisits(unit, wanted)]);
  const care = careGiven(records, { timezone }).filter((one) => one.clientId === clientId);
  const programIds = uniq(care.map(({ programId }) => programId));
  const programs = keyBy(await Promise.all(programIds.map((id) => unit.get('programs', id))), 'id');
  const lines = billingLines(care, { programs, authorizations }).filter(isWanted);

  for (const authorization of authorizations) {
    const kept = pickBy(authorization.usedByDay, (units, day) => !isInPeriod(day) && coversDay(authorization, day));

    await annotate(unit, 'authorizations', authorization, {
      usedByDay: { ...kept, ...unitsByDay(lines, authorization) },
    });
  }

  const visits = clientVisits(records.visits, records.attendances).filter((visit) =>
    isWanted(careOf(visit, { timezone })),
  );

  return { visits, care, programs };
}

/** The same after a change of the care or its rule, which also changes what each visit's notes may claim. */
export async function recountUnits(unit, wanted, annotate) {
  const { timezone } = unit.agency;
  const { visits, care, programs } = await recountAuthorizations(unit, wanted, annotate);

  for (const visit of visits) {
    const elsewhere = timeBilledElsewhere(visit, care);
    const fields = {
      billedElsewhere: elsewhere.length > 0 ? elsewhere : null,
      ...(isRoundedByDay(visit, programs[visit.programId]) && {
        minutesBefore: minutesBeforeVisit(visit, care, timezone),
      }),
    };

    if (changedFields(visit, fields).length > 0) await keepOnRecord(unit, visit, fields, annotate);
  }
}
