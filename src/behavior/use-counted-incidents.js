import { useMemo } from 'react';

import { useTotals } from '#src/totals/use-totals.js';

/** The incidents of the last seven days as the totals know them, everyone's or one worker's, as a `useRecords` result. */
export function useCountedIncidents(userId) {
  const { parts, ...state } = useTotals('incidents');
  const records = useMemo(
    () => [...parts.values()].flat().filter((incident) => !userId || incident.userId === userId),
    [parts, userId],
  );

  return { records, ...state };
}
