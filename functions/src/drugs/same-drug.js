import sortBy from 'lodash/sortBy.js';

import { DAY } from '../../../domain/calendar/days.js';
import { ordersOfDrug } from '../../../domain/drugs/same-drug.js';
import { limitReachDays, LONGEST_REACH_DAYS } from '../../../domain/medications/dose-limits.js';
import { carriedDays } from '../../../domain/medications/rare-doses.js';
import { orderMattersUntil } from '../../../domain/orders/order-spans.js';
import { findClientRecordsByDay } from '../clients/client-records.js';

/**
 * Stores `sameDrug` on each of a client's orders: the other orders for its drug. Checking a dose then need not read
 * every order that the client ever had.
 */
export async function storeSameDrug(unit, clientId, annotate) {
  const orders = await unit.find('medOrders', [['clientId', '==', clientId]]);

  for (const order of orders) {
    const others = sortBy(ordersOfDrug({ ...order, sameDrug: null }, orders).slice(1), 'id').map(
      ({ id, versions }) => ({
        id,
        mattersUntil: orderMattersUntil(versions),
      }),
    );

    await annotate(unit, 'medOrders', order, { sameDrug: others.length > 0 ? others : null });
  }
}

const crossedMidnight = ({ versions }) => versions.some(({ dayShifts }) => dayShifts?.some(Boolean));

/**
 * What the checks of a dose need: its `order`, the `entries` for the same drug on the days that its limits reach, and
 * the `orders` for that drug which are recent or have one of those entries.
 */
export async function readDrugContext(unit, { clientId, orderId, day, givenAt }) {
  const order = await unit.get('medOrders', orderId);
  const others = order.sameDrug ?? [];
  const withThose = (wanted) =>
    Promise.all([order, ...others.filter(wanted).map(({ id }) => unit.get('medOrders', id))]);
  const isRecent = ({ mattersUntil }) => mattersUntil >= givenAt - LONGEST_REACH_DAYS * DAY;
  const recent = await withThose(isRecent);
  const reach = limitReachDays(recent);
  const margin = reach > 0 ? reach + carriedDays(recent) : Number(crossedMidnight(order));
  const nearby = await findClientRecordsByDay(unit, 'medAdmins', { clientId, from: day, margin });
  const entries = nearby.filter((entry) => [order, ...others].some(({ id }) => id === entry.orderId));
  const orders = await withThose((other) => isRecent(other) || entries.some((entry) => entry.orderId === other.id));

  return { order, orders, entries };
}
