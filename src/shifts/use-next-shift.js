import { isUpNext, nextShift } from '#domain/shifts/my-week.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';

import { useMyWeek } from './use-my-shifts.js';

/** The shift that a clock-in is offered for, as { shift, loading }: the user's next, if it is today or about to start. */
export function useNextShift() {
  const { timezone } = useAccount().agency;
  const { shifts, loading } = useMyWeek();
  const now = useNow();
  const next = nextShift(shifts, now);

  return { shift: next && isUpNext(next, now, timezone) ? next : undefined, loading };
}
