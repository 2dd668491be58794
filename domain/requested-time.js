import orderBy from 'lodash/orderBy.js';
import pickBy from 'lodash/pickBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { dailyTotals } from './time-totals.js';

// The server notes its `decision` on a request: { approved, at, userId, authorName, reason }.
export function requestState({ decision, replacedBy }) {
  if (!decision) return replacedBy ? 'replaced' : 'waiting';

  return decision.approved ? 'approved' : 'declined';
}

// A visit that was never clocked takes its request's id on approval.
export const visitIdOf = (request) => request.visitId ?? request.id;

// The requests that still wait for a supervisor. Of several for one visit, the newest speaks for it.
export function waitingRequests(requests) {
  const newestFirst = orderBy(
    requests.filter(({ deleted, replacedBy }) => !deleted && !replacedBy),
    'createdAt',
    'desc',
  );

  return uniqBy(newestFirst, visitIdOf).filter((request) => requestState(request) === 'waiting');
}

// What approving them would add to each day's counted time, or take from it, in milliseconds.
export function requestedTotals(requests, visits, timezone) {
  const waiting = waitingRequests(requests);
  const changed = new Set(waiting.map(visitIdOf));
  const totals = dailyTotals(waiting, timezone);
  const counted = dailyTotals(
    visits.filter(({ id }) => changed.has(id)),
    timezone,
  );

  for (const [day, ms] of Object.entries(counted)) totals[day] = (totals[day] ?? 0) - ms;

  return pickBy(totals, (ms) => ms !== 0);
}
