import pick from 'lodash/pick.js';

import { DAMAGED } from './vault.js';

// How far sync has come, by storage key, as it starts out. Every sync moves the cursors, and few change the long coverage.
const AT_FIRST = {
  'progress/cursors': { cursors: {}, serverTime: null, serverFormat: null, firstSyncAt: null, lastSyncAt: null },
  'progress/coverage': { scope: null, coverage: {}, resume: {}, thinnedOn: null },
  'progress/decisions': { seenDecisionIds: [] },
  'progress/handovers': { handovers: {} },
};

export async function readProgress(shelf) {
  const stored = await shelf.read(Object.keys(AT_FIRST));
  const damaged = stored.includes(DAMAGED);

  // Without it nothing here can be trusted to be whole, and the server has all of it.
  if (damaged) await shelf.clear();

  return Object.assign({}, ...Object.values(AT_FIRST), ...(damaged ? [] : stored));
}

// The values to write for an advance, in the same step as the records that it speaks of.
export const progressValues = (progress, advance) =>
  Object.fromEntries(
    Object.entries(AT_FIRST)
      .filter(([, parts]) => Object.keys(advance).some((part) => part in parts))
      .map(([key, parts]) => [key, pick({ ...progress, ...advance }, Object.keys(parts))]),
  );
