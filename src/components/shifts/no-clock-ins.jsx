import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { Text } from '#src/components/text.jsx';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { useAwaitedWords } from '#src/shifts/use-awaited-words.js';
import { useNoClockIns } from '#src/shifts/use-no-clock-ins.js';

import { CallWorkerButton } from './call-worker-button.jsx';

const MOST_CARDS = 2;

/** For a supervisor's Home: the latest shifts at which a client may be waiting. It takes no room while there are none. */
export function NoClockIns() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useNoClockIns().records.filter(({ flags }) => flags.includes('noClockIn'));

  if (waiting.length === 0) return null;

  return (
    <Column>
      {waiting.slice(0, MOST_CARDS).map((item) => (
        <NoClockInCard key={item.id} item={item} />
      ))}
      {waiting.length > MOST_CARDS ? (
        <Button
          compact
          title={t('missed:more', { number: waiting.length - MOST_CARDS })}
          variant="outline"
          onPress={() => navigation.navigate(routes.review)}
        />
      ) : null}
    </Column>
  );
}

function NoClockInCard({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, worker, when } = useAwaitedWords()(item);

  return (
    <Card>
      <FlagList compact flags={item.flags} />
      <Column gap="xs">
        <Text variant="strong">{client}</Text>
        <Text variant="detail">{joinWithDots([worker, when])}</Text>
      </Column>
      <Row wrap>
        <CallWorkerButton compact userId={item.userId} variant="primary" />
        <Button
          compact
          label={`${t('sync:open')}: ${joinWithDots([client, when])}`}
          title={t('sync:open')}
          variant="outline"
          onPress={() => navigation.navigate(routes.reviewItem, { ids: [item.id] })}
        />
      </Row>
    </Card>
  );
}
