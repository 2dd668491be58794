import { useAccount } from '#src/hooks/use-account.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useServices } from '#src/hooks/use-services.js';

import { checkValues } from './order-check.js';
import { useCheckedOrders } from './use-checked-orders.js';
import { useDictionary } from './use-dictionary.js';

/** What the order editor checks against. `check(values)` gives an OrderCheck, which is incomplete while `loading`. */
export function useOrderCheck(clientId, original) {
  const { clock } = useServices();
  const { timezone } = useAccount().agency;
  const { dictionary, loading } = useDictionary();
  const found = useRecord('clients', { id: clientId });
  const stored = useRecords('medOrders', { clientId });
  const client = found.record;
  const others = useCheckedOrders(stored.records, client).orders.filter(({ id }) => id !== original?.id);

  return {
    dictionary,
    client,
    others,
    loading: loading || found.loading || stored.loading,
    check: (values) => checkValues(values, { dictionary, client, original, others, now: clock.now(), timezone }),
  };
}
