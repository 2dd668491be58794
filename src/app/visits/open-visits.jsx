import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { isOpenTooLong } from '#domain/visits/visit-span.js';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { VisitCard } from '#src/components/visits/visit-card.jsx';
import { useNow } from '#src/hooks/use-now.js';
import { useToday } from '#src/hooks/use-today.js';
import { useOpenVisits } from '#src/visits/use-open-visits.js';

const NAMES = ['authorName', 'clientName'];

export function OpenVisitsScreen({ route: { params: { userId, tooLong } = {} } }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday();
  const result = useOpenVisits(userId);
  const visits = result.records.filter((visit) => !tooLong || isOpenTooLong(visit, now));

  return (
    <Screen scroll={false} title={t(tooLong ? 'home:team.tooLong' : 'home:team.clockedIn')}>
      <RecordList
        data={sortBy(visits, 'inAt')}
        empty={{ icon: 'clock-check-outline', title: t(tooLong ? 'home:team.noneTooLong' : 'home:team.nobody') }}
        renderItem={({ item }) => <VisitCard day={today} names={NAMES} visit={item} />}
        result={result}
      />
    </Screen>
  );
}
