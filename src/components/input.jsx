import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';
import { MAX_TEXT_SCALE } from '#src/theme/tokens.js';

/** The text box that every typed field shares. `left` and `right` sit inside its border. */
export function Input({ label, invalid, left, right, multiline, selectTextOnFocus, style, onFocus, onBlur, ...rest }) {
  const styles = useStyles();
  const box = useInputBox();
  const { colors } = useTheme().theme;
  const [focused, setFocused] = useState(false);

  return (
    <View style={[box.box, focused && box.focused, invalid && box.invalid, style]}>
      {left}
      <TextInput
        aria-invalid={Boolean(invalid)}
        aria-label={label}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        multiline={multiline}
        placeholderTextColor={colors.muted}
        // Android would select everything again at the field's next layout, and the next key would replace what was typed.
        selectTextOnFocus={Boolean(selectTextOnFocus) && !focused}
        style={[styles.input, right && styles.beside, multiline && styles.multiline]}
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
      {right}
    </View>
  );
}

export const useInputBox = makeStyles(({ colors, radius, sizes }) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderColor: colors.control,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: sizes.control,
  },
  focused: {
    backgroundColor: colors.page,
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));

const useStyles = makeStyles(({ colors, spacing, type }) => ({
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontSize: type.body.fontSize,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  beside: { paddingRight: 0 },
  multiline: { maxHeight: 220, minHeight: 104, paddingTop: spacing.md, textAlignVertical: 'top' },
}));
