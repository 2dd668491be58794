import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { nameWithCode } from '#domain/clients/service-names.js';
import { startDay } from '#domain/visits/visit-span.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { WaiverDraftNotice } from '#src/components/drafts/waiver-draft-notice.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ChangeHistory } from '#src/components/records/change-history.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { NoteCorrections } from '#src/components/waiver/note-corrections.jsx';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';
import { useVisit } from '#src/visits/use-visit.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';
import { useServiceName } from '#src/waiver/use-service-name.js';

export function WaiverNoteScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const { clientId, id, day } = params;
  const { agency, isSupervisor } = useAccount();
  const clientName = useClientName(clientId);
  const serviceNameOf = useServiceName();
  const result = useRecord('waiverNotes', params);
  const note = result.record;
  const { record: shared } = useVisit({
    id: note?.visitId,
    day,
    withRemoved: isSupervisor,
  });
  const visit = useClientVisits(shared).records.find((one) => one.clientId === clientId);
  const { records } = useRecords('addenda', { clientId, from: day, to: day });
  const addenda = sortBy(records, 'createdAt').filter(({ waiverNoteId }) => waiverNoteId === id);
  const title = t('fields:entity.waiverNotes');

  if (!note) return <MissingRecord result={result} title={title} />;

  // `sync` cannot tell whether the note was sent, since a supervisor's unsent correction also sets it.
  const unsent = note.receivedAt == null;
  const visitDay = visit ? startDay(visit, agency.timezone) : day;
  const action = (
    <Button
      icon={unsent ? 'pencil-outline' : 'plus'}
      title={unsent ? t('common:edit') : t('waiver:addendum.add')}
      variant="outline"
      onPress={() => navigation.navigate(unsent ? routes.waiverNoteEditor : routes.waiverAddendum, params)}
    />
  );

  return (
    <Screen footer={action} subtitle={clientName} title={title}>
      <WaiverDraftNotice note={note} />
      <RecordStanding record={note} />
      {note.voided ? (
        <Notice
          icon="cancel"
          message={t('review:history.reason', { reason: note.voidReason })}
          title={t('waiver:voided')}
          tone="neutral"
        />
      ) : null}
      <FlagList flags={note.flags} />
      <Byline record={note} />
      <RowGroup>
        {visit ? (
          <ListRow
            detail={words.span(visit, visitDay)}
            icon="clock-outline"
            title={t('waiver:visitOn', { day: format.day(visitDay) })}
            onPress={() => navigation.navigate(routes.visit, { id: visit.id, day })}
          />
        ) : (
          <ValueRow label={t('fields:entity.visits')} value={format.date(day)} />
        )}
        <ValueRow
          label={t('fields:name.serviceCode')}
          value={nameWithCode(serviceNameOf(note, visit), note.serviceCode)}
        />
        <ValueRow label={t('fields:name.units')} value={format.number(note.units)} />
      </RowGroup>
      {isSupervisor && !unsent ? <NoteCorrections hasVisit={Boolean(visit) && !visit.deleted} note={note} /> : null}
      {['activities', 'response'].map((key) => (
        <Section key={key} gap="xs" title={t(`fields:name.${key}`)}>
          <Text>{note[key]}</Text>
        </Section>
      ))}
      <Notice
        icon={unsent ? 'draw' : 'lock-outline'}
        message={unsent ? t('waiver:editableUntilSent') : t('waiver:readOnly')}
        title={t('waiver:attestedBy', { name: note.authorName })}
        tone="neutral"
      />
      {addenda.length > 0 ? (
        <Section title={t('waiver:addendum.title')}>
          {addenda.map((addendum) => (
            <Card key={addendum.id}>
              <Text>{addendum.text}</Text>
              <Byline record={addendum} />
            </Card>
          ))}
        </Section>
      ) : null}
      <ChangeHistory record={note} />
    </Screen>
  );
}
