import orderBy from 'lodash/orderBy.js';
import { useMemo } from 'react';

import { isNoClockIn } from '#domain/shifts/no-clock-in.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';

/** The open alerts of shifts without a clock-in, latest shift first, as a `useRecords` result. A caregiver has none. */
export function useNoClockIns() {
  const alerts = useRecords('alerts', useAccount().isSupervisor ? { current: true } : null);

  return useMemo(
    () => ({ ...alerts, records: orderBy(alerts.records.filter(isNoClockIn), 'record.startAt', 'desc') }),
    [alerts],
  );
}
