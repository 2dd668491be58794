import chunk from 'lodash/chunk.js';

import { limits } from '#domain/records/limits.js';
import { isOfflineError } from '#src/errors/coded-error.js';
import { callServer, findOnServer, keepCopies } from '#src/store/server-requests.js';

import { withSubjects } from './audit-subjects.js';

function explained(error) {
  const cause = error.details?.cause ?? (isOfflineError(error) ? 'offline' : null);

  return cause ? Object.assign(error, { messageKey: `review:refusal.${cause}` }) : error;
}

/** Calls a function that decides something in Review, and stores the copies that it answers with. */
export const callAndKeep = (name, data) => async (dispatch) => {
  const copies = await dispatch(callServer(name, data)).catch((error) => Promise.reject(explained(error)));

  await dispatch(keepCopies(copies));

  return copies;
};

/**
 * Sends a supervisor's decision on a Review item. `seenRev` is the revision of the record from which the screen
 * previewed the result.
 */
export const decide = ({ collection, id, updatedAt }, { decision, reason, reasonCode, seenRev = null }) =>
  callAndKeep('resolveReview', {
    collection,
    id,
    decision,
    reason,
    ...(reasonCode && { reasonCode }),
    seenAt: updatedAt,
    seenRev,
  });

// Acknowledges routine alerts, and gives how many of them are now closed. One that has changed meanwhile stays open.
export const clearRoutine = (items) => async (dispatch) => {
  let closed = 0;

  for (const some of chunk(items, limits.alertsClearedAtOnce)) {
    const seen = some.map(({ id, updatedAt }) => ({ id, seenAt: updatedAt }));
    const { alerts } = await dispatch(callAndKeep('clearRoutineAlerts', { alerts: seen }));

    closed += alerts.filter(({ status }) => status === 'closed').length;
  }

  return closed;
};

/** Asks the server to raise alerts for missed doses and shifts now. It also does so on a schedule, so a failure is ignored. */
export const lookForMissedDoses = () => (dispatch) => dispatch(callServer('sweepMissedDoses', {})).catch(() => {});

export const AUDIT_PAGE_SIZE = 40;

/** The query for one page of the audit trail, newest first, that follows the entry `last`. */
export const auditQuery = ({ userId, clientId, start, end, pageSize = AUDIT_PAGE_SIZE }, last) => ({
  collection: 'audit',
  where: [
    userId && ['userIds', 'array-contains', userId],
    clientId && ['clientId', '==', clientId],
    ['at', '>=', start],
    ['at', '<=', end],
  ].filter(Boolean),
  orderBy: 'at',
  descending: true,
  after: last && [last.at, last.id],
  limit: pageSize,
});

export const readAuditPage = (filter, last) => async (dispatch) => {
  const find = (query) => dispatch(findOnServer(query));

  return withSubjects(await find(auditQuery(filter, last)), find);
};
