import { createSelector } from '@reduxjs/toolkit';
import intersection from 'lodash/intersection.js';
import union from 'lodash/union.js';
import { shallowEqual, useSelector } from 'react-redux';

import { isSupervisor } from '#domain/records/access.js';
import { FEW_CLIENTS } from '#domain/records/phone-scope.js';
import { selectFollowed } from '#src/hooks/use-followed-clients.js';
import { selectAccount } from '#src/store/storage-slice.js';

/** Whether the user is a caregiver with so many clients that her figures cover only the regular ones. */
export const servesMany = (user) => !isSupervisor(user) && user.clientIds.length > FEW_CLIENTS;

// After an update from format 1, or on getting a 21st client, the phone has no regular clients until sync has worked them out.
const selectHasRegulars = (state) => Boolean(state.storage.progress.regularIds);

// Sync learns of a visit's client only with a signal, so the clients of unsent visits are added.
const selectRegularClientIds = createSelector(
  [(state) => selectAccount(state).user, selectHasRegulars, selectFollowed, (state) => state.storage.outbox.items],
  (user, hasRegulars, { regularIds }, items) => {
    if (!servesMany(user) || !hasRegulars) return undefined;

    const visitedIds = items.filter(({ entity }) => entity === 'visits').map(({ record }) => record.clientId);

    return union([...regularIds], intersection(visitedIds, user.clientIds)).sort();
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/**
 * For a caregiver in a large program, the sorted ids of her regular clients: those that she is scheduled with or has lately
 * visited, and their housemates. For anyone else it is undefined, which as a query's `clientIds` leaves nobody out.
 */
export const useRegularClientIds = () => useSelector(selectRegularClientIds);
