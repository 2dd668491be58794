import { useWatch } from 'react-hook-form';

import { ChoiceChip } from '#src/components/choice-chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { TextField } from '#src/forms/text-field.jsx';

/** A text field that offers the usual answers while it is empty, for someone with one hand free. */
export function SuggestedField({ form: { control, setValue }, name, suggestions, ...field }) {
  const empty = !useWatch({ control, name });

  return (
    <Column gap="sm">
      <TextField multiline control={control} name={name} {...field} />
      {empty ? (
        <Row wrap>
          {suggestions.map((words) => (
            <ChoiceChip
              key={words}
              label={words}
              role="button"
              onPress={() => setValue(name, words, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Row>
      ) : null}
    </Column>
  );
}
