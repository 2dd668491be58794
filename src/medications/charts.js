import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { shallowEqual } from 'react-redux';

import { chartSlots } from '#domain/slot-status.js';

const NONE = [];
const charts = new WeakMap();

/** The slots of many clients. A client is charted again only when one of her own records has changed. */
export function chartClients(clients, records, period) {
  const byClient = mapValues(records, (list) => groupBy(list, 'clientId'));

  return clients.flatMap((client) => {
    const inputs = { ...period, ...mapValues(byClient, (lists) => lists[client.id] ?? NONE) };
    const known = charts.get(client);

    if (!known || Object.keys(inputs).some((name) => !shallowEqual(inputs[name], known.inputs[name])))
      charts.set(client, { inputs, slots: chartSlots({ client, ...inputs }) });

    return charts.get(client).slots;
  });
}
