import { useTranslation } from 'react-i18next';

import { CLOCK_TOLERANCE } from '#domain/calendar/days.js';
import { hasPin } from '#domain/clients/places.js';
import { distanceM, isOutsideRadius } from '#domain/visits/geofence.js';
import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { PIN_COLORS } from '#src/visits/pin-colors.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

export function PunchCard({ punch: { side, at, fix, receivedAt, clockErrorMs }, place }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVisitWords();
  const title = t(`history:punch.title.${side}`);
  const where =
    fix &&
    hasPin(place) &&
    t(isOutsideRadius(fix, place) ? 'history:punch.outside' : 'history:punch.inside', {
      distance: words.distance(distanceM(fix, place)),
      place: place.label,
      radius: words.distance(place.radiusM),
    });
  const position = [where, `${words.accuracy(fix)}.`].filter(Boolean).join(' ');
  const times = [
    t('history:punch.phoneTime', { time: format.dateTime(at) }),
    receivedAt ? t('history:punch.serverTime', { time: format.dateTime(receivedAt) }) : t('history:punch.notReceived'),
    Math.abs(clockErrorMs) > CLOCK_TOLERANCE &&
      t(clockErrorMs > 0 ? 'history:punch.clockAhead' : 'history:punch.clockBehind', {
        duration: format.duration(Math.abs(clockErrorMs)),
      }),
  ].filter(Boolean);

  return (
    <Card label={[title, position, ...times]}>
      <Row align="flex-start">
        <Icon color={fix ? PIN_COLORS[side] : 'muted'} name={fix ? 'map-marker' : 'map-marker-off-outline'} />
        <Column grow gap="xs">
          <Text variant="strong">{title}</Text>
          <Text>{position}</Text>
          <Text variant="detail">{times.join('\n')}</Text>
        </Column>
      </Row>
    </Card>
  );
}
