import { createContext, useContext } from 'react';

import { followUpAt } from '#domain/medications/follow-ups.js';
import { removalStatus } from '#domain/medications/patches.js';
import { statusOf } from '#domain/medications/slot-status.js';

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

/** Whether the Meds tab shows its dot: a dose, a patch's removal or a follow-up is due or overdue. */
export function useRoundAttention() {
  const { slots, inScope, complete, now, mustUpdate } = useRound();
  const waits = (slot) => ['due', 'overdue'].includes(statusOf(slot, now)) && inScope(slot);
  const followUps = useDueFollowUps();
  const patches = useDuePatches();

  return followUps.length + patches.length > 0 || mustUpdate || (complete && slots.some(waits));
}
