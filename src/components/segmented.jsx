import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { widths } from '#src/theme/tokens.js';

import { ChoiceChip } from './choice-chip.jsx';

/**
 * Two to four short choices side by side, which wrap when large text leaves no room. It is made of chips because the
 * library's ButtonGroup gives all its buttons the same accessibility props, so none can say that it is the chosen one.
 *
 * @param {object} props
 * @param {string} props.label Names the group for screen readers, and is not shown.
 * @param {{ value: *, label: string }[]} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 */
export function Segmented({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View aria-label={label} role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          chosen={option.value === value}
          label={option.label}
          shape="segment"
          style={styles.segment}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  track: {
    backgroundColor: colors.neutralTint,
    borderRadius: radius.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: widths.form,
    padding: spacing.xs,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minWidth: '25%' },
}));
