import { addDays, dayOf, instantOf } from '#domain/days.js';

import { useAccount } from './use-account.js';
import { useNow } from './use-now.js';

/** The agency's day as it will be in `ms` from now. */
export function useDayIn(ms) {
  const { timezone } = useAccount().agency;
  const now = useNow((at) => instantOf(addDays(dayOf(at + ms, timezone), 1), '00:00', timezone) - ms);

  return dayOf(now + ms, timezone);
}

/** The agency's day, which turns at the agency's midnight. */
export const useToday = () => useDayIn(0);
