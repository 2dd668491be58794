import { useTheme } from '@rneui/themed';
import { ActivityIndicator } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';

import { Icon } from './icon.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

const INKS = {
  primary: 'onEvening',
  outline: 'primary',
  danger: 'onEvening',
  dangerOutline: 'danger',
  clear: 'primary',
  light: 'evening',
  clearLight: 'onEvening',
};

export function Button({
  title,
  label = title,
  variant = 'primary',
  icon,
  compact,
  busy = false,
  style,
  onPress,
  ...rest
}) {
  const styles = useStyles();
  const { theme } = useTheme();
  const ink = INKS[variant];

  return (
    <Touchable
      aria-busy={busy}
      label={label}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      onPress={busy ? undefined : () => onPress()}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={theme.colors[ink]} /> : null}
      {icon && !busy ? <Icon color={ink} name={icon} size={20} /> : null}
      <Text center color={ink} style={styles.title} variant="strong">
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    minWidth: sizes.target,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compact: { gap: spacing.xs, minHeight: sizes.target, paddingHorizontal: spacing.md },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.page, borderColor: colors.primary, borderWidth: 1 },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { backgroundColor: colors.page, borderColor: colors.danger, borderWidth: 1 },
  light: { backgroundColor: colors.page },
}));
