import { createSelector } from '@reduxjs/toolkit';

import { selectMissedPunches, selectPunch } from './punch-thunks.js';

/** A punch that waits for GPS counts as waiting work, and one that failed as work that she must see to. */
export const selectUnsentPunch = createSelector([selectPunch], (punch) => ({
  waiting: punch && !punch.failure ? 1 : 0,
  refused: punch?.failure ? 1 : 0,
}));

/** The punches that are not yet part of a visit, and that a wipe would erase. */
export const selectPunchLosses = createSelector([selectMissedPunches, selectPunch], (missed, punch) => ({
  // A punch that has failed is also among the missed ones.
  'settings:signOut.punch': missed.length || Number(Boolean(punch)),
}));
