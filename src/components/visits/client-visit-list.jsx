import orderBy from 'lodash/orderBy.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { dayOf } from '#domain/calendar/days.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

import { VisitCard } from './visit-card.jsx';

const NAMES = ['authorName'];

/** A client's visits as a caregiver may see them: her own in full, and of her colleagues' only who came and when. */
export function ClientVisitList({ clientId, period, filters }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const today = useToday();
  const { user, agency } = useAccount();
  const own = useRecords('visits', { clientId, userId: user.id, ...period });
  const summaries = useRecords('visitSummaries', { clientId, ...period });

  const rows = useMemo(() => {
    const visits = [...own.records, ...summaries.records.filter(({ userId }) => userId !== user.id)];

    return orderBy(visits, (visit) => visitSpan(visit).start, 'desc').map((visit) => ({
      id: visit.id,
      day: dayOf(visitSpan(visit).start, agency.timezone),
      visit,
    }));
  }, [own.records, summaries.records, user.id, agency.timezone]);

  function renderRow({ item: { day, visit }, index }) {
    const span = words.span(visit, day);

    return (
      <Column gap="sm">
        {day === rows[index - 1]?.day ? null : (
          <Text level={2} variant="heading">
            {format.nearDay(day, today)}
          </Text>
        )}
        {visit.userId === user.id ? (
          <VisitCard day={day} names={NAMES} visit={visit} />
        ) : (
          <Card label={[visit.authorName, span]}>
            <Text variant="strong">{visit.authorName}</Text>
            <Text tabular variant="detail">
              {span}
            </Text>
          </Card>
        )}
      </Column>
    );
  }

  return (
    <RecordList
      data={rows}
      empty={{ icon: 'calendar-blank-outline', title: t('history:empty.title'), message: t('history:empty.message') }}
      header={filters}
      renderItem={renderRow}
      result={jointState([own, summaries])}
    />
  );
}
