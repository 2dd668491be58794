import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '#src/components/chip.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { sentence } from '#src/i18n/sentence.js';

export const HEAD_HEIGHT = 45;
export const ROW_HEIGHT = 52;
export const FIGURE_GAP = 8;

// The desk's arrow keys move along elements with this `dataSet`.
const ARROW_STOP = { row: true };

// A figure ends short of its cell's edge, so that it keeps clear of the text in the next.
const sizeOf = ({ width, numeric }) => ({ flexBasis: width, flexGrow: width, marginRight: numeric ? FIGURE_GAP : 0 });

/** The titles of a Table's columns, each of which sorts by it. */
export function TableHead({ columns, sort, onSort }) {
  const styles = useStyles();

  return (
    <View aria-rowindex={1} role="row" style={[styles.row, styles.head]}>
      {columns.map((column) => {
        const order = sort?.id === column.id ? (sort.descending ? 'descending' : 'ascending') : undefined;

        return (
          <View key={column.id} aria-sort={order} role="columnheader" style={sizeOf(column)}>
            <Touchable
              label={column.title}
              style={[styles.title, column.numeric && styles.reversed]}
              onPress={() => onSort(column)}
            >
              <Text
                color={order ? 'text' : 'muted'}
                numberOfLines={2}
                style={column.numeric ? styles.right : styles.left}
                variant="label"
              >
                {column.title}
              </Text>
              {order ? <Icon color="primary" name={sort.descending ? 'arrow-down' : 'arrow-up'} size={16} /> : null}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

/** A click anywhere on the row opens it. For the keyboard and screen readers, its first cell is a button. */
export const TableRow = memo(function TableRow({ row, index, columns, isOpen, onOpen }) {
  const styles = useStyles();
  const [first, ...others] = columns;

  return (
    <Pressable
      aria-rowindex={index + 2}
      dataSet={ARROW_STOP}
      role="row"
      style={({ hovered }) => [styles.row, hovered && styles.hovered, isOpen && styles.open]}
      tabIndex={-1}
      onPress={() => onOpen(row)}
    >
      <View role="rowheader" style={[styles.middle, sizeOf(first)]}>
        <Touchable
          label={sentence([first.text(row), first.detail?.(row)])}
          style={[styles.cell, styles.opener]}
          onPress={() => onOpen(row)}
        >
          <Cell isFirst column={first} row={row} />
        </Touchable>
      </View>
      {others.map((column) => (
        <View key={column.id} role="cell" style={[styles.cell, sizeOf(column)]}>
          <Cell column={column} row={row} />
        </View>
      ))}
    </Pressable>
  );
});

function Cell({ column, row, isFirst }) {
  const styles = useStyles();
  const [text, detail, chip] = [column.text(row), column.detail?.(row), column.chip?.(row)];
  const side = column.numeric ? styles.right : styles.left;

  if (text && chip) return <Chip {...chip} label={text} lines={1} style={styles.chip} />;

  return (
    <>
      <Text
        color={text ? (column.color?.(row) ?? (isFirst ? 'primary' : 'text')) : 'muted'}
        numberOfLines={detail ? 1 : 2}
        style={side}
        tabular={column.numeric}
        variant={isFirst ? 'label' : 'detail'}
      >
        {text || '—'}
      </Text>
      {detail ? (
        <Text color="muted" numberOfLines={1} style={[styles.small, side]} variant="caption">
          {detail}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  row: {
    borderBottomColor: colors.outline,
    borderBottomWidth: 1,
    flexDirection: 'row',
    height: ROW_HEIGHT,
    paddingHorizontal: spacing.sm,
  },
  head: { backgroundColor: colors.panel, height: HEAD_HEIGHT },
  hovered: { backgroundColor: colors.panel },
  open: { backgroundColor: colors.primaryTint },
  title: { alignItems: 'center', flexDirection: 'row', gap: 2, height: sizes.target, paddingHorizontal: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
  middle: { justifyContent: 'center' },
  cell: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  opener: { height: sizes.target },
  chip: { alignSelf: 'flex-start', maxWidth: '100%' },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  small: { fontWeight: '400' },
}));
