import { useTranslation } from 'react-i18next';

import { useDateParser } from '#src/hooks/use-date-parser.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';

import { PickerButton } from './picker-button.jsx';
import { TypedInput } from './typed-input.jsx';

/**
 * A TypedInput for a date, with a button that opens the phone's picker.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string|null} props.value A day, as `YYYY-MM-DD`.
 * @param {boolean} [props.past] For a birth date: the year must be typed, and two digits are read as a past year.
 */
export function DateInput({ label, value, past, onChange, ...rest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const parse = useDateParser(past);

  return (
    <TypedInput
      selectTextOnFocus
      keyboardType="numbers-and-punctuation"
      label={label}
      parse={parse}
      placeholder={t('common:form.datePlaceholder')}
      right={<PickerButton mode="date" title={label} value={parse(value ?? '').value ?? today} onPick={onChange} />}
      spell={format.date}
      value={value}
      onChange={onChange}
      {...rest}
    />
  );
}
