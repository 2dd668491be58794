import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EVENT_TYPES } from '#domain/events/events.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { SafetyChips } from '#src/components/about/safety-chips.jsx';
import { Button } from '#src/components/button.jsx';
import { EmergencyCalls } from '#src/components/events/emergency-calls.jsx';
import { HousemateSwitch } from '#src/components/groups/housemate-switch.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { EVENT_ICONS, eventLabel } from '#src/events/event-words.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { useStartTimer } from '#src/protocols/use-start-timer.js';

export function EmergencyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const client = useRecordsById('clients').get(clientId);
  const [told, setTold] = useState([]);
  const startTimer = useStartTimer(clientId, told);
  // The event came before the first call about it.
  const report = (eventType) =>
    navigation.replace(routes.eventEditor, { clientId, start: { eventType, told, at: told[0]?.at } });
  const open = (name) => () => navigation.navigate(name, { clientId });
  const earlier = { icon: 'history', label: t('events:title'), onPress: open(routes.events) };

  return (
    <Screen actions={[earlier]} subtitle={useClientName(clientId)} title={t('events:emergency')}>
      <EmergencyCalls onTold={(entry) => setTold((entries) => [...entries, entry])} />
      <HousemateSwitch clientId={clientId} onChange={(id) => navigation.setParams({ clientId: id })} />
      <Row wrap>
        {client ? <SafetyChips client={client} /> : null}
        <Button
          compact
          icon="hospital-box-outline"
          title={t('about:sheet.title')}
          variant="clear"
          onPress={open(routes.hospitalSheet)}
        />
      </Row>
      <Button {...startTimer} variant="dangerOutline" />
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
