import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { createTheme, registerCustomIconType } from '@rneui/themed';

import { components, ICON_TYPE } from './components.js';
import { colors, radius, sizes, spacing, tones, type } from './tokens.js';

// The static set uses the font that the native projects include. The library's default would load it at run time.
registerCustomIconType(ICON_TYPE, MaterialDesignIcons);

export const theme = createTheme({
  mode: 'light',
  lightColors: { ...colors, background: colors.page, divider: colors.outline, error: colors.danger },
  components,
  radius,
  sizes,
  spacing,
  tones,
  type,
});
