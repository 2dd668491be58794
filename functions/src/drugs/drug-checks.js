import difference from 'lodash/difference.js';
import without from 'lodash/without.js';

import { checkOrder } from '../../../domain/drugs/dictionary/index.js';
import { isChecked } from '../../../domain/drugs/order-drugs.js';
import { openAllergies } from '../../../domain/drugs/order-warnings.js';
import { reflagDosesSince } from '../medications/reflag-doses.js';

const FLAG = 'allergyMatch';

/** The fields that the server keeps on an order about its drugs. A change made offline counts from when it was made. */
export const drugFields = (order, client, changedAt, { now }) =>
  checkOrder(order, client.allergies, Math.min(changedAt, now));

export const orderFlags = (order, client, { now, agency }) =>
  !client.archived && openAllergies(order, now, agency.timezone).length > 0 ? [FLAG] : [];

/** Checks a client's orders against her allergies, which changed at `changedAt`. A new match opens an item in Review. */
export async function recheckOrders(unit, client, { changedAt, annotate }) {
  const openIn = (order) => openAllergies(order, unit.now, unit.agency.timezone);

  for (const order of await unit.find('medOrders', [['clientId', '==', client.id]])) {
    if (isChecked(order, client.allergies)) continue;

    const fields = drugFields(order, client, changedAt, unit);
    const isNewMatch = difference(openIn({ ...order, ...fields }), openIn(order)).length > 0;

    // A supervisor may have acknowledged an earlier match. Only a new flag reopens the Review item, so the old flag is
    // dropped first.
    await annotate(unit, 'medOrders', isNewMatch ? { ...order, flags: without(order.flags, FLAG) } : order, fields);
    if (isNewMatch)
      await reflagDosesSince(unit, { clientId: client.id, orderId: order.id, since: changedAt, annotate });
  }
}
