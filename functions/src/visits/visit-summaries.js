import map from 'lodash/map.js';
import max from 'lodash/max.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';

import { clientVisits, wasPresent } from '../../../domain/groups/client-visits.js';
import { changedFields, sameValue } from '../../../domain/records/revisions.js';
import { isClockedIn, visitSpan } from '../../../domain/visits/visit-span.js';
import { findAttendances } from '../groups/client-visits.js';

/**
 * All that a client's other caregivers may know of a visit: who came and when. It is stored in `visitSummaries` under the
 * visit's id, with its `agencyId`, `clientId`, `userId`, `authorName`, `day` and `deleted`.
 *
 * A group visit has one for each of its clients, with `visitId` and the GROUP_FIELDS of her ClientVisit.
 *
 * @typedef {object} VisitSummary
 * @property {number} inAt The start that counts: the corrected one, if there is one.
 * @property {?number} outAt
 * @property {'open' | 'closed'} status
 */
export function summaryOf(visit) {
  const { start, end } = visitSpan(visit);

  return {
    ...pick(visit, 'id', 'agencyId', 'clientId', 'userId', 'authorName', 'day', 'deleted'),
    inAt: start,
    outAt: end,
    status: isClockedIn(visit) ? 'open' : 'closed',
  };
}

const GROUP_FIELDS = ['attendanceId', 'programId', 'serviceCode', 'stays', 'othersStays'];

/** Stores the summaries of a visit that has attendances, except those that have not changed. */
export async function keepGroupSummariesInStep(unit, visit, attendances) {
  const members = clientVisits([visit], attendances).filter(wasPresent);
  const updatedAt = max(map([visit, ...attendances], 'updatedAt'));

  async function keep(clientId) {
    const id = clientId === visit.clientId ? visit.id : `${visit.id}_${clientId}`;
    const member = members.find((one) => one.clientId === clientId);
    const stored = await unit.get('visitSummaries', id);
    const summary = {
      ...summaryOf(visit),
      ...{ id, clientId, visitId: visit.id, deleted: visit.deleted || !member },
      ...Object.fromEntries(GROUP_FIELDS.map((field) => [field, member?.[field] ?? null])),
    };

    if (!stored || changedFields(stored, summary).length > 0)
      unit.put('visitSummaries', { ...stored, ...summary, updatedAt: max([updatedAt, stored?.updatedAt]) });
  }

  await Promise.all(union([visit.clientId], map(attendances, 'clientId')).map(keep));
}

/** Stores a visit's summary, unless it is the same as that of the visit's `earlier` copy. */
export async function keepSummaryInStep(unit, visit, earlier) {
  const summary = summaryOf(visit);

  if (earlier && sameValue(summary, summaryOf(earlier))) return;

  const attendances = earlier ? await findAttendances(unit, visit.id) : [];

  if (attendances.length > 0) await keepGroupSummariesInStep(unit, visit, attendances);
  // A visit's `updatedAt` and `receivedAt` only ever rise, so the summary can copy them without being read first.
  else unit.put('visitSummaries', { ...summary, ...pick(visit, 'updatedAt', 'receivedAt') });
}
