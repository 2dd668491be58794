import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

import { correction, startCorrection } from './corrections.js';
import { dailyTotals } from './time-totals.js';
import { sharedTime, visitsOverlap, visitSpan } from './visit-span.js';

/**
 * A time request's state: 'waiting', 'approved', 'declined', 'replaced' or 'withdrawn'. A worker never edits a sent
 * request. She replaces it with a newer request for the same visit, which is marked `withdrawn` if it asks for nothing.
 * The server writes `replacedBy` on the older request, and `decision`: { approved, at, userId, authorName, reason } on
 * a decided request.
 */
export function requestState({ decision, replacedBy, withdrawn }) {
  if (decision) return decision.approved ? 'approved' : 'declined';
  if (replacedBy) return 'replaced';

  return withdrawn ? 'withdrawn' : 'waiting';
}

/**
 * The id of the visit that a request is about. A visit that was never clocked takes the id of the first request for it.
 */
export const visitIdOf = (request) => request.visitId ?? request.firstRequestId ?? request.id;

/**
 * Sets `replacedBy` on older requests as the server will, so that a phone without signal shows one waiting request for
 * each visit.
 */
export const withReplacements = (requests) =>
  Object.values(
    groupBy(
      requests.filter(({ deleted }) => !deleted),
      visitIdOf,
    ),
  ).flatMap((ofVisit) => {
    const newest = maxBy(
      ofVisit.filter(({ replacedBy }) => !replacedBy),
      'createdAt',
    );

    return ofVisit.map((request) => (request === newest ? request : { replacedBy: newest?.id, ...request }));
  });

export const waitingRequests = (requests) =>
  withReplacements(requests).filter((request) => requestState(request) === 'waiting');

/** The changes that a request asks for in its visit. A request without an end moves only the start. */
export function requestedChanges(request, approver = {}) {
  const author = { ...approver, reasonCode: request.reasonCode };

  return {
    ...(request.outAt == null ? startCorrection(request.inAt, author) : correction(visitSpan(request), author)),
    deleted: false,
  };
}

/**
 * The visit as it would be if `request` were approved. A visit that was never clocked is not in `visits`, and is made
 * up from the request.
 */
export function requestedVisit(request, visits) {
  const id = visitIdOf(request);
  const visit = visits.find((one) => one.id === id) ?? { id, ...pick(request, 'userId', 'day', 'clientName') };

  return { ...visit, ...requestedChanges(request) };
}

/** What approving the waiting requests would add to each day's paid time, or take from it, in milliseconds. */
export function requestedTotals(requests, visits, timezone) {
  const waiting = waitingRequests(requests);
  const changed = new Set(waiting.map(visitIdOf));
  const totals = dailyTotals(
    waiting.map((request) => requestedVisit(request, visits)),
    timezone,
  );
  const counted = dailyTotals(
    visits.filter(({ id }) => changed.has(id)),
    timezone,
  );

  for (const [day, ms] of Object.entries(counted)) totals[day] = (totals[day] ?? 0) - ms;

  return pickBy(totals, (ms) => ms !== 0);
}

/**
 * The worker's other visits and waiting requests that share time with `visit`.
 *
 * @returns {{ other: object, ms: number, isRequest: boolean }[]} `other` is a visit, or the one that a request asks for.
 */
export function overlapsOf(visit, { visits, requests }) {
  const among = (others, isRequest) =>
    others
      .filter((other) => visitsOverlap(visit, other))
      .map((other) => ({ other, ms: sharedTime(visit, other), isRequest }));
  const requested = waitingRequests(requests).map((request) => requestedVisit(request, visits));

  return [...among(visits, false), ...among(requested, true)];
}
