import { HandoverCard } from '#src/components/handover/handover-card.jsx';
import { AfterDosesLoad } from '#src/components/medications/after-doses-load.jsx';
import { BowelGapNotice } from '#src/components/readings/bowel-gap-notice.jsx';
import { RunningVisit } from '#src/components/visits/running-visit.jsx';

import { Shortcuts } from './shortcuts.jsx';
import { ToDoList } from './to-do-list.jsx';

/**
 * The top of Home during a visit: the shortcuts, serious news, the timer, what to do next, and then the other news. The
 * shortcuts come first so that no amount of news pushes Seizure and Emergency off the screen.
 */
export function CurrentVisit({ visit }) {
  return (
    <>
      <Shortcuts clientId={visit.clientId} />
      <HandoverCard visit={visit}>
        <RunningVisit visit={visit} />
        <AfterDosesLoad>
          <BowelGapNotice clientId={visit.clientId} />
          <ToDoList visit={visit} />
        </AfterDosesLoad>
      </HandoverCard>
    </>
  );
}
