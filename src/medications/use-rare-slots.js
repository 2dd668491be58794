import map from 'lodash/map.js';
import min from 'lodash/min.js';
import { useMemo } from 'react';

import { sortedClientIds } from '#domain/clients/client-ids.js';
import { recentRareDays } from '#domain/medications/rare-doses.js';
import { chartSlots } from '#domain/medications/slot-status.js';
import { byId } from '#src/hooks/use-record.js';

import { useDoseRecords } from './use-dose-records.js';

/**
 * The past week's slots of monthly and once-only orders, up to the day `to`. A client has none until her records are on the
 * phone, since such a dose may have been given.
 */
export function useRareSlots(orders, { today, to }) {
  const doses = useMemo(
    () =>
      orders
        .flatMap((order) => recentRareDays(order, today).map((day) => ({ order, day })))
        .filter(({ day }) => day <= to),
    [orders, today, to],
  );
  const records = useDoseRecords({
    clientIds: sortedClientIds(map(doses, 'order')),
    from: min(map(doses, 'day')),
    to,
    skip: doses.length === 0,
  });

  return useMemo(() => {
    if (records.loading) return [];

    return doses.flatMap(({ order, day }) => {
      const client = byId(records.clients).get(order.clientId);

      if (!client || records.missingIds.includes(client.id)) return [];

      return chartSlots({ ...records, client, orders: [order], from: day, to: day });
    });
  }, [doses, records]);
}
