import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy.js';

import { isPreferenceKey } from '#src/store/preferences.js';
import { selectUnsent } from '#src/store/sync-status.js';

/** What exists only on this phone, and a wipe would erase: `[{ labelKey, count }]`, by kind and with no client data. */
export const selectLosses = createSelector(
  [selectUnsent, (state) => state.local.outbox.unreadable, (state) => state.drafts],
  (unsent, unreadable, drafts) =>
    Object.entries({
      ...countBy(unsent, ({ entity }) => `fields:entity.${entity}`),
      'settings:signOut.unreadable': unreadable,
      'settings:signOut.draft': Object.keys(drafts).filter((key) => !isPreferenceKey(key)).length,
    }).flatMap(([labelKey, count]) => (count > 0 ? [{ labelKey, count }] : [])),
);

export const listLosses = (t, losses) => losses.map(({ labelKey, count }) => `• ${t(labelKey)}: ${count}`).join('\n');
