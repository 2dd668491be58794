import { useMemo } from 'react';

import { incidentsBetween } from '#domain/behavior/behavior.js';
import { periods } from '#domain/calendar/periods.js';
import { useRegularClientIds } from '#src/clients/use-regular-client-ids.js';
import { useRegularsState } from '#src/clients/use-regulars-state.js';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

// The incidents of the last seven days, newest first: everyone's, or one worker's. In a large program a caregiver gets those
// of her regular clients.
export function useRecentIncidents(userId) {
  const today = useToday();
  const { timezone } = useAccount().agency;
  const result = useRecords('incidents', { ...periods.last7(today), clientIds: useRegularClientIds() });
  const regulars = useRegularsState();

  return useMemo(() => {
    const matching = result.records.filter((incident) => !userId || incident.userId === userId);

    return {
      ...jointState([result, regulars]),
      records: incidentsBetween(matching, periods.last7(today), timezone).sort((a, b) => b.startAt - a.startAt),
    };
  }, [result, regulars, userId, today, timezone]);
}
