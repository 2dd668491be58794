import { useTranslation } from 'react-i18next';

import { Section } from '#src/components/layout/section.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { roundSlotStatus } from '#src/medications/shown-slot-status.js';
import { useRound } from '#src/medications/use-round.js';

import { AsNeededCard } from './as-needed-card.jsx';
import { ChecklistButton } from './checklist-button.jsx';
import { ClientHeading } from './client-heading.jsx';
import { CountedDoseCard } from './counted-dose-card.jsx';
import { EntryCard } from './entry-card.jsx';
import { FollowUpCard } from './follow-up-card.jsx';
import { PatchCard } from './patch-card.jsx';
import { SlotCard } from './slot-card.jsx';

/** Lists rows of the round, as `clientRows` and `sectionRows` make them. `asNeeded` has the `holds` and `now` for its orders. */
export function DoseRows({ rows, asNeeded, ...list }) {
  const { t } = useTranslation();
  const round = useRound();
  const { now, today } = round;
  const kinds = {
    section: ({ section, count }) => (
      <Section detail={String(count)} title={t(`medications:round.section.${section}`)} />
    ),
    client: (client) => <ClientHeading withAvatar client={client} />,
    checklist: (checklist) => <ChecklistButton checklist={checklist} />,
    slot: (slot) => <SlotCard now={now} slot={slot} status={roundSlotStatus(slot, round)} today={today} />,
    counted: (dose) => <CountedDoseCard dose={dose} today={today} />,
    entry: (entry) => <EntryCard entry={entry} today={today} />,
    followUp: (entry) => <FollowUpCard entry={entry} today={today} />,
    patch: (patch) => <PatchCard now={now} patch={patch} today={today} />,
    order: (order) => <AsNeededCard {...asNeeded} order={order} />,
  };

  return <RecordList data={rows} renderItem={({ item: row }) => kinds[row.kind](row.item)} {...list} />;
}
