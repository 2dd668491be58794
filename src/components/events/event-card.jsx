import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ABUSE } from '#domain/events/events.js';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { eventParams } from '#src/events/event-params.js';
import { eventLabel } from '#src/events/event-words.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { useStandingLabel } from '#src/standing/use-standing.js';

const TONES = { voided: 'neutral', closed: 'success', open: 'warning' };

/** A report in a list. Others may see the screen, so a report of abuse shows its words only once it is opened. */
export const EventCard = memo(function EventCard({ event, clientName }) {
  const { t } = useTranslation();
  const standing = useStandingLabel(event);
  const navigation = useNavigation();
  const format = useFormat();
  const confidential = event.eventType === ABUSE;
  const title = joinWithDots([clientName, confidential ? t('fields:entity.abuseReports') : eventLabel(t, event)]);
  const state = (event.voided && 'voided') || (event.closedAt ? 'closed' : 'open');
  const stateLabel = t(`events:state.${state}`);
  const words = confidential ? null : event.whatHappened;

  return (
    <Card
      label={[title, stateLabel, words, event.authorName, format.dateTime(event.at), standing]}
      onPress={() => navigation.navigate(routes.event, eventParams(event))}
    >
      <Row between wrap gap="xs">
        <Text variant="strong">{title}</Text>
        <Chip label={stateLabel} tone={TONES[state]} />
      </Row>
      {words ? <Text numberOfLines={2}>{words}</Text> : null}
      <Byline at={event.at} record={event} />
    </Card>
  );
});
