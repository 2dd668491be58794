import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '#src/components/list-row.jsx';
import { routes } from '#src/navigation/routes.js';
import { SUPPLY_ICONS } from '#src/supplies/supply-words.js';
import { useSupplies } from '#src/supplies/use-supplies.js';

/** The way to a client's counted drugs, which names those that are running low. */
export function SuppliesRow({ clientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const low = useSupplies(clientId).supplies.filter(({ daysLeft }) => daysLeft != null);

  return (
    <ListRow
      detail={low.length > 0 ? t('supplies:low.names', { names: low.map(({ name }) => name).join(', ') }) : null}
      icon={SUPPLY_ICONS.count}
      title={t('supplies:title')}
      onPress={() => navigation.navigate(routes.supplies, { clientId })}
    />
  );
}
