import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { sentence } from '#src/i18n/sentence.js';
import { cellLines, SIGNS, signTitle } from '#src/medications/grid-signs.js';

// Listed from the most serious down. A cell with several lines takes the colour of its most serious line.
const TONES = Object.entries({
  doubleDose: 'danger',
  givenAgainstNurse: 'danger',
  overdue: 'danger',
  given: 'success',
  differs: 'warning',
  refused: 'warning',
  omitted: 'warning',
  heldByRule: 'warning',
  held: 'primary',
});

// Marks a target that is made for a mouse, and so is smaller than a thumb's.
const DENSE = { dense: true };

const toneOf = (lines) => TONES.find(([name]) => lines.some((line) => line.name === name))?.[1];

/** One day of a row of the month grid. `place` names its drug, time and day for a screen reader. `dense` is for MonthSheet. */
export function GridCell({ cell, place, width, complete, dense, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tones } = useTheme().theme;

  if (!cell) return <View style={[styles.cell, dense && styles.dense, styles.unscheduled, { width }]} />;

  const lines = cellLines(cell, complete);
  // A narrow cell breaks after the sign, and not between the initials.
  const gap = dense ? ' ' : '';
  const textOf = ({ name, initials, amount }) =>
    `${[SIGNS[name], initials].filter(Boolean).join(gap)}${amount ? ` ${amount}` : ''}`;

  return (
    <Touchable
      dataSet={dense ? DENSE : undefined}
      label={sentence([lines.map(textOf).join(' '), ...lines.map(({ name }) => signTitle(t, name)), ...place])}
      style={[styles.cell, dense && styles.dense, { backgroundColor: tones[toneOf(lines)]?.tint, width }]}
      onPress={() => onPress(cell)}
    >
      {lines.map((line, index) => (
        <Text
          key={index}
          center
          color={tones[toneOf([line]) ?? 'neutral'].color}
          style={dense ? styles.small : null}
          variant="label"
        >
          {textOf(line)}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  cell: {
    borderBottomWidth: 1,
    borderColor: colors.outline,
    borderRightWidth: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
  },
  dense: { minHeight: 26 },
  small: { fontSize: 11, lineHeight: 13 },
  unscheduled: { backgroundColor: colors.neutralTint },
}));
