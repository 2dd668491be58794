import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useHouseName } from '#src/shifts/use-house-name.js';

/**
 * Gives the function that names the client of a record or a Subject. A house's shift is stored under one of its residents, so its
 * Subject has a `houseId`, and the house is named instead.
 */
export function useServedName() {
  const clients = useRecordsById('clients');
  const houseNameOf = useHouseName();

  return ({ houseId, clientId, clientName }) =>
    houseNameOf(houseId) ?? (clients.has(clientId) ? fullName(clients.get(clientId)) : clientName);
}

// Names a record of any kind in a mixed list, as in "Dose · Eleanor Vance".
export function useRecordTitle() {
  const { t } = useTranslation();
  const servedName = useServedName();

  return (entity, subject) => joinWithDots([t(`fields:entity.${entity}`), servedName(subject) ?? subject.name]);
}
