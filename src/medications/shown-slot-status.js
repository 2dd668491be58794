import { statusOf } from '#domain/medications/slot-status.js';

/**
 * The status that a screen shows for a slot. While the period is not `complete` on the phone, the slot's entry may be
 * among the missing records, so the slot reads "unknown" and never due or overdue.
 */
export function shownSlotStatus(slot, { now, complete }) {
  const status = statusOf(slot, now);

  return complete || !['due', 'overdue'].includes(status) ? status : 'unknown';
}
