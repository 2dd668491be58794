import { useTranslation } from 'react-i18next';

import { Segmented } from '#src/components/segmented.jsx';
import { useRecordsById } from '#src/hooks/use-record.js';

/** Chooses the resident in view during a group visit. It takes the result of useResidentInView. */
export function ResidentSwitch({ members, shown, choose }) {
  const { t } = useTranslation();
  const clients = useRecordsById('clients');
  const firstNames = members.map(({ clientId, clientName }) => clients.get(clientId)?.firstName ?? clientName);
  const areDistinct = new Set(firstNames).size === members.length;
  const options = members.map(({ clientId, clientName }, index) => ({
    value: clientId,
    label: areDistinct ? firstNames[index] : clientName,
  }));

  return members.length > 1 ? (
    <Segmented label={t('groups:inView')} options={options} value={shown.clientId} onChange={choose} />
  ) : null;
}
