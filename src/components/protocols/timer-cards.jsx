import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isRunning } from '#domain/protocols/seizure-timer.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { selectTimers } from '#src/protocols/timer-thunks.js';

import { Stopwatch } from './stopwatch.jsx';

/** Home's way back to each seizure that is being timed or is not yet saved. */
export function TimerCards() {
  return useSelector(selectTimers).map((timer) => <TimerCard key={timer.id} timer={timer} />);
}

function TimerCard({ timer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: timerId, clientId, startedAt } = timer;
  const running = isRunning(timer);
  const title = running ? t('protocols:timer.running') : t('protocols:timer.unsaved');
  const detail = joinWithDots([useClientName(clientId), !running && format.dateTime(startedAt)]);

  return (
    <Card
      label={[title, detail]}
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
        {running ? <Stopwatch color="danger" since={startedAt} /> : null}
        <Icon color="danger" name="chevron-right" />
      </Row>
    </Card>
  );
}
