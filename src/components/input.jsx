import { Input as ThemedInput } from '@rneui/themed';
import { useState } from 'react';

/**
 * The text box that every typed field shares. It also takes TextInput's props. Outside a form, put it in a FieldFrame.
 *
 * @param {object} props
 * @param {string} props.label What a screen reader says. FieldFrame shows the visible label.
 * @param {boolean} [props.invalid]
 * @param {React.ReactNode} [props.left] Sits inside the border, before the text.
 * @param {React.ReactNode} [props.right] Sits inside the border, after the text.
 */
export function Input({ label, invalid, left, right, selectTextOnFocus, style, onFocus, onBlur, ...rest }) {
  const [focused, setFocused] = useState(false);

  return (
    <ThemedInput
      aria-invalid={Boolean(invalid)}
      aria-label={label}
      autoComplete="off"
      containerStyle={[style]}
      focused={focused}
      invalid={Boolean(invalid)}
      leftIcon={left}
      rightIcon={right}
      // Android would select everything again at the field's next layout, and the next key would replace what was typed.
      selectTextOnFocus={Boolean(selectTextOnFocus) && !focused}
      onBlur={() => {
        setFocused(false);
        onBlur?.();
      }}
      onFocus={() => {
        setFocused(true);
        onFocus?.();
      }}
      {...rest}
    />
  );
}
