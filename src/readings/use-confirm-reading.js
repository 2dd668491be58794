import { useTranslation } from 'react-i18next';

import { doubtAbout } from '#domain/readings/unlikely-values.js';
import { useConfirm } from '#src/confirm/use-confirm.js';

import { valueLabel } from './reading-words.js';

/** Gives a function that questions an unlikely reading, and resolves to whether it should be saved. */
export function useConfirmReading() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async (reading) => {
    const doubt = doubtAbout(reading);

    return (
      !doubt ||
      confirm({
        title: t('readings:doubt.title', { value: valueLabel(t, reading) }),
        message: t(`readings:doubt.cause.${doubt.cause}`, { ...doubt, celsius: reading.temperature }),
        choices: [
          { value: false, label: t('readings:doubt.change'), variant: 'primary' },
          { value: true, label: t('readings:doubt.save') },
        ],
        cancelLabel: null,
      })
    );
  };
}
