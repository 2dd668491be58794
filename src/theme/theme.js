import { createTheme } from '@rneui/themed';

import { colors, radius, sizes, spacing, tones, type } from './tokens.js';

export const theme = createTheme({
  mode: 'light',
  lightColors: { ...colors, background: colors.page, divider: colors.outline, error: colors.danger },
  radius,
  sizes,
  spacing,
  tones,
  type,
});
