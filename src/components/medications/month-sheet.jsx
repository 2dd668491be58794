import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useOpenCell } from '#src/medications/use-open-slot.js';
import { scrollProps } from '#src/theme/scroll-props.js';

import { GridCell } from './grid-cell.jsx';
import { GridLegend } from './grid-legend.jsx';
import { GridOrder } from './grid-order.jsx';

const TIME_WIDTH = 64;
const LEAST_ORDER_WIDTH = 170;
// WCAG's smallest target.
const LEAST_DAY_WIDTH = 24;
const MOST_DAYS = 31;
// The days take this much of any spare room, and the drugs' names the rest.
const DAYS_SHARE = 0.8;
const MARGINS = 48;
const STICKY_DAYS = [0];

/** The least width in which a whole month fits. */
export const SHEET_WIDTH = LEAST_ORDER_WIDTH + TIME_WIDTH + MOST_DAYS * LEAST_DAY_WIDTH + MARGINS;

/** A month's medication record as on paper, with every day in view. It takes MonthTable's props and its `width`. */
export function MonthSheet({ grid, sections, notice, today, complete, width }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenCell();
  const { days } = grid;
  const dayWidth = LEAST_DAY_WIDTH + Math.round(((width - SHEET_WIDTH) * DAYS_SHARE) / MOST_DAYS);

  function renderRow({ id, time, cells }, drug) {
    const when = time ? format.time(time) : t('medications:asNeeded.title');

    return (
      <View key={id} style={styles.times}>
        <View style={styles.time}>
          <Text center tabular style={styles.small} variant="caption">
            {when}
          </Text>
        </View>
        {days.map((day, index) => (
          <GridCell
            key={day}
            dense
            cell={cells[index]}
            complete={complete}
            place={[drug, when, format.day(day)]}
            width={dayWidth}
            onPress={open}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      {notice}
      <ScrollView
        contentContainerStyle={styles.sheet}
        stickyHeaderIndices={STICKY_DAYS}
        style={styles.scroller}
        {...scrollProps}
      >
        <View aria-hidden style={styles.head}>
          <View style={styles.days}>
            {days.map((day) => (
              <View key={day} style={[styles.day, day === today && styles.today, { width: dayWidth }]}>
                <Text color={day === today ? 'onEvening' : 'muted'} style={styles.small} variant="caption">
                  {format.weekday(day).slice(0, 2)}
                </Text>
                <Text tabular color={day === today ? 'onEvening' : 'text'} variant="caption">
                  {Number(day.slice(8))}
                </Text>
              </View>
            ))}
          </View>
        </View>
        {sections.map((section) => (
          <View key={section.id} style={styles.section}>
            <View style={styles.order}>
              <GridOrder dense section={section} />
            </View>
            <View>{section.rows.map((row) => renderRow(row, drugLabel(section.version)))}</View>
          </View>
        ))}
      </ScrollView>
      <GridLegend complete={complete} grid={grid} />
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => {
  const ruled = { borderBottomWidth: 1, borderColor: colors.outline, borderRightWidth: 1 };

  return {
    scroller: { flexGrow: 0, marginBottom: spacing.sm },
    sheet: { paddingHorizontal: spacing.lg },
    head: { backgroundColor: colors.page, borderBottomColor: colors.control, borderBottomWidth: 1 },
    days: { flexDirection: 'row', justifyContent: 'flex-end' },
    day: { alignItems: 'center', paddingVertical: 2 },
    today: { backgroundColor: colors.primary, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
    section: { borderBottomColor: colors.control, borderBottomWidth: 1, flexDirection: 'row' },
    order: {
      backgroundColor: colors.primaryTint,
      flex: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      paddingVertical: 2,
    },
    times: { flexDirection: 'row', flexGrow: 1 },
    time: { ...ruled, justifyContent: 'center', width: TIME_WIDTH },
    small: { fontSize: 11, lineHeight: 13 },
  };
});
