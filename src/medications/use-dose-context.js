import max from 'lodash/max.js';
import min from 'lodash/min.js';
import unionBy from 'lodash/unionBy.js';
import { useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { limitReachDays } from '#domain/medications/dose-limits.js';
import { carriedDays } from '#domain/medications/rare-doses.js';
import { useCheckedOrders } from '#src/drugs/use-checked-orders.js';
import { useRecord } from '#src/hooks/use-record.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

import { useDoseRecords } from './use-dose-records.js';

/** What the dose checks need of one client around a day, or from it to `to`. Each order's latest doses are included, however old. */
export function useClientDoses({ clientId, day, to = day, margin = 1 }) {
  const records = useDoseRecords({ clientId, from: day, to, margin });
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

/**
 * `useClientDoses` with one order picked out as `order`, over as many days as that order's limits look back. For a dose that can
 * be given days late, the days since are included.
 */
export function useDoseContext({ clientId, orderId, day }) {
  const { record } = useRecord('medOrders', { id: orderId, clientId });
  const today = useToday();
  const own = record ? [record] : [];
  const to = max([day, min([today, addDays(day, carriedDays(own))])]);
  const doses = useClientDoses({ clientId, day, to, margin: limitReachDays(own) + 1 });

  return useMemo(() => ({ ...doses, order: doses.orders.find(({ id }) => id === orderId) }), [doses, orderId]);
}
