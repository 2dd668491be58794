import { makeStyles } from '@rneui/themed';
import { FlatList } from 'react-native';

import { ChoiceChip } from './choice-chip.jsx';

/**
 * One line of choices that scrolls sideways. It is a FlatList because an agency can have hundreds of them.
 *
 * @param {object} props
 * @param {string} props.label Names the group for screen readers, and is not shown.
 * @param {{ value: *, label: string, icon?: string }[]} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 */
export function FilterChips({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <FlatList
      horizontal
      aria-label={label}
      contentContainerStyle={styles.chips}
      data={options}
      initialNumToRender={6}
      keyExtractor={(option) => String(option.value)}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: option }) => (
        <ChoiceChip
          chosen={option.value === value}
          icon={option.icon}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      )}
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      windowSize={5}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
