import { makeStyles, useTheme } from '@rneui/themed';
import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';

import { HOUR } from '#domain/calendar/days.js';
import { Icon } from '#src/components/icon.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { sentence } from '#src/i18n/sentence.js';
import { useCancellationWords } from '#src/shifts/use-cancellation-words.js';

export const SHIFT_HEIGHT = 48;

// "9 AM–1 PM" or "1:30–5 PM", which fit a day's column.
function shortRange(format, { startAt, endAt }) {
  const [start, end] = [startAt, endAt].map((at) => format.time(at).replace(/:00(?=\s)/, ''));
  const half = end.replace(/^\S+/, '');

  return `${half && start.endsWith(half) && endAt - startAt < 12 * HOUR ? start.slice(0, -half.length) : start}–${end}`;
}

/**
 * A shift in the week's grid. It also takes Touchable's props.
 *
 * @param {object} props
 * @param {string} props.name Its client or its worker, whichever the rows are not.
 * @param {string} props.where Its row and day, for screen readers.
 * @param {string[]} props.warnings Short labels. The first takes a line of its own.
 * @param {boolean} props.unsent
 * @param {boolean} props.isFixed It has ended or is cancelled, and cannot be moved.
 * @param {boolean} props.isCarried
 */
export function GridShift({ shift, name, where, warnings, unsent, isFixed, isCarried, ...touchable }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const cancellation = useCancellationWords();
  const { tones } = useTheme().theme;
  const needsLook = !shift.cancelled && (warnings.length > 0 || !shift.workerId);
  const { color, tint } = tones[(needsLook && 'warning') || (isFixed ? 'neutral' : 'primary')];
  const times = shortRange(format, shift);
  const marks = shift.cancelled ? [cancellation(shift)] : uniq(warnings);
  const struck = shift.cancelled && styles.struck;

  return (
    <Touchable
      label={sentence([times, name, ...marks, unsent && t('standing:state.onPhone'), where])}
      style={[
        styles.shift,
        { backgroundColor: tint },
        shift.cancelled && styles.cancelled,
        !isFixed && styles.movable,
        isCarried && styles.carried,
      ]}
      {...touchable}
    >
      <Row gap="xs">
        <Text color={color} numberOfLines={1} style={[styles.line, struck]} variant="caption">
          {times}
        </Text>
        {unsent ? <Icon color={color} name="cloud-upload-outline" size={14} /> : null}
      </Row>
      <Text color={isFixed ? 'muted' : 'text'} numberOfLines={1} style={[styles.name, struck]} variant="caption">
        {name}
      </Text>
      {marks.length > 0 ? (
        <Text color={color} numberOfLines={1} style={styles.mark} variant="caption">
          {marks[0]}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  shift: {
    borderColor: 'transparent',
    borderRadius: radius.control,
    borderWidth: 1,
    height: SHIFT_HEIGHT,
    justifyContent: 'center',
    paddingLeft: 6,
    paddingRight: 2,
    scrollMarginTop: 64,
  },
  movable: { cursor: 'grab' },
  cancelled: { backgroundColor: colors.page, borderColor: colors.outline },
  carried: { backgroundColor: colors.page, borderColor: colors.primary, borderStyle: 'dashed' },
  line: { flexShrink: 1, lineHeight: 14, textAlign: 'left' },
  name: { fontSize: 13, fontWeight: '400', lineHeight: 15, textAlign: 'left' },
  mark: { fontSize: 11, lineHeight: 13, textAlign: 'left' },
  struck: { textDecorationLine: 'line-through' },
}));
