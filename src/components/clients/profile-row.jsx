import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '#src/components/list-row.jsx';
import { routes } from '#src/navigation/routes.js';

/** The way from a visit to its client's profile, which spares the worker a search of the roster. */
export function ProfileRow({ clientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      detail={t('clock:openProfileHint')}
      icon="account-outline"
      title={t('clock:openProfile')}
      onPress={() => navigation.navigate(routes.client, { clientId })}
    />
  );
}
