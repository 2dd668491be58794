import { wasPresentFor } from '#domain/groups/stays.js';
import { DOSE_WINDOW } from '#domain/medications/slot-status.js';
import { LONGEST_VISIT } from '#domain/visits/visit-span.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { slotParams } from '#src/medications/use-open-slot.js';
import { usePatchesToDo } from '#src/medications/use-patches-to-do.js';
import { useUnrecordedDoses } from '#src/medications/use-unrecorded-doses.js';
import { routes } from '#src/navigation/routes.js';
import { useSuppliesToDo } from '#src/supplies/use-supplies-to-do.js';
import { useTasksLeft } from '#src/tasks/use-tasks-left.js';
import { useWaiverNoteToDo } from '#src/waiver/use-waiver-note-to-do.js';

/** What is still to record for one client of an open visit, as { id, icon, title, route, params }. */
export function useStillToRecord(visit) {
  const format = useFormat();
  const { clientId, inAt } = visit;
  const slots = useUnrecordedDoses(clientId, inAt, Math.min(useNow(), inAt + LONGEST_VISIT));
  const patches = usePatchesToDo(visit).filter(({ params }) => params.clientId === clientId);
  const { counts } = useSuppliesToDo(visit);
  const tasks = useTasksLeft(visit);
  const waiverNote = useWaiverNoteToDo(visit);
  const wasHereFor = ({ scheduledAt }) =>
    wasPresentFor(visit.stays, { start: scheduledAt, end: scheduledAt + DOSE_WINDOW });
  const doses = slots.filter(wasHereFor).map((slot) => ({
    id: slot.id,
    icon: 'pill',
    title: `${slot.version.drugName}, ${format.time(slot.scheduledAt)}`,
    route: routes.administration,
    params: slotParams(slot),
  }));

  return [...patches, ...doses, ...counts, ...tasks, ...waiverNote];
}
