import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { addDays } from '#domain/calendar/days.js';
import { sortedClientIds } from '#domain/clients/client-ids.js';
import { hasRemovalTime, patchesOn, patchReachDays, removalOf } from '#domain/medications/patches.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { selectIsComplete } from '#src/store/queries.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';

const NONE = [];

const selectHasDayOf = (state, { clientId, day }) =>
  ['medAdmins', 'addenda'].every((entity) => selectIsComplete(state, entity, { clientId, from: day, to: day }));

/**
 * The `patchesOn` of one client's `orders`, or of all who have one of them. Nothing is read unless an order has a removal time. A patch is
 * listed once its own day is on the phone, since its removal is filed under that day.
 */
export function usePatchesOn(allOrders, clientId) {
  const today = useToday();
  const orders = useMemo(
    () => allOrders.filter((order) => (!clientId || order.clientId === clientId) && hasRemovalTime(order)),
    [allOrders, clientId],
  );
  const days = { from: addDays(today, -patchReachDays(orders)), to: addDays(today, 1) };
  const query = orders.length > 0 ? { clientIds: sortedClientIds(orders), ...days } : null;
  const entries = useRecords('medAdmins', query);
  const addenda = useRecords('addenda', query);
  const { loading, complete } = jointState([entries, addenda]);
  const patches = useMemo(
    () => (loading ? NONE : patchesOn({ orders, entries: entries.records, addenda: addenda.records })),
    [loading, orders, entries.records, addenda.records],
  );

  return useSelector(
    (state) => (complete ? patches : patches.filter((patch) => selectHasDayOf(state, patch))),
    shallowEqual,
  );
}

/**
 * The patches on the round, whose `liveOrders` leave out stopped ones. A patch must come off after a stop too, so those of all
 * the orders of the open visit's clients are added. They are read apart, since the phone may lack their days.
 */
export function useRoundPatches(liveOrders) {
  const { visit } = useOpenVisit();
  const clientIds = sortedClientIds(useClientVisits(visit).records);
  const ofVisit = usePatchesOn(useRecords('medOrders', visit ? { clientIds } : null).records);
  const live = usePatchesOn(liveOrders);

  return useMemo(() => sortBy(unionBy(ofVisit, live, 'id'), 'removeAt'), [ofVisit, live]);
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
