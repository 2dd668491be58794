import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy.js';

import { selectFormDrafts } from '#src/store/drafts.js';
import { selectUnsent } from '#src/store/sync-status.js';

/**
 * Makes the selector of what exists only on this phone, and so would be lost in a wipe: `[{ labelKey, count }]`, by kind
 * and with no client data.
 */
export const createLossesSelector = (features) =>
  createSelector(
    [selectUnsent, (state) => state.storage.outbox.unreadable, selectFormDrafts, ...features.losses],
    (unsent, unreadable, drafts, ...ofFeatures) =>
      [
        countBy(unsent, ({ entity }) => `fields:entity.${entity}`),
        { 'settings:signOut.unreadable': unreadable, 'settings:signOut.draft': drafts.length },
        ...ofFeatures,
      ]
        .flatMap((counts) => Object.entries(counts))
        .flatMap(([labelKey, count]) => (count > 0 ? [{ labelKey, count }] : [])),
  );

export const listLosses = (t, losses) => losses.map(({ labelKey, count }) => `• ${t(labelKey)}: ${count}`).join('\n');
