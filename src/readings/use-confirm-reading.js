import { useTranslation } from 'react-i18next';

import { useConfirm } from '#src/confirm/use-confirm.js';

import { doubtWords } from './reading-words.js';

/** Gives a function that questions an unlikely reading, and resolves to whether it should be saved. */
export function useConfirmReading() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async (reading) => {
    const doubt = doubtWords(t, reading);

    return (
      !doubt ||
      confirm({
        ...doubt,
        choices: [
          { value: false, label: t('readings:doubt.change'), variant: 'primary' },
          { value: true, label: t('readings:doubt.save') },
        ],
        cancelLabel: null,
      })
    );
  };
}
