import { useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { hasRemovalTime, patchesOn, patchReachDays, removalOf } from '#domain/medications/patches.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';

const NONE = [];

/**
 * The `patchesOn` of one client's `orders`, or of everyone's. Nothing is read unless an order has a removal time. The list is
 * empty until its days are on the phone, since a removal could be among the missing records.
 */
export function usePatchesOn(allOrders, clientId) {
  const today = useToday();
  const orders = useMemo(
    () => allOrders.filter((order) => (!clientId || order.clientId === clientId) && hasRemovalTime(order)),
    [allOrders, clientId],
  );
  const query =
    orders.length > 0 ? { clientId, from: addDays(today, -patchReachDays(orders)), to: addDays(today, 1) } : null;
  const entries = useRecords('medAdmins', query);
  const addenda = useRecords('addenda', query);
  const { loading, complete } = jointState([entries, addenda]);
  const patches = useMemo(
    () => (loading || !complete ? NONE : patchesOn({ orders, entries: entries.records, addenda: addenda.records })),
    [loading, complete, orders, entries.records, addenda.records],
  );

  return { patches, loading };
}

/** The addendum that says when a dose's patch came off, as `removal`. */
export function useRemoval(entry) {
  const { records, loading, complete } = useRecords('addenda', {
    clientId: entry.clientId,
    from: entry.day,
    to: entry.day,
  });

  return { removal: removalOf(entry, records), loading, complete };
}
