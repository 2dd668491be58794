import { memo } from 'react';

import { FieldFrame } from '#src/components/field-frame.jsx';
import { Input } from '#src/components/input.jsx';

import { useField } from './use-field.js';

/**
 * A field whose value is text. It also takes TextInput's props, such as `multiline`.
 *
 * @param {import('./use-field.js').FieldProps} props
 */
export const TextField = memo(function TextField(props) {
  const { value, change, onBlur, frame, rest } = useField(props);

  return (
    <FieldFrame {...frame}>
      <Input value={value ?? ''} onBlur={onBlur} onChangeText={change} {...rest} />
    </FieldFrame>
  );
});
