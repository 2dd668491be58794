import { useTheme } from '@rneui/themed';
import { Platform, Switch, View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';

import { Icon } from './icon.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

/** The whole row is the control, so the switch or box in it only shows the state. */
export function ToggleRow({ label, detail, value, checkbox, disabled, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const on = Boolean(value);

  return (
    <Touchable
      accessibilityHint={detail}
      aria-checked={on}
      disabled={disabled}
      label={label}
      role={checkbox ? 'checkbox' : 'switch'}
      style={styles.row}
      onPress={() => onChange(!on)}
    >
      {checkbox ? (
        <Icon color={on ? 'primary' : 'muted'} name={on ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />
      ) : null}
      <View style={styles.words}>
        <Text variant={checkbox ? 'body' : 'strong'}>{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {checkbox ? null : (
        <View aria-hidden inert style={styles.picture}>
          <Switch
            ios_backgroundColor={colors.control}
            thumbColor={colors.panel}
            trackColor={{ false: colors.control, true: colors.primary }}
            value={on}
            {...Platform.select({ web: { activeThumbColor: colors.panel } })}
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
  picture: { pointerEvents: 'none' },
}));
