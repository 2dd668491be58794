import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';

/** Opens the checklist for a client's doses that are due at one time. `checklist` is an item of `checklistsAmong`. */
export function ChecklistButton({ checklist: { count, ...params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Button
      compact
      icon="format-list-checks"
      title={t('checklist:open', { time: format.time(params.scheduledAt), doses: count })}
      onPress={() => navigation.navigate(routes.checklist, params)}
    />
  );
}
