import { createHash } from 'node:crypto';

import { dayOf, daysBetween } from '../../../domain/calendar/days.js';
import { parseSlotId } from '../../../domain/medications/slot-ids.js';
import { isSupervisor } from '../../../domain/records/access.js';
import { findClientRecordsByDay } from '../clients/client-records.js';

const dayShiftsOf = ({ versions }) => versions.flatMap(({ dayShifts }) => dayShifts ?? []);

/** A client's records of the days on which a record's slot can fall: one day, unless its time has moved across midnight. */
export async function findRecordsOnSlotDays(unit, entity, { clientId, orderId, day }) {
  const crossed = dayShiftsOf(await unit.get('medOrders', orderId)).some(Boolean);

  return findClientRecordsByDay(unit, entity, { clientId, from: day, margin: Number(crossed) });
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

/** The id of a slot's Review item. A slot's id may be long and contains a colon, so its digest is used. */
export const slotItemId = (kind, slotId) => `${kind}_${createHash('sha256').update(slotId).digest('hex').slice(0, 32)}`;
