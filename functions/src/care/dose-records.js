import { createHash } from 'node:crypto';

import { addDays, dayOf, daysFrom } from '../../../domain/days.js';

// These queries are coarse on purpose: the hundreds of doses in one push then share a few of them.
export const ofClient = (unit, entity, clientId) => unit.find(entity, [['clientId', '==', clientId]]);

export async function ofClientDays(unit, entity, { clientId, from, to = from, margin = 0 }) {
  const days = daysFrom(addDays(from, -margin), addDays(to, margin));
  const found = await Promise.all(
    days.map((day) =>
      unit.find(entity, [
        ['clientId', '==', clientId],
        ['day', '==', day],
      ]),
    ),
  );

  return found.flat();
}

// A slot's id may be long and holds a colon, so a Review item takes its digest.
export const slotItemId = (kind, slotId) => `${kind}_${createHash('sha256').update(slotId).digest('hex').slice(0, 32)}`;

// A dose may reach the server before the stop or hold that it was given against. Without `orderId` it is every order's.
export async function reflagDosesSince(unit, { clientId, orderId, since, annotate }) {
  const firstDay = addDays(dayOf(since, unit.agency.timezone), -1);

  for (const entry of await unit.find('medAdmins', [
    ['clientId', '==', clientId],
    ['day', '>=', firstDay],
  ])) {
    if (entry.givenAt >= since && (!orderId || entry.orderId === orderId)) await annotate(unit, 'medAdmins', entry);
  }
}
