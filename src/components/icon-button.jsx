import { Icon } from '@rneui/themed';

import { colors } from '#src/theme/tokens.js';

/**
 * A button that shows only an icon.
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label What a screen reader says.
 * @param {string} [props.color] A colour token.
 * @param {boolean} [props.disabled]
 * @param {() => void} props.onPress
 */
export function IconButton({ icon, label, color = 'primary', style, onPress, ...rest }) {
  return (
    <Icon
      aria-label={label}
      color={colors[color]}
      containerStyle={[style]}
      name={icon}
      onPress={() => onPress()}
      {...rest}
    />
  );
}
