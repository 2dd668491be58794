import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { stepText } from '#domain/protocols/protocols.js';
import { isRunning, stepsAt } from '#domain/protocols/seizure-timer.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { stopwatchText } from '#src/protocols/protocol-words.js';
import { selectTimers } from '#src/protocols/timer-thunks.js';

/** Home's way back to each seizure that is being timed or is not yet saved. */
export function TimerCards() {
  return useSelector(selectTimers).map((timer) => <TimerCard key={timer.id} timer={timer} />);
}

function TimerCard({ timer }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: timerId, clientId, startedAt } = timer;
  const running = isRunning(timer);
  const now = useNow(running ? every(1000, startedAt) : undefined);
  const elapsed = running ? stopwatchText(format, now - startedAt) : null;
  const title = running ? t('protocols:timer.running') : t('protocols:timer.unsaved');
  const detail = joinWithDots([useClientName(clientId), !running && format.dateTime(startedAt)]);
  const steps = running ? stepsAt(timer, now).current : [];
  const toDo = steps.map((step) => stepText(step, i18n.resolvedLanguage)).join('\n');

  return (
    <Card
      label={[title, detail, elapsed, toDo]}
      tone="danger"
      onPress={() => navigation.navigate(routes.seizureTimer, { clientId, timerId })}
    >
      <Row>
        <Column grow gap="xs">
          <Text color="danger" variant="strong">
            {title}
          </Text>
          <Text>{detail}</Text>
        </Column>
        {running ? (
          <Text color="danger" variant="figure">
            {elapsed}
          </Text>
        ) : null}
        <Icon color="danger" name="chevron-right" />
      </Row>
      {toDo ? <Text variant="strong">{toDo}</Text> : null}
    </Card>
  );
}
