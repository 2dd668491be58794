import { FieldFrame } from '#src/components/field-frame.jsx';
import { ToggleRow } from '#src/components/toggle-row.jsx';

import { useField } from './use-field.js';

/**
 * A field whose value is true or false.
 *
 * @param {import('./use-field.js').FieldProps} props
 * @param {boolean} [props.checkbox] Shows a box to tick in place of a switch.
 */
export function ToggleField(props) {
  const { value, change, frame, rest } = useField(props);

  return (
    <FieldFrame {...frame} hint={null} label={null}>
      <ToggleRow detail={frame.hint} value={value} onChange={change} {...rest} />
    </FieldFrame>
  );
}
