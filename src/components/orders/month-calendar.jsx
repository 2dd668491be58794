import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, daysBetween, daysFrom, startOfWeek } from '#domain/days.js';
import { drugLabel } from '#domain/drug-label.js';
import { Column } from '#src/components/layout/column.jsx';
import { doseLabel } from '#src/components/medications/describe.js';
import { sentence } from '#src/components/sentence.js';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useOpenSlot } from '#src/medications/use-open-slot.js';
import { makeStyles } from '#src/theme/make-styles.js';

// Signs rather than letters, so that none can be taken for someone's initials.
export const SIGNS = { refused: '✕', omitted: '∅', held: '‖', overdue: '!', unknown: '?' };

const TONES = { given: 'success', refused: 'warning', omitted: 'warning', held: 'primary', overdue: 'danger' };

function DayCell({ day, cell, complete }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tones } = useTheme().theme;
  const format = useFormat();
  const open = useOpenSlot();
  const date = Number(day.slice(8));

  if (!cell)
    return (
      <View style={styles.cell}>
        <Text variant="caption">{date}</Text>
      </View>
    );

  const status = !complete && cell.status === 'overdue' ? 'unknown' : cell.status;
  const { color, tint } = tones[TONES[status] ?? 'neutral'];
  const mark = [SIGNS[status], ...cell.initials].filter(Boolean).join(' ');

  return (
    <Touchable
      label={sentence([date, mark, t(`medications:status.${status}`), format.day(day)])}
      style={[styles.cell, { backgroundColor: tint }]}
      onPress={() => open(cell.slot ?? { entry: cell.entries.at(-1) })}
    >
      <Text color="text" variant="caption">
        {date}
      </Text>
      <Text center color={color} variant="label">
        {mark}
      </Text>
    </Touchable>
  );
}

/** One line of `monthGrid`, folded into weeks so that a whole month fits a phone's width. */
export function MonthCalendar({ row: { version, time, cells }, days, complete }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const first = startOfWeek(days[0], useAccount().agency.weekStart);

  return (
    <Column gap="xs" style={styles.calendar}>
      <Text level={2} variant="heading">
        {drugLabel(version)}
      </Text>
      <Text>{`${time ? format.time(time) : t('medications:asNeeded.title')} · ${doseLabel(format, version)}`}</Text>
      <View aria-hidden style={styles.weeks}>
        {daysFrom(first, addDays(first, 6)).map((day) => (
          <Text key={day} center numberOfLines={1} style={styles.weekday} variant="caption">
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        <View style={{ width: `${daysBetween(first, days[0]) * COLUMN_PERCENT}%` }} />
        {days.map((day, index) => (
          <DayCell key={day} cell={cells[index]} complete={complete} day={day} />
        ))}
      </View>
    </Column>
  );
}

const COLUMN_PERCENT = 14.28;

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  calendar: { marginBottom: spacing.md },
  weeks: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${COLUMN_PERCENT}%` },
  cell: {
    alignItems: 'center',
    borderColor: colors.page,
    borderRadius: radius.control,
    borderWidth: 1,
    minHeight: sizes.target,
    paddingTop: spacing.xs / 2,
    width: `${COLUMN_PERCENT}%`,
  },
}));
