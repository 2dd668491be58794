import { makeStyles } from '@rneui/themed';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { HOUR } from '#domain/calendar/days.js';
import { FULL_WEEK_HOURS } from '#domain/pay/overtime.js';
import { Icon } from '#src/components/icon.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

import { GridShift, SHIFT_HEIGHT } from './grid-shift.jsx';

export const DAYS_HEIGHT = 40;
export const GRID_WIDTH = 960;

const GAP = 4;

/** A WeekRow is as tall as its fullest day. */
export const heightOf = ({ cells }) =>
  Math.max(1, ...cells.map(({ length }) => length)) * (SHIFT_HEIGHT + GAP) + GAP + 1;

export function WeekHead({ title, days, today }) {
  const styles = useStyles();
  const format = useFormat();

  return (
    <View aria-rowindex={1} role="row" style={[styles.row, styles.head]}>
      <View role="columnheader" style={styles.name}>
        <Text color="muted" variant="label">
          {title}
        </Text>
      </View>
      {days.map((day) => (
        <View
          key={day}
          aria-current={day === today ? 'date' : undefined}
          role="columnheader"
          style={[styles.cell, styles.day, day === today && styles.today]}
        >
          <Text center color={day === today ? 'onEvening' : 'text'} variant="label">
            {format.day(day)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/**
 * One WeekRow of the grid.
 *
 * @param {object} props
 * @param {object} props.week What is the same for every row; see WeekGrid.
 * @param {number} props.cursorDay With `cursorIndex`, the cursor's place if it is in this row, and otherwise -1.
 * @param {boolean} props.isTarget The cursor marks where a shift would be put down.
 */
export const WeekRow = memo(function WeekRow({
  row,
  at,
  week,
  cursorDay,
  cursorIndex,
  takesFocus,
  isTarget,
  carriedId,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { days, today, cells, describe, onOpen, onAdd } = week;
  const isOver = Boolean(row.workerId) && row.ms > FULL_WEEK_HOURS * HOUR;
  const focused = useRef(null);
  const shiftAtCursor = row.cells[cursorDay]?.[cursorIndex]?.id;

  useEffect(() => {
    if (takesFocus) focused.current?.focus();
  }, [takesFocus, cursorDay, cursorIndex, shiftAtCursor]);

  function stopAt(place) {
    const isCursor = place.day === cursorDay && place.index === cursorIndex;

    return { ref: isCursor ? focused : null, tabIndex: isCursor ? 0 : -1, onFocus: () => cells.onFocus(place) };
  }

  function contentOf(shifts, day) {
    const where = `${row.name}, ${format.day(days[day])}`;
    const first = { row: at, day, index: 0 };

    if (shifts.length > 0)
      return shifts.map((shift, index) => (
        <GridShift
          key={shift.id}
          {...describe(shift)}
          {...stopAt({ ...first, index })}
          isCarried={shift.id === carriedId}
          shift={shift}
          where={where}
          onPointerDown={(event) => cells.onPointerDown(event, { ...first, index }, shift)}
          onPress={() => onOpen(shift)}
        />
      ));

    const isPast = days[day] < today;

    return (
      <Pressable
        {...stopAt(first)}
        aria-label={`${isPast ? t('desk:week.noShift') : t('shifts:add')}: ${where}`}
        role={isPast ? 'group' : 'button'}
        style={[styles.free, isPast && styles.still]}
        onPress={isPast ? undefined : () => onAdd(row, days[day])}
      >
        {({ hovered, focused: hasFocus }) =>
          (hovered || hasFocus) && !isPast && !isTarget ? <Icon color="primary" name="plus" size={20} /> : null
        }
      </Pressable>
    );
  }

  return (
    <View aria-rowindex={at + 2} role="row" style={[styles.row, { height: heightOf(row) }]}>
      <View role="rowheader" style={styles.name}>
        <Text color={row.workerId === null ? 'warning' : 'text'} numberOfLines={1} variant="label">
          {row.name}
        </Text>
        <Text tabular color={isOver ? 'warning' : 'muted'} style={isOver ? null : styles.light} variant="caption">
          {row.ms > 0 ? format.duration(row.ms) : t('desk:week.noShift')}
        </Text>
      </View>
      {row.cells.map((shifts, day) => (
        <View
          key={days[day]}
          role="gridcell"
          style={[styles.cell, days[day] < today && styles.past, isTarget && day === cursorDay && styles.target]}
          onPointerEnter={() => cells.onPointerOver({ row: at, day, index: 0 })}
        >
          {contentOf(shifts, day)}
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { borderBottomColor: colors.outline, borderBottomWidth: 1, flexDirection: 'row', userSelect: 'none' },
  head: { backgroundColor: colors.panel, height: DAYS_HEIGHT },
  name: { flexBasis: 0, flexGrow: 1.3, justifyContent: 'center', paddingHorizontal: spacing.md },
  cell: { borderLeftColor: colors.outline, borderLeftWidth: 1, flexBasis: 0, flexGrow: 1, gap: GAP, padding: GAP },
  day: { justifyContent: 'center' },
  today: { backgroundColor: colors.primary },
  past: { backgroundColor: colors.panel },
  target: { backgroundColor: colors.lamp },
  free: { alignItems: 'center', flex: 1, justifyContent: 'center', scrollMarginTop: 64 },
  still: { cursor: 'default' },
  light: { fontWeight: '400' },
}));
