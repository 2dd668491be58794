import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useConcealed } from '#src/hooks/use-concealed.js';
import { useServices } from '#src/hooks/use-services.js';

import { IconButton } from './icon-button.jsx';

/**
 * Opens the phone's own date or time picker.
 *
 * @param {object} props
 * @param {'date'|'time'} props.mode
 * @param {string} props.title
 * @param {string} props.value `YYYY-MM-DD` or `HH:mm`, where the picker starts.
 * @param {(value: string) => void} props.onPick
 */
export function PickerButton({ mode, title, value, onPick }) {
  const { DatePicker } = useServices();
  const { t, i18n } = useTranslation();
  const concealed = useConcealed();
  const [open, setOpen] = useState(false);

  return (
    <>
      <IconButton
        accessibilityHint={title}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        label={t(mode === 'date' ? 'common:form.pickDate' : 'common:form.pickTime')}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && !concealed ? (
        <DatePicker
          cancelLabel={t('common:cancel')}
          confirmLabel={t('common:done')}
          locale={i18n.language}
          mode={mode}
          title={title}
          value={value}
          onCancel={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onPick(picked);
          }}
        />
      ) : null}
    </>
  );
}
