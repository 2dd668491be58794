import { useTranslation } from 'react-i18next';

import { useConfirm } from '#src/confirm/use-confirm.js';
import { useFormat } from '#src/hooks/use-format.js';

/** Gives a function that asks whether a call to 911 or on-call was answered. */
export function useAskIfReached() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const format = useFormat();

  return ({ party, at }) =>
    confirm({
      title: t(`events:call.reached.${party}`),
      message: t('events:call.noted', { time: format.time(at) }),
      confirmLabel: t('common:yes'),
      cancelLabel: t('common:no'),
    });
}
