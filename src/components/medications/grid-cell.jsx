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

const toneOf = (lines) => TONES.find(([name]) => lines.some((line) => line.name === name))?.[1];

/** One day of a row of the month grid. `place` names its drug, time and day for a screen reader. */
export function GridCell({ cell, place, width, complete, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tones } = useTheme().theme;

  if (!cell) return <View style={[styles.cell, styles.unscheduled, { width }]} />;

  const lines = cellLines(cell, complete);
  const textOf = ({ name, initials, amount }) => `${SIGNS[name] ?? ''}${initials ?? ''}${amount ? ` ${amount}` : ''}`;

  return (
    <Touchable
      label={sentence([lines.map(textOf).join(' '), ...lines.map(({ name }) => signTitle(t, name)), ...place])}
      style={[styles.cell, { backgroundColor: tones[toneOf(lines)]?.tint, width }]}
      onPress={() => onPress(cell)}
    >
      {lines.map((line, index) => (
        <Text key={index} center color={tones[toneOf([line]) ?? 'neutral'].color} variant="label">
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
  unscheduled: { backgroundColor: colors.neutralTint },
}));
