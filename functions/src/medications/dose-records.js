import { createHash } from 'node:crypto';

import { addDays, dayOf, daysBetween } from '../../../domain/calendar/days.js';
import { parseSlotId } from '../../../domain/medications/slot-ids.js';
import { DOSE_WINDOW } from '../../../domain/medications/slot-status.js';
import { isSupervisor } from '../../../domain/records/access.js';
import { weekBound } from '../../../domain/records/matters-until.js';
import { changedFields } from '../../../domain/records/revisions.js';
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

const dayShiftsOf = ({ versions }) => versions.flatMap(({ dayShifts }) => dayShifts ?? []);

/** A client's records of the days on which a record's slot can fall: one day, unless its time has moved across midnight. */
export async function ofSlotDays(unit, entity, { clientId, orderId, day }) {
  const crossed = dayShiftsOf(await unit.get('medOrders', orderId)).some(Boolean);

  return ofClientDays(unit, entity, { clientId, from: day, margin: Number(crossed) });
}

/**
 * Refuses a new record whose `scheduledAt` is not on its slot's day, because no check for double doses would find it
 * there. A supervisor is allowed one day more, since her phone may have moved the dose across midnight in a change that
 * was set aside.
 */
export async function slotRefusal(unit, { after: { orderId, slotId, scheduledAt }, user }) {
  if (!slotId) return null;

  const shift = daysBetween(parseSlotId(slotId).day, dayOf(scheduledAt, unit.agency.timezone));
  const known = [0, ...dayShiftsOf(await unit.get('medOrders', orderId))];

  return known.some((one) => Math.abs(one - shift) <= Number(isSupervisor(user))) ? null : 'malformed';
}

/** A hold and a "not given" record can be voided, and changed in no other way. */
export const changesMoreThanVoiding = ({ before, after }) =>
  !after.voided || changedFields(before, after).some((field) => !['voided', 'voidReason'].includes(field));

/** The id of a slot's Review item. A slot's id may be long and contains a colon, so its digest is used. */
export const slotItemId = (kind, slotId) => `${kind}_${createHash('sha256').update(slotId).digest('hex').slice(0, 32)}`;

// A dose may reach the server before the stop or hold that it was given against. Without `orderId` it is every order's.
export async function reflagDosesSince(unit, { clientId, orderId, since, annotate }) {
  const firstDay = addDays(dayOf(since, unit.agency.timezone), -1);

  for (const entry of await unit.find('medAdmins', [
    ['clientId', '==', clientId],
    ['day', '>=', firstDay],
  ])) {
    const lastAt = Math.max(entry.givenAt, entry.slotId ? entry.scheduledAt + DOSE_WINDOW : 0);

    if (lastAt >= since && (!orderId || entry.orderId === orderId)) await annotate(unit, 'medAdmins', entry);
  }
}
