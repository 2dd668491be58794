import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useGroupToRecord } from '#src/groups/use-group-to-record.js';
import { useUnsavedSeizures } from '#src/protocols/use-unsaved-seizures.js';
import { useStillToRecord } from '#src/visits/use-still-to-record.js';

/**
 * Gives `children` the list of what is still to record in an open visit, for all of its clients. It is a component because each
 * client needs her own hooks, and a hook cannot be called in a loop.
 */
export function WithStillToRecord({ visit, children }) {
  const seizures = useUnsavedSeizures();
  const group = useGroupToRecord(visit);
  const members = useClientVisits(visit).records;

  return collect(members, [...seizures, ...group], children);
}

const collect = (members, found, render) =>
  members.length > 0 ? <NextClient found={found} members={members} render={render} /> : render(found);

function NextClient({ members: [visit, ...rest], found, render }) {
  const items = useStillToRecord(visit).map((item) =>
    visit.stays ? { ...item, id: `${visit.clientId}/${item.id}`, title: `${visit.clientName}: ${item.title}` } : item,
  );

  return collect(rest, [...found, ...items], render);
}
