import { Card as ThemedCard } from '@rneui/themed';
import { StyleSheet } from 'react-native';

import { sentence } from '#src/i18n/sentence.js';

import { Touchable } from './touchable.jsx';

/**
 * An outlined box. With `label` or `onPress` a screen reader reads it as one item, so it must contain no other control.
 *
 * @param {object} props
 * @param {string|string[]} [props.label] What a screen reader says. A list is joined into one sentence.
 * @param {string} [props.tone] A tone, or `evening`, to fill the card with.
 * @param {object} [props.style] Places the card.
 * @param {object} [props.contentStyle] Pads and arranges its children.
 * @param {() => void} [props.onPress]
 */
export function Card({ label, tone, style, contentStyle, onPress, children, ...rest }) {
  const spoken = sentence(label);
  const card = { tone, wrapperStyle: [contentStyle], children };

  if (!onPress) {
    const group = spoken && { accessible: true, 'aria-label': spoken, role: 'group' };

    return <ThemedCard containerStyle={[style]} {...card} {...group} {...rest} />;
  }

  return (
    <Touchable label={spoken} style={[styles.pressable, style]} onPress={() => onPress()} {...rest}>
      <ThemedCard containerStyle={styles.fill} {...card} />
    </Touchable>
  );
}

// The library's card cannot be pressed, so it fills a Touchable in both directions.
const styles = StyleSheet.create({ pressable: { flexDirection: 'row' }, fill: { flex: 1 } });
