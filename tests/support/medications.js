import { orderSlotsOn } from '#domain/medications/dose-slots.js';

import { newAgency } from './agency.js';
import { openPhone } from './phone.js';

/**
 * A time zone in which it is now between 18:00 and 19:00, so that the day's doses are neither in the server's future
 * nor old enough to lock.
 */
export function eveningZone() {
  const ahead = ((18 - new Date().getUTCHours() + 36) % 24) - 12;

  return `Etc/GMT${ahead > 0 ? '-' : '+'}${Math.abs(ahead)}`;
}

export const eveningAgency = (settings) => newAgency({ timezone: eveningZone(), ...settings });

/** The fields that put an entry or an omission on an order's slot. */
export function onSlot(agency, order, time = '08:00', dayOffset = 0) {
  const slots = orderSlotsOn(order, agency.day(dayOffset), agency.timezone);
  const { id, orderId, clientId, day, scheduledAt, version } = slots.find((slot) => slot.time === time);

  return { slotId: id, orderId, clientId, day, scheduledAt, givenAt: scheduledAt, drugName: version.drugName };
}

/** A small phone on which a member has signed in and opened the round. */
export async function onRound(member, options) {
  const phone = await openPhone({ size: 'small', ...options });

  await phone.signIn(member);
  await phone.tap('Meds', 'tab');

  return phone;
}
