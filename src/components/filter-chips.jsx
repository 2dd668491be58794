import { makeStyles } from '@rneui/themed';
import { useContext } from 'react';
import { FlatList } from 'react-native';

import { PaneContext } from '#src/navigation/wide/pane-context.js';

import { ChoiceChip } from './choice-chip.jsx';
import { Row } from './layout/row.jsx';

const MOST_WRAPPED = 12;

/**
 * One line of choices that scrolls sideways. It is a FlatList because an agency can have hundreds of them. A mouse
 * cannot swipe, so the wide layout wraps a few onto more lines, and gives many a scroll bar.
 *
 * @param {object} props
 * @param {string} props.label Names the group for screen readers, and is not shown.
 * @param {{ value: *, label: string, icon?: string }[]} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 */
export function FilterChips({ label, options, value, onChange }) {
  const styles = useStyles();
  const isWide = Boolean(useContext(PaneContext));
  const chipOf = (option) => (
    <ChoiceChip
      key={String(option.value)}
      chosen={option.value === value}
      icon={option.icon}
      label={option.label}
      onPress={() => onChange(option.value)}
    />
  );

  if (isWide && options.length <= MOST_WRAPPED)
    return (
      <Row wrap aria-label={label} gap="xs" role="radiogroup">
        {options.map(chipOf)}
      </Row>
    );

  return (
    <FlatList
      horizontal
      aria-label={label}
      contentContainerStyle={styles.chips}
      data={options}
      initialNumToRender={6}
      keyExtractor={(option) => String(option.value)}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => chipOf(item)}
      role="radiogroup"
      showsHorizontalScrollIndicator={isWide}
      style={styles.strip}
      windowSize={5}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
