import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { routes } from '#src/navigation/routes.js';

export function CloseAsMissedButton({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      title={t('review:decide.missed')}
      variant="outline"
      onPress={() => navigation.navigate(routes.missedVisit, { alertId: item.id })}
    />
  );
}
