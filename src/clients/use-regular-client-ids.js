import { useMemo } from 'react';

import { FEW_CLIENTS } from '#domain/records/phone-scope.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFollowedClients } from '#src/hooks/use-followed-clients.js';

/**
 * For a caregiver in a large program, the sorted ids of her regular clients: those that she is scheduled with or has lately
 * visited, and their housemates. For anyone else it is undefined, which as a query's `clientIds` leaves nobody out.
 */
export function useRegularClientIds() {
  const { user, isSupervisor } = useAccount();
  const { regularIds } = useFollowedClients();
  const hasMany = !isSupervisor && user.clientIds.length > FEW_CLIENTS;

  return useMemo(() => (hasMany ? [...regularIds].sort() : undefined), [hasMany, regularIds]);
}
