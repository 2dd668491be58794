import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { assignedIdsOf, hasFewClients } from '#domain/records/phone-scope.js';

export const selectFollowed = createSelector(
  [(state) => state.storage.progress.scope, (state) => state.storage.progress.regularIds],
  (scope, regularIds) => {
    const clientIds = new Set(scope?.clientIds);
    const assignedIds = scope ? assignedIdsOf(scope) : [];

    return {
      clientIds,
      regularIds: new Set([
        ...(scope && hasFewClients(scope) ? assignedIds : []),
        ...(regularIds ?? []).filter((id) => clientIds.has(id)),
      ]),
      all: assignedIds.every((id) => clientIds.has(id)),
    };
  },
);

/**
 * The `clientIds` whose history this phone keeps, and whether `all` of the user's assigned clients are among them. `regularIds`
 * leaves out those that she has only opened. Both are Sets.
 */
export const useFollowedClients = () => useSelector(selectFollowed);
