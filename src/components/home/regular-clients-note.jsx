import { useTranslation } from 'react-i18next';

import { useRegularClientIds } from '#src/clients/use-regular-client-ids.js';
import { Text } from '#src/components/text.jsx';

/** Tells a caregiver in a large program whose figures she is looking at. */
export function RegularClientsNote() {
  const { t } = useTranslation();

  return useRegularClientIds() ? <Text variant="detail">{t('home:regularClients')}</Text> : null;
}
