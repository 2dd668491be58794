import { callAndKeep } from '#src/review/review-thunks.js';
import { findOnServer } from '#src/store/server-requests.js';

export const MISSED_PAGE_SIZE = 40;

/** The query for one page of a period's missed visits, newest first, that follows the alert `last`. */
export const missedVisitsPageQuery = ({ from, to }, last) => ({
  collection: 'alerts',
  where: [
    ['missed', '==', true],
    ['day', '>=', from],
    ['day', '<=', to],
  ],
  orderBy: 'day',
  descending: true,
  after: last && [last.day, last.id],
  limit: MISSED_PAGE_SIZE,
});

export const readMissedPage = (period, last) => findOnServer(missedVisitsPageQuery(period, last));

/** Returns a missed visit to Review. */
export const reopenMissedVisit = ({ id, updatedAt }) => callAndKeep('reopenMissedVisit', { id, seenAt: updatedAt });
