import { createContext, useContext } from 'react';

import { followUpAt } from '#domain/medications/follow-ups.js';
import { removalStatus } from '#domain/medications/patches.js';

export const RoundContext = createContext(null);

/** Today's doses as `RoundProvider` has worked them out. */
export const useRound = () => useContext(RoundContext);

export function useDueFollowUps() {
  const { followUps, inScope, now } = useRound();

  return followUps.filter((entry) => inScope(entry) && followUpAt(entry) <= now);
}

/** The patches that are due or overdue to come off. */
export function useDuePatches() {
  const { patches, inScope, clientsById, now } = useRound();

  return patches.filter(
    (patch) => inScope(patch) && clientsById.has(patch.clientId) && removalStatus(patch, now) !== 'pending',
  );
}
