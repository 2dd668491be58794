import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

// Names a record of any kind in a mixed list, as in "Dose · Eleanor Vance".
export function useRecordTitle() {
  const { t } = useTranslation();
  const clients = useRecordsById('clients');

  return (entity, { clientId, clientName, name }) => {
    const about = clients.has(clientId) ? fullName(clients.get(clientId)) : (clientName ?? name);

    return joinWithDots([t(`fields:entity.${entity}`), about]);
  };
}
