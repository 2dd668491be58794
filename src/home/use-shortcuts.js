import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { routes } from '#src/navigation/routes.js';

/** Home's buttons for the client of the open or the likely next visit, as `{ icon, title, label, danger, onPress }`. */
export function useShortcuts(clientId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (route) => () => navigation.navigate(route, { clientId });

  return [
    { icon: 'account-outline', title: t('home:shortcuts.profile'), onPress: open(routes.client) },
    { icon: 'alarm-light-outline', title: t('events:emergency'), danger: true, onPress: open(routes.emergency) },
  ];
}
