import { useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useMissingClientIds } from '#src/hooks/use-missing-client-ids.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';

/**
 * All that the medication rules need for some days, for one client, for `clientIds` or for all, with the state of a `useRecords` result.
 * `margin` adds that many days of entries on each side. For all clients the days must be within the last week, since only
 * live orders and holds are read. `missingIds` are the clients whose part is not `complete`.
 */
export function useDoseRecords({ clientId, clientIds, from, to, margin = 1, skip = false }) {
  const { timezone } = useAccount().agency;
  const setUp = skip ? null : { clientId, clientIds };
  const plan = skip || clientId || clientIds ? setUp : { current: true };
  const dated = skip ? null : { clientId, clientIds, from: addDays(from, -margin), to: addDays(to, margin) };
  const clients = useRecords('clients', setUp);
  const orders = useRecords('medOrders', plan);
  const holds = useRecords('holds', plan);
  const entries = useRecords('medAdmins', dated);
  const omissions = useRecords('omissions', dated);
  const queries = { clients: setUp, medOrders: plan, holds: plan, medAdmins: dated, omissions: dated };
  const { complete } = jointState([clients, orders, holds, entries, omissions]);
  const missingIds = useMissingClientIds(complete ? [] : Object.entries(queries));

  return useMemo(
    () => ({
      timezone,
      clients: clients.records,
      client: clientId ? clients.records[0] : undefined,
      orders: orders.records,
      holds: holds.records,
      entries: entries.records,
      omissions: omissions.records,
      missingIds,
      ...jointState([clients, orders, holds, entries, omissions]),
    }),
    [timezone, clientId, clients, orders, holds, entries, omissions, missingIds],
  );
}
