import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { useClientName } from '#src/clients/use-client-name.js';
import { Screen } from '#src/components/layout/screen.jsx';
import { EntryCard } from '#src/components/medications/entry-card.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

/** Lists one day's entries for one as-needed order. A cell of the month grid with several entries opens it. */
export function AsNeededDayScreen({ route }) {
  const { t } = useTranslation();
  const { clientId, orderId, day } = route.params;
  const format = useFormat();
  const today = useToday();
  const clientName = useClientName(clientId);
  const result = useRecords('medAdmins', { clientId, from: day, to: day });
  const entries = result.records.filter((entry) => entry.orderId === orderId && !entry.slotId);

  return (
    <Screen
      scroll={false}
      subtitle={joinWithDots([clientName, format.day(day)])}
      title={t('medications:asNeeded.title')}
    >
      <RecordList
        data={sortBy(entries, 'givenAt')}
        empty={{ icon: 'pill', title: t('medications:client.empty') }}
        renderItem={({ item }) => <EntryCard day={day} entry={item} today={today} />}
        result={result}
      />
    </Screen>
  );
}
