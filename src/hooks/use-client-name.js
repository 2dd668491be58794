import { fullName } from '#domain/clients.js';

import { useRecord } from './use-record.js';

export function useClientName(clientId) {
  const { record } = useRecord('clients', { id: clientId });

  return record && fullName(record);
}
