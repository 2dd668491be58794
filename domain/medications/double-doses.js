import { HOUR } from '../calendar/days.js';
import { versionAt } from '../orders/order-versions.js';
import { DOSE_WINDOW, wasGiven } from './slot-status.js';

// Two workers' as-needed entries are for the same dose if they are closer than the order's minimum interval, or than an
// hour if it has none. From an hour apart, a reason on the later entry shows that its author knew of the earlier dose,
// and the two count as separate doses.
function isAsNeededPair(one, other, order) {
  const later = one.givenAt > other.givenAt ? one : other;
  const gap = Math.abs(one.givenAt - other.givenAt);
  const { minIntervalHours } = versionAt(order, later.givenAt) ?? {};
  const interval = minIntervalHours ? minIntervalHours * HOUR : DOSE_WINDOW;

  return one.userId !== other.userId && gap < interval && (gap < DOSE_WINDOW || !later.varianceReason);
}

/** The other entries that are about the same dose as `entry`, whatever their status and voided ones too. */
export const entriesOfSameDose = (entry, order, entries) =>
  entries.filter(
    (other) =>
      other.id !== entry.id &&
      other.orderId === entry.orderId &&
      (entry.slotId ? other.slotId === entry.slotId : !other.slotId && isAsNeededPair(entry, other, order)),
  );

/** Whether `entry` and another both say that one dose was given. */
export const isDoubled = (entry, order, entries) =>
  wasGiven(entry) && entriesOfSameDose(entry, order, entries).some(wasGiven);
