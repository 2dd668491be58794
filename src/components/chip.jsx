import { Badge } from '@rneui/themed';
import { StyleSheet } from 'react-native';

import { tones } from '#src/theme/tokens.js';

import { Icon } from './icon.jsx';
import { Text } from './text.jsx';

/**
 * A tinted status. It is the library's Badge, because the library's Chip is always a button and would take the taps
 * meant for the card around it.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.tone]
 * @param {string} [props.icon]
 * @param {number} [props.lines] Cuts the label off after this many lines.
 */
export function Chip({ label, tone = 'neutral', icon, lines, style }) {
  const { color } = tones[tone];
  const content = (
    <>
      {icon ? <Icon color={color} name={icon} size={16} /> : null}
      <Text color={color} numberOfLines={lines} style={styles.label} variant="label">
        {label}
      </Text>
    </>
  );

  return <Badge containerStyle={[style]} tone={tone} value={content} />;
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
