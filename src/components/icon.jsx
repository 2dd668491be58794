import { Icon as ThemedIcon } from '@rneui/themed';
import { memo } from 'react';

import { useServices } from '#src/hooks/use-services.js';
import { colors } from '#src/theme/tokens.js';

// What the desk draws in place of the icons that stand for a phone or its share sheet.
const ON_DESK = {
  'cellphone-arrow-down': 'refresh',
  'cellphone-check': 'laptop',
  'share-variant-outline': 'download-outline',
};

/**
 * Decoration, which screen readers skip: the words beside an icon, or its control's label, carry the meaning.
 *
 * @param {object} props
 * @param {string} props.name A Material Design Icons name.
 * @param {number} [props.size]
 * @param {string} [props.color] A colour token.
 */
export const Icon = memo(function Icon({ name, size = 24, color = 'muted', style }) {
  const shown = (useServices()?.isDesk && ON_DESK[name]) || name;

  return <ThemedIcon color={colors[color]} containerStyle={[style]} name={shown} size={size} />;
});
