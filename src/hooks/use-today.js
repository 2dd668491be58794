import { addDays, dayOf, instantOf } from '#domain/calendar/days.js';

import { useAccount } from './use-account.js';
import { useNow } from './use-now.js';

/** The agency's day, which turns at the agency's midnight. */
export function useToday() {
  const { timezone } = useAccount().agency;
  const now = useNow((at) => instantOf(addDays(dayOf(at, timezone), 1), '00:00', timezone));

  return dayOf(now, timezone);
}
