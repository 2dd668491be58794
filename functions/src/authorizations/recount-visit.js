import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';

import { isRoundedByDay } from '../../../domain/authorizations/units.js';
import { careOf } from '../../../domain/groups/care.js';
import { clientVisits } from '../../../domain/groups/client-visits.js';
import { findAttendances } from '../groups/client-visits.js';
import { findAuthorizations, recountUnits } from './recount-units.js';

// `versions` are the ClientVisits of one visit before and after a change. A client with no authorization, whose visits are
// rounded one by one, has nothing to count.
async function recountClients(unit, versions, annotate) {
  for (const [clientId, own] of Object.entries(groupBy(versions, 'clientId'))) {
    const days = own.map((visit) => careOf(visit, unit.agency).day);
    const wanted = { clientId, from: min(days), to: max(days) };
    const [authorizations, ...programs] = await Promise.all([
      findAuthorizations(unit, wanted),
      ...own.map(({ programId }) => unit.get('programs', programId)),
    ]);

    if (authorizations.length > 0 || own.some((visit, index) => isRoundedByDay(visit, programs[index])))
      await recountUnits(unit, wanted, annotate);
  }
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
