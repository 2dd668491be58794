import { useTranslation } from 'react-i18next';

import { readingFlags } from '#domain/readings/reading-limits.js';
import { isUrgent } from '#domain/review/review.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { SeizureReportButton } from '#src/components/events/seizure-report-button.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { VoidButton } from '#src/components/medications/void-button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { LowSugarSteps } from '#src/components/protocols/low-sugar-steps.jsx';
import { OutsideLimitsNotice } from '#src/components/readings/outside-limits-notice.jsx';
import { ChangeHistory } from '#src/components/records/change-history.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { OnCallNotice } from '#src/components/records/on-call-notice.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { typeLabel, valueLabel } from '#src/readings/reading-words.js';

export function ReadingScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { user, isSupervisor } = useAccount();
  const clientName = useClientName(params.clientId);
  const result = useRecord('readings', params);
  const reading = result.record;

  if (!reading) return <MissingRecord result={result} title={t('fields:entity.readings')} />;

  const { notes, voided, voidReason } = reading;
  // An unsent reading has no flags from the server yet.
  const flags = reading.sync ? readingFlags(reading) : (reading.flags ?? []);
  const title = typeLabel(t, reading.readingType);
  const mayChange = !voided && (isSupervisor || reading.userId === user.id);
  const edit = (
    <Button
      icon="pencil-outline"
      title={t('common:edit')}
      variant="outline"
      onPress={() => navigation.navigate(routes.readingEditor, params)}
    />
  );

  return (
    <Screen footer={mayChange ? edit : null} subtitle={clientName} title={title}>
      <Card>
        <Text tabular color={voided ? 'muted' : 'text'} variant="figure">
          {valueLabel(t, reading) || title}
        </Text>
        {notes ? <Text>{notes}</Text> : null}
        <Byline at={reading.at} record={reading} />
      </Card>
      {voided ? (
        <Notice icon="cancel" message={t('medications:void.done', { reason: voidReason })} tone="neutral" />
      ) : null}
      <OutsideLimitsNotice reading={reading} />
      <LowSugarSteps reading={reading} />
      <FlagList flags={flags.filter((flag) => flag !== 'outsideLimits')} />
      {flags.some(isUrgent) ? <OnCallNotice flags={flags} record={reading} /> : null}
      {reading.readingType === 'seizure' ? <SeizureReportButton mayReport={mayChange} reading={reading} /> : null}
      <RecordStanding record={reading} />
      <ChangeHistory record={reading} />
      {mayChange ? <VoidButton entity="readings" message={t('readings:void')} record={reading} /> : null}
    </Screen>
  );
}
