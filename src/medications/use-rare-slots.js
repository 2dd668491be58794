import min from 'lodash/min.js';
import { useMemo } from 'react';

import { addDays } from '#domain/calendar/days.js';
import { recentRareDays } from '#domain/medications/rare-doses.js';
import { chartSlots } from '#domain/medications/slot-status.js';
import { useAccount } from '#src/hooks/use-account.js';
import { byId } from '#src/hooks/use-record.js';

import { useDoseRecords } from './use-dose-records.js';

/**
 * The past week's slots of monthly and once-only orders, before yesterday. There are none until their records are on the
 * phone, since such a dose may have been given. A supervisor has none either: her phone would have to download the whole
 * agency's week of doses, and Review keeps a missed dose before her.
 */
export function useRareSlots(orders, today) {
  const { isSupervisor } = useAccount();
  const to = addDays(today, -2);
  const doses = useMemo(
    () =>
      (isSupervisor ? [] : orders)
        .flatMap((order) => recentRareDays(order, today).map((day) => ({ order, day })))
        .filter(({ day }) => day <= to),
    [isSupervisor, orders, today, to],
  );
  const records = useDoseRecords({ from: min(doses.map(({ day }) => day)), to, skip: doses.length === 0 });

  return useMemo(() => {
    if (records.loading || !records.complete) return [];

    return doses.flatMap(({ order, day }) => {
      const client = byId(records.clients).get(order.clientId);

      return client ? chartSlots({ ...records, client, orders: [order], from: day, to: day }) : [];
    });
  }, [doses, records]);
}
