import { View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';

import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

/** Two to four short choices side by side. They wrap when large text leaves no room. */
export function Segmented({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View aria-label={label} role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          aria-checked={option.value === value}
          label={option.label}
          role="radio"
          style={[styles.segment, option.value === value && styles.chosen]}
          onPress={() => onChange(option.value)}
        >
          <Text center color={option.value === value ? 'onEvening' : 'text'} variant="label">
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  track: {
    backgroundColor: colors.neutralTint,
    borderRadius: radius.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
  },
  segment: {
    borderRadius: radius.control,
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.target,
    minWidth: '25%',
    paddingHorizontal: spacing.sm,
  },
  chosen: { backgroundColor: colors.primary },
}));
