import unionBy from 'lodash/unionBy.js';
import { useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { hasRemovalTime, patchesOn, patchReachDays, removalOf } from '#domain/medications/patches.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useAccount } from '#src/hooks/use-account.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';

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

  return useMemo(
    () => (loading || !complete ? NONE : patchesOn({ orders, entries: entries.records, addenda: addenda.records })),
    [loading, complete, orders, entries.records, addenda.records],
  );
}

/**
 * The patches on the round, whose `liveOrders` leave out stopped ones. A patch must come off after a stop too, so all the orders of
 * the open visit's clients are added. A supervisor's phone lacks most clients' older doses, so her round has only those of the
 * client on her punch.
 */
export function useRoundPatches(liveOrders) {
  const { isSupervisor } = useAccount();
  const { visit } = useOpenVisit();
  const clientId = visit?.clientId;
  const members = useClientVisits(isSupervisor ? null : visit).records;
  const hasHousemates = members.some((member) => member.clientId !== clientId);
  const stored = useRecords('medOrders', visit && (hasHousemates ? {} : { clientId })).records;
  const orders = useMemo(() => {
    const isVisited = (order) => members.some((member) => member.clientId === order.clientId);

    return isSupervisor ? stored : unionBy(stored.filter(isVisited), liveOrders, 'id');
  }, [isSupervisor, stored, members, liveOrders]);

  return usePatchesOn(orders, isSupervisor ? clientId : undefined);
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
