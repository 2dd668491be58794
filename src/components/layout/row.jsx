import { StyleSheet, View } from 'react-native';

import { alignments, gaps } from '#src/theme/flex-styles.js';

/**
 * A View that puts its children side by side.
 *
 * @param {object} props
 * @param {string} [props.gap] A spacing token.
 * @param {string} [props.align] A value of `alignItems`.
 * @param {boolean} [props.between] Spreads them to both ends.
 * @param {boolean} [props.wrap]
 */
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
