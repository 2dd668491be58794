import { useTranslation } from 'react-i18next';

import {
  AUTHORIZATION_COLUMNS,
  COLUMN_FIELDS,
  MEDICATION_COLUMNS,
  needsMatching,
} from '#domain/import/column-fields.js';
import { labelOf, sheetName } from '#domain/import/wording.js';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Fold } from '#src/components/layout/fold.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Select } from '#src/components/select.jsx';
import { matchFor, withMatch } from '#src/import/import-choices.js';

const NOT_READ = 'notRead';

/** Each heading of a spreadsheet, with the field that it is read as. It starts open if the file cannot be read. */
export function ColumnMatches({ table, choices, onChoose }) {
  const { t } = useTranslation();
  const { file, sheet, columns } = table;
  const name = sheetName(file, sheet);
  const listOf = (field) =>
    (MEDICATION_COLUMNS.includes(field) && t('import:columns.ofAnOrder')) ||
    (AUTHORIZATION_COLUMNS.includes(field) ? t('import:columns.ofAnAuthorization') : undefined);
  const options = [
    { value: NOT_READ, label: t('import:columns.notRead') },
    ...COLUMN_FIELDS.map((field) => ({
      value: field,
      label: labelOf(t, field),
      detail: listOf(field),
    })),
  ];

  if (columns.length === 0) return null;

  return (
    <Fold open={needsMatching(table)} title={t('import:columns.open', { name })}>
      <Section title={t('import:columns.title', { name })}>
        {columns.map(({ heading, ...read }) => {
          const column = { file, sheet, heading };

          return (
            <FieldFrame key={heading} label={heading}>
              <Select
                label={heading}
                options={options}
                placeholder={t('import:columns.notRead')}
                value={(matchFor(choices, column) ?? read).field}
                onChange={(field) => onChoose(withMatch(choices, column, field === NOT_READ ? null : field))}
              />
            </FieldFrame>
          );
        })}
      </Section>
    </Fold>
  );
}
