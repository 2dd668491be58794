import { foldName } from '#domain/typing/fold-text.js';
import { ChoiceChip } from '#src/components/choice-chip.jsx';
import { Row } from '#src/components/layout/row.jsx';

const MOST_SHOWN = 8;

/**
 * Offers the names already in use for a form's text field, narrowed by what has been typed.
 *
 * @param {object} props
 * @param {object} props.form What useAppForm gave.
 * @param {string} props.name The field's name.
 * @param {{ name: string }[]} props.inUse
 */
export function Suggestions({ form, name, inUse }) {
  const typed = form.watch(name) ?? '';
  const offered = inUse.filter((used) => used.name !== typed && foldName(used.name).includes(foldName(typed)));

  return offered.length === 0 ? null : (
    <Row wrap>
      {offered.slice(0, MOST_SHOWN).map((used) => (
        <ChoiceChip
          key={used.name}
          label={used.name}
          role="button"
          onPress={() => form.setValue(name, used.name, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </Row>
  );
}
