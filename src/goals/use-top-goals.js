import { useMemo } from 'react';

import { periods } from '#domain/calendar/periods.js';
import { countsBetween } from '#domain/goals/goal-counts.js';
import { countsBy, rankGoals } from '#domain/goals/goal-rates.js';
import { useAccount } from '#src/hooks/use-account.js';
import { byId } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

const SHOWN = 3;

/**
 * The goals that Home lists, ranked over the last 30 days. A supervisor's phone has trials only for the clients that it
 * follows, so it reads the server's `goalCounts` instead.
 */
export function useTopGoals(userId) {
  const { isSupervisor } = useAccount();
  const { from, to } = periods.last30(useToday());
  const clients = useRecords('clients');
  const goals = useRecords('goals', { current: true });
  const { records, ...state } = useRecords(
    ...(isSupervisor ? ['goalCounts', { current: true }] : ['goalTrials', { from, to, userId }]),
  );
  const { loading, complete, downloading } = jointState([clients, goals, state]);

  const rows = useMemo(() => {
    if (loading || !complete) return [];

    const clientOf = ({ clientId }) => byId(clients.records).get(clientId);
    const served = goals.records.filter((goal) => clientOf(goal) && !clientOf(goal).archived);
    const counts = isSupervisor
      ? Object.fromEntries(records.map((record) => [record.id, countsBetween(record, from, to, userId)]))
      : countsBy(records, 'goalId');

    return rankGoals(served, counts)
      .slice(0, SHOWN)
      .map((row) => ({ ...row, client: clientOf(row.goal) }));
  }, [loading, complete, clients.records, goals.records, isSupervisor, records, from, to, userId]);

  return { rows, loading, complete, downloading };
}
