import { useTranslation } from 'react-i18next';

import { Chip } from '#src/components/chip.jsx';

export function Allergies({ client: { allergies } }) {
  const { t } = useTranslation();

  if (!allergies) return <Chip icon="help-circle-outline" label={t('roster:allergies.unknown')} tone="warning" />;
  if (allergies.length === 0) return <Chip icon="check" label={t('roster:allergies.none')} />;

  return <Chip icon="alert" label={t('roster:allergies.listed', { list: allergies.join(', ') })} tone="danger" />;
}
