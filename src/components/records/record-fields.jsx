import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useFieldWords } from '#src/records/use-field-words.js';

/**
 * Everything that was filled in on a record of any kind. A field shows once it has a label in fields.json.
 *
 * @param {{ record: object }} props
 */
export function RecordFields({ record }) {
  const { labels, describe, readable } = useFieldWords();
  const filled = readable(record).filter((field) => record[field] || record[field] === 0);

  return filled.length === 0 ? null : (
    <RowGroup>
      {filled.map((field) => (
        <ValueRow key={field} label={labels[field]} value={describe(field, record[field])} />
      ))}
    </RowGroup>
  );
}
