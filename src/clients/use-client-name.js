import { fullName } from '#domain/clients/clients.js';
import { useRecord } from '#src/hooks/use-record.js';

export function useClientName(clientId) {
  const { record } = useRecord('clients', { id: clientId });

  return record && fullName(record);
}
