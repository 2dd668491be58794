import { makeStyles } from '@rneui/themed';
import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useCancellationWords } from '#src/shifts/use-cancellation-words.js';
import { useStandingLabel } from '#src/standing/use-standing.js';

/**
 * One shift of the supervisor's week.
 *
 * @param {object} props
 * @param {import('#domain/shifts/shifts.js').Shift} props.shift
 * @param {string} props.times
 * @param {string} [props.name] Its worker or its client, whichever the list is not grouped by.
 * @param {string[]} props.warnings Short labels.
 * @param {object} [props.unsent] A plan for it that is only on this phone.
 * @param {boolean} props.isToday
 * @param {() => void} props.onPress
 */
export function PlannedShiftCard({ shift, times, name, warnings, unsent, isToday, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const cancellation = useCancellationWords();
  const standing = useStandingLabel(unsent);
  const [weekday, date] = [format.weekday(shift.day), Number(shift.day.slice(8))];
  const chips = shift.cancelled
    ? [{ label: cancellation(shift), icon: shift.movedTo ? 'calendar-arrow-right' : 'cancel' }]
    : [
        ...(shift.workerId ? [] : [{ label: t('shifts:open'), icon: 'account-question-outline', tone: 'warning' }]),
        ...uniq(warnings).map((label) => ({ label, icon: 'alert-outline', tone: 'warning' })),
      ];

  return (
    <Card
      contentStyle={styles.card}
      label={[`${weekday} ${date}`, times, name, ...chips.map(({ label }) => label), standing]}
      onPress={onPress}
    >
      <View style={[styles.date, isToday && styles.today]}>
        <Text color={isToday ? 'onEvening' : 'primary'} variant="caption">
          {weekday}
        </Text>
        <Text tabular color={isToday ? 'onEvening' : 'primary'} variant="heading">
          {date}
        </Text>
      </View>
      <Column grow gap="xs">
        <Text
          tabular
          color={shift.cancelled ? 'muted' : 'text'}
          style={shift.cancelled ? styles.struck : null}
          variant="strong"
        >
          {times}
        </Text>
        {name ? <Text variant="detail">{name}</Text> : null}
        {chips.length > 0 || unsent ? (
          <Row wrap gap="xs">
            {chips.map((chip) => (
              <Chip key={chip.label} {...chip} />
            ))}
            {unsent ? <SyncBadge record={unsent} /> : null}
          </Row>
        ) : null}
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  date: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.control,
    minWidth: sizes.target + spacing.sm,
    padding: spacing.xs,
  },
  today: { backgroundColor: colors.primary },
  struck: { textDecorationLine: 'line-through' },
}));
