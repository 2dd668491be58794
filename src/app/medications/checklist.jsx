import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { drugLabel } from '#domain/drugs/drug-label.js';
import { allergyReasonsOf } from '#domain/drugs/order-drugs.js';
import { awaitsEntry, chartSlots } from '#domain/medications/slot-status.js';
import { UnreadAllergies } from '#src/components/drugs/unread-allergies.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ChecklistRow } from '#src/components/medications/checklist-row.jsx';
import { ClientHeading } from '#src/components/medications/client-heading.jsx';
import { SlotCard } from '#src/components/medications/slot-card.jsx';
import { StaleSyncNotice } from '#src/components/medications/stale-sync-notice.jsx';
import { Notice } from '#src/components/notice.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { SealedWorkNotice } from '#src/components/sync/sealed-work-notice.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { whenLabel } from '#src/medications/dose-words.js';
import { shownSlotStatus } from '#src/medications/shown-slot-status.js';
import { useChecklist } from '#src/medications/use-checklist.js';
import { useClientDoses } from '#src/medications/use-dose-context.js';
import { useJustOpened } from '#src/medications/use-just-opened.js';
import { slotParams } from '#src/medications/use-open-slot.js';
import { routes } from '#src/navigation/routes.js';

function Checklist({ context, day, scheduledAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const justOpened = useJustOpened();
  const slots = useMemo(() => chartSlots({ ...context, from: day, to: day }), [context, day]);
  const { form, lines, ready, now, setTicked } = useChecklist({ context, slots, scheduledAt });
  const [routine, others] = partition(lines, 'canTick');
  const [needForm, settled] = partition(others, ({ slot }) => awaitsEntry(slot));
  const openForm = ({ slot }) => navigation.navigate(routes.administration, slotParams(slot));

  const warningsOf = ({ slot, version, concerns, sharesIngredient }) => [
    ...concerns.map(({ name }) => t(`medications:concern.${name}.title`)),
    ...allergyReasonsOf(slot.order, version).map(({ allergy }) => t('drugs:allergy.explained', { allergy })),
    ...(sharesIngredient ? [t('checklist:sharesIngredient')] : []),
  ];

  const cardOf = (line) => (
    <SlotCard
      key={line.slot.id}
      now={now}
      slot={line.slot}
      status={shownSlotStatus(line.slot, { now, complete: context.complete })}
      today={today}
      warnings={awaitsEntry(line.slot) ? warningsOf(line) : undefined}
    />
  );

  return (
    <FormScreen
      form={form}
      saveDisabled={ready.length === 0}
      saveLabel={ready.length > 0 ? t('checklist:save', { count: ready.length }) : undefined}
      subtitle={`${fullName(context.client)} · ${whenLabel(format, scheduledAt, today)}`}
      title={t('checklist:title')}
    >
      <ClientHeading client={context.client} />
      <SealedWorkNotice doseAt={scheduledAt} />
      <StaleSyncNotice now={now} />
      <UnreadAllergies allergies={routine[0]?.slot.order.allergiesUnread} />
      {others
        .filter(({ tick }) => tick)
        .map((line) => (
          <Notice
            key={line.slot.id}
            announce
            action={{ title: t('checklist:changed.action'), onPress: () => openForm(line) }}
            message={t('checklist:changed.message', { time: format.time(line.tick.givenAt) })}
            title={t('checklist:changed.title', { drug: drugLabel(line.tick.ordered) })}
            tone="danger"
          />
        ))}
      {needForm.length > 0 ? <Section title={t('checklist:needForm')}>{needForm.map(cardOf)}</Section> : null}
      {routine.length > 0 ? (
        <Section
          detail={t('checklist:count', { ticked: ready.length, doses: routine.length })}
          title={t('checklist:routine')}
        >
          <RowGroup>
            {routine.map((line) => (
              <ChecklistRow
                key={line.slot.id}
                disabled={justOpened || form.saving}
                line={line}
                onChange={(ticked) => setTicked(line, ticked)}
                onOpen={() => openForm(line)}
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      {settled.length > 0 ? <Section title={t('checklist:settled')}>{settled.map(cardOf)}</Section> : null}
      {lines.length === 0 ? (
        <EmptyState icon="pill" message={t('medications:listHint')} title={t('checklist:empty')} />
      ) : null}
    </FormScreen>
  );
}

export function ChecklistScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { clientId, day, scheduledAt } = params;
  const context = useClientDoses({ clientId, day });
  // The last loaded records stay on screen while newer ones load. A spinner would unmount the form and its ticks.
  const [shown, setShown] = useState(null);

  if (shown !== context && !context.loading && context.client) setShown(context);

  return shown?.client.id === clientId ? (
    <Checklist key={`${clientId}/${scheduledAt}`} context={shown} day={day} scheduledAt={scheduledAt} />
  ) : (
    <MissingRecord result={context} title={t('checklist:title')} />
  );
}
