import { callServer, keepCopies } from './server-requests.js';

const OFFLINE = ['unreachable', 'timeout'];

function explained(error) {
  const cause = error.details?.cause ?? (OFFLINE.includes(error.code) ? 'offline' : null);

  return cause ? Object.assign(error, { messageKey: `review:refusal.${cause}` }) : error;
}

export const decide =
  ({ collection, id, updatedAt }, decision, reason) =>
  async (dispatch) => {
    const copies = await dispatch(
      callServer('resolveReview', { collection, id, decision, reason, seenAt: updatedAt }),
    ).catch((error) => Promise.reject(explained(error)));

    await dispatch(keepCopies(copies));
  };

// The server also does this on a schedule, so a failure here only delays it.
export const lookForMissedDoses = () => (dispatch) => dispatch(callServer('sweepMissedDoses', {})).catch(() => {});

export const AUDIT_PAGE_SIZE = 40;

// Newest first, going on from the entry `last`.
export const auditQuery = ({ userId, clientId, start, end }, last) => ({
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
  limit: AUDIT_PAGE_SIZE,
});
