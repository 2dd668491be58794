import { useTheme } from '@rneui/themed';
import { View } from 'react-native';

import { sentence } from '#src/i18n/sentence.js';
import { makeStyles } from '#src/theme/make-styles.js';

import { Touchable } from './touchable.jsx';

/** With `label` or `onPress` the card is read as one sentence, so it must hold no other control. */
export function Card({ label, tone, style, onPress, ...rest }) {
  const styles = useStyles();
  const { theme } = useTheme();
  const fill = tone === 'evening' ? theme.colors.evening : theme.tones[tone]?.tint;
  const look = [styles.card, fill && { backgroundColor: fill, borderColor: fill }, style];
  const spoken = sentence(label);

  if (onPress) return <Touchable label={spoken} style={look} onPress={() => onPress()} {...rest} />;

  return <View {...(spoken && { accessible: true, 'aria-label': spoken, role: 'group' })} style={look} {...rest} />;
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  card: {
    backgroundColor: colors.page,
    borderColor: colors.outline,
    borderRadius: radius.card,
    borderWidth: 1,
    gap: spacing.sm,
    padding: spacing.lg,
  },
}));
