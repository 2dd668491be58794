import { daysBetween } from './days.js';

export const fullName = (client) => `${client.firstName} ${client.lastName}`;

const NOTICE_DAYS = 30;

// The days that a waiver has left once it is near its end, negative after it, and otherwise null.
export function waiverDaysLeft({ waiverEnd }, today) {
  const left = waiverEnd ? daysBetween(today, waiverEnd) : Infinity;

  return left <= NOTICE_DAYS ? left : null;
}
