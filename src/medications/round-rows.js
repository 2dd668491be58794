import { weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { checklistsAmong } from '#domain/medications/checklist.js';

// A client's items are either all from the round, or all from the totals.
const isCounted = (item) => 'orderCode' in item;

const checklistRows = (dueSlots) =>
  checklistsAmong(dueSlots).map((item) => ({
    id: `checklist/${item.clientId}/${item.scheduledAt}`,
    kind: 'checklist',
    item,
  }));

const inNameOrder = weakMapMemoize((clientsById) => sortBy([...clientsById.values()], 'lastName', 'firstName'));

/** Rows for a DoseRows list: each client once, by her first dose and then her name, with her items beneath. */
export function clientRows(kind, items, clientsById, section = kind) {
  const byClient = groupBy(items, ({ clientId }) => clientId);
  const firstAt = ({ id }) => byClient[id][0].scheduledAt;
  const rows = [];

  for (const client of sortBy(
    inNameOrder(clientsById).filter(({ id }) => id in byClient),
    firstAt,
  )) {
    const own = byClient[client.id];
    const ownKind = isCounted(own[0]) ? 'counted' : kind;

    rows.push({ id: `${section}/${client.id}`, kind: 'client', item: client });
    if (section === 'due' && ownKind === 'slot') rows.push(...checklistRows(own));
    for (const item of own) rows.push({ id: `${section}/${item.id}`, kind: ownKind, item });
  }

  return rows;
}

export const sectionRows = (section, kind, items = [], clientsById = new Map()) =>
  items.length === 0
    ? []
    : [
        { id: section, kind: 'section', item: { section, count: items.length } },
        ...clientRows(kind, items, clientsById, section),
      ];
