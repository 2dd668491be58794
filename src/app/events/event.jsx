import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { ABUSE, isUnfinished } from '#domain/events/events.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { ConfidentialNotice } from '#src/components/events/confidential-notice.jsx';
import { EmergencyCalls } from '#src/components/events/emergency-calls.jsx';
import { EventFacts } from '#src/components/events/event-facts.jsx';
import { EventStatus } from '#src/components/events/event-status.jsx';
import { SeizureChartNotice } from '#src/components/events/seizure-chart-notice.jsx';
import { CloseEventButton, PrintEventButton } from '#src/components/events/supervisor-actions.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { VoidButton } from '#src/components/medications/void-button.jsx';
import { ChangeHistory } from '#src/components/records/change-history.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { eventParams } from '#src/events/event-params.js';
import { eventLabel, partyLabel } from '#src/events/event-words.js';
import { useSaveTold } from '#src/events/use-save-told.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecord } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';

export function EventScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const saveTold = useSaveTold();
  const { user, isSupervisor } = useAccount();
  const clientName = useClientName(params.clientId);
  const result = useRecord(params.entity, params);
  const event = result.record;

  if (!event) return <MissingRecord result={result} title={t(`fields:entity.${params.entity}`)} />;

  const mayChange = !event.voided && (isSupervisor || event.userId === user.id);
  const toFinish = event.userId === user.id && isUnfinished(event);
  const open = (route) => () => navigation.navigate(route, eventParams(event));
  const edit = (
    <Button
      icon="pencil-outline"
      title={toFinish ? t('events:finish') : t('common:edit')}
      variant={toFinish ? 'primary' : 'outline'}
      onPress={open(routes.eventEditor)}
    />
  );
  const addTold = {
    title: t('events:told.change'),
    label: t('events:told.changeLabel'),
    onPress: open(routes.eventTold),
  };

  return (
    <Screen footer={mayChange ? edit : null} subtitle={clientName} title={t(`fields:entity.${params.entity}`)}>
      <EventStatus event={event} />
      {mayChange && !event.closedAt ? (
        <EmergencyCalls onTold={(entry) => saveTold(event, [...event.told, entry])} />
      ) : null}
      <RecordStanding withoutAcknowledged record={event} />
      <Section title={eventLabel(t, event)}>
        <EventFacts event={event} />
        {mayChange && event.eventType === 'seizure' ? <SeizureChartNotice event={event} /> : null}
      </Section>
      <Section action={mayChange ? addTold : null} title={t('fields:name.told')}>
        {event.told.length > 0 ? (
          <RowGroup>
            {sortBy(event.told, 'at').map(({ party, name, at }, index) => (
              <ListRow key={index} detail={joinWithDots([name, format.dateTime(at)])} title={partyLabel(t, party)} />
            ))}
          </RowGroup>
        ) : (
          <Text color="muted">{t('events:told.nobody')}</Text>
        )}
      </Section>
      {event.eventType === ABUSE ? <ConfidentialNotice /> : null}
      {isSupervisor ? <CloseEventButton event={event} /> : null}
      {/* A new `key` discards a PDF that a later change has outdated. */}
      {isSupervisor ? <PrintEventButton key={`${event.updatedAt}/${event.closedAt}`} event={event} /> : null}
      <ChangeHistory record={event} />
      {mayChange ? <VoidButton entity={params.entity} message={t('events:void')} record={event} /> : null}
    </Screen>
  );
}
