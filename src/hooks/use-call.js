import { useTranslation } from 'react-i18next';

import { useAction } from './use-action.js';
import { useServices } from './use-services.js';

/** The props of a Button that opens the phone's dialer on `number`, or undefined if there is no number. */
export function useCall(number) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { run } = useAction(() => device.dial(number), { failure: t('common:call.failed', { number }) });

  return number ? { icon: 'phone', title: t('common:call.number', { number }), onPress: run } : undefined;
}
