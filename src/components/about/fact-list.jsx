import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Text } from '#src/components/text.jsx';

/**
 * A card of facts, each below its label. A fact without text is left out.
 *
 * @param {{ facts: { label: string, lines: ?string[], danger?: boolean }[] }} props
 */
export function FactList({ facts }) {
  const styles = useStyles();
  const filled = facts.filter(({ lines }) => lines?.some(Boolean));

  return filled.length === 0 ? null : (
    <RowGroup>
      {filled.map(({ label, lines, danger }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="detail">{label}</Text>
          <Text color={danger ? 'danger' : 'text'} variant={danger ? 'strong' : undefined}>
            {lines.join('\n')}
          </Text>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ fact: { gap: spacing.xs, paddingVertical: spacing.md } }));
