import { Platform } from 'react-native';

import { parseDose } from '#domain/medications/dose-amounts.js';
import { NumberField } from '#src/forms/number-field.jsx';

// The decimal pads have no slash for "1/2".
const KEYBOARD = Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation';

/** A NumberField for an amount of medication, which also takes a fraction such as "1/2". */
export function DoseField(props) {
  return <NumberField keyboardType={KEYBOARD} parse={parseDose} {...props} />;
}
