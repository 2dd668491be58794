import { useMemo } from 'react';

import { useTotals } from '#src/totals/use-totals.js';

/** The visits that are open now, everyone's or one worker's, as a `useRecords` result. They come from the totals, for supervisors. */
export function useOpenVisits(userId) {
  const totals = useTotals('openVisits');

  return useMemo(() => {
    const { parts, ...state } = totals;

    return { records: userId ? (parts.get(userId) ?? []) : [...parts.values()].flat(), ...state };
  }, [totals, userId]);
}
