import { makeStyles } from '#src/theme/make-styles.js';

import { Icon } from './icon.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

/** `role` is radio, checkbox, or button for a suggestion that is never shown as chosen. */
export function ChoiceChip({ label, icon, chosen, role = 'radio', style, onPress }) {
  const styles = useStyles();
  const color = chosen ? 'onEvening' : 'text';
  const mark = chosen && role === 'checkbox' ? 'check' : icon;

  return (
    <Touchable
      aria-checked={chosen}
      label={label}
      role={role}
      style={[styles.chip, chosen && styles.chosen, style]}
      onPress={() => onPress()}
    >
      {mark ? <Icon color={color} name={mark} size={18} /> : null}
      <Text color={color} style={styles.label} variant="label">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.page,
    borderColor: colors.control,
    borderRadius: sizes.target / 2,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
