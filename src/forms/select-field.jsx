import { FieldFrame } from '#src/components/field-frame.jsx';
import { Select } from '#src/components/select.jsx';

import { useField } from './use-field.js';

/**
 * A field whose value is that of an option from a list. It also takes Select's props.
 *
 * @param {import('./use-field.js').FieldProps} props
 */
export function SelectField(props) {
  const { value, change, frame, rest } = useField(props);

  return (
    <FieldFrame {...frame}>
      <Select value={value} onChange={change} {...rest} />
    </FieldFrame>
  );
}
