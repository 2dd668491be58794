import { ScrollView } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';

import { ChoiceChip } from './choice-chip.jsx';
import { Row } from './layout/row.jsx';

/** One line of choices that scrolls sideways, out to the edges of the screen. */
export function FilterChips({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <Row aria-label={label} role="radiogroup" style={styles.chips}>
        {options.map((option) => (
          <ChoiceChip
            key={String(option.value)}
            chosen={option.value === value}
            icon={option.icon}
            label={option.label}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
}));
