import { Text } from '#src/components/text.jsx';
import { useFieldWords } from '#src/records/use-field-words.js';

// The values of a change, one field to a line. An edit also lists what it emptied, and a new record only what it has.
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
