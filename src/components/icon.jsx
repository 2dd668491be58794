import { Icon as ThemedIcon } from '@rneui/themed';

import { colors } from '#src/theme/tokens.js';

/**
 * Decoration, which screen readers skip: the words beside an icon, or its control's label, carry the meaning.
 *
 * @param {object} props
 * @param {string} props.name A Material Design Icons name.
 * @param {number} [props.size]
 * @param {string} [props.color] A colour token.
 */
export function Icon({ name, size = 24, color = 'muted', style }) {
  return <ThemedIcon color={colors[color]} containerStyle={[style]} name={name} size={size} />;
}
