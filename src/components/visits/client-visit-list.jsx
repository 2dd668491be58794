import orderBy from 'lodash/orderBy.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { dayOf } from '#domain/calendar/days.js';
import { presentSpan } from '#domain/groups/client-visits.js';
import { Card } from '#src/components/card.jsx';
import { GroupVisitCard } from '#src/components/groups/group-visit-card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

import { VisitCard } from './visit-card.jsx';

const NAMES = ['authorName'];

/**
 * A client's visits, from the `result` of useVisitsOfClient. A caregiver sees her own in full, and of her colleagues' only who
 * came and when.
 */
export function ClientVisitList({ result, filters }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const today = useToday();
  const { user, agency, isSupervisor } = useAccount();

  const rows = useMemo(
    () =>
      orderBy(result.records, (visit) => presentSpan(visit).start, 'desc').map((visit) => ({
        id: visit.id,
        day: dayOf(presentSpan(visit).start, agency.timezone),
        visit,
      })),
    [result.records, agency.timezone],
  );

  function card({ day, visit }) {
    if (visit.stays) return <GroupVisitCard day={day} visit={visit} />;
    if (isSupervisor || visit.userId === user.id) return <VisitCard day={day} names={NAMES} visit={visit} />;

    return (
      <Card label={[visit.authorName, words.span(visit, day)]}>
        <Text variant="strong">{visit.authorName}</Text>
        <Text tabular variant="detail">
          {words.span(visit, day)}
        </Text>
      </Card>
    );
  }

  function renderRow({ item: { day, visit }, index }) {
    return (
      <Column gap="sm">
        {day === rows[index - 1]?.day ? null : (
          <Text level={2} variant="heading">
            {format.nearDay(day, today)}
          </Text>
        )}
        {card({ day, visit })}
      </Column>
    );
  }

  return (
    <RecordList
      data={rows}
      empty={{ icon: 'calendar-blank-outline', title: t('history:empty.title'), message: t('history:empty.message') }}
      header={filters}
      renderItem={renderRow}
      result={result}
    />
  );
}
