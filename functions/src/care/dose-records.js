import { createHash } from 'node:crypto';

import { addDays, dayOf } from '../../../domain/days.js';
import { weekBound } from '../../../domain/matters-until.js';
import { findByDay } from '../records/unit-of-work.js';

// A client's holds or orders, but for those that ended before an instant. It is rounded down so that the hundreds of doses
// in one push share a few queries.
export const ofClientSince = (unit, entity, clientId, at) =>
  unit.find(entity, [
    ['mattersUntil', '>=', weekBound(at)],
    ['clientId', '==', clientId],
  ]);

export const ofClientDays = (unit, entity, { clientId, from, to = from, margin = 0 }) =>
  findByDay(unit, entity, ['clientId', '==', clientId], { from: addDays(from, -margin), to: addDays(to, margin) });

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
