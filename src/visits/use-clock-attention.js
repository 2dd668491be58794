import { useSelector } from 'react-redux';

import { isOpenTooLong, latestUsualEnd } from '#domain/visits/visit-span.js';
import { useNow } from '#src/hooks/use-now.js';

import { selectPunch } from './punch-thunks.js';
import { useOpenVisit } from './use-open-visit.js';

/** Whether the Clock tab shows its dot: the visit has been open too long, or a clock-in has failed. */
export function useClockAttention() {
  const { visit } = useOpenVisit();
  const punch = useSelector(selectPunch);
  const now = useNow(() => visit && latestUsualEnd(visit) + 1);

  return visit ? isOpenTooLong(visit, now) : punch?.side === 'in' && Boolean(punch.failure);
}
