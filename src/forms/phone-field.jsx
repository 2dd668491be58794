import { TextField } from './text-field.jsx';

/**
 * A field for the `phoneNumber` schema, with the phone's dialing keypad.
 *
 * @param {import('./use-field.js').FieldProps} props
 */
export function PhoneField(props) {
  return <TextField autoCorrect={false} keyboardType="phone-pad" {...props} />;
}
