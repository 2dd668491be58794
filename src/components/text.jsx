import { Text as ThemedText } from '@rneui/themed';
import { memo } from 'react';

/**
 * All text in the app. It also takes the props of React Native's Text. It is memoized, as Icon is, because the two are most of
 * any screen and seldom change when it renders again.
 *
 * @param {object} props
 * @param {'display'|'title'|'figure'|'heading'|'strong'|'body'|'label'|'detail'|'caption'} [props.variant]
 * @param {string} [props.color] A colour token.
 * @param {boolean} [props.center]
 * @param {boolean} [props.tabular] Gives all digits one width, for figures that change or line up.
 * @param {number} [props.level] Makes the text a heading of that level for screen readers.
 */
export const Text = memo(function Text({
  variant = 'body',
  color = variant === 'detail' ? 'muted' : 'text',
  level,
  style,
  ...rest
}) {
  return (
    <ThemedText
      // The library's own role, "text", would compete with `role`.
      accessibilityRole={undefined}
      aria-level={level}
      ink={color}
      role={level ? 'heading' : undefined}
      style={[style]}
      variant={variant}
      {...rest}
    />
  );
});
