import { UnitsNotice } from '#src/components/authorizations/units-notice.jsx';
import { ProfileRow } from '#src/components/clients/profile-row.jsx';
import { ResidentSwitch } from '#src/components/groups/resident-switch.jsx';
import { WhoIsHereRow } from '#src/components/groups/who-is-here-row.jsx';
import { HandoverCard } from '#src/components/handover/handover-card.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { AfterDosesLoad } from '#src/components/medications/after-doses-load.jsx';
import { BowelGapNotice } from '#src/components/readings/bowel-gap-notice.jsx';
import { RunningVisit } from '#src/components/visits/running-visit.jsx';
import { useResidentInView } from '#src/groups/use-resident-in-view.js';

import { Shortcuts } from './shortcuts.jsx';
import { ToDoList } from './to-do-list.jsx';

/**
 * The top of Home during a visit: the shortcuts, serious news, the timer, what to do next, and then the other news. The
 * shortcuts come first so that no amount of news pushes Seizure and Emergency off the screen. In a group visit these are for the
 * resident in view, but serious news of her housemates shows too.
 */
export function CurrentVisit({ visit }) {
  const inView = useResidentInView(visit);
  const { shown, others } = inView;
  // Ticking who is here is the first thing to do in a house. Once that is done, the row gives way to the care.
  const whoIsHere = <WhoIsHereRow visit={visit} />;

  return (
    <>
      <ResidentSwitch {...inView} />
      <Shortcuts clientId={shown.clientId} />
      <HandoverCard key={shown.clientId} housemates={others} visit={shown}>
        <RunningVisit brief visit={visit} />
        {shown.stays ? null : whoIsHere}
        <AfterDosesLoad>
          <BowelGapNotice clientId={shown.clientId} />
          <ToDoList visit={shown} />
        </AfterDosesLoad>
        <RowGroup>
          <ProfileRow clientId={shown.clientId} />
        </RowGroup>
        {shown.stays ? whoIsHere : null}
      </HandoverCard>
      <UnitsNotice service={shown} whose={inView.members.length > 1 ? shown.clientName : undefined} />
    </>
  );
}
