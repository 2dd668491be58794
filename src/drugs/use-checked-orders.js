import { useMemo } from 'react';

import { isChecked } from '#domain/drugs/order-drugs.js';

import { useDictionary } from './use-dictionary.js';

/**
 * A client's orders with up-to-date `drugs`: { orders, loading }. The server's are used as they are. The phone looks an order
 * up itself only when the server has not seen it, or her allergies, as they now stand.
 */
export function useCheckedOrders(orders, client) {
  const needsCheck = Boolean(client) && orders.some((order) => !isChecked(order, client.allergies));
  const { dictionary, loading } = useDictionary(needsCheck);

  return useMemo(() => {
    const checked = (order) =>
      isChecked(order, client.allergies)
        ? order
        : { ...order, ...dictionary.checkOrder(order, client.allergies, client.updatedAt) };

    return { orders: needsCheck && dictionary ? orders.map(checked) : orders, loading };
  }, [orders, client, needsCheck, dictionary, loading]);
}

/** The same for one order. */
export function useCheckedOrder(order, client) {
  const orders = useMemo(() => [order], [order]);

  return useCheckedOrders(orders, client).orders[0];
}
