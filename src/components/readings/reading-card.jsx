import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isOutsideLimits } from '#domain/readings/reading-limits.js';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';
import { typeLabel, valueLabel } from '#src/readings/reading-words.js';
import { useStandingLabel } from '#src/standing/use-standing.js';

export const ReadingCard = memo(function ReadingCard({ reading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const standing = useStandingLabel(reading);
  const { id, day, clientId, at, authorName, notes, voided } = reading;
  const value = valueLabel(t, reading) || typeLabel(t, reading.readingType);
  const status = voided ? t('fields:name.voided') : isOutsideLimits(reading) && t('readings:outside.chip');

  return (
    <Card
      label={[value, status, notes, authorName, format.dateTime(at), standing]}
      onPress={() => navigation.navigate(routes.reading, { id, day, clientId })}
    >
      <Row between wrap>
        <Text tabular style={voided ? styles.voided : null} variant="strong">
          {value}
        </Text>
        {status ? <Chip label={status} tone={voided ? 'neutral' : 'danger'} /> : null}
      </Row>
      {notes ? <Text numberOfLines={2}>{notes}</Text> : null}
      <Byline at={at} record={reading} />
    </Card>
  );
});

const styles = StyleSheet.create({ voided: { textDecorationLine: 'line-through' } });
