import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { colors } from '#src/theme/tokens.js';

/** Always decoration: the words beside an icon, or its control's label, carry the meaning. */
export function Icon({ name, size = 24, color = 'muted', style }) {
  return <MaterialDesignIcons aria-hidden color={colors[color]} name={name} size={size} style={style} />;
}
