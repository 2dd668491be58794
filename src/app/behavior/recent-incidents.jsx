import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { useRecentIncidents } from '#src/behavior/use-recent-incidents.js';
import { IncidentCard } from '#src/components/behavior/incident-card.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useRecordsById } from '#src/hooks/use-record.js';

export function RecentIncidentsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const clients = useRecordsById('clients');

  return (
    <Screen scroll={false} title={t('behavior:recent')}>
      <RecordList
        empty={{ icon: 'emoticon-happy-outline', title: t('behavior:noneRecent') }}
        renderItem={({ item }) => (
          <IncidentCard
            clientName={clients.has(item.clientId) ? fullName(clients.get(item.clientId)) : null}
            incident={item}
          />
        )}
        result={useRecentIncidents(params?.userId)}
      />
    </Screen>
  );
}
