import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { VoidButton } from '#src/components/medications/void-button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { EntryOutcome } from '#src/components/pay/entry-outcome.jsx';
import { ChangeHistory } from '#src/components/records/change-history.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { RecordFields } from '#src/components/records/record-fields.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { lengthAndMiles, timeTypeLabel } from '#src/pay/pay-words.js';
import { useEntryTimes } from '#src/pay/use-entry-times.js';
import { useVisit } from '#src/visits/use-visit.js';

export function TimeEntryScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const result = useRecord('timeEntries', { id: params.id, day: params.day, userId: params.userId });

  if (!result.record) return <MissingRecord result={result} title={t('fields:entity.timeEntries')} />;

  return <TimeEntry entry={result.record} navigation={navigation} />;
}

// Only its worker and supervisors can read an entry, and both may correct it.
function TimeEntry({ entry, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, day, visitId, notes, voided, voidReason, sleepAgreed, interruptions } = entry;
  const { record: visit } = useVisit({ id: visitId, day, userId: entry.userId });
  const times = useEntryTimes(entry, visit, day);
  const edit = (
    <Button
      icon="pencil-outline"
      title={t('common:edit')}
      variant="outline"
      onPress={() => navigation.navigate(routes.timeEntryEditor, { id, day, userId: entry.userId })}
    />
  );

  return (
    <Screen footer={voided ? null : edit} subtitle={format.longDay(day)} title={timeTypeLabel(t, entry.timeType)}>
      <Card>
        <Text tabular color={voided ? 'muted' : 'text'} variant="figure">
          {lengthAndMiles(t, format, entry)}
        </Text>
        {times ? <Text tabular>{times}</Text> : null}
        {notes ? <Text>{notes}</Text> : null}
        {entry.enteredBy ? <Text variant="detail">{t('pay:enteredFor', { name: entry.authorName })}</Text> : null}
        <Byline record={{ ...entry, authorName: entry.enteredBy ?? entry.authorName }} />
      </Card>
      {voided ? (
        <Notice icon="cancel" message={t('medications:void.done', { reason: voidReason })} tone="neutral" />
      ) : null}
      <EntryOutcome entry={entry} />
      <RecordStanding record={entry} />
      <FlagList flags={entry.flags} />
      <RecordFields record={{ sleepAgreed, interruptions }} />
      {visit ? (
        <RowGroup>
          <ListRow
            detail={visit.clientName}
            icon="calendar-clock-outline"
            title={t('fields:entity.visits')}
            onPress={() => navigation.navigate(routes.visit, { id: visitId, day })}
          />
        </RowGroup>
      ) : null}
      <ChangeHistory record={entry} />
      {voided ? null : <VoidButton entity="timeEntries" message={t('pay:void')} record={entry} />}
    </Screen>
  );
}
