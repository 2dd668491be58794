import { useTheme } from '@rneui/themed';
import { View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';

import { Icon } from './icon.jsx';
import { Text } from './text.jsx';

export function Chip({ label, tone = 'neutral', icon, lines, style }) {
  const styles = useStyles();
  const { color, tint } = useTheme().theme.tones[tone];

  // The outer row keeps the chip from stretching in a column, and lets a row centre it.
  return (
    <View style={[styles.holder, style]}>
      <View style={[styles.chip, { backgroundColor: tint }]}>
        {icon ? <Icon color={color} name={icon} size={16} /> : null}
        <Text color={color} numberOfLines={lines} style={styles.label} variant="label">
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
  },
  label: { flexShrink: 1 },
}));
