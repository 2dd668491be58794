import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { useStandingLabel } from '#src/standing/use-standing.js';

export const IncidentCard = memo(function IncidentCard({ incident, clientName }) {
  const { t } = useTranslation();
  const standing = useStandingLabel(incident);
  const navigation = useNavigation();
  const format = useFormat();
  const { id, day, clientId, type, behavior, startAt, authorName } = incident;
  const title = joinWithDots([clientName, type]);
  const intensity = t('behavior:intensity', { level: incident.intensity });
  const injury = incident.injury && t('flags:injury.title');

  return (
    <Card
      label={[title, intensity, injury, behavior, authorName, format.dateTime(startAt), standing]}
      onPress={() => navigation.navigate(routes.incident, { id, day, clientId })}
    >
      <Text variant="strong">{title}</Text>
      <Row wrap gap="xs">
        <Chip label={intensity} tone={incident.intensity >= 4 ? 'warning' : 'neutral'} />
        {injury ? <Chip icon="bandage" label={injury} tone="danger" /> : null}
      </Row>
      <Text numberOfLines={2}>{behavior}</Text>
      <Byline at={startAt} record={incident} />
    </Card>
  );
});
