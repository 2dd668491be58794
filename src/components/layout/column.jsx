import { StyleSheet, View } from 'react-native';

import { alignments, gaps } from '#src/theme/flex-styles.js';

/**
 * A View that stacks its children.
 *
 * @param {object} props
 * @param {string} [props.gap] A spacing token.
 * @param {string} [props.align] A value of `alignItems`.
 * @param {boolean} [props.grow] Takes the room left in a Row, which also lets long text wrap there.
 */
export function Column({ gap = 'sm', align = 'stretch', grow, style, ...rest }) {
  return <View style={[gaps[gap], alignments[align], grow && styles.grow, style]} {...rest} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
