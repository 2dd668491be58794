import { HandoverCard } from '#src/components/handover/handover-card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { AfterDosesLoad } from '#src/components/medications/after-doses-load.jsx';
import { BowelGapNotice } from '#src/components/readings/bowel-gap-notice.jsx';
import { RunningVisit } from '#src/components/visits/running-visit.jsx';

import { Shortcuts } from './shortcuts.jsx';
import { ToDoList } from './to-do-list.jsx';

/** The top of Home during a visit: serious news, the timer, the shortcuts, what to do next, and then the other news. */
export function CurrentVisit({ visit }) {
  return (
    <HandoverCard visit={visit}>
      <Column gap="sm">
        <RunningVisit visit={visit} />
        <Shortcuts clientId={visit.clientId} />
      </Column>
      <AfterDosesLoad>
        <BowelGapNotice clientId={visit.clientId} />
        <ToDoList visit={visit} />
      </AfterDosesLoad>
    </HandoverCard>
  );
}
