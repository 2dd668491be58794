import { View } from 'react-native';

import { spacing } from '#src/theme/tokens.js';

export function Row({ gap = 'sm', align = 'center', between, wrap, style, ...rest }) {
  const layout = {
    alignItems: align,
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    justifyContent: between ? 'space-between' : 'flex-start',
  };

  return <View style={[layout, style]} {...rest} />;
}
