import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

import { correction, startCorrection } from './corrections.js';
import { dailyTotals } from './time-totals.js';
import { sharedTime, visitsOverlap, visitSpan } from './visit-span.js';

/*
 * A sent request never changes. The worker sends a newer one for the same visit, which replaces it, or one marked
 * `withdrawn`, which asks for nothing. The server notes `replacedBy` on the older one, and on a decided one its
 * `decision`: { approved, at, userId, authorName, reason }.
 */
export function requestState({ decision, replacedBy, withdrawn }) {
  if (decision) return decision.approved ? 'approved' : 'declined';
  if (replacedBy) return 'replaced';

  return withdrawn ? 'withdrawn' : 'waiting';
}

// A visit that was never clocked takes, on approval, the id of the first request for it.
export const visitIdOf = (request) => request.visitId ?? request.firstRequestId ?? request.id;

// Notes `replacedBy` as the server will, so that a phone with no signal already shows one live request for each visit.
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

// The changes to its visit that a request asks for. One without an end moves only the start.
export const requestedChanges = (request, approver = {}) => ({
  ...(request.outAt == null ? startCorrection(request.inAt, approver) : correction(visitSpan(request), approver)),
  deleted: false,
});

// The visit as a request would have it. `visits` holds the one that it changes, unless that was never clocked.
export function requestedVisit(request, visits) {
  const id = visitIdOf(request);
  const visit = visits.find((one) => one.id === id) ?? { id, ...pick(request, 'userId', 'day', 'clientName') };

  return { ...visit, ...requestedChanges(request) };
}

// What approving them would add to each day's counted time, or take from it, in milliseconds.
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
