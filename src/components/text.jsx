import mapValues from 'lodash/mapValues.js';
import { StyleSheet, Text as NativeText } from 'react-native';

import { colors, MAX_TEXT_SCALE, type } from '#src/theme/tokens.js';

/** `color` names a token. `level` makes the text a heading for screen readers. */
export function Text({
  variant = 'body',
  color = variant === 'detail' ? 'muted' : 'text',
  center,
  tabular,
  level,
  style,
  ...rest
}) {
  return (
    <NativeText
      aria-level={level}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      role={level ? 'heading' : undefined}
      style={[variants[variant], inks[color], center && styles.center, tabular && styles.tabular, style]}
      {...rest}
    />
  );
}

// A list mounts thousands of these, so their styles are built once and not for each of them.
const variants = StyleSheet.create(type);
const inks = StyleSheet.create(mapValues(colors, (color) => ({ color })));
const styles = StyleSheet.create({ center: { textAlign: 'center' }, tabular: { fontVariant: ['tabular-nums'] } });
