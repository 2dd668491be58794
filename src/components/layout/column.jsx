import { View } from 'react-native';

import { spacing } from '#src/theme/tokens.js';

/** `grow` takes the room left in a row, which is also what lets long text wrap there. */
export function Column({ gap = 'sm', align = 'stretch', grow, style, ...rest }) {
  return <View style={[{ alignItems: align, gap: spacing[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}
