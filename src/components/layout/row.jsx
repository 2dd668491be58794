import { StyleSheet, View } from 'react-native';

import { alignments, gaps } from '#src/theme/flex-styles.js';

export function Row({ gap = 'sm', align = 'center', between, wrap, style, ...rest }) {
  return (
    <View
      style={[styles.row, gaps[gap], alignments[align], between && styles.between, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
