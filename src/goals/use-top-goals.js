import { useMemo } from 'react';

import { periods } from '#domain/calendar/periods.js';
import { fullName } from '#domain/clients/clients.js';
import { countsBy, rankGoals, TOP_GOALS } from '#domain/goals/goal-rates.js';
import { useRegularClientIds } from '#src/clients/use-regular-client-ids.js';
import { useRegularsState } from '#src/clients/use-regulars-state.js';
import { byId } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

/** The goals that a caregiver's Home lists, ranked over the last 30 days, as `rows` of { goal, clientName, rate, total }. */
export function useTopGoals() {
  const { from, to } = periods.last30(useToday());
  const clientIds = useRegularClientIds();
  const clients = useRecords('clients');
  const goals = useRecords('goals', { current: true });
  const { records, ...state } = useRecords('goalTrials', { clientIds, from, to });
  const { loading, complete, downloading } = jointState([clients, goals, state, useRegularsState()]);

  const rows = useMemo(() => {
    if (loading || !complete) return [];

    const clientOf = ({ clientId }) => byId(clients.records).get(clientId);
    const served = goals.records.filter((goal) => clientOf(goal) && !clientOf(goal).archived);

    return rankGoals(served, countsBy(records, 'goalId'))
      .slice(0, TOP_GOALS)
      .map((row) => ({ ...row, clientName: fullName(clientOf(row.goal)) }));
  }, [loading, complete, clients.records, goals.records, records]);

  return { rows, loading, complete, downloading };
}
