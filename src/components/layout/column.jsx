import { StyleSheet, View } from 'react-native';

import { alignments, gaps } from '#src/theme/flex-styles.js';

/** `grow` takes the room left in a row, which is also what lets long text wrap there. */
export function Column({ gap = 'sm', align = 'stretch', grow, style, ...rest }) {
  return <View style={[gaps[gap], alignments[align], grow && styles.grow, style]} {...rest} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
