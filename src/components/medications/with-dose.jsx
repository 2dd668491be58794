import { useState } from 'react';

import { chartSlots } from '#domain/medications/slot-status.js';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { useToday } from '#src/hooks/use-today.js';
import { useDoseContext } from '#src/medications/use-dose-context.js';

/**
 * Calls `children` with `{ context, slot }`: an order's live records from `useDoseContext`, and the slot that `slotId`
 * names. Once shown, both stay even if the order is stopped meanwhile, because the dose may already be in the client's
 * hand and must still be recordable.
 */
export function WithDose({ title, clientId, orderId, slotId, day, children }) {
  const today = useToday();
  const [openedOn] = useState(today);
  const context = useDoseContext({ clientId, orderId, day: day ?? openedOn });
  const [shown, setShown] = useState(null);
  const { order, client, loading } = context;

  if (shown?.context !== context && !loading && client && order?.versions.length) {
    const charted = slotId && chartSlots({ ...context, orders: [order], from: day, to: day });
    const slot = charted?.find(({ id }) => id === slotId) ?? shown?.slot;

    if (slot || !slotId) setShown({ context, slot });
  }

  return shown ? children(shown) : <MissingRecord result={context} title={title} />;
}
