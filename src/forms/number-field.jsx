import { makeStyles } from '@rneui/themed';
import { Platform } from 'react-native';

import { parseNumber } from '#domain/typing/typed-numbers.js';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Text } from '#src/components/text.jsx';
import { problemWith, TypedInput } from '#src/components/typed-input.jsx';

import { useField } from './use-field.js';

// The number pads of iOS have no minus sign.
const SIGNED_KEYBOARD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

/**
 * A field whose value is a number, or null while it is blank.
 *
 * @param {import('./use-field.js').FieldProps} props
 * @param {boolean} [props.whole] Offers a keypad without a decimal point.
 * @param {boolean} [props.signed] Offers a keypad with a minus sign.
 * @param {string} [props.unit] Shown after the number.
 * @param {Function} [props.parse] Reads the text in place of parseNumber.
 */
export function NumberField({ whole, signed, unit, parse = parseNumber, ...props }) {
  const styles = useStyles();
  const { value, change, onBlur, frame, rest } = useField(props, (typed) => problemWith(typed, parse));
  const pad = whole ? 'number-pad' : 'decimal-pad';

  return (
    <FieldFrame {...frame}>
      <TypedInput
        keyboardType={signed ? SIGNED_KEYBOARD : pad}
        parse={parse}
        right={
          unit ? (
            <Text color="muted" style={styles.unit}>
              {unit}
            </Text>
          ) : null
        }
        spell={String}
        value={value}
        onBlur={onBlur}
        onChange={change}
        {...rest}
      />
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ unit: { flexShrink: 1, paddingHorizontal: spacing.md } }));
