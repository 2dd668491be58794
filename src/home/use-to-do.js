import { useEventsToDo } from '#src/events/use-events-to-do.js';
import { useDosesToDo } from '#src/medications/use-doses-to-do.js';
import { usePatchesToDo } from '#src/medications/use-patches-to-do.js';
import { useReadingsToDo } from '#src/readings/use-readings-to-do.js';
import { useSuppliesToDo } from '#src/supplies/use-supplies-to-do.js';
import { useTasksToDo } from '#src/tasks/use-tasks-to-do.jsx';
import { useWaiverNoteToDo } from '#src/waiver/use-waiver-note-to-do.js';

/**
 * What there is to do during an open visit. Each feature gives its rows, and none for a client who does not use it.
 *
 * @returns {import('./to-do.js').ToDo[]}
 */
export function useToDo(visit) {
  const patches = usePatchesToDo(visit);
  const doses = useDosesToDo(visit);
  const reports = useEventsToDo(visit);
  const { counts, low } = useSuppliesToDo(visit);
  const tasks = useTasksToDo(visit);
  const readings = useReadingsToDo(visit);
  const waiverNote = useWaiverNoteToDo(visit);

  return [...patches, ...doses, ...reports, ...counts, ...tasks, ...readings, ...waiverNote, ...low];
}
