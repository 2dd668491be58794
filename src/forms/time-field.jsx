import { parseTime } from '#domain/typing/typed-dates.js';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { TimeInput } from '#src/components/time-input.jsx';
import { problemWith } from '#src/components/typed-input.jsx';

import { useField } from './use-field.js';

/**
 * A field whose value is `HH:mm`, or null while it is blank.
 *
 * @param {import('./use-field.js').FieldProps} props
 */
export function TimeField(props) {
  const { value, change, onBlur, frame, rest } = useField(props, (typed) => problemWith(typed, parseTime));

  return (
    <FieldFrame {...frame}>
      <TimeInput value={value} onBlur={onBlur} onChange={change} {...rest} />
    </FieldFrame>
  );
}
