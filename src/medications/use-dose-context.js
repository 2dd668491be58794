import unionBy from 'lodash/unionBy.js';
import { useMemo } from 'react';

import { limitReachDays } from '#domain/dose-limits.js';
import { useRecord } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

import { useDoseRecords } from './use-dose-records.js';

/** What the dose checks need around one order and day. Each order's latest doses are included, however old. */
export function useDoseContext({ clientId, orderId, day }) {
  const found = useRecord('medOrders', { id: orderId, clientId });
  const order = found.record;
  const margin = limitReachDays(order ? [order] : []) + 1;
  const records = useDoseRecords({ clientId, from: day, to: day, margin });
  const latest = useRecords('medAdmins', { clientId, current: true });
  const { loading, complete } = jointState([found, records, latest]);

  return useMemo(
    () => ({ ...records, order, loading, complete, entries: unionBy(records.entries, latest.records, 'id') }),
    [records, order, loading, complete, latest.records],
  );
}
