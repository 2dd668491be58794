import { Text } from '#src/components/text.jsx';
import { useFieldWords } from '#src/records/use-field-words.js';

/**
 * The values of a change, one field to a line. An edit also lists the fields that it emptied. A new record, which is a
 * change with an `id`, lists only its filled fields.
 */
export function ChangeLines({ label, changes }) {
  const { labels, describe, readable } = useFieldWords();
  const fields = readable(changes).filter((field) => !changes.id || changes[field] || changes[field] === 0);

  return fields.length === 0 ? null : (
    <>
      {label ? <Text variant="label">{label}</Text> : null}
      <Text>{fields.map((field) => `${labels[field]}: ${describe(field, changes[field])}`).join('\n')}</Text>
    </>
  );
}
