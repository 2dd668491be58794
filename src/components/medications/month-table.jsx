import { makeStyles } from '@rneui/themed';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, FlatList, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useOpenCell } from '#src/medications/use-open-slot.js';
import { MAX_TEXT_SCALE } from '#src/theme/tokens.js';

import { GridCell } from './grid-cell.jsx';
import { GridLegend } from './grid-legend.jsx';
import { GridOrder } from './grid-order.jsx';
import { MonthSheet, SHEET_WIDTH } from './month-sheet.jsx';

const TIME_WIDTH = 76;
const LEAST_DAY_WIDTH = 44;
const DAYS_ITEM = { id: 'days' };
// The row of days sticks to the top. Its index is 1 because the legend, as the list's header, is 0.
const STICKY_DAYS = [1];

/**
 * @typedef {object} Layout
 * @property {number} width The width of the part of the table that is in view.
 * @property {number} timeWidth
 * @property {number} dayWidth A whole number of days fits beside the times.
 * @property {object} pinned A style that keeps a view at the left edge while the days scroll.
 */

function Days({ days, today, layout }) {
  const styles = useStyles();
  const format = useFormat();

  return (
    <View aria-hidden style={[styles.row, styles.days]}>
      <Animated.View style={[styles.time, layout.pinned, { width: layout.timeWidth }]} />
      {days.map((day) => (
        <View key={day} style={[styles.day, day === today && styles.today, { width: layout.dayWidth }]}>
          <Text color={day === today ? 'onEvening' : 'muted'} numberOfLines={1} variant="caption">
            {format.weekday(day)}
          </Text>
          <Text tabular color={day === today ? 'onEvening' : 'text'} variant="label">
            {Number(day.slice(8))}
          </Text>
        </View>
      ))}
    </View>
  );
}

function OrderSection({ section, days, complete, layout }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenCell();
  const drug = drugLabel(section.version);

  return (
    <View>
      <View style={styles.band}>
        <Animated.View style={[styles.heading, layout.pinned, { width: layout.width }]}>
          <GridOrder section={section} />
        </Animated.View>
      </View>
      {section.rows.map(({ id, time, cells }) => {
        const when = time ? format.time(time) : t('medications:asNeeded.title');

        return (
          <View key={id} style={styles.row}>
            <Animated.View style={[styles.time, layout.pinned, { width: layout.timeWidth }]}>
              <Text center tabular variant="caption">
                {when}
              </Text>
            </Animated.View>
            {days.map((day, index) => (
              <GridCell
                key={day}
                cell={cells[index]}
                complete={complete}
                place={[drug, when, format.day(day)]}
                width={layout.dayWidth}
                onPress={open}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

function ScrollingTable({ grid, sections, notice, today, complete, width }) {
  const styles = useStyles();
  const { days } = grid;
  const { bottom } = useSafeAreaInsets();
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_TEXT_SCALE);
  const scroller = useRef(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const timeWidth = TIME_WIDTH * scale;
  const daysInView = Math.max(Math.floor((width - timeWidth) / (LEAST_DAY_WIDTH * scale)), 1);
  const dayWidth = (width - timeWidth) / daysInView;
  const layout = { width, timeWidth, dayWidth, pinned: { transform: [{ translateX: scrollX }] } };
  const items = useMemo(() => [DAYS_ITEM, ...sections], [sections]);
  // The table opens with today as the last column but one, since the days before today are those with entries.
  const firstInView = Math.max(days.indexOf(today) - daysInView + 2, 0);
  const showToday = () => scroller.current.scrollTo({ x: firstInView * dayWidth, animated: false });

  return (
    <Animated.ScrollView
      ref={scroller}
      horizontal
      bounces={false}
      scrollEventThrottle={16}
      style={styles.fill}
      onContentSizeChange={showToday}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
      })}
    >
      <FlatList
        nestedScrollEnabled
        ListHeaderComponent={
          <Animated.View style={[layout.pinned, { width }]}>
            {notice}
            <GridLegend complete={complete} grid={grid} />
          </Animated.View>
        }
        contentContainerStyle={{ paddingBottom: bottom }}
        data={items}
        initialNumToRender={6}
        maxToRenderPerBatch={3}
        // Android would otherwise drop the pinned views, whose place in the layout is out of view.
        removeClippedSubviews={false}
        renderItem={({ item }) =>
          item.rows ? (
            <OrderSection complete={complete} days={days} layout={layout} section={item} />
          ) : (
            <Days days={days} layout={layout} today={today} />
          )
        }
        stickyHeaderIndices={STICKY_DAYS}
        style={{ width: timeWidth + days.length * dayWidth }}
        windowSize={5}
      />
    </Animated.ScrollView>
  );
}

/**
 * A `monthGrid` and its `gridSections` as a medication record. The drugs, the times and the days stay in view while the cells
 * scroll. `notice` scrolls away with the legend, since a small screen has no room for both it and the table. Where the
 * whole month fits, it is a MonthSheet.
 */
export function MonthTable(props) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const Table = width >= SHEET_WIDTH * window.fontScale ? MonthSheet : ScrollingTable;

  // A screen that is covered by another reports a width of 0. That is ignored, so that the table comes back as it was
  // left.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);

  return (
    <View style={styles.fill} onLayout={measure}>
      <Table {...props} width={width} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => {
  const ruled = { borderBottomWidth: 1, borderColor: colors.outline };

  return {
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    days: { backgroundColor: colors.page, borderColor: colors.outline, borderTopWidth: 1 },
    day: { ...ruled, alignItems: 'center', borderRightWidth: 1, paddingVertical: spacing.xs },
    today: { backgroundColor: colors.primary },
    band: { ...ruled, backgroundColor: colors.primaryTint },
    heading: {
      alignItems: 'baseline',
      columnGap: spacing.sm,
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    time: { ...ruled, backgroundColor: colors.page, borderRightWidth: 1, justifyContent: 'center', zIndex: 1 },
  };
});
