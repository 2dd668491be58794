import pick from 'lodash/pick.js';

import { sameValue } from '../../../domain/records/revisions.js';
import { isClockedIn, visitSpan } from '../../../domain/visits/visit-span.js';

/**
 * All that a client's other caregivers may know of a visit: who came and when. It is stored in `visitSummaries` under the
 * visit's id, with its `agencyId`, `clientId`, `userId`, `authorName`, `day` and `deleted`.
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

/** Stores a visit's summary, unless it is the same as that of the visit's `earlier` copy. */
export function keepSummaryInStep(unit, visit, earlier) {
  const summary = summaryOf(visit);

  // A visit's `updatedAt` and `receivedAt` only ever rise, so the summary can copy them without being read first.
  if (!earlier || !sameValue(summary, summaryOf(earlier)))
    unit.put('visitSummaries', { ...summary, ...pick(visit, 'updatedAt', 'receivedAt') });
}
