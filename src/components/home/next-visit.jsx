import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { Avatar } from '#src/components/avatar.jsx';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useCall } from '#src/hooks/use-call.js';
import { routes } from '#src/navigation/routes.js';
import { useServiceLine } from '#src/visits/use-visit-words.js';

/** Tells a worker on Home that she is clocked out. With a `choice`, it shows the visit that "Clock in" would start. */
export function NextVisit({ choice, client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const service = useServiceLine(choice ?? {});
  const { onCallPhone } = useAccount().agency;
  const call = useCall(onCallPhone);
  const openClock = () => navigation.navigate(routes.clock);

  if (!choice) {
    return (
      <RowGroup>
        <ListRow icon="clock-outline" title={t('home:clockedOut')} onPress={openClock} />
        {call ? (
          <ListRow
            {...call}
            detail={onCallPhone}
            label={t('about:onCall.call', { number: onCallPhone })}
            title={t('about:onCall.short')}
          />
        ) : null}
      </RowGroup>
    );
  }

  return (
    <Card>
      <Text color="muted" variant="label">
        {`${t('home:clockedOut')} · ${t('home:next.title')}`}
      </Text>
      <Row gap="md">
        <Avatar name={fullName(client)} />
        <Column grow gap="xs">
          <Text variant="heading">{fullName(client)}</Text>
          <Text variant="detail">{service}</Text>
        </Column>
      </Row>
      <Button compact title={t('home:next.other')} variant="outline" onPress={openClock} />
    </Card>
  );
}
