import { useMemo } from 'react';

import { TOP_GOALS } from '#domain/goals/goal-rates.js';
import { bestGoals } from '#domain/goals/goal-totals.js';
import { useTotals } from '#src/totals/use-totals.js';

/** `useTopGoals` for a supervisor, from the totals: over everyone's trials or one worker's. */
export function useAgencyGoals(userId) {
  const { parts, ...state } = useTotals('goals');

  return { rows: useMemo(() => bestGoals(parts, { userId, most: TOP_GOALS }), [parts, userId]), ...state };
}
