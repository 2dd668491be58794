import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isHers } from '#domain/shifts/my-week.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { useMyShiftWords } from '#src/shifts/use-my-shift-words.js';

/** A shift in My week. `news` is its WeekNews, if it has changed since she last looked. */
export function MyShiftCard({ shift, news, now, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const words = useMyShiftWords();
  const chip = words.chip(shift, now) ?? (news && { icon: 'bell-outline', tone: 'warning', label: words.news(news) });
  const weekday = shift.day === useToday() ? t('common:today') : format.weekday(shift.day);
  const date = Number(shift.day.slice(8));
  const ink = isHers(shift) ? 'onEvening' : 'text';

  return (
    <Card
      label={[`${weekday} ${date}`, words.times(shift), words.served(shift), words.street(shift), chip?.label]}
      onPress={onPress}
    >
      <Row align="flex-start" gap="md">
        <View style={[styles.date, isHers(shift) && styles.hers]}>
          <Text color={ink} variant="label">
            {weekday}
          </Text>
          <Text tabular color={ink} variant="figure">
            {date}
          </Text>
        </View>
        <Column grow gap="xs">
          <Text style={shift.cancelled ? styles.cancelled : null} variant="strong">
            {words.times(shift)}
          </Text>
          <Text>{words.served(shift)}</Text>
          <Text variant="detail">{words.street(shift)}</Text>
          {chip ? <Chip {...chip} style={styles.chip} /> : null}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  date: {
    alignItems: 'center',
    backgroundColor: colors.neutralTint,
    borderRadius: radius.control,
    minWidth: 64,
    padding: spacing.sm,
  },
  hers: { backgroundColor: colors.evening },
  cancelled: { textDecorationLine: 'line-through' },
  chip: { alignSelf: 'flex-start' },
}));
