import { weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { shallowEqual } from 'react-redux';

import { chartSlots } from '#domain/medications/slot-status.js';

const NONE = [];
const charts = new WeakMap();
const byClient = weakMapMemoize((list) => groupBy(list, ({ clientId }) => clientId));

/** The slots of many clients. A client is charted again only when one of her own records has changed. */
export function chartClients(clients, records, period) {
  const kinds = Object.keys(records);
  const grouped = mapValues(records, (list) => byClient(list));
  const when = JSON.stringify(period);

  return clients.flatMap((client) => {
    const own = (kind) => grouped[kind][client.id] ?? NONE;
    const known = charts.get(client);

    if (known?.when === when && kinds.every((kind) => shallowEqual(own(kind), known.lists[kind]))) return known.slots;

    const lists = mapValues(grouped, (_, kind) => own(kind));
    const slots = chartSlots({ client, ...period, ...lists });

    charts.set(client, { when, lists, slots });

    return slots;
  });
}
