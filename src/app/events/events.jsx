import { useTranslation } from 'react-i18next';

import { addDays } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { EventCard } from '#src/components/events/event-card.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useEvents } from '#src/events/use-events.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useGrowingHistory } from '#src/hooks/use-growing-history.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';

/** One client's serious events or, without a `clientId`, the agency's. */
export function EventsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const clients = useRecordsById('clients');
  const clientId = route.params?.clientId;
  const { from, showEarlier } = useGrowingHistory('seriousEvents', clientId);
  const result = useEvents({ clientId, from, to: addDays(useToday(), 1) });
  const nameOf = (id) => (clients.has(id) ? fullName(clients.get(id)) : undefined);

  return (
    <Screen scroll={false} subtitle={nameOf(clientId)} title={t('events:title')}>
      <RecordList
        empty={{
          icon: 'shield-check-outline',
          title: t('events:empty.title', { date: format.date(from) }),
          message: t('events:empty.message'),
        }}
        header={
          clientId ? (
            <AddBar title={t('events:add')} onPress={() => navigation.navigate(routes.emergency, { clientId })} />
          ) : null
        }
        renderItem={({ item }) => <EventCard clientName={clientId ? null : nameOf(item.clientId)} event={item} />}
        result={result}
        onMore={showEarlier}
      />
    </Screen>
  );
}
