import { useTranslation } from 'react-i18next';

import { noteOutcome } from '#domain/waiver/waiver-units.js';
import { Column } from '#src/components/layout/column.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Text } from '#src/components/text.jsx';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecord } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useVisit } from '#src/visits/use-visit.js';

/** The units that will be billed after one decision on a waiver note. */
export function UnitsOutcome({ item, decision }) {
  const { t } = useTranslation();
  const now = useNow();
  const { clientId, day, visitId } = item.record;
  const found = useVisit({ id: visitId, day, withRemoved: true });
  const notes = useRecords('waiverNotes', { clientId, from: day, to: day });
  const members = useClientVisits(found.record);
  const visit = members.records.find((one) => one.clientId === clientId);
  const { record: program } = useRecord('programs', { id: visit?.programId });
  const { loading, complete, downloading } = jointState([found, members, notes]);

  if (loading) return <Loading />;
  if (!complete) return <NotDownloaded downloading={downloading} />;

  const { note, units, total, most } = noteOutcome(item, decision, { visit, program, notes: notes.records, now });

  return (
    <Column gap="xs">
      <Text variant="heading">
        {units > 0 ? t('waiver:outcome.billed', { count: units, code: note.serviceCode }) : t('waiver:outcome.nothing')}
      </Text>
      {most === null ? <Text variant="detail">{t('versions:unknown.units')}</Text> : null}
      {visit && most !== null ? (
        <Text color={total > most ? 'danger' : 'muted'} variant="detail">
          {t(total > most ? 'waiver:outcome.over' : 'waiver:outcome.within', { total, most })}
        </Text>
      ) : null}
    </Column>
  );
}
