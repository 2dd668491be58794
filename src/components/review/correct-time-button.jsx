import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { routes } from '#src/navigation/routes.js';

export function CorrectTimeButton({ visit: { id, day, userId }, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      icon="clock-edit-outline"
      title={t('review:item.correct')}
      variant={variant}
      onPress={() => navigation.navigate(routes.timeCorrection, { id, day, userId })}
    />
  );
}
