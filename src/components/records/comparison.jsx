import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { useFieldWords } from '#src/records/use-field-words.js';

/**
 * The fields of `after`, each beside its value in `before`.
 *
 * @param {{ before: object, after: object, beforeLabel: string, afterLabel: string }} props
 */
export function Comparison({ before, after, beforeLabel, afterLabel }) {
  const styles = useStyles();
  const { labels, describe, readable } = useFieldWords();

  return readable(after).map((field) => (
    <Column key={field} accessible gap="xs">
      <Text variant="label">{labels[field]}</Text>
      <View style={styles.sides}>
        <View style={styles.side}>
          <Text variant="detail">{beforeLabel}</Text>
          <Text>{describe(field, before[field])}</Text>
        </View>
        <View style={[styles.side, styles.changed]}>
          <Text variant="detail">{afterLabel}</Text>
          <Text>{describe(field, after[field])}</Text>
        </View>
      </View>
    </Column>
  ));
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  sides: { flexDirection: 'row', gap: spacing.sm },
  side: { backgroundColor: colors.panel, borderRadius: radius.control, flex: 1, padding: spacing.sm },
  changed: { backgroundColor: colors.primaryTint },
}));
