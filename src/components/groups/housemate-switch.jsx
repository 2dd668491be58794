import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';

import { ResidentSwitch } from './resident-switch.jsx';

/** On a screen about one client of the open group visit, turns to another of its residents. */
export function HousemateSwitch({ clientId, onChange }) {
  const members = useClientVisits(useOpenVisit().visit).records;
  const shown = members.find((member) => member.clientId === clientId);

  return shown ? <ResidentSwitch choose={onChange} members={members} shown={shown} /> : null;
}
