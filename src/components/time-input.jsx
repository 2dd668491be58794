import { useTranslation } from 'react-i18next';

import { parseTime } from '#domain/typing/typed-dates.js';
import { useFormat } from '#src/hooks/use-format.js';

import { PickerButton } from './picker-button.jsx';
import { Text } from './text.jsx';
import { TypedInput } from './typed-input.jsx';

/**
 * A TypedInput for a time of day, with a button that opens the phone's picker.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string|null} props.value `HH:mm`.
 */
export function TimeInput({ label, value, onChange, ...rest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = parseTime(value ?? '').value;

  // A bare "8:15" shows its AM while it is typed, because Save can be pressed without leaving the field.
  const renderRight = (text) => (
    <>
      {time && time < '12:00' && !/[a-z]/i.test(text) ? (
        <Text color="muted" variant="label">
          AM
        </Text>
      ) : null}
      <PickerButton mode="time" title={label} value={time ?? '08:00'} onPick={onChange} />
    </>
  );

  return (
    <TypedInput
      selectTextOnFocus
      keyboardType="numbers-and-punctuation"
      label={label}
      parse={parseTime}
      placeholder={t('common:form.timePlaceholder')}
      renderRight={renderRight}
      spell={format.time}
      value={value}
      onChange={onChange}
      {...rest}
    />
  );
}
