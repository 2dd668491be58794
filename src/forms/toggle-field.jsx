import { FieldFrame } from '#src/components/field-frame.jsx';
import { ToggleRow } from '#src/components/toggle-row.jsx';

import { useField } from './use-field.js';

/** A switch, or a box to tick with `checkbox`. */
export function ToggleField(props) {
  const { value, change, frame, rest } = useField(props);

  return (
    <FieldFrame {...frame} hint={null} label={null}>
      <ToggleRow detail={frame.hint} value={value} onChange={change} {...rest} />
    </FieldFrame>
  );
}
