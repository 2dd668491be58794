import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EVENT_TYPES } from '#domain/events/events.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { EmergencyCalls } from '#src/components/events/emergency-calls.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { EVENT_ICONS, eventLabel } from '#src/events/event-words.js';
import { routes } from '#src/navigation/routes.js';

export function EmergencyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const [told, setTold] = useState([]);
  // The event came before the first call about it.
  const report = (eventType) =>
    navigation.replace(routes.eventEditor, { clientId, start: { eventType, told, at: told[0]?.at } });
  const earlier = {
    icon: 'history',
    label: t('events:title'),
    onPress: () => navigation.navigate(routes.events, { clientId }),
  };

  return (
    <Screen actions={[earlier]} subtitle={useClientName(clientId)} title={t('events:emergency')}>
      <EmergencyCalls onTold={(entry) => setTold((entries) => [...entries, entry])} />
      <Section title={t('events:add')}>
        <RowGroup>
          {EVENT_TYPES.map((eventType) => (
            <ListRow
              key={eventType}
              icon={EVENT_ICONS[eventType]}
              title={eventLabel(t, { eventType })}
              onPress={() => report(eventType)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
