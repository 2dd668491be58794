import { makeStyles } from '@rneui/themed';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '#src/components/text.jsx';
import { useGridMoves } from '#src/desk/use-grid-moves.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useShiftWords } from '#src/shifts/use-shift-words.js';

import { Sheet } from './sheet.jsx';
import { ShiftMove } from './shift-move.jsx';
import { DAYS_HEIGHT, GRID_WIDTH, heightOf, WeekHead, WeekRow } from './week-row.jsx';

// A shift that is dragged this near to the top or the bottom scrolls the rows.
const EDGE = 32;

function layoutOf(rows) {
  let offset = DAYS_HEIGHT;

  return rows.map((row, index) => {
    const length = heightOf(row);

    offset += length;

    return { index, length, offset: offset - length };
  });
}

/**
 * Workers or clients by days. A shift is dragged to another cell, or picked up with Space and moved with the arrows.
 *
 * @param {object} props
 * @param {object} props.week What `useWeekRows` gave, with at least one row.
 * @param {'worker'|'client'} props.by
 * @param {(shift: object) => void} props.onOpen
 * @param {(row: object, day: string) => void} props.onAdd
 */
export function WeekGrid({ week: { rows, days, describe, canMove }, by, onOpen, onAdd }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const today = useToday();
  const list = useRef(null);
  const tag = useRef(null);
  const [moves, setMoves] = useState([]);

  function onMove(shift, { row, day, byMouse }) {
    const changes = { startDate: days[day], ...(by === 'worker' && { workerId: row.workerId }) };

    setMoves((waiting) => [...waiting, { shiftId: shift.id, changes, byMouse }]);
  }

  const { cursor, takesFocus, carried, frame, cells, refocus } = useGridMoves({ rows, canMove, onMove });
  const [move] = moves;
  const finishMove = useCallback(() => {
    setMoves((waiting) => waiting.slice(1));
    if (!move.byMouse) refocus();
  }, [move, refocus]);
  const layout = useMemo(() => layoutOf(rows), [rows]);
  const week = useMemo(
    () => ({ days, today, cells, describe, onOpen, onAdd }),
    [days, today, cells, describe, onOpen, onAdd],
  );

  function followPointer(event) {
    frame.onPointerMove(event);
    if (!carried?.byMouse) return;

    const { top, bottom } = event.currentTarget.getBoundingClientRect();
    const beyond = Math.max(event.clientY - bottom + EDGE, 0) + Math.min(event.clientY - top - DAYS_HEIGHT, 0);

    // The tag follows the pointer without a render.
    tag.current.style.transform = `translate(min(${event.clientX + 14}px, 100vw - 100%), ${event.clientY + 14}px)`;
    list.current.getScrollableNode().scrollBy(0, beyond);
  }

  const moving = carried && {
    shift: words.served(carried.shift),
    to: joinWithDots([rows[cursor.row].name, format.day(days[cursor.day])]),
  };

  return (
    <>
      <Sheet
        ref={list}
        data={rows}
        frame={{
          ...frame,
          ...{ role: 'grid', 'aria-label': t('shifts:title'), 'aria-rowcount': rows.length + 1 },
          onPointerMove: followPointer,
        }}
        getItemLayout={(data, index) => layout[index]}
        head={<WeekHead days={days} title={t(`desk:week.rows.${by}`)} today={today} />}
        initialNumToRender={12}
        minWidth={GRID_WIDTH}
        renderItem={({ item, index }) => (
          <WeekRow
            {...(index === cursor.row
              ? { cursorDay: cursor.day, cursorIndex: cursor.index, takesFocus, isTarget: Boolean(carried) }
              : { cursorDay: -1 })}
            at={index}
            carriedId={item.id === carried?.from.rowId ? carried.shift.id : null}
            row={item}
            week={week}
          />
        )}
      />
      <Text
        aria-live="polite"
        color={moving ? 'text' : 'muted'}
        style={styles.hint}
        variant={moving ? 'label' : 'detail'}
      >
        {moving ? t(`desk:week.${carried.byMouse ? 'dragging' : 'carrying'}`, moving) : t(`desk:week.hint.${by}`)}
      </Text>
      {carried?.byMouse ? (
        <View ref={tag} aria-hidden style={styles.tag}>
          <Text color="onEvening" variant="label">
            {joinWithDots([moving.shift, words.times(carried.shift)])}
          </Text>
        </View>
      ) : null}
      {move ? <ShiftMove key={JSON.stringify(move)} move={move} onDone={finishMove} /> : null}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  hint: { marginBottom: -spacing.sm, marginTop: -spacing.xs },
  tag: {
    backgroundColor: colors.evening,
    borderRadius: radius.control,
    left: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
    position: 'fixed',
    top: 0,
    transform: 'translateX(-100%)',
  },
}));
