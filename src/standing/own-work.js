import union from 'lodash/union.js';

import { ownWork } from '#domain/standing/standing.js';
import { readRecords } from '#src/store/queries.js';
import { selectAccount } from '#src/store/storage-slice.js';

export const ownWorkQueries = (userId) => ({
  conflicts: { current: true, userId },
  decisions: { current: true, userId },
});

/** Where the phone stores which decisions the user has seen. */
export const seenDecisionsEntry = { key: 'progress/decisions', initial: { seenDecisionIds: [] } };

export const selectSeenDecisionIds = (state) => state.storage.progress.seenDecisionIds;

export const selectFirstSyncAt = (state) => state.storage.progress.firstSyncAt;

/** Reads what `useOwnWork` gives, for code that runs outside React. */
export const readOwnWork = () => async (dispatch, getState) => {
  const queries = ownWorkQueries(selectAccount(getState()).user.id);

  return ownWork({
    conflicts: await dispatch(readRecords('conflicts', queries.conflicts)),
    decisions: await dispatch(readRecords('decisions', queries.decisions)),
    seenIds: selectSeenDecisionIds(getState()),
    firstSyncAt: selectFirstSyncAt(getState()),
  });
};

/**
 * Marks decisions as seen, which takes them off Home. The mark is kept only on this phone, so it needs no connection.
 */
export const markDecisionsSeen =
  (ids) =>
  (dispatch, getState, { records }) =>
    records.updateProgress(({ seenDecisionIds }) => ({ seenDecisionIds: union(seenDecisionIds, ids) }));
