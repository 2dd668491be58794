import { useTheme } from '@rneui/themed';
import clamp from 'lodash/clamp.js';
import { View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';

/** Without a `label` the bar only illustrates a figure written beside it. */
export function ProgressBar({ value, total = 100, label, color = 'primary' }) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const percent = total ? Math.round(clamp(value / total, 0, 1) * 100) : 0;
  const spoken = {
    accessible: true,
    'aria-label': label,
    'aria-valuemax': 100,
    'aria-valuemin': 0,
    'aria-valuenow': percent,
    role: 'progressbar',
  };

  return (
    <View {...(label && spoken)} style={styles.track}>
      <View style={[styles.track, { backgroundColor: colors[color], width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  track: { backgroundColor: colors.neutralTint, borderRadius: radius.round, height: spacing.sm },
}));
