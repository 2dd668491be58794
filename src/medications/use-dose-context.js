import unionBy from 'lodash/unionBy.js';
import { useMemo } from 'react';

import { limitReachDays } from '#domain/medications/dose-limits.js';
import { useCheckedOrders } from '#src/drugs/use-checked-orders.js';
import { useRecord } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

import { useDoseRecords } from './use-dose-records.js';

/** What the dose checks need of one client around a day. Each order's latest doses are included, however old. */
export function useClientDoses({ clientId, day, margin = 1 }) {
  const records = useDoseRecords({ clientId, from: day, to: day, margin });
  const latest = useRecords('medAdmins', { clientId, current: true });
  const checked = useCheckedOrders(records.orders, records.client);
  const { loading, complete } = jointState([records, latest]);

  return useMemo(
    () => ({
      ...records,
      orders: checked.orders,
      entries: unionBy(records.entries, latest.records, 'id'),
      loading: loading || checked.loading,
      complete,
    }),
    [records, checked, loading, complete, latest.records],
  );
}

/** `useClientDoses` with one order picked out as `order`, over as many days as that order's limits look back. */
export function useDoseContext({ clientId, orderId, day }) {
  const { record } = useRecord('medOrders', { id: orderId, clientId });
  const doses = useClientDoses({ clientId, day, margin: limitReachDays(record ? [record] : []) + 1 });

  return useMemo(() => ({ ...doses, order: doses.orders.find(({ id }) => id === orderId) }), [doses, orderId]);
}
