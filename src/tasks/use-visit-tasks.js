import { addDays, DAY } from '#domain/calendar/days.js';
import { tasksOfVisit } from '#domain/tasks/visit-tasks.js';
import { LONGEST_VISIT, MOST_DAYS_MOVED } from '#domain/visits/visit-span.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

/** A visit's `tasks`, as VisitTasks, and those of them that are `left`, with the state of useRecords. */
export function useVisitTasks(visit) {
  const { timezone } = useAccount().agency;
  const now = useNow();
  const { clientId, day } = visit;
  const plan = useRecords('careTasks', { clientId });
  // Every day that the visit can have had, since a correction of its times leaves its results where they were.
  const results = useRecords(
    'taskResults',
    plan.records.length > 0
      ? { clientId, from: addDays(day, -MOST_DAYS_MOVED), to: addDays(day, MOST_DAYS_MOVED + LONGEST_VISIT / DAY) }
      : null,
  );
  const state = jointState([plan, results]);
  const tasks = state.loading
    ? []
    : tasksOfVisit(visit, { tasks: plan.records, results: results.records, now, timezone });

  return { ...state, tasks, left: tasks.filter(({ isLeft }) => isLeft) };
}
