import { Pressable, StyleSheet } from 'react-native';

/** A button with no look of its own, which shows that it is pressed or disabled. */
export function Touchable({ role = 'button', label, disabled, style, ...rest }) {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
