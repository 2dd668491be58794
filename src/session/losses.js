import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy.js';

import { selectFormDrafts } from '#src/store/drafts.js';
import { selectUnsent } from '#src/store/sync-status.js';
import { selectMissedPunches, selectPunch } from '#src/visits/punch-thunks.js';

/** What exists only on this phone, and a wipe would erase: `[{ labelKey, count }]`, by kind and with no client data. */
export const selectLosses = createSelector(
  [selectUnsent, (state) => state.local.outbox.unreadable, selectFormDrafts, selectMissedPunches, selectPunch],
  (unsent, unreadable, drafts, missedPunches, punch) =>
    Object.entries({
      ...countBy(unsent, ({ entity }) => `fields:entity.${entity}`),
      'settings:signOut.unreadable': unreadable,
      'settings:signOut.draft': drafts.length,
      // A punch that has failed is also among the missed ones.
      'settings:signOut.punch': missedPunches.length || Number(Boolean(punch)),
    }).flatMap(([labelKey, count]) => (count > 0 ? [{ labelKey, count }] : [])),
);

export const listLosses = (t, losses) => losses.map(({ labelKey, count }) => `• ${t(labelKey)}: ${count}`).join('\n');
