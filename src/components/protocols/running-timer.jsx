import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { dosesFrom } from '#domain/protocols/seizure-timer.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { SafetyChips } from '#src/components/about/safety-chips.jsx';
import { Button } from '#src/components/button.jsx';
import { Allergies } from '#src/components/clients/allergies.jsx';
import { EmergencyCalls } from '#src/components/events/emergency-calls.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useRecordsById } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { noteCall, stopTimer } from '#src/protocols/timer-thunks.js';
import { useProtocolDoses } from '#src/protocols/use-protocol-doses.js';
import { useTimerSteps } from '#src/protocols/use-timer-steps.js';
import { useReminderPermission } from '#src/reminders/use-reminder-permission.js';

import { StepList } from './step-list.jsx';
import { Stopwatch } from './stopwatch.jsx';
import { TimerCorrections } from './timer-corrections.jsx';

/** The seizure timer's screen while it runs. */
export function RunningTimer({ timer }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const scroll = useRef(null);
  const { id, clientId, steps } = timer;
  const client = useRecordsById('clients').get(clientId);
  const records = useProtocolDoses(clientId, 'seizure', { from: dosesFrom(timer) });
  const { allowed, onTime } = useReminderPermission();
  const { earlier, current, coming } = useTimerSteps(timer);
  const minute = current[0]?.minute;

  useEffect(() => {
    scroll.current?.scrollTo({ y: 0 });
  }, [minute, clientId]);

  const section = (title, shown) =>
    shown.length > 0 ? (
      <Section title={title}>
        <StepList records={records} shown={shown} steps={steps} />
      </Section>
    ) : null;

  return (
    <Screen
      footer={<Button icon="stop" title={t('protocols:timer.stop')} onPress={() => dispatch(stopTimer(id))} />}
      headerContent={
        <Row between wrap>
          <Stopwatch since={timer.startedAt} variant="display" />
          {coming.length > 0 ? (
            <Text color="onEveningMuted" maxFontSizeMultiplier={1.2} variant="label">
              {t('protocols:timer.next', { minute: coming[0].minute })}
            </Text>
          ) : null}
        </Row>
      }
      scrollRef={scroll}
      subtitle={useClientName(clientId)}
      title={t('protocols:name.seizure')}
    >
      <EmergencyCalls onDial={(call) => dispatch(noteCall(id, call))} />
      <StepList urgent records={records} shown={current} steps={steps} />
      {steps.length === 0 ? <Notice message={t('protocols:timer.noSteps')} tone="neutral" /> : null}
      {coming.length > 0 && (allowed === false || onTime === false) ? (
        <Notice icon="bell-off-outline" message={t('protocols:timer.mayNotRing')} tone="warning" />
      ) : null}
      {section(t('protocols:timer.earlier'), orderBy(earlier, 'minute', 'desc'))}
      {section(t('protocols:timer.coming'), coming)}
      {client ? (
        <Row wrap gap="xs">
          <Allergies client={client} />
          <SafetyChips client={client} />
        </Row>
      ) : null}
      <RowGroup>
        <ListRow
          icon="pill"
          title={t('protocols:timer.medications')}
          onPress={() => navigation.push(routes.client, { clientId, screen: routes.clientMedications })}
        />
        <ListRow
          icon="hospital-box-outline"
          title={t('about:sheet.title')}
          onPress={() => navigation.push(routes.hospitalSheet, { clientId })}
        />
      </RowGroup>
      <TimerCorrections timer={timer} />
    </Screen>
  );
}
