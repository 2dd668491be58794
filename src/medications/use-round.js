import { createContext, useContext } from 'react';

import { followUpAt } from '#domain/medications/follow-ups.js';
import { statusOf } from '#domain/medications/slot-status.js';

export const RoundContext = createContext(null);

/** Today's doses as `RoundProvider` has worked them out. */
export const useRound = () => useContext(RoundContext);

export function useDueFollowUps() {
  const { followUps, inScope, now } = useRound();

  return followUps.filter((entry) => inScope(entry) && followUpAt(entry) <= now);
}

/** Whether the Meds tab shows its dot: a dose or a follow-up is due or overdue. */
export function useRoundAttention() {
  const { slots, inScope, complete, now, mustUpdate } = useRound();
  const waits = (slot) => ['due', 'overdue'].includes(statusOf(slot, now)) && inScope(slot);

  return useDueFollowUps().length > 0 || mustUpdate || (complete && slots.some(waits));
}
