import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });

/**
 * The props that dim a Pressable while it is pressed or disabled. React Native Elements gives some of its controls a
 * ripple and others no feedback at all, so every control takes these instead.
 */
export const pressFeedback = (disabled, style) => ({
  android_ripple: null,
  style: ({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled],
});
