import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { Avatar } from '#src/components/avatar.jsx';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useCall } from '#src/hooks/use-call.js';
import { routes } from '#src/navigation/routes.js';
import { useMyShiftWords } from '#src/shifts/use-my-shift-words.js';
import { useServiceLine } from '#src/visits/use-visit-words.js';

/** Tells a worker on Home that she is clocked out. With a `shift` or a `choice`, it shows the visit that "Clock in" would start. */
export function NextVisit(suggested) {
  const navigation = useNavigation();
  const openClock = () => navigation.navigate(routes.clock);

  return suggested.choice || suggested.shift ? (
    <SuggestedVisit {...suggested} openClock={openClock} />
  ) : (
    <ClockedOut openClock={openClock} />
  );
}

function ClockedOut({ openClock }) {
  const { t } = useTranslation();
  const { onCallPhone } = useAccount().agency;
  const call = useCall(onCallPhone);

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

function SuggestedVisit({ choice, client, shift, openClock }) {
  const { t } = useTranslation();
  const service = useServiceLine(choice ?? {});
  const words = useMyShiftWords();
  const name = shift ? words.served(shift) : fullName(client);

  return (
    <Card>
      <Text color="muted" variant="label">
        {`${t('home:clockedOut')} · ${shift ? t('myWeek:nextShift') : t('home:next.title')}`}
      </Text>
      <Row gap="md">
        {shift?.placeId ? <Icon color="primary" name="home-group" size={40} /> : <Avatar name={name} />}
        <Column grow gap="xs">
          <Text variant="heading">{name}</Text>
          {shift ? <Text variant="strong">{words.when(shift)}</Text> : null}
          <Text variant="detail">{shift ? words.street(shift) : service}</Text>
        </Column>
      </Row>
      <Button compact title={t('home:next.other')} variant="outline" onPress={openClock} />
    </Card>
  );
}
