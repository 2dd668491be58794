import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '#src/hooks/use-account.js';
import { useCall } from '#src/hooks/use-call.js';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { useStartTimer } from '#src/protocols/use-start-timer.js';

/**
 * Home's buttons for the client of the open or the likely next visit, as `{ icon, title, label, danger, onPress }`. Without a
 * client there is only the on-call number.
 */
export function useShortcuts(clientId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { onCallPhone } = useAccount().agency;
  const call = useCall(onCallPhone);
  const timer = useStartTimer(clientId);
  const hasSeizures = useRecord('clients', { id: clientId }).record?.risks?.includes('seizures');
  const open = (route) => () => navigation.navigate(route, { clientId });

  return [
    clientId && { icon: 'information-outline', title: t('about:title'), onPress: open(routes.about) },
    call && { ...call, title: t('about:onCall.short'), label: t('about:onCall.call', { number: onCallPhone }) },
    clientId && { ...timer, title: t('protocols:name.seizure'), label: timer.title, danger: hasSeizures },
    clientId && {
      icon: 'alarm-light-outline',
      title: t('events:emergency'),
      danger: true,
      onPress: open(routes.emergency),
    },
  ].filter(Boolean);
}
