import { statusOf } from '#domain/medications/slot-status.js';

/**
 * The status that a screen shows for a slot. While the period is not `complete` on the phone, the slot's entry may be
 * among the missing records, so the slot reads "unknown" and never due or overdue.
 */
export function shownSlotStatus(slot, { now, complete }) {
  const status = statusOf(slot, now);

  return complete || !['due', 'overdue'].includes(status) ? status : 'unknown';
}

/** The same for a slot of the round, which can be whole for some of its clients only. */
export const roundSlotStatus = (slot, { now, isDownloaded }) =>
  shownSlotStatus(slot, { now, complete: isDownloaded(slot) });
