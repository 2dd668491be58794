import maxBy from 'lodash/maxBy.js';

import { requestState, visitIdOf } from '../../../domain/visits/requested-time.js';
import { decideTimeRequest } from './time-requests.js';

// The worker's other requests for the same visit. They all have that visit's day.
async function othersForVisit(unit, request) {
  if (visitIdOf(request) === request.id) return [];

  const ofDay = await unit.find('timeRequests', [
    ['userId', '==', request.userId],
    ['day', '==', request.day],
  ]);

  return ofDay.filter((other) => other.id !== request.id && visitIdOf(other) === visitIdOf(request));
}

// Whether the worker withdrew a request without knowing that a supervisor had approved it, or an earlier request that
// it replaced. A withdrawal without `visitId` has not seen any approval, since a phone that knows of the new visit
// names it there.
function crossedApproval({ visitId }, others) {
  const withdrawn = maxBy(others, 'createdAt');

  return others.some(
    (other) => other.decision?.approved && (other === withdrawn || !visitId || other.decision.at > withdrawn.createdAt),
  );
}

export const timeRequestRules = {
  gather: othersForVisit,

  isRetracted: (request) => ['replaced', 'withdrawn'].includes(requestState(request)),

  // A waiting request stays in Review until it is decided. A withdrawal that crossed an approval takes no hours back by
  // itself, so a supervisor is told of it.
  flags(request, others) {
    const state = requestState(request);

    if (state === 'waiting') return ['timeRequest'];

    return state === 'withdrawn' && crossedApproval(request, others) ? ['withdrawnLate'] : [];
  },

  // A worker changes or withdraws a request by sending another, so earlier requests are marked replaced and cannot be
  // approved.
  async after(unit, request, { before, gathered: others, annotate }) {
    if (before) return;

    for (const earlier of others) {
      if (!earlier.decision && !earlier.replacedBy)
        await annotate(unit, 'timeRequests', earlier, { replacedBy: request.id });
    }
  },

  decide: decideTimeRequest,
};
