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

/** Rows for a DoseRows list: each client once, by her first dose and then her name, with her items beneath. */
export function clientRows(kind, items, clientsById, section = kind) {
  const groups = Object.values(groupBy(items, 'clientId'))
    .map((own) => ({ own, client: clientsById.get(own[0].clientId) }))
    .filter(({ client }) => client);

  return sortBy(groups, ({ own }) => own[0].scheduledAt, 'client.lastName', 'client.firstName').flatMap(
    ({ client, own }) => [
      { id: `${section}/${client.id}`, kind: 'client', item: client },
      ...(section === 'due' && !isCounted(own[0]) ? checklistRows(own) : []),
      ...own.map((item) => ({ id: `${section}/${item.id}`, kind: isCounted(item) ? 'counted' : kind, item })),
    ],
  );
}

export const sectionRows = (section, kind, items = [], clientsById = new Map()) =>
  items.length === 0
    ? []
    : [
        { id: section, kind: 'section', item: { section, count: items.length } },
        ...clientRows(kind, items, clientsById, section),
      ];
