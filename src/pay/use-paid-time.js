import { useMemo } from 'react';

import { overtimeDaysFor } from '#domain/pay/overtime.js';
import { payDaysFor } from '#domain/pay/paid-time.js';
import { teamPay } from '#domain/pay/team-pay.js';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

/** The visits and time entries that can be paid in a period, of one worker or of all. Null skips the query. */
export function usePayRecords(scope) {
  const query = scope && { userId: scope.userId, ...payDaysFor(scope) };
  const visits = useRecords('visits', query);
  const entries = useRecords('timeEntries', query);

  return useMemo(
    () => ({ visits: visits.records, entries: entries.records, ...jointState([visits, entries]) }),
    [visits, entries],
  );
}

/** `usePayRecords` with `pay`, which is from `teamPay`. It is null until all of the period is on the phone. */
export function usePaidTime(scope) {
  const { timezone, weekStart } = useAccount().agency;
  const records = usePayRecords(scope && { ...scope, ...overtimeDaysFor(scope, weekStart) });

  return useMemo(
    () => ({ ...records, pay: records.complete && !records.loading ? teamPay(records, timezone) : null }),
    [records, timezone],
  );
}
