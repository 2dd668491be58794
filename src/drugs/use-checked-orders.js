import { useMemo } from 'react';

import { isChecked } from '#domain/drugs/order-drugs.js';

import { useDictionary } from './use-dictionary.js';

/**
 * A client's orders with up-to-date drug checks, as { orders, loading }. The server's checks are used where it has made
 * them. The phone checks an order itself only if the order or the client's allergies have changed since.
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

/** `useCheckedOrders` for a single order. */
export function useCheckedOrder(order, client) {
  const orders = useMemo(() => [order], [order]);

  return useCheckedOrders(orders, client).orders[0];
}
