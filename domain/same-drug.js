import { foldName } from './fold-text.js';
import { orderState } from './order-versions.js';

// A link is a name that both orders answer to.
const namesOf = ({ id, linkedOrderIds, versions }) => [
  ...[id, ...(linkedOrderIds ?? [])].map((orderId) => `order ${orderId}`),
  ...versions.flatMap(({ drugName, rxcui }) => [`name ${foldName(drugName)}`, ...(rxcui ? [`rxcui ${rxcui}`] : [])]),
];

/** The order and the client's others for its drug: by rxcui, by name or by a supervisor's link, however indirectly. */
export function ordersOfDrug(order, orders) {
  const found = new Map([[order.id, order]]);
  const others = orders.filter(
    ({ id, clientId, versions }) => id !== order.id && clientId === order.clientId && versions.length > 0,
  );

  found.forEach((member) => {
    const names = namesOf(member);

    for (const other of others) if (namesOf(other).some((name) => names.includes(name))) found.set(other.id, other);
  });

  return [...found.values()];
}

/** The client's other orders for this drug that run now or are about to. */
export const otherLiveOrders = (order, orders, now, timezone) =>
  ordersOfDrug(order, orders).filter(
    (other) => other !== order && ['active', 'upcoming'].includes(orderState(other, now, timezone)),
  );
