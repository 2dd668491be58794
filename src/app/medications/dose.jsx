import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useTranslation } from 'react-i18next';

import { needsOnCall, shownDoseFlags } from '#domain/medications/dose-flags.js';
import { doseRights } from '#domain/medications/dose-rights.js';
import { entriesOfSameDose } from '#domain/medications/double-doses.js';
import { leadingEntry } from '#domain/medications/slot-status.js';
import { Button } from '#src/components/button.jsx';
import { Pair } from '#src/components/layout/pair.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ClientHeading } from '#src/components/medications/client-heading.jsx';
import { EntryCard } from '#src/components/medications/entry-card.jsx';
import { FollowUpSection } from '#src/components/medications/follow-up-section.jsx';
import { OmissionNotices } from '#src/components/medications/omission-notices.jsx';
import { PatchNotice } from '#src/components/medications/patch-notice.jsx';
import { ReadingsTaken } from '#src/components/medications/readings-taken.jsx';
import { VoidButton } from '#src/components/medications/void-button.jsx';
import { WhatWasOrdered } from '#src/components/medications/what-was-ordered.jsx';
import { WithDose } from '#src/components/medications/with-dose.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ChangeHistory } from '#src/components/records/change-history.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { OnCallNotice } from '#src/components/records/on-call-notice.jsx';
import { RecordFields } from '#src/components/records/record-fields.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useToday } from '#src/hooks/use-today.js';
import { entryParams } from '#src/medications/use-open-slot.js';
import { routes } from '#src/navigation/routes.js';

const DETAILS = [
  'scheduledAt',
  'painScale',
  'reaction',
  'refusalReason',
  'prnReason',
  'varianceReason',
  'voidReason',
  'notes',
];

function Changes({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Pair>
      <VoidButton
        entity="medAdmins"
        message={entry.slotId ? t('medications:void.scheduled') : t('medications:void.asNeeded')}
        record={entry}
      />
      <Button
        title={t('common:edit')}
        variant="outline"
        onPress={() => navigation.navigate(routes.doseEditor, entryParams(entry))}
      />
    </Pair>
  );
}

function Dose({ entry, context }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { locked, mayChange } = doseRights(useAccount().user, entry, useNow());
  const { clientId, orderId, slotId, day, voided } = entry;
  const others = entriesOfSameDose(entry, context.order, context.entries);
  const mayStillGive = slotId && !voided && !locked && leadingEntry([entry, ...others]).status === 'refused';
  const flags = shownDoseFlags(entry, context);
  const urgent = needsOnCall(entry, context);
  const unsent = [entry, ...others].find(({ sync }) => sync);

  return (
    <Screen footer={mayChange && !voided ? <Changes entry={entry} /> : null} title={t('medications:dose.title')}>
      <ClientHeading client={context.client} />
      <EntryCard asHeading entry={entry} today={today} />
      <FlagList compact={urgent} flags={flags.filter((flag) => flag !== 'refusedDose')} />
      {urgent ? <OnCallNotice flags={flags} record={unsent ?? entry} /> : null}
      {flags.includes('doseDiffers') ? <WhatWasOrdered entry={entry} order={context.order} /> : null}
      <RecordStanding record={entry} />
      <ReadingsTaken record={entry} />
      <PatchNotice entry={entry} order={context.order} today={today} />
      <RecordFields record={pick(entry, DETAILS)} />
      <OmissionNotices omissions={context.omissions.filter((omission) => omission.slotId === slotId)} />
      {mayStillGive ? (
        <Button
          icon="pill"
          title={t('medications:dose.takenLater')}
          variant="outline"
          onPress={() => navigation.replace(routes.administration, { clientId, orderId, slotId, day })}
        />
      ) : null}
      <FollowUpSection entry={entry} today={today} />
      {others.length > 0 ? (
        <Section title={t('medications:dose.others')}>
          {others.map((other) => (
            <EntryCard key={other.id} entry={other} today={today} />
          ))}
        </Section>
      ) : null}
      {!voided && (locked || !mayChange) ? (
        <Notice
          icon="lock-outline"
          message={locked ? t('medications:dose.locked') : t('medications:dose.notYours', { name: entry.authorName })}
          tone="neutral"
        />
      ) : null}
      <ChangeHistory record={entry} />
    </Screen>
  );
}

export function DoseScreen({ route: { params } }) {
  const { t } = useTranslation();
  const result = useRecord('medAdmins', params);
  const entry = result.record;
  const title = t('medications:dose.title');

  return entry ? (
    <WithDose key={entry.id} clientId={entry.clientId} day={entry.day} orderId={entry.orderId} title={title}>
      {({ context }) => <Dose context={context} entry={entry} />}
    </WithDose>
  ) : (
    <MissingRecord result={result} title={title} />
  );
}
