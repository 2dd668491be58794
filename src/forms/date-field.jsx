import { DateInput } from '#src/components/date-input.jsx';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { problemWith } from '#src/components/typed-input.jsx';
import { useDateParser } from '#src/hooks/use-date-parser.js';

import { useField } from './use-field.js';

/**
 * A field whose value is `YYYY-MM-DD`, or null while it is blank.
 *
 * @param {import('./use-field.js').FieldProps} props
 * @param {boolean} [props.past] For a birth date: the year must be typed, and two digits are read as a past year.
 */
export function DateField(props) {
  const parse = useDateParser(props.past);
  const { value, change, onBlur, frame, rest } = useField(props, (typed) => problemWith(typed, parse));

  return (
    <FieldFrame {...frame}>
      <DateInput value={value} onBlur={onBlur} onChange={change} {...rest} />
    </FieldFrame>
  );
}
