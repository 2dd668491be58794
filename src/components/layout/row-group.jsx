import { Children } from 'react';
import { View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';

import { Card } from '../card.jsx';

/** A card of rows with a rule between each two. */
export function RowGroup({ children }) {
  const styles = useStyles();

  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 ? styles.rule : null}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { gap: 0, paddingVertical: 0 },
  rule: { borderTopColor: colors.outline, borderTopWidth: 1 },
}));
